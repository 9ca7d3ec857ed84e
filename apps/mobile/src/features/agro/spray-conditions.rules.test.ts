import { buildWeatherSnapshot } from '../../../test/builders';
import {
  assessDrift,
  calculateDeltaTC,
  type DriftConditions,
  getForecastConditions,
} from './spray-conditions.rules';

const PREFERRED_CONDITIONS = { windKmh: 6, tempC: 20, humidityPct: 50 };

function listFindingKinds(overrides: Partial<DriftConditions>) {
  return assessDrift({ ...PREFERRED_CONDITIONS, ...overrides }).map(({ kind }) => kind);
}

describe('calculateDeltaTC', () => {
  it.each([
    [20, 50, 6.3],
    [25, 60, 5.5],
    [30, 30, 11.6],
    [10, 90, 1.1],
    [15, 100, 0],
    [20, 4, null],
    [51, 50, null],
    [null, 50, null],
    [20, null, null],
  ])('at tempC %p and humidityPct %p is %p', (tempC, humidityPct, expectedDeltaTC) => {
    expect(calculateDeltaTC({ windKmh: null, tempC, humidityPct })).toBe(expectedDeltaTC);
  });
});

describe('assessDrift', () => {
  it.each([
    [0, 'wind_calm'],
    [2.9, 'wind_calm'],
    [3, 'within_guidance'],
    [10.8, 'within_guidance'],
    [10.9, 'wind_above_limit'],
    [15.1, 'wind_strong'],
    [20.1, 'wind_unsuitable'],
    [null, 'wind_unknown'],
  ])('rates windKmh %p as %s', (windKmh, expectedKind) => {
    expect(listFindingKinds({ windKmh })).toEqual([expectedKind]);
  });

  it.each([
    [10, 90, 'delta_t_low'],
    [25, 38, 'delta_t_marginal'],
    [28, 25, 'delta_t_high'],
    [29, 70, 'temperature_high'],
    [20, null, 'delta_t_unknown'],
  ])('rates tempC %p at humidityPct %p as %s', (tempC, humidityPct, expectedKind) => {
    expect(listFindingKinds({ tempC, humidityPct })).toEqual([expectedKind]);
  });
});

describe('getForecastConditions', () => {
  it('takes the wind at 10 m and not at flight height', () => {
    const snapshot = buildWeatherSnapshot({ wind10mKmh: 9, windKmh: 11.6 });

    expect(getForecastConditions(snapshot).windKmh).toBe(9);
  });

  it('marks only the known values as forecast', () => {
    const snapshot = buildWeatherSnapshot({ wind10mKmh: null, windDirectionDeg: null });

    expect(getForecastConditions(snapshot).forecastConditionNames).toEqual([
      'tempC',
      'humidityPct',
    ]);
  });

  it('leaves every value unknown without a snapshot', () => {
    expect(getForecastConditions(null)).toEqual({
      windKmh: null,
      windDirectionDeg: null,
      tempC: null,
      humidityPct: null,
      forecastConditionNames: [],
    });
  });
});
