import { findTimeZone } from './time-zone.rules';

it.each([
  [40.4168, -3.7038, 'Europe/Madrid'],
  [28.1, -15.45, 'Atlantic/Canary'],
  [38.72, -9.14, 'Europe/Lisbon'],
])('finds the time zone at %d, %d', (lat, lon, expectedTimeZone) => {
  expect(findTimeZone({ lat, lon })).toBe(expectedTimeZone);
});
