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
const VERDICT_WIDTH_BY_LANGUAGE: Record<Language, number> = { en: 96, es: 112 };
const COMPACT_VERDICT_WIDTH = 78;

export interface HourTableLayout {
  /** `compact` has a narrower badge. `wrapped` puts the values on a second line. */
  variant: 'regular' | 'compact' | 'wrapped';
  timeWidth: number;
  verdictWidth: number;
}

export function useHourTableLayout(): HourTableLayout {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const timeWidth = TIME_WIDTH * scale;
  const availableWidth =
    width - 2 * (spacing.gutter + TABLE_PADDING) - timeWidth - VALUES_MIN_WIDTH * scale;

  const regularWidth = VERDICT_WIDTH_BY_LANGUAGE[useLanguage()] * scale;
  if (availableWidth >= regularWidth)
    return { variant: 'regular', timeWidth, verdictWidth: regularWidth };
  const verdictWidth = COMPACT_VERDICT_WIDTH * scale;
  return {
    variant: availableWidth >= verdictWidth ? 'compact' : 'wrapped',
    timeWidth,
    verdictWidth,
  };
}
