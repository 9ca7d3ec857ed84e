import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, type Tone } from '../theme/tokens';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'brand',
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  // The native accessibility value is an integer, to which NaN does not convert.
  const percent = Number.isNaN(fraction) ? 0 : Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full, overflow: 'hidden' },
});
