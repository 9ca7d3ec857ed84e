import { createFormatter } from './formatter';
import { selectLanguage } from './language';

const METRIC_UNITS = { windUnit: 'kmh', distanceUnit: 'metric', temperatureUnit: 'celsius' };
const english = createFormatter('en', METRIC_UNITS);
const spanish = createFormatter('es', METRIC_UNITS);
const imperial = createFormatter('en', {
  windUnit: 'mph',
  distanceUnit: 'imperial',
  temperatureUnit: 'fahrenheit',
});

it.each([
  ['kmh', '36 km/h'],
  ['ms', '10 m/s'],
  ['kt', '19 kt'],
  ['mph', '22 mph'],
])('formats 36 km/h in %s', (windUnit, expected) => {
  expect(createFormatter('en', { ...METRIC_UNITS, windUnit }).speed.format(36)).toBe(expected);
});

it('formats an unknown value as a dash', () => {
  expect(english.speed.format(null)).toBe('–');
});

it('converts a temperature to Fahrenheit', () => {
  expect(imperial.temperature.format(-10)).toBe('14 °F');
});

it('omits the sign of a negative value that rounds to zero', () => {
  expect(english.temperature.format(-0.3)).toBe('0 °C');
});

it('uses a decimal comma in Spanish', () => {
  expect(spanish.formatNumber(2.5, 1)).toBe('2,5');
});

it.each([
  [450, '450 m'],
  [999.7, '1 km'],
  [3140, '3.1 km'],
  [26_400, '26 km'],
])('formats a distance of %d m', (distanceM, expected) => {
  expect(english.formatDistance(distanceM)).toBe(expected);
});

it.each([
  [27, '27 min'],
  [95, '1 h 35 min'],
  [120, '2 h'],
])('formats a duration of %d min', (durationMin, expected) => {
  expect(english.formatDuration(durationMin)).toBe(expected);
});

it.each([
  [768, '12:48'],
  [3723, '1:02:03'],
  [-5, '00:00'],
])('formats a timer at %d s', (elapsedS, expected) => {
  expect(english.formatTimer(elapsedS)).toBe(expected);
});

it('formats an instant in the given time zone', () => {
  expect(english.formatDateTime('2027-07-01T22:30:00Z', 'Europe/Madrid')).toBe('2 Jul 2027, 00:30');
});

it('formats a month in Spanish', () => {
  expect(spanish.formatLocalDate('2027-02-01', 'monthYear')).toBe('Febrero de 2027');
});

it('compares calendar days of the site for a relative day', () => {
  const now = '2027-02-15T23:30:00Z';

  expect(english.formatRelativeDay('2027-02-15T22:30:00Z', 'Europe/Madrid', now)).toBe('Yesterday');
});

it('formats a negative offset with minutes', () => {
  expect(english.formatUtcOffset('2027-01-15T12:00:00Z', 'America/St_Johns')).toBe('UTC-03:30');
});

it.each([
  [['ca', 'es', 'en'], 'es'],
  [['de', null], 'en'],
])('selects the language for the device languages %j', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
