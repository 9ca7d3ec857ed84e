import type { ForecastSource } from '@hoverbook/core/forecast';
import { DAY_MS, HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import type { Forecast, ForecastHour } from '../src/features/weather/forecast.schema';

/** Midnight in Madrid on the day of `TEST_NOW`, which falls in the hour at index 9. */
const FORECAST_START_MS = Date.parse('2027-02-15T23:00:00Z');

/** Builds a calm, dry hour of daylight that is Go for `buildDrone()`. */
export function buildForecastHour(overrides: Partial<ForecastHour> = {}): ForecastHour {
  return {
    time: '2027-02-16T08:00:00.000Z',
    windKmh: 8,
    gustKmh: 12,
    wind80mKmh: 11,
    wind120mKmh: 12,
    windDirectionDeg: 225,
    precipMm: 0,
    precipProbabilityPct: 0,
    visKm: 24,
    cloudPct: 10,
    tempC: 12,
    humidityPct: 55,
    weatherCode: 1,
    isNight: false,
    kp: 2,
    ...overrides,
  };
}

/**
 * Builds eight Go days in Madrid, with daylight from 08:07 to 18:52. A key of `hourOverrides` is an
 * hour index, which on the first day equals the local hour.
 */
export function buildForecast(
  hourOverrides: Record<number, Partial<ForecastHour>> = {},
  overrides: Partial<Forecast> = {},
): Forecast {
  return {
    locationKey: '40.57,-3.53',
    fetchedAt: '2027-02-16T08:32:00.000Z',
    timeZone: 'Europe/Madrid',
    elevationM: 651,
    hours: Array.from({ length: 192 }, (_, index) =>
      buildForecastHour({
        time: toIsoInstant(FORECAST_START_MS + index * HOUR_MS),
        isNight: index % 24 < 8 || index % 24 > 18,
        ...hourOverrides[index],
      }),
    ),
    sunTimes: Array.from({ length: 8 }, (_, index) => {
      const date = toIsoInstant(FORECAST_START_MS + (index + 0.5) * DAY_MS).slice(0, 10);
      return { date, sunriseAt: `${date}T07:07:00.000Z`, sunsetAt: `${date}T17:52:00.000Z` };
    }),
    ...overrides,
  };
}

/** Serves `buildForecast(hourOverrides)`, with a Kp of 2 for the first three days. */
export function buildForecastSource(
  hourOverrides: Record<number, Partial<ForecastHour>> = {},
): ForecastSource {
  const { timeZone, elevationM, hours, sunTimes } = buildForecast(hourOverrides);
  return {
    fetchWeather: jest.fn(async () => ({ timeZone, elevationM, hours, sunTimes })),
    fetchKpBins: jest.fn(async () =>
      Array.from({ length: 24 }, (_, index) => ({
        time: toIsoInstant(FORECAST_START_MS + (1 + index * 3) * HOUR_MS),
        kp: 2,
      })),
    ),
  };
}
