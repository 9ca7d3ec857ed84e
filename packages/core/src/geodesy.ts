/** WGS84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosProduct * sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function calculateBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
