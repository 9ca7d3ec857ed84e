import { buildDrone, TEST_NOW } from '../../../test/builders';
import { buildForecast } from '../../../test/forecast-builders';
import { buildOutlook } from './outlook.rules';

const NO_GO_WIND = { windKmh: 60 };

function buildTestOutlook(forecast, now = TEST_NOW) {
  return buildOutlook(forecast, { limits: buildDrone(), heightM: 60, nowMs: Date.parse(now) });
}

function overrideHours(firstIndex, lastIndex, values) {
  return Object.fromEntries(
    Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => [firstIndex + index, values]),
  );
}

describe('days', () => {
  it('starts with the current hour', () => {
    expect(buildTestOutlook(buildForecast()).hours[0].hour.time).toBe('2027-02-16T08:00:00.000Z');
  });

  it('has seven days, of which the first is partial', () => {
    const { days } = buildTestOutlook(buildForecast());

    expect(days.map((day) => day.hours.length)).toEqual([15, 24, 24, 24, 24, 24, 24]);
  });

  it('groups hours by the date at the site', () => {
    const { days } = buildTestOutlook(buildForecast({}, { timeZone: 'Pacific/Honolulu' }));

    expect(days[0].date).toBe('2027-02-15');
  });

  it.each([
    ['ended', '2027-02-23T23:00:00Z'],
    ['not begun', '2027-02-15T22:59:00Z'],
  ])('gives no outlook for a forecast that has %s', (_, now) => {
    expect(buildTestOutlook(buildForecast(), now)).toBeNull();
  });

  it('reports the first hour of a day without Kp', () => {
    const { days } = buildTestOutlook(buildForecast(overrideHours(28, 191, { kp: null })));

    expect(days.slice(0, 2).map((day) => day.kpUncheckedFromMs)).toEqual([
      null,
      Date.parse('2027-02-17T03:00:00Z'),
    ]);
  });
});

describe('best window', () => {
  it('runs from sunrise to sunset on a Go day', () => {
    expect(buildTestOutlook(buildForecast()).days[1].bestWindow).toEqual({
      verdict: 'go',
      startMs: Date.parse('2027-02-17T07:07:00Z'),
      endMs: Date.parse('2027-02-17T17:52:00Z'),
    });
  });

  it('is the longest run of Go hours', () => {
    const { days } = buildTestOutlook(buildForecast({ 11: NO_GO_WIND, 17: NO_GO_WIND }));

    expect(days[0].bestWindow).toEqual({
      verdict: 'go',
      startMs: Date.parse('2027-02-16T11:00:00Z'),
      endMs: Date.parse('2027-02-16T16:00:00Z'),
    });
  });

  it('falls back to Caution hours on an overcast day', () => {
    const { days } = buildTestOutlook(buildForecast(overrideHours(8, 18, { cloudPct: 100 })));

    expect(days[0].bestWindow.verdict).toBe('caution');
  });

  it('is absent if only the night is flyable', () => {
    const { days } = buildTestOutlook(buildForecast(overrideHours(8, 18, NO_GO_WIND)));

    expect(days[0].bestWindow).toBeNull();
  });

  it('is absent after sunset within the last hour of daylight', () => {
    const { days } = buildTestOutlook(buildForecast(), '2027-02-16T17:55:00Z');

    expect(days[0].bestWindow).toBeNull();
  });
});
