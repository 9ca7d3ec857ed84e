import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import { MAX_OUTLINE_POINT_COUNT } from './log-import.schema';
import { type Point, simplifyPolyline } from './polyline.rules';

/** A smaller track is a hover, and its outline would only magnify GPS noise. */
const MIN_EXTENT_M = 5;
/** Detail below this fraction of the extent is invisible at the sizes that an outline is drawn. */
const RELATIVE_TOLERANCE = 0.002;
/** Bounds the cost of simplification, which runs without yielding to the event loop. */
const MAX_INPUT_POINT_COUNT = 2000;

function decimatePositions(positions: readonly Coordinates[]): Coordinates[] {
  const stride = Math.ceil(positions.length / MAX_INPUT_POINT_COUNT);
  return positions.filter(
    (_position, index) => index % stride === 0 || index === positions.length - 1,
  );
}

/** Projects to metres east (x) and south (y) of the first position, across the antimeridian too. */
function projectTrack(positions: readonly Coordinates[]): Point[] {
  const [origin] = positions;
  if (!origin) return [];
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return positions.map(({ lat, lon }) => ({
    x: (((lon - origin.lon + 540) % 360) - 180) * metresPerLonDegree,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  }));
}

/** Returns the track centred in the unit square with its aspect ratio, as x0, y0, x1, y1, ... */
export function createOutline(positions: readonly Coordinates[]): number[] {
  const points = projectTrack(decimatePositions(positions));
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  const extentM = Math.max(maxX - minX, maxY - minY);
  if (extentM < MIN_EXTENT_M) return [];

  const normalizeOffset = (offsetM: number): number =>
    Math.abs(Math.round((0.5 + offsetM / extentM) * 1000)) / 1000;
  return simplifyPolyline(points, MAX_OUTLINE_POINT_COUNT, extentM * RELATIVE_TOLERANCE).flatMap(
    ({ x, y }) => [normalizeOffset(x - (minX + maxX) / 2), normalizeOffset(y - (minY + maxY) / 2)],
  );
}

/** Returns SVG path data for a square of side `size`, or '' for an empty outline. */
export function createOutlinePath(outline: readonly number[], size: number, padding = 0): string {
  return outline
    .map((value, index) => {
      const coordinate = Number((padding + value * (size - 2 * padding)).toFixed(2));
      if (index % 2 === 1) return ` ${coordinate}`;
      return `${index === 0 ? 'M' : 'L'}${coordinate}`;
    })
    .join('');
}
