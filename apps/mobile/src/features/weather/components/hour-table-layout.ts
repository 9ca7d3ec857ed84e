import { spacing } from '@hoverbook/ui';
import { useWindowDimensions } from 'react-native';
import type { Language } from '../../../i18n/language';
import { useLanguage } from '../../../i18n/useLocale';

/** `minWidth` is at a font scale of 1. Free space is shared in the same proportion. */
export const VALUE_COLUMNS = [
  { factor: 'wind', minWidth: 37 },
  { factor: 'gust', minWidth: 32 },
  { factor: 'rain', minWidth: 29 },
  { factor: 'visibility', minWidth: 26 },
  { factor: 'cloud', minWidth: 33 },
  { factor: 'kp', minWidth: 17 },
] as const;

export const TABLE_PADDING = spacing.md;

const VALUES_MIN_WIDTH = VALUE_COLUMNS.reduce((total, { minWidth }) => total + minWidth, 0);
const TIME_WIDTH = 42;
/** The widest verdict badge and the gap before it. */
const VERDICT_WIDTH_BY_LANGUAGE: Record<Language, number> = { en: 86, es: 106 };

export interface HourTableLayout {
  /** The values move to a second line, below the time and the verdict. */
  isWrapped: boolean;
  timeWidth: number;
  verdictWidth: number;
}

export function useHourTableLayout(): HourTableLayout {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const timeWidth = TIME_WIDTH * scale;
  const verdictWidth = VERDICT_WIDTH_BY_LANGUAGE[useLanguage()] * scale;
  const valuesWidth = width - 2 * (spacing.gutter + TABLE_PADDING) - timeWidth - verdictWidth;
  return { isWrapped: valuesWidth < VALUES_MIN_WIDTH * scale, timeWidth, verdictWidth };
}
