import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/tokens';
import { Field, type FieldProps, useFieldStyles } from './Field';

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
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const backgroundColor = useLayerFill();
  const [isFocused, setIsFocused] = useState(false);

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
