export interface Point {
  x: number;
  y: number;
}

/** A run of points that is drawn as one segment, and its point furthest from that segment. */
interface Span {
  startIndex: number;
  endIndex: number;
  furthestIndex: number;
  squaredDistance: number;
}

function measureSpan(points: readonly Point[], startIndex: number, endIndex: number): Span {
  const span = { startIndex, endIndex, furthestIndex: startIndex, squaredDistance: 0 };
  const start = points[startIndex];
  const end = points[endIndex];
  if (!start || !end) return span;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;

  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const point = points[index] ?? start;
    const x = point.x - start.x;
    const y = point.y - start.y;
    let fraction = (x * deltaX + y * deltaY) / squaredLength;
    if (fraction < 0) fraction = 0;
    if (fraction > 1) fraction = 1;
    const errorX = x - fraction * deltaX;
    const errorY = y - fraction * deltaY;
    const squaredDistance = errorX * errorX + errorY * errorY;
    if (squaredDistance > span.squaredDistance) {
      span.squaredDistance = squaredDistance;
      span.furthestIndex = index;
    }
  }
  return span;
}

/**
 * Douglas-Peucker with a point budget: adds the point with the largest error until the error is
 * within `tolerance` or `maxPointCount` is reached, so corners take priority.
 */
export function simplifyPolyline<T extends Point>(
  points: readonly T[],
  maxPointCount: number,
  tolerance: number,
): T[] {
  const keptIndices = new Set([0, points.length - 1]);
  const spans = [measureSpan(points, 0, points.length - 1)];
  while (keptIndices.size < maxPointCount) {
    const worstSpan = spans.reduce((worst, span) =>
      span.squaredDistance > worst.squaredDistance ? span : worst,
    );
    if (worstSpan.squaredDistance <= tolerance * tolerance) break;
    const { startIndex, furthestIndex, endIndex } = worstSpan;
    keptIndices.add(furthestIndex);
    spans[spans.indexOf(worstSpan)] = measureSpan(points, startIndex, furthestIndex);
    spans.push(measureSpan(points, furthestIndex, endIndex));
  }
  return points.filter((_point, index) => keptIndices.has(index));
}
