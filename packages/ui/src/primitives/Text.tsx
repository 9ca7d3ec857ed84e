import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ForegroundColor, useForegroundColor } from '../theme/foreground';
import { fontFamilies, type FontWeight, type TextVariant, typography } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for tables and timers. */
  isTabular?: boolean;
  /** Takes the free space of a row. */
  fill?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'primary',
  weight = typography[variant].weight,
  align,
  isTabular = false,
  fill = false,
  'aria-live': ariaLive,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { fontSize, lineHeight, letterSpacing, maxScale } = typography[variant];
  const variantStyle = {
    color: useForegroundColor(color),
    fontFamily: fontFamilies[weight],
    fontSize,
    // iOS shrinks fitted text to 4 points if rounding makes its frame lower than `lineHeight`.
    ...(textProps.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight }),
    letterSpacing,
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      // React Native maps `aria-live` on View only.
      accessibilityLiveRegion={ariaLive}
      style={[styles.text, variantStyle, isTabular && styles.tabular, fill && styles.fill, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
