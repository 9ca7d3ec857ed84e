import {
  fromWallClockMs,
  getUtcOffsetMs,
  isoInstantSchema,
  MINUTE_MS,
  toIsoInstant,
  toLocalDate,
} from './time';

it.each([
  ['Europe/Madrid', '2027-03-28T00:59:59Z', 60],
  ['Europe/Madrid', '2027-03-28T01:00:00Z', 120],
  ['Europe/Madrid', '2027-10-31T01:00:00Z', 60],
  ['Atlantic/Canary', '2027-01-01T00:00:00Z', 0],
  ['Asia/Kathmandu', '2027-06-01T12:00:00Z', 345],
  ['America/St_Johns', '2027-01-15T12:00:00Z', -210],
])('returns the offset of %s at %s', (timeZone, instant, expectedMin) => {
  expect(getUtcOffsetMs(instant, timeZone) / MINUTE_MS).toBe(expectedMin);
});

it('returns the calendar date of the given zone', () => {
  expect(toLocalDate('2027-02-16T23:30:00Z', 'Europe/Madrid')).toBe('2027-02-17');
});

it.each([
  ['an unambiguous time', '2027-07-01T12:00Z', '2027-07-01T10:00:00.000Z'],
  ['a repeated time to its first occurrence', '2027-10-31T02:30Z', '2027-10-31T00:30:00.000Z'],
  ['a skipped time to after the gap', '2027-03-28T02:30Z', '2027-03-28T01:30:00.000Z'],
])('resolves %s', (_title, wallClock, expected) => {
  expect(toIsoInstant(fromWallClockMs(Date.parse(wallClock), 'Europe/Madrid'))).toBe(expected);
});

it.each(['2027-02-16T09:00:00Z', '2027-13-16T09:00:00.000Z', ''])(
  'rejects %j as a stored instant',
  (text) => {
    expect(isoInstantSchema.safeParse(text).success).toBe(false);
  },
);

describe('on a device that lacks a time zone name', () => {
  const { DateTimeFormat } = Intl;

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['Europe/Kyiv', 120],
    ['Etc/GMT+1', -60],
    ['Europe/Unknown', 0],
  ])('reads the offset of %s as %i min', (timeZone, expectedOffsetMin) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === timeZone) throw new RangeError('Incorrect timeZone');
      return new DateTimeFormat(locale, options);
    });

    expect(getUtcOffsetMs('2027-01-15T12:00:00Z', timeZone)).toBe(expectedOffsetMin * MINUTE_MS);
  });
});
