import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import { ZONE_TYPES, type ZoneType } from '@hoverbook/core/zone-type';
import type { Feature, FeatureCollection } from 'geojson';
import type { MapBounds } from '../../platform/map-view';
import { type BoundingBox, createBoxAround } from './bounding-box';
import { decodePolygons } from './geometry-codec';
import type { Zone } from './zone';
import { isOverheadZone } from './zone-query.rules';

/** In the legend's order. The map draws the first on top. */
export const ZONE_LAYER_IDS = [...ZONE_TYPES, 'overhead'] as const;

export type ZoneLayerId = (typeof ZONE_LAYER_IDS)[number];

/** Sending a larger area to the map would block the JavaScript thread. */
const MAX_DRAWN_SQUARE_DEGREES = 4;
const DEFAULT_DRAWN_RADIUS_M = 25_000;

/** The drawn area grows to this grid, so that a small pan sends nothing to the map. */
const GRID_STEP_DEG = 0.25;

export function isViewportTooLarge({ southWest, northEast }: MapBounds): boolean {
  return (
    (northEast.lat - southWest.lat) * Math.abs(northEast.lon - southWest.lon) >
    MAX_DRAWN_SQUARE_DEGREES
  );
}

/** Returns the area around `viewport`, or around `point` if `viewport` is unknown or too large. */
export function selectDrawnBox(point: Coordinates, viewport: MapBounds | null): BoundingBox {
  const { west, south, east, north } =
    viewport && !isViewportTooLarge(viewport)
      ? {
          west: viewport.southWest.lon,
          south: viewport.southWest.lat,
          east: viewport.northEast.lon,
          north: viewport.northEast.lat,
        }
      : createBoxAround(point, DEFAULT_DRAWN_RADIUS_M);
  const floorToGrid = (degrees: number): number =>
    Math.floor(degrees / GRID_STEP_DEG) * GRID_STEP_DEG;
  return {
    west: floorToGrid(west),
    south: floorToGrid(south),
    east: floorToGrid(east) + GRID_STEP_DEG,
    north: floorToGrid(north) + GRID_STEP_DEG,
  };
}

/** Returns the boundaries of the zones in one layer: the same geometry that the query tests. */
export function createLayerData(zones: readonly Zone[], layerId: ZoneLayerId): FeatureCollection {
  const features: Feature[] = [];
  for (const zone of zones) {
    const zoneLayerId = isOverheadZone(zone) ? 'overhead' : zone.type;
    if (zone.geometry === null || zoneLayerId !== layerId) continue;
    const coordinates = decodePolygons(zone.geometry);
    features.push({
      type: 'Feature',
      properties: {},
      geometry: { type: 'MultiPolygon', coordinates },
    });
  }
  return { type: 'FeatureCollection', features };
}

export interface Airfield {
  id: string;
  type: ZoneType;
  position: Coordinates;
}

/** Returns the aerodromes and heliports of `zones`, nearest to `center` first. */
export function listAirfields(zones: readonly Zone[], center: Coordinates): Airfield[] {
  return zones
    .flatMap(({ id, type, position }) =>
      position ? { id, type, position, distanceM: calculateDistanceM(center, position) } : [],
    )
    .sort((first, second) => first.distanceM - second.distanceM);
}
