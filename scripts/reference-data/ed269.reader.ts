/** Reads EUROCAE ED-269, the predecessor of ED-318. It is JSON but not GeoJSON. */
import { z } from 'zod';
import {
  createCirclePolygons,
  createVerticalLimit,
  polygonsSchema,
  positionSchema,
} from './geometry.schema';
import type { JsonDocument, PublishedDataset, PublishedZone } from './published-zone';

const circleSchema = z.object({
  type: z.literal('Circle'),
  center: positionSchema,
  radius: z.number().positive(),
});

const volumeSchema = z.object({
  uomDimensions: z.string().nullish(),
  lowerLimit: z.number().nullish(),
  lowerVerticalReference: z.string().nullish(),
  upperLimit: z.number().nullish(),
  upperVerticalReference: z.string().nullish(),
  horizontalProjection: z.union([circleSchema, polygonsSchema]),
});

const zoneSchema = z.object({
  identifier: z.string(),
  name: z.string().nullish(),
  restriction: z.string(),
  otherReasonInfo: z.string().nullish(),
  geometry: z.array(volumeSchema).min(1),
});

/** The root is the list of zones, or an object that has it in `features`. */
function getZoneList(content: unknown): unknown {
  return z.object({ features: z.unknown() }).safeParse(content).data?.features ?? content;
}

function readZones(zone: z.infer<typeof zoneSchema>): PublishedZone[] {
  return zone.geometry.map(({ horizontalProjection: shape, uomDimensions: unit, ...limits }) => ({
    name: zone.name ?? '',
    code: zone.identifier,
    category: zone.otherReasonInfo ?? '',
    restriction: zone.restriction.replace('AUTHORISATION', 'AUTHORIZATION'),
    floor: createVerticalLimit(limits.lowerLimit, limits.lowerVerticalReference, unit),
    ceiling: createVerticalLimit(limits.upperLimit, limits.upperVerticalReference, unit),
    polygons: Array.isArray(shape) ? shape : createCirclePolygons(shape.center, shape.radius),
  }));
}

export function isEd269Document({ content }: JsonDocument): boolean {
  return z.array(z.object({ restriction: z.string() })).safeParse(getZoneList(content)).success;
}

export function readEd269Zones({ content }: JsonDocument): PublishedDataset {
  return { zones: z.array(zoneSchema).parse(getZoneList(content)).flatMap(readZones) };
}
