import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './geodesy';

/** The width of the Web Mercator world at zoom 0, in points. */
const WORLD_WIDTH = 512;

/** Returns the zoom at which a circle of `radiusM` around `center` is `diameter` points wide. */
export function calculateCircleZoom(
  center: Coordinates,
  radiusM: number,
  diameter: number,
): number {
  const parallelLengthM = 360 * METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const metresPerPoint = (2 * radiusM) / diameter;
  return Math.max(0, Math.log2(parallelLengthM / metresPerPoint / WORLD_WIDTH));
}
