import { useTheme } from './theme';
import type { Tone } from './tokens';

export type ForegroundColor = 'primary' | 'secondary' | 'tertiary' | 'inverse' | 'onSolid' | Tone;

export function useForegroundColor(color: ForegroundColor): string {
  const { colors } = useTheme();
  switch (color) {
    case 'primary':
      return colors.textPrimary;
    case 'secondary':
      return colors.textSecondary;
    case 'tertiary':
      return colors.textTertiary;
    case 'inverse':
      return colors.textInverse;
    case 'onSolid':
      return colors.textOnSolid;
    default:
      return colors[color].text;
  }
}
