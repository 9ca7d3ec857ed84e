import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { type ForegroundColor, useForegroundColor } from '../theme/foreground';
import { useLayerFill } from '../theme/layer';
import { useTheme } from '../theme/theme';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, radius } from '../theme/tokens';

const ICON_COLOR_BY_VARIANT = {
  plain: 'primary',
  surface: 'primary',
  floating: 'primary',
  tint: 'brand',
  solid: 'onSolid',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  color?: ForegroundColor;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLOR_BY_VARIANT[variant],
  isDisabled,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const iconColor = useForegroundColor(color);
  const backgroundColor = {
    plain: 'transparent',
    surface: useLayerFill(),
    floating: colors.surfaceElevated,
    tint: colors.brand.tint,
    solid: colors.brand.solid,
  }[variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, { backgroundColor }, variant === 'floating' && styles.floating]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
