import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/tokens';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  fill,
  unit,
  trailing,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const backgroundColor = useLayerFill();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useAutoFocus(autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      <View
        style={[
          styles.box,
          { backgroundColor },
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={[unit, error ?? hint].filter(Boolean).join('. ')}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={typography.body.maxScale}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.brand.solid}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {unit ? (
          <Text variant="callout" color="tertiary">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
