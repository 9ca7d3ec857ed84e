import { isSupportedTimeZone, parseFixedOffsetHours } from './time-zone';

it.each([
  ['Etc/GMT+1', -1],
  ['Etc/GMT-12', 12],
  ['Etc/GMT', 0],
  ['Etc/UTC', 0],
  ['Europe/Madrid', undefined],
])('parses the fixed offset of %s as %s', (timeZone, expectedHours) => {
  expect(parseFixedOffsetHours(timeZone)).toBe(expectedHours);
});

it.each([
  ['Europe/Madrid', true],
  ['Etc/GMT+1', true],
  ['Europe/Unknown', false],
])('reports the support of %s as %s', (timeZone, expected) => {
  expect(isSupportedTimeZone(timeZone)).toBe(expected);
});
