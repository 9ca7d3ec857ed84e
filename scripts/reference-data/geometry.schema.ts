import { HEIGHT_CONVERTERS } from '@hoverbook/core/units';
import { circle } from '@turf/circle';
import { z } from 'zod';
import type { Position } from '../../apps/mobile/src/features/zones/bounding-box';
import type { Polygon, Ring } from '../../apps/mobile/src/features/zones/geometry-codec';
import type { VerticalLimit } from '../../apps/mobile/src/features/zones/zone';

/** Keeps a circle with a radius of 50 km within 2 m of its polygon. */
const CIRCLE_EDGE_COUNT = 360;

const REFERENCE_BY_CODE: Record<string, VerticalLimit['reference']> = {
  AGL: 'ground',
  AMSL: 'sea',
};

function isRing(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length >= 3 &&
    value.every((position) => Number.isFinite(position?.[0]) && Number.isFinite(position?.[1]))
  );
}

/** Drops altitudes and closes the ring if the publisher left it open. */
function normalizeRing(positions: Ring): Ring {
  const ring = positions.map((position): Position => [position[0], position[1]]);
  return String(ring[0]) === String(ring.at(-1)) ? ring : ring.concat(ring.slice(0, 1));
}

// One check for a whole ring: a schema for each of a million positions takes seconds.
const polygonSchema = z
  .array(z.custom<Ring>(isRing, 'expected a ring of 3 or more positions').transform(normalizeRing))
  .min(1);

/** Parses a GeoJSON Polygon or MultiPolygon to a list of polygons. */
export const polygonsSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ])
  .transform((geometry): Polygon[] =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );

export const positionSchema = z.array(z.number()).min(2);

export function createCirclePolygons(center: number[], radiusM: number): Polygon[] {
  const { geometry } = circle(center, radiusM, { units: 'meters', steps: CIRCLE_EDGE_COUNT });
  return polygonsSchema.parse(geometry);
}

/** `unit` is "ft" in either case, or anything else for metres. */
function convertToMetres(value: number, unit: string | null | undefined): number {
  return unit?.toLowerCase() === 'ft' ? HEIGHT_CONVERTERS.imperial.toStored(value) : value;
}

/** Returns `null` for a missing `value`, or a `referenceCode` other than AGL and AMSL. */
export function createVerticalLimit(
  value: number | null | undefined,
  referenceCode: string | null | undefined,
  unit: string | null | undefined,
): VerticalLimit | null {
  const reference = REFERENCE_BY_CODE[referenceCode ?? ''];
  if (typeof value !== 'number' || !reference) return null;
  return { heightM: Math.round(convertToMetres(value, unit)), reference };
}
