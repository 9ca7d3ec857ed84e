import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { type ForegroundColor, useForegroundColor } from '../theme/foreground';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  /** A value from `theme.colors`, such as an accent. Overrides `color`. */
  tintColor?: string;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'primary',
  tintColor,
  style,
}: IconProps): ReactNode {
  const foregroundColor = useForegroundColor(color);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? foregroundColor}
      style={style}
    />
  );
}
