import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { calculateBoundingBox } from '../../apps/mobile/src/features/zones/bounding-box';
import {
  decodePolygons,
  encodePolygons,
  type Polygon,
  type Ring,
} from '../../apps/mobile/src/features/zones/geometry-codec';
import type { Area } from '../../apps/mobile/src/features/zones/zone';

const SAMPLE_COUNT = 9;

/** Decides by the majority of a sample of positions, because a valid hole can touch `outerRing`. */
function isRingInside(ring: Ring, outerRing: Ring): boolean {
  const step = Math.ceil(ring.length / SAMPLE_COUNT);
  const samples = ring.filter((_, index) => index % step === 0);
  const insideSamples = samples.filter((position) =>
    booleanPointInPolygon(position, { type: 'Polygon', coordinates: [outerRing] }),
  );
  return insideSamples.length * 2 > samples.length;
}

/** Some files store separate polygons as rings of one. A ring outside the first is not a hole. */
export function separateOuterRings([outerRing, ...otherRings]: Polygon): Polygon[] {
  if (!outerRing) return [];
  const holes = otherRings.filter((ring) => isRingInside(ring, outerRing));
  const separateRings = otherRings.filter((ring) => !holes.includes(ring));
  return [[outerRing, ...holes], ...separateRings.map((ring) => [ring])];
}

export function createArea(polygons: readonly Polygon[]): Area {
  const geometry = encodePolygons(polygons);
  // The box must contain the rounded positions that the app decodes.
  return { box: calculateBoundingBox(decodePolygons(geometry).flat(2)), geometry };
}
