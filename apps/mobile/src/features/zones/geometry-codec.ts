import type { Position } from './bounding-box';

/** Closed: the last position equals the first. */
export type Ring = Position[];

/** The outer ring, then its holes. */
export type Polygon = Ring[];

/** One unit is at most 1.1 m. */
const UNITS_PER_DEGREE = 100_000;

function encodeRing(ring: Ring): number[] {
  const units = ring.flat().map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  return units.map((value, index) => value - (units[index - 2] ?? 0));
}

function decodeRing(deltas: readonly number[]): Ring {
  const ring: Ring = [];
  let lonUnits = 0;
  let latUnits = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lonUnits += deltas[index] ?? 0;
    latUnits += deltas[index + 1] ?? 0;
    ring.push([lonUnits / UNITS_PER_DEGREE, latUnits / UNITS_PER_DEGREE]);
  }
  return ring;
}

/**
 * Returns JSON text in which each ring is a flat list of integer offsets from the previous position.
 * An asset embeds it as a string, so that loading a country parses no coordinates.
 */
export function encodePolygons(polygons: readonly Polygon[]): string {
  return JSON.stringify(polygons.map((polygon) => polygon.map(encodeRing)));
}

export function decodePolygons(geometry: string): Polygon[] {
  const encodedPolygons: number[][][] = JSON.parse(geometry);
  return encodedPolygons.map((polygon) => polygon.map(decodeRing));
}
