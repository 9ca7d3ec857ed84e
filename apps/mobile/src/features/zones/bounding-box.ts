import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';

/** GeoJSON order, in WGS84 degrees. */
export type Position = [lon: number, lat: number];

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function calculateBoundingBox(positions: readonly Position[]): BoundingBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    if (position[0] < box.west) box.west = position[0];
    if (position[0] > box.east) box.east = position[0];
    if (position[1] < box.south) box.south = position[1];
    if (position[1] > box.north) box.north = position[1];
  }
  return box;
}

export function createBoxAround({ lat, lon }: Coordinates, radiusM: number): BoundingBox {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = Math.min(180, latRadius / Math.cos(lat * RADIANS_PER_DEGREE));
  return {
    west: lon - lonRadius,
    south: lat - latRadius,
    east: lon + lonRadius,
    north: lat + latRadius,
  };
}

/** Returns the items whose `box` intersects `area`. */
export function filterByBox<Item extends { box: BoundingBox }>(
  items: readonly Item[],
  area: BoundingBox,
): Item[] {
  const { west, south, east, north } = area;
  return items.filter(
    ({ box }) => box.south <= north && box.north >= south && box.west <= east && box.east >= west,
  );
}

/** Returns the key of each one-degree grid cell that `box` touches. */
export function listCellKeys(box: BoundingBox): string[] {
  const cellKeys: string[] = [];
  for (let lat = Math.floor(box.south); lat <= box.north; lat += 1) {
    for (let lon = Math.floor(box.west); lon <= box.east; lon += 1) cellKeys.push(`${lat},${lon}`);
  }
  return cellKeys;
}
