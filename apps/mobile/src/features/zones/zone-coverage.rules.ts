import type { Coordinates } from '@hoverbook/core/geodesy';
import { ZONE_TYPES, type ZoneType } from '@hoverbook/core/zone-type';
import { calculateAreaDistanceM } from './area-distance.rules';
import { createBoxAround, filterByBox } from './bounding-box';
import type { CountryCoverage, ZoneIndex } from './zone-index';
import { QUERY_RADIUS_M } from './zone-query.rules';

/** Every country in the index has at least the positions of these. */
const POSITION_TYPES: readonly ZoneType[] = ['aerodrome', 'heliport'];

export interface ZoneCoverage {
  /** Types that the data has for every country within the query radius. */
  coveredTypes: ZoneType[];
  /** Some of the radius has aerodrome or heliport positions but not their zone boundaries. */
  hasPositionsOnly: boolean;
  isNearBorder: boolean;
  /** YYYY-MM-DD of the oldest source; `null` where there is no data. */
  dataDate: string | null;
  /** The countries within the radius that have data. */
  countries: CountryCoverage[];
}

function listNearbyCountryCodes(index: ZoneIndex, point: Coordinates): (string | null)[] {
  const countryCodes = filterByBox(index.territories, createBoxAround(point, QUERY_RADIUS_M))
    .filter((area) => calculateAreaDistanceM(area, point, QUERY_RADIUS_M) <= QUERY_RADIUS_M)
    .map((territory) => territory.countryCode);
  return [...new Set(countryCodes)];
}

/** Nothing is covered on the open sea, or within the radius of a country without data. */
export function findCoverage(index: ZoneIndex, point: Coordinates): ZoneCoverage {
  const countryCodes = listNearbyCountryCodes(index, point);
  const countries = countryCodes
    .map((countryCode) => (countryCode === null ? undefined : index.coverageByCountry[countryCode]))
    .filter((country) => country !== undefined);
  const hasDataEverywhere = countries.length > 0 && countries.length === countryCodes.length;
  const hasBoundaries = (type: ZoneType): boolean =>
    countries.every((country) => country.boundaryTypes.includes(type));

  return {
    coveredTypes: hasDataEverywhere
      ? ZONE_TYPES.filter((type) => POSITION_TYPES.includes(type) || hasBoundaries(type))
      : [],
    hasPositionsOnly: !POSITION_TYPES.every(hasBoundaries),
    isNearBorder: countryCodes.length > 1,
    dataDate: countries.map((country) => country.dataDate).sort()[0] ?? null,
    countries,
  };
}

export function getCoverageLevel(coveredTypes: readonly ZoneType[]): 'none' | 'partial' | 'full' {
  if (coveredTypes.length === 0) return 'none';
  return ZONE_TYPES.every((type) => coveredTypes.includes(type)) ? 'full' : 'partial';
}
