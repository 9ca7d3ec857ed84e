import { DAY_MS, toLocalDate } from '@hoverbook/core/time';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { dateRangeStrings } from './date-range.strings';
import type { DateRange } from './flight.rules';

export const UNBOUNDED_DATE_RANGE: DateRange = { fromDate: null, toDate: null };

export const DATE_RANGE_PRESETS = [
  'anyDate',
  'last30Days',
  'thisMonth',
  'thisYear',
  'lastYear',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** `today` is YYYY-MM-DD. */
export function createPresetRange(preset: DateRangePreset, today: string): DateRange {
  const year = Number(today.slice(0, 4));
  switch (preset) {
    case 'anyDate':
      return UNBOUNDED_DATE_RANGE;
    case 'last30Days':
      return { fromDate: toLocalDate(Date.parse(today) - 29 * DAY_MS, 'UTC'), toDate: today };
    case 'thisMonth':
      return { fromDate: `${today.slice(0, 7)}-01`, toDate: today };
    case 'thisYear':
      return { fromDate: `${year}-01-01`, toDate: today };
    case 'lastYear':
      return { fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` };
  }
}

export function findMatchingPreset(range: DateRange, today: string): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find((preset) => {
    const { fromDate, toDate } = createPresetRange(preset, today);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
}

export function describeDateRange({ fromDate, toDate }: DateRange, formatter: Formatter): string {
  const t = createTranslator(dateRangeStrings, formatter.language);
  const { formatLocalDate } = formatter;
  if (fromDate === null) {
    return toDate === null ? t('anyDate') : t('until', { date: formatLocalDate(toDate) });
  }
  if (toDate === null) return t('since', { date: formatLocalDate(fromDate) });
  if (fromDate === toDate) return formatLocalDate(fromDate);
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatLocalDate(fromDate, isSameYear ? 'dayMonth' : 'date')} – ${formatLocalDate(toDate)}`;
}

/** Sets one bound. If that would invert the range, the other bound moves to the same date. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const { fromDate, toDate }: DateRange = { ...range, [bound]: date };
  const isInverted = fromDate !== null && toDate !== null && fromDate > toDate;
  return isInverted ? { fromDate: date, toDate: date } : { fromDate, toDate };
}
