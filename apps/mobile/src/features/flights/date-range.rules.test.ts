import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { createPresetRange, describeDateRange, setRangeBound } from './date-range.rules';

it.each([
  ['last30Days', '2027-01-18', '2027-02-16'],
  ['thisMonth', '2027-02-01', '2027-02-16'],
  ['thisYear', '2027-01-01', '2027-02-16'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('creates the %s range on 16 February 2027', (preset, fromDate, toDate) => {
  expect(createPresetRange(preset, '2027-02-16')).toEqual({ fromDate, toDate });
});

it.each([
  [null, null, 'Any date'],
  ['2027-02-01', null, 'Since 1 Feb 2027'],
  ['2027-02-01', '2027-02-16', '1 Feb – 16 Feb 2027'],
  ['2026-12-01', '2027-02-16', '1 Dec 2026 – 16 Feb 2027'],
])('describes the range from %s to %s', (fromDate, toDate, expected) => {
  const formatter = createFormatter('en', DEFAULT_SETTINGS);

  expect(describeDateRange({ fromDate, toDate }, formatter)).toBe(expected);
});

it('moves the end of a range when its start is set past it', () => {
  const range = { fromDate: '2027-02-01', toDate: '2027-02-10' };

  expect(setRangeBound(range, 'fromDate', '2027-02-12').toDate).toBe('2027-02-12');
});
