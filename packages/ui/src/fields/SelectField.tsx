import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { spacing } from '../theme/tokens';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface SelectionProps {
  label: string;
  /** The text of the current selection. */
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

interface SelectBoxProps extends SelectionProps {
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The box of a `SelectField`, for a `Field` that holds several. */
export function SelectBox({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  onPress,
  style,
}: SelectBoxProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const backgroundColor = useLayerFill();
  const text = value ?? placeholder;
  return (
    <Pressable
      aria-label={[label, text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[fieldStyles.box, { backgroundColor }, isInvalid && fieldStyles.invalidBox, style]}
    >
      <Text
        variant="rowTitle"
        weight="regular"
        color={value === null ? 'tertiary' : 'primary'}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon name={icon} size={20} color="tertiary" />
    </Pressable>
  );
}

/** A form field that opens a picker. */
export function SelectField({
  hint,
  error,
  fill,
  ...boxProps
}: FieldProps & SelectionProps): ReactNode {
  return (
    <Field label={boxProps.label} hint={hint} error={error} fill={fill}>
      <SelectBox isInvalid={Boolean(error)} {...boxProps} />
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, paddingVertical: spacing.sm } });
