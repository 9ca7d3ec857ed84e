import { kpBinSchema } from '@hoverbook/core/forecast';
import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import { z } from 'zod';
import type { Database } from '../../storage/database';
import { defineStoredValue, type StoredValue } from '../../storage/stored-value';
import { useStoredValue } from '../../storage/useDatabase';
import { createLocationKey, FORECAST_RADIUS_M, roundCoordinates } from './forecast.rules';
import { type Forecast, forecastSchema } from './forecast.schema';

const MAX_CACHED_SITE_COUNT = 12;

const indexEntrySchema = z.object({
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number().nullable(),
  slotIndex: z.int().min(0).lt(MAX_CACHED_SITE_COUNT),
});

type IndexEntry = z.infer<typeof indexEntrySchema>;

/** Most recently fetched first. */
const cacheIndexValue = defineStoredValue({
  key: 'forecasts/index',
  area: 'caches',
  schema: z.array(indexEntrySchema).max(MAX_CACHED_SITE_COUNT),
  defaultValue: [],
});

/** One key per forecast, so that a screen parses only the forecast that it shows. */
const slotValues = Array.from({ length: MAX_CACHED_SITE_COUNT }, (_, slotIndex) =>
  defineStoredValue({
    key: `forecasts/${slotIndex}`,
    area: 'caches',
    schema: forecastSchema.nullable(),
    defaultValue: null,
  }),
);

/** Kp is planetary, so the last response serves every site. */
export const kpBinsValue = defineStoredValue({
  key: 'kpBins',
  area: 'caches',
  schema: z.array(kpBinSchema),
  defaultValue: [],
});

function getSlot(database: Database, slotIndex: number): StoredValue<Forecast | null> {
  const definition = slotValues[slotIndex];
  if (!definition) throw new RangeError(`slotIndex (${slotIndex}) is outside the forecast cache`);
  return database.getValue(definition);
}

function findSiteEntry(
  entries: readonly IndexEntry[],
  coordinates: Coordinates,
): IndexEntry | undefined {
  return entries.find((entry) => calculateDistanceM(entry, coordinates) <= FORECAST_RADIUS_M);
}

/** Returns the newest cached forecast for the site at `coordinates`, whatever its age. */
export function readCachedForecast(
  database: Database,
  coordinates: Coordinates,
): Forecast | undefined {
  const entry = findSiteEntry(database.getValue(cacheIndexValue).get(), coordinates);
  if (!entry) return undefined;
  const forecast = getSlot(database, entry.slotIndex).get();
  // The keys differ if the app stopped between the write of a slot and that of the index.
  return forecast?.locationKey === createLocationKey(entry) ? forecast : undefined;
}

/** Replaces the site's previous forecast or, if the cache is full, the least recently fetched. */
export function writeCachedForecast(
  database: Database,
  coordinates: Coordinates,
  forecast: Forecast,
): void {
  const cacheIndex = database.getValue(cacheIndexValue);
  const entries = cacheIndex.get();
  const replacedEntry =
    entries.find((entry) => createLocationKey(entry) === forecast.locationKey) ??
    entries[MAX_CACHED_SITE_COUNT - 1];
  const slotIndex = replacedEntry?.slotIndex ?? entries.length;

  getSlot(database, slotIndex).set(forecast);
  cacheIndex.set([
    { ...roundCoordinates(coordinates), elevationM: forecast.elevationM, slotIndex },
    ...entries.filter((entry) => entry !== replacedEntry),
  ]);
}

/** Returns the terrain height above mean sea level from the cache. It makes no request. */
export function useSiteElevationM(coordinates: Coordinates | null): number | null {
  const [entries] = useStoredValue(cacheIndexValue);
  return coordinates && (findSiteEntry(entries, coordinates)?.elevationM ?? null);
}
