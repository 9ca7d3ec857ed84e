/** Reads protected sites from a GeoJSON file or WFS response, in geographic or UTM coordinates. */
import path from 'node:path';
import proj4 from 'proj4';
import { z } from 'zod';
import type { Polygon } from '../../apps/mobile/src/features/zones/geometry-codec';
import { polygonsSchema } from './geometry.schema';
import type { JsonDocument, PublishedDataset } from './published-zone';
import type { GeoJsonFormat } from './source';

const WGS84_EPSG_CODE = 4326;

/** WGS84 and ETRS89, which differ by less than a metre. */
const GEOGRAPHIC_EPSG_CODES = [WGS84_EPSG_CODE, 4258];

/** Northern UTM zones on ETRS89 (258zz) and WGS84 (326zz). */
const UTM_EPSG_PATTERN = /^(?:258|326)(\d\d)$/;

const documentSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  numberMatched: z.union([z.number(), z.literal('unknown')]).optional(),
  timeStamp: z.string().optional(),
  features: z.array(
    z.object({ geometry: polygonsSchema, properties: z.record(z.string(), z.unknown()) }),
  ),
});

function findEpsgCode(
  crsName: string | undefined,
  entryName: string,
  format: GeoJsonFormat,
): number {
  if (crsName) return Number(/EPSG.*?(\d+)$/.exec(crsName)?.[1] ?? WGS84_EPSG_CODE);
  const baseName = path.parse(entryName).name.toLowerCase();
  const entries = Object.entries(format.epsgCodeByEntrySuffix ?? {});
  return entries.find(([suffix]) => baseName.endsWith(suffix))?.[1] ?? WGS84_EPSG_CODE;
}

function createReprojector(epsgCode: number): (polygon: Polygon) => Polygon {
  if (GEOGRAPHIC_EPSG_CODES.includes(epsgCode)) return (polygon) => polygon;
  const utmZone = UTM_EPSG_PATTERN.exec(String(epsgCode))?.[1];
  if (!utmZone) throw new Error(`crs EPSG:${epsgCode} is not supported`);
  const converter = proj4(`+proj=utm +zone=${utmZone} +datum=WGS84 +units=m`, 'WGS84');
  return (polygon) => polygon.map((ring) => ring.map((position) => converter.forward(position)));
}

export function readGeoJsonZones(
  { content, entryName }: JsonDocument,
  format: GeoJsonFormat,
): PublishedDataset {
  const { crs, numberMatched, timeStamp, features } = documentSchema.parse(content);
  if (typeof numberMatched === 'number' && numberMatched > features.length) {
    throw new Error(`the WFS response has ${features.length} of ${numberMatched} features`);
  }
  const reprojectPolygon = createReprojector(findEpsgCode(crs?.properties.name, entryName, format));

  const zones = features.map(({ geometry, properties }) => {
    const readText = (key: string): string => String(properties[key] ?? '');
    return {
      name: readText(format.nameProperty),
      code: readText(format.codeProperty) || null,
      category: format.categoryProperty ? readText(format.categoryProperty) : '',
      floor: null,
      ceiling: null,
      polygons: geometry.map(reprojectPolygon),
    };
  });
  return { zones, dataDate: timeStamp?.slice(0, 10) };
}
