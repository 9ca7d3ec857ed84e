import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { useUiLabels } from '../labels';
import { spacing } from '../theme/tokens';
import { TextField, type TextFieldProps } from './TextField';

const MINUS_PREFIX_PATTERN = /^\s*[-−–]/;

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'keyboardType' | 'multiline' | 'trailing'
> {
  /** Adds a sign button, because the iOS number pads have no minus key. */
  isSigned?: boolean;
  isInteger?: boolean;
}

function toggleSign(text: string): string {
  return MINUS_PREFIX_PATTERN.test(text) ? text.replace(MINUS_PREFIX_PATTERN, '') : `-${text}`;
}

/** Holds the text as typed, with either decimal separator. The form's schema parses it. */
export function NumberField({
  isSigned = false,
  isInteger = false,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const labels = useUiLabels();
  const { value, onChangeText } = fieldProps;
  return (
    <TextField
      keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      trailing={
        isSigned && (
          <View style={styles.signButton}>
            <IconButton
              icon="plus-minus-variant"
              color="brand"
              label={labels.toggleSign}
              onPress={() => onChangeText(toggleSign(value))}
            />
          </View>
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  signButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
