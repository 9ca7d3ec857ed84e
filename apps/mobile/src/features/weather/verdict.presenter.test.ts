import { buildDrone, TEST_NOW } from '../../../test/builders';
import { buildForecast, buildForecastHour } from '../../../test/forecast-builders';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { formatAgainstLimit } from './measurement.presenter';
import { buildOutlook } from './outlook.rules';
import { explainHour, summarizeOutlook } from './verdict.presenter';
import { assessHour } from './verdict.rules';

const formatter = createFormatter('en', DEFAULT_SETTINGS);
const CONDITIONS = { limits: buildDrone(), heightM: 60, nowMs: Date.parse(TEST_NOW) };

describe('explainHour', () => {
  it.each([
    [{}, 'Everything checked is within your Mini’s limits.'],
    [{ windKmh: 35 }, 'Wind is over your Mini’s limit.'],
    [{ gustKmh: 35, precipMm: 0.8 }, 'Gusts and rain are over your Mini’s limits.'],
    [{ gustKmh: 25 }, 'Gusts are close to your Mini’s limits.'],
    [{ tempC: -3 }, 'It’s too cold for your Mini.'],
    [{ tempC: 43 }, 'It’s too hot for your Mini.'],
    [{ weatherCode: 95 }, 'Thunderstorms are forecast.'],
    [{ wind80mKmh: 60 }, 'The weather model’s own wind at this height is over your Mini’s limit.'],
    [{ windKmh: null, gustKmh: null, visKm: null }, 'No data for wind, gusts and visibility.'],
    [{ kp: null }, 'Kp not checked: the index isn’t available right now.'],
  ])('explains %j', (hour, expectedText) => {
    const assessment = assessHour(buildForecastHour(hour), CONDITIONS);

    expect(explainHour(assessment, 'Mini', formatter)).toBe(expectedText);
  });

  it('says that a later Go hour was evaluated without Kp', () => {
    const hour = buildForecastHour({ time: '2027-02-21T08:00:00.000Z', kp: null });

    expect(explainHour(assessHour(hour, CONDITIONS), 'Mini', formatter)).toContain(
      'Kp not checked',
    );
  });

  it('conjugates a Spanish list of subjects', () => {
    const assessment = assessHour(buildForecastHour({ windKmh: 35, precipMm: 1 }), CONDITIONS);

    expect(explainHour(assessment, 'Mini', createFormatter('es', DEFAULT_SETTINGS))).toBe(
      'El viento y la lluvia superan los límites de tu Mini.',
    );
  });
});

describe('summarizeOutlook', () => {
  it.each([
    [{ 13: { gustKmh: 25 } }, 'Good until 13:00'],
    [{}, 'Good until sunset at 18:52'],
    [{ 9: { gustKmh: 40, precipMm: 1 } }, 'Gusts and rain over the limit. Good from 10:00'],
    [
      { 9: { gustKmh: 25, cloudPct: 95 } },
      'Heavy cloud. Gusts close to the limit. Good from 10:00',
    ],
    [{ 9: { kp: null }, 10: { kp: null } }, 'Kp not checked'],
    [{ 9: { visKm: null } }, 'No data for visibility'],
  ])('summarizes %j', (hourOverrides, expectedText) => {
    const outlook = buildOutlook(buildForecast(hourOverrides), CONDITIONS);

    expect(summarizeOutlook(outlook, formatter)).toBe(expectedText);
  });

  it('mentions darkness after sunset', () => {
    const nowMs = Date.parse('2027-02-16T17:55:00Z');
    const outlook = buildOutlook(buildForecast(), { ...CONDITIONS, nowMs });

    expect(summarizeOutlook(outlook, formatter)).toBe('Within limits, but it’s dark');
  });

  it('counts the Go hours on a day without a sunset', () => {
    const outlook = buildOutlook(buildForecast({}, { sunTimes: [] }), CONDITIONS);

    expect(summarizeOutlook(outlook, formatter)).toBe('Good for the next 11 hours');
  });

  it('asks for a drone if there is none', () => {
    const outlook = buildOutlook(buildForecast(), { ...CONDITIONS, limits: null });

    expect(summarizeOutlook(outlook, formatter)).toBe('Add a drone to get a verdict');
  });
});

describe('formatAgainstLimit', () => {
  it.each([
    ['wind', 34.4, 30, '34'],
    ['wind', 30.3, 30, '30.3'],
    ['wind', 30, 30, '30'],
    ['visibility', 0.98, 1, '0.98'],
    ['temperature', -0.2, 0, '−0.2'],
  ])('shows a %s of %d against %d as %s', (factor, value, limit, expectedText) => {
    const { measurement } = formatAgainstLimit(factor, { value, limit }, formatter);

    expect(measurement.value).toBe(expectedText);
  });
});
