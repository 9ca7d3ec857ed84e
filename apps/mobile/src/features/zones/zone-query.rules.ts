import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import { calculateAreaDistanceM } from './area-distance.rules';
import { type Zone, ZONE_TYPE_BY_KIND } from './zone';

export const QUERY_RADIUS_M = 5000;
export const OPEN_CATEGORY_CEILING_M = 120;

/** Mont Blanc, the highest terrain in the EASA states. */
const MAX_TERRAIN_ELEVATION_M = 4810;

const KINDS_BY_PRIORITY = Object.keys(ZONE_TYPE_BY_KIND);

export interface Restriction {
  zone: Zone;
  /** Whole metres to the boundary, rounded up: 0 only inside the zone. */
  distanceM: number;
}

function compareRestrictions(first: Restriction, second: Restriction): number {
  return (
    first.distanceM - second.distanceM ||
    KINDS_BY_PRIORITY.indexOf(first.zone.kind) - KINDS_BY_PRIORITY.indexOf(second.zone.kind) ||
    (first.zone.floor?.heightM ?? 0) - (second.zone.floor?.heightM ?? 0)
  );
}

/**
 * Returns the zones within `QUERY_RADIUS_M` of `point`, nearest first, at any height. It decodes
 * all `zones`, so pass only those whose box is near `point`.
 */
export function findRestrictions(zones: readonly Zone[], point: Coordinates): Restriction[] {
  const restrictions: Restriction[] = [];
  for (const zone of zones) {
    const distanceM =
      zone.geometry === null
        ? calculateDistanceM(point, zone.position)
        : calculateAreaDistanceM(zone, point, QUERY_RADIUS_M);
    if (distanceM <= QUERY_RADIUS_M) restrictions.push({ zone, distanceM: Math.ceil(distanceM) });
  }
  return restrictions.sort(compareRestrictions);
}

/**
 * Returns whether `zone` is certain to start more than 120 m above the ground. The app has no
 * terrain model, so a floor above sea level qualifies only if it clears the highest terrain.
 */
export function isOverheadZone({ floor }: Zone): boolean {
  if (floor?.reference === 'ground') return floor.heightM > OPEN_CATEGORY_CEILING_M;
  if (floor?.reference === 'sea') {
    return floor.heightM > MAX_TERRAIN_ELEVATION_M + OPEN_CATEGORY_CEILING_M;
  }
  return false;
}
