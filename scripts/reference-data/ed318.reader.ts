/** Reads EUROCAE ED-318, the GeoJSON format for UAS geographical zones. */
import { DAY_MS } from '@hoverbook/core/time';
import { z } from 'zod';
import {
  createCirclePolygons,
  createVerticalLimit,
  polygonsSchema,
  positionSchema,
} from './geometry.schema';
import type { JsonDocument, PublishedDataset, PublishedZone } from './published-zone';

/** Publishers also give permanent zones a period, which spans several years. */
const MAX_TEMPORARY_PERIOD_MS = 366 * DAY_MS;

const textsSchema = z.array(z.object({ text: z.string(), lang: z.string().optional() })).nullish();

const layerSchema = z.object({
  lower: z.number().nullish(),
  lowerReference: z.string().nullish(),
  upper: z.number().nullish(),
  upperReference: z.string().nullish(),
  uom: z.string().nullish(),
});

const volumeSchema = z.looseObject({ type: z.string(), layer: layerSchema.optional() });

const circleSchema = z.object({
  coordinates: positionSchema,
  extent: z.object({ subType: z.literal('Circle'), radius: z.number().positive() }),
});

const featureSchema = z.object({
  geometry: volumeSchema.extend({ geometries: z.array(volumeSchema).min(1).optional() }),
  properties: z.object({
    identifier: z.string(),
    name: textsSchema,
    type: z.string(),
    otherReasonInfo: textsSchema,
    limitedApplicability: z
      .array(z.object({ startDateTime: z.string().nullish(), endDateTime: z.string().nullish() }))
      .nullish(),
  }),
});

const documentSchema = z.object({
  metadata: z.object({ issued: z.string().optional() }).optional(),
  features: z.array(featureSchema),
});

type Feature = z.infer<typeof featureSchema>;

function readPolygons(volume: z.infer<typeof volumeSchema>): PublishedZone['polygons'] {
  if (volume.type !== 'Point') return polygonsSchema.parse(volume);
  const { coordinates, extent } = circleSchema.parse(volume);
  return createCirclePolygons(coordinates, extent.radius);
}

function readPeriod({ limitedApplicability }: Feature['properties']): PublishedZone['period'] {
  const periods = limitedApplicability ?? [];
  const startMs = Math.min(...periods.map((period) => Date.parse(period.startDateTime ?? '')));
  const endMs = Math.max(...periods.map((period) => Date.parse(period.endDateTime ?? '')));
  const durationMs = endMs - startMs;
  if (!Number.isFinite(durationMs) || durationMs > MAX_TEMPORARY_PERIOD_MS) return null;
  const toUtcDate = (instantMs: number): string => new Date(instantMs).toISOString().slice(0, 10);
  return { startDate: toUtcDate(startMs), endDate: toUtcDate(endMs) };
}

function readCategory({ otherReasonInfo }: Feature['properties']): string {
  const englishText = otherReasonInfo?.find(({ lang }) => lang?.toLowerCase().startsWith('en'));
  return (englishText ?? otherReasonInfo?.[0])?.text ?? '';
}

/** Returns one zone for each vertical layer of the feature. */
function readZones({ geometry, properties }: Feature): PublishedZone[] {
  return (geometry.geometries ?? [geometry]).map((volume) => {
    const { lower, lowerReference, upper, upperReference, uom } = volume.layer ?? {};
    return {
      name: properties.name?.[0]?.text ?? '',
      code: properties.identifier,
      category: readCategory(properties),
      restriction: properties.type,
      period: readPeriod(properties),
      floor: createVerticalLimit(lower, lowerReference, uom),
      ceiling: createVerticalLimit(upper, upperReference, uom),
      polygons: readPolygons(volume),
    };
  });
}

export function readEd318Zones({ content }: JsonDocument): PublishedDataset {
  const { metadata, features } = documentSchema.parse(content);
  return { zones: features.flatMap(readZones), dataDate: metadata?.issued?.slice(0, 10) };
}
