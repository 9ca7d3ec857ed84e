import { calculateDistanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import { calculateSquaredEdgeDistance } from '../../apps/mobile/src/features/zones/area-distance.rules';
import {
  calculateBoundingBox,
  type Position,
} from '../../apps/mobile/src/features/zones/bounding-box';
import type { Ring } from '../../apps/mobile/src/features/zones/geometry-codec';

/** With edge subdivision and rounding, no boundary moves by more than 25 m. */
const MAX_TOLERANCE_M = 20;

/** A small ring gets a smaller tolerance, so that it keeps its shape. */
const MAX_TOLERANCE_PER_RING_SIZE = 0.02;

const MIN_RING_LENGTH = 4;

/** Up to this length, a great circle and a straight line in degrees are at most 2 m apart. */
const MAX_STRAIGHT_EDGE_M = 5000;

function calculateGreatCircleMidpoint(start: Position, end: Position): Position {
  const startLat = start[1] * RADIANS_PER_DEGREE;
  const endLat = end[1] * RADIANS_PER_DEGREE;
  const deltaLon = (end[0] - start[0]) * RADIANS_PER_DEGREE;
  // The sum of both unit vectors, in a frame whose x axis lies on the meridian of `start`.
  const x = Math.cos(startLat) + Math.cos(endLat) * Math.cos(deltaLon);
  const y = Math.cos(endLat) * Math.sin(deltaLon);
  const z = Math.sin(startLat) + Math.sin(endLat);
  return [
    start[0] + Math.atan2(y, x) / RADIANS_PER_DEGREE,
    Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
  ];
}

/** Returns positions along the great circle, without `start` and with `end`. */
function subdivideEdge(start: Position, end: Position): Position[] {
  const lengthM = calculateDistanceM(
    { lon: start[0], lat: start[1] },
    { lon: end[0], lat: end[1] },
  );
  if (lengthM <= MAX_STRAIGHT_EDGE_M) return [end];
  const midpoint = calculateGreatCircleMidpoint(start, end);
  return [...subdivideEdge(start, midpoint), ...subdivideEdge(midpoint, end)];
}

/** Applies the Douglas-Peucker algorithm. `tolerance` is in degrees of latitude. */
function removeRedundantPositions(ring: Ring, tolerance: number, lonScale: number): Ring {
  const keptIndexes = new Set([0, ring.length - 1]);
  const pendingRanges: [number, number][] = [[0, ring.length - 1]];
  for (const [startIndex, endIndex] of pendingRanges) {
    const start = ring[startIndex];
    const end = ring[endIndex];
    let farthestIndex: number | null = null;
    let maxSquaredDistance = tolerance ** 2;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      const position = ring[index];
      if (!position || !start || !end) continue;
      const squaredDistance = calculateSquaredEdgeDistance(position, start, end, lonScale);
      if (squaredDistance > maxSquaredDistance) {
        maxSquaredDistance = squaredDistance;
        farthestIndex = index;
      }
    }
    if (farthestIndex === null) continue;
    keptIndexes.add(farthestIndex);
    pendingRanges.push([startIndex, farthestIndex], [farthestIndex, endIndex]);
  }
  return ring.filter((_, index) => keptIndexes.has(index));
}

/**
 * Returns a ring whose edges the app can treat as straight lines. A published edge is a great
 * circle, so a long one gains positions. A ring that would collapse is returned unchanged.
 */
export function simplifyRing(ring: Ring): Ring {
  const denseRing = ring.flatMap((end, index) => subdivideEdge(ring[index - 1] ?? end, end));
  const { west, south, east, north } = calculateBoundingBox(denseRing);
  // North of the equator, the scale at the southern edge never understates a distance.
  const lonScale = Math.cos(south * RADIANS_PER_DEGREE);
  const ringSize = Math.hypot((east - west) * lonScale, north - south);
  const tolerance = Math.min(
    MAX_TOLERANCE_M / METRES_PER_DEGREE,
    ringSize * MAX_TOLERANCE_PER_RING_SIZE,
  );
  const simplifiedRing = removeRedundantPositions(denseRing, tolerance, lonScale);
  return simplifiedRing.length >= MIN_RING_LENGTH ? simplifiedRing : denseRing;
}
