import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import { type BoundingBox, calculateBoundingBox, type Position } from './bounding-box';
import { decodePolygons, type Ring } from './geometry-codec';
import type { Area } from './zone';

/** Consecutive edges of a ring. Its box lets a query skip them together. */
interface Chain extends BoundingBox {
  positions: Position[];
}

const EDGES_PER_CHAIN = 16;

const polygonChainsByArea = new WeakMap<Area, Chain[][]>();

function splitIntoChains(ring: Ring): Chain[] {
  const chains: Chain[] = [];
  for (let index = 0; index < ring.length - 1; index += EDGES_PER_CHAIN) {
    const positions = ring.slice(index, index + EDGES_PER_CHAIN + 1);
    const { west, south, east, north } = calculateBoundingBox(positions);
    chains.push({ west, south, east, north, positions });
  }
  return chains;
}

/** Returns the chains of each polygon of `area`, which is decoded on first use. */
function getPolygonChains(area: Area): Chain[][] {
  let polygonChains = polygonChainsByArea.get(area);
  if (!polygonChains) {
    polygonChains = decodePolygons(area.geometry).map((rings) => rings.flatMap(splitIntoChains));
    polygonChainsByArea.set(area, polygonChains);
  }
  return polygonChains;
}

/** Applies the even-odd rule to a ray that runs east from the point. */
function isInsidePolygon(chains: readonly Chain[], { lat, lon }: Coordinates): boolean {
  let isInside = false;
  for (const chain of chains) {
    if (chain.south > lat || chain.north < lat || chain.east < lon) continue;
    let start: Position | null = null;
    for (const end of chain.positions) {
      if (start && start[1] > lat !== end[1] > lat) {
        const fraction = (lat - start[1]) / (end[1] - start[1]);
        if (start[0] + fraction * (end[0] - start[0]) > lon) isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}

/**
 * Returns the squared distance from `point` to an edge, in degrees of latitude, on a plane where a
 * degree of longitude measures `lonScale` degrees of latitude.
 */
export function calculateSquaredEdgeDistance(
  point: Position,
  start: Position,
  end: Position,
  lonScale: number,
): number {
  const edgeX = (end[0] - start[0]) * lonScale;
  const edgeY = end[1] - start[1];
  let offsetX = (point[0] - start[0]) * lonScale;
  let offsetY = point[1] - start[1];
  const projection = offsetX * edgeX + offsetY * edgeY;
  if (projection > 0) {
    const fraction = Math.min(1, projection / (edgeX * edgeX + edgeY * edgeY));
    offsetX -= fraction * edgeX;
    offsetY -= fraction * edgeY;
  }
  return offsetX * offsetX + offsetY * offsetY;
}

/**
 * Returns 0 inside `area`, the distance to its nearest boundary outside it, and `Infinity` from
 * `maxDistanceM` on. The plane is tangent at `point`, which is accurate to 3 m within 5 km.
 */
export function calculateAreaDistanceM(
  area: Area,
  point: Coordinates,
  maxDistanceM: number,
): number {
  const { lat, lon } = point;
  const position: Position = [lon, lat];
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const maxDistance = maxDistanceM / METRES_PER_DEGREE;
  let distance = maxDistance;

  for (const chains of getPolygonChains(area)) {
    if (isInsidePolygon(chains, point)) return 0;
    for (const chain of chains) {
      if (chain.south - lat > distance || lat - chain.north > distance) continue;
      if (Math.max(chain.west - lon, lon - chain.east) * lonScale > distance) continue;
      let start: Position | null = null;
      for (const end of chain.positions) {
        if (start) {
          const squaredDistance = calculateSquaredEdgeDistance(position, start, end, lonScale);
          if (squaredDistance < distance * distance) distance = Math.sqrt(squaredDistance);
        }
        start = end;
      }
    }
  }
  return distance < maxDistance ? distance * METRES_PER_DEGREE : Infinity;
}
