import fc from 'fast-check';
import { TEST_NOW } from '../../../test/builders';
import { buildForecastHour } from '../../../test/forecast-builders';
import { assessHour } from './verdict.rules';

const LIMITS = { maxWindKmh: 30, maxGustKmh: 38, minTempC: 0, maxTempC: 40, rainOk: false };
const LATER_HOUR = '2027-02-20T08:00:00.000Z';

function assessTestHour(hourOverrides, conditionOverrides = {}) {
  return assessHour(buildForecastHour(hourOverrides), {
    limits: LIMITS,
    heightM: 10,
    nowMs: Date.parse(TEST_NOW),
    ...conditionOverrides,
  });
}

describe('limits', () => {
  it.each([
    [{ windKmh: 23.9 }, 'go'],
    [{ windKmh: 24 }, 'caution'],
    [{ windKmh: 30 }, 'caution'],
    [{ windKmh: 30.1 }, 'no_go'],
    [{ gustKmh: 30.3 }, 'go'],
    [{ gustKmh: 30.4 }, 'caution'],
    [{ gustKmh: 38.1 }, 'no_go'],
    [{ precipMm: 0.2 }, 'go'],
    [{ precipMm: 0.3 }, 'no_go'],
    [{ visKm: 1 }, 'go'],
    [{ visKm: 0.98 }, 'no_go'],
    [{ cloudPct: 89 }, 'go'],
    [{ cloudPct: 90 }, 'caution'],
    [{ tempC: 0 }, 'go'],
    [{ tempC: -0.1 }, 'no_go'],
    [{ tempC: 40 }, 'go'],
    [{ tempC: 40.1 }, 'no_go'],
    [{ kp: 4.33 }, 'go'],
    [{ kp: 4.67 }, 'caution'],
    [{ kp: 6.33 }, 'caution'],
    [{ kp: 6.67 }, 'no_go'],
  ])('evaluates %j as %s', (hour, expectedVerdict) => {
    expect(assessTestHour(hour).verdict).toBe(expectedVerdict);
  });

  it('accepts rain for a drone that allows it', () => {
    expect(assessTestHour({ precipMm: 5 }, { limits: { ...LIMITS, rainOk: true } }).verdict).toBe(
      'go',
    );
  });

  it.each([56, 57, 66, 67, 95, 96, 97, 99])(
    'evaluates weather code %d as No-go even for a drone that allows rain',
    (weatherCode) => {
      const { verdict } = assessTestHour({ weatherCode }, { limits: { ...LIMITS, rainOk: true } });

      expect(verdict).toBe('no_go');
    },
  );

  it('accepts an undocumented weather code', () => {
    expect(assessTestHour({ weatherCode: 4 }).verdict).toBe('go');
  });
});

describe('flight height', () => {
  it('scales 25 km/h of wind to 32.3 km/h at 60 m', () => {
    expect(assessTestHour({ windKmh: 25 }, { heightM: 60 }).checks.wind.value).toBeCloseTo(32.3, 1);
  });

  it('scales gusts like wind', () => {
    expect(assessTestHour({ gustKmh: 25 }, { heightM: 120 }).checks.gust.value).toBeCloseTo(
      35.7,
      1,
    );
  });

  it('raises the hour to Caution when only the model wind exceeds the limit', () => {
    const assessment = assessTestHour({ windKmh: 8.3, wind80mKmh: 33 }, { heightM: 80 });

    expect(assessment.verdict).toBe('caution');
  });

  it.each([
    [45, { wind80mKmh: 30, wind120mKmh: 40 }, 20],
    [80, { wind80mKmh: 30, wind120mKmh: 40 }, 30],
    [100, { wind80mKmh: 30, wind120mKmh: 40 }, 35],
    [65, { wind80mKmh: null, wind120mKmh: 40 }, 25],
    [100, { wind80mKmh: 30, wind120mKmh: null }, 30],
    [60, { wind80mKmh: null, wind120mKmh: null }, null],
  ])('interpolates the model wind at %d m from %j', (heightM, levels, expectedKmh) => {
    const { checks } = assessTestHour({ windKmh: 10, ...levels }, { heightM });

    expect(checks.modelWind.value).toBe(expectedKmh);
  });
});

describe('missing data', () => {
  const EVALUATED_FIELDS = [
    'windKmh',
    'gustKmh',
    'precipMm',
    'visKm',
    'cloudPct',
    'tempC',
    'weatherCode',
  ];

  it.each(EVALUATED_FIELDS)('is Unknown without %s', (field) => {
    expect(assessTestHour({ [field]: null }).verdict).toBe('unknown');
  });

  it('prefers Unknown to Caution', () => {
    expect(assessTestHour({ windKmh: null, cloudPct: 95 }).verdict).toBe('unknown');
  });

  it('prefers a known No-go to Unknown', () => {
    expect(assessTestHour({ windKmh: null, visKm: 0.4 }).verdict).toBe('no_go');
  });

  it('does not need a rain value for a drone that allows rain', () => {
    expect(
      assessTestHour({ precipMm: null }, { limits: { ...LIMITS, rainOk: true } }).verdict,
    ).toBe('go');
  });

  it('is Unknown without a drone', () => {
    expect(assessTestHour({}, { limits: null }).verdict).toBe('unknown');
  });

  it('is No-go in fog without a drone', () => {
    expect(assessTestHour({ visKm: 0.4 }, { limits: null }).verdict).toBe('no_go');
  });

  it('evaluates a later hour without Kp', () => {
    expect(assessTestHour({ time: LATER_HOUR, kp: null }).verdict).toBe('go');
  });

  it('limits the current hour to Caution without Kp', () => {
    expect(assessTestHour({ kp: null }).verdict).toBe('caution');
  });

  it('never gives Go or Caution while an evaluated value is missing', () => {
    const hourArbitrary = fc.record({
      windKmh: fc.integer({ min: 0, max: 50 }),
      cloudPct: fc.integer({ min: 0, max: 100 }),
      kp: fc.integer({ min: 0, max: 9 }),
    });

    fc.assert(
      fc.property(hourArbitrary, fc.constantFrom(...EVALUATED_FIELDS), (hour, missingField) => {
        expect(['unknown', 'no_go']).toContain(
          assessTestHour({ ...hour, [missingField]: null }).verdict,
        );
      }),
      { seed: 1 },
    );
  });
});
