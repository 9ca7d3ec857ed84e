import type { ForecastSource } from '@hoverbook/core/forecast';
import type { Coordinates } from '@hoverbook/core/geodesy';
import { toIsoInstant } from '@hoverbook/core/time';
import type { Database } from '../../storage/database';
import { kpBinsValue, writeCachedForecast } from './forecast-cache.store';
import { createLocationKey, mergeKpBins, roundCoordinates } from './forecast.rules';
import type { Forecast } from './forecast.schema';

interface ForecastEnvironment {
  database: Database;
  forecastSource: ForecastSource;
  getNowMs: () => number;
}

/**
 * Fetches and caches the forecast for `coordinates`. Rejects only if the weather request fails: a
 * failed Kp request falls back to the cached bins.
 */
export async function refreshForecast(
  { database, forecastSource, getNowMs }: ForecastEnvironment,
  coordinates: Coordinates,
): Promise<Forecast> {
  const [weather, fetchedKpBins] = await Promise.all([
    forecastSource.fetchWeather(roundCoordinates(coordinates)),
    forecastSource.fetchKpBins().catch(() => null),
  ]);
  const kpCache = database.getValue(kpBinsValue);
  const forecast: Forecast = {
    ...weather,
    locationKey: createLocationKey(coordinates),
    fetchedAt: toIsoInstant(getNowMs()),
    hours: mergeKpBins(weather.hours, fetchedKpBins ?? kpCache.get()),
  };

  try {
    writeCachedForecast(database, coordinates, forecast);
    if (fetchedKpBins) kpCache.set(fetchedKpBins);
  } catch {
    // A full disk loses only the offline copy. The fetched forecast is still valid.
  }
  return forecast;
}
