import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import { locationStrings } from './locations.strings';
import type { SavedSite } from './saved-site.schema';
import type { TownIndex } from './town-index';

const SITE_RADIUS_M = 250;
const TOWN_RADIUS_M = 1500;
const NEAR_TOWN_RADIUS_M = 25_000;

export interface PlaceNameSources {
  sites: readonly SavedSite[];
  /** `undefined` while the towns are loading, or if they failed to load. */
  towns: TownIndex | undefined;
  formatter: Formatter;
}

export function findSiteAt(point: Coordinates, sites: readonly SavedSite[]): SavedSite | undefined {
  let nearestSite: SavedSite | undefined;
  let nearestDistanceM = SITE_RADIUS_M;
  for (const site of sites) {
    const distanceM = calculateDistanceM(point, site);
    if (distanceM <= nearestDistanceM) {
      nearestSite = site;
      nearestDistanceM = distanceM;
    }
  }
  return nearestSite;
}

/** Returns the name of a saved site, "Cobeña", "Near Cobeña", or the coordinates. */
export function findPlaceName(
  point: Coordinates,
  { sites, towns, formatter }: PlaceNameSources,
): string {
  const site = findSiteAt(point, sites);
  if (site) return site.name;
  const nearest = towns?.findNearest(point, NEAR_TOWN_RADIUS_M);
  if (!nearest) return formatter.formatCoordinates(point);
  if (nearest.distanceM <= TOWN_RADIUS_M) return nearest.town.name;
  return createTranslator(locationStrings, formatter.language)('nearTown', {
    town: nearest.town.name,
  });
}
