import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { type Colors, MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';

type ButtonVariant = 'solid' | 'tint' | 'neutral' | 'danger' | 'dangerTint' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is a 44-point pill. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free space of a row. */
  fill?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  variant: ButtonVariant,
  colors: Colors,
): { backgroundColor: string; color: string } {
  return {
    solid: { backgroundColor: colors.brand.solid, color: colors.textOnSolid },
    tint: { backgroundColor: colors.brand.tint, color: colors.brand.text },
    neutral: { backgroundColor: colors.divider, color: colors.textPrimary },
    danger: { backgroundColor: colors.destructive, color: colors.textOnSolid },
    dangerTint: { backgroundColor: colors.danger.tint, color: colors.danger.text },
    text: { backgroundColor: 'transparent', color: colors.brand.text },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  size = variant === 'text' ? 'small' : 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  fill = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const { backgroundColor, color } = getVariantColors(variant, useTheme().colors);
  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor }, fill && styles.fill, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={20} tintColor={color} />}
      <Text
        variant={size === 'large' ? 'rowTitle' : 'body'}
        weight="semibold"
        align="center"
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 54, borderRadius: radius.button, paddingHorizontal: spacing.lg },
  small: {
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    paddingHorizontal: spacing.gutter,
  },
  fill: { flex: 1 },
});
