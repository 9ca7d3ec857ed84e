import { KP_BIN_DURATION_MS, type KpBin, type WeatherHour } from '@hoverbook/core/forecast';
import type { Coordinates } from '@hoverbook/core/geodesy';
import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import type { Forecast, ForecastHour } from './forecast.schema';

/** Lets a forecast fetched for a pin serve the GPS position on arrival, across a key boundary. */
export const FORECAST_RADIUS_M = 1500;

const FORECAST_VALIDITY_MS = HOUR_MS;
const KP_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** A screen samples the clock once a minute, so a new forecast can appear to be in the future. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Rounds to 0.01°, about 1 km, so that the exact position never leaves the device. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

export function createLocationKey(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

export function mergeKpBins(hours: readonly WeatherHour[], bins: readonly KpBin[]): ForecastHour[] {
  const getBinIndex = (time: string): number => Math.floor(Date.parse(time) / KP_BIN_DURATION_MS);
  const kpByBinIndex = new Map(bins.map(({ time, kp }) => [getBinIndex(time), kp]));
  return hours.map((hour) => ({ ...hour, kp: kpByBinIndex.get(getBinIndex(hour.time)) ?? null }));
}

export function findHourAt(forecast: Forecast, instantMs: number): ForecastHour | undefined {
  return forecast.hours.find(({ time }) => {
    const elapsedMs = instantMs - Date.parse(time);
    return elapsedMs >= 0 && elapsedMs < HOUR_MS;
  });
}

/** A forecast from the future is stale too: the clock was changed, so its age is unknown. */
export function isForecastStale(forecast: Pick<Forecast, 'fetchedAt'>, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(forecast.fetchedAt);
  return ageMs >= FORECAST_VALIDITY_MS || ageMs < -CLOCK_TOLERANCE_MS;
}

export function isRefreshDue(forecast: Forecast | undefined, nowMs: number): boolean {
  if (!forecast || isForecastStale(forecast, nowMs)) return true;
  const isKpMissing = findHourAt(forecast, nowMs)?.kp === null;
  return isKpMissing && nowMs - Date.parse(forecast.fetchedAt) >= KP_RETRY_DELAY_MS;
}
