import { z } from 'zod';
import type { BoundingBox } from '../../apps/mobile/src/features/zones/bounding-box';
import {
  type AreaZone,
  ZONE_TYPE_BY_KIND,
  type ZoneKind,
} from '../../apps/mobile/src/features/zones/zone';
import { createArea, separateOuterRings } from './area-builder';
import { isEd269Document, readEd269Zones } from './ed269.reader';
import { readEd318Zones } from './ed318.reader';
import { readEnaireZones } from './enaire.reader';
import { readGeoJsonZones } from './geojson.reader';
import { parseJsonDocuments } from './json-documents';
import type { JsonDocument, PublishedDataset, PublishedZone } from './published-zone';
import { simplifyRing } from './simplification';
import type { CategoryMapping, ZoneSource } from './source';
import { selectZoneRule } from './zone-rules';

export interface ZoneDataset {
  /** The manifest entry, with the file's data date and only the `boundaryTypes` that it has. */
  source: ZoneSource;
  zones: AreaZone[];
}

function readDocument(document: JsonDocument, format: ZoneSource['format']): PublishedDataset {
  switch (format.name) {
    case 'enaire':
      return readEnaireZones(document);
    case 'geojson':
      return readGeoJsonZones(document, format);
    case 'ed318':
      // ANAC has served both editions of the standard from one URL.
      return isEd269Document(document) ? readEd269Zones(document) : readEd318Zones(document);
  }
}

function assertWithinBounds({ name, polygons }: PublishedZone, bounds: BoundingBox): void {
  const position = polygons
    .flat(2)
    .find(
      ([lon, lat]) =>
        !(lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north),
    );
  if (position) {
    throw new RangeError(`position (${position.join(', ')}) of "${name}" is outside the country`);
  }
}

function isNotice({ category, restriction }: PublishedZone, mapping: CategoryMapping): boolean {
  return restriction === 'NO_RESTRICTION' && mapping.noticeCategories?.includes(category) === true;
}

function classifyZone({ name, category }: PublishedZone, mapping: CategoryMapping): ZoneKind {
  const prefixEntries = Object.entries(mapping.kindByNamePrefix ?? {});
  const kindByName = prefixEntries.find(([prefix]) => name.startsWith(prefix))?.[1];
  return kindByName ?? mapping.kindByCategory[category.trim()] ?? 'unclassified';
}

function removeMarkup(text: string): string {
  return text
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function convertZone(zone: PublishedZone, index: number, source: ZoneSource): AreaZone {
  assertWithinBounds(zone, source.bounds);
  const kind = classifyZone(zone, source.categories);
  const polygons = zone.polygons.flatMap(separateOuterRings);
  return {
    id: `${source.id}-${index}`,
    type: ZONE_TYPE_BY_KIND[kind],
    kind,
    name: removeMarkup(zone.name) || (zone.code ?? ''),
    code: zone.code,
    ...selectZoneRule(kind, source.countryCode, zone),
    sourceId: source.id,
    floor: zone.floor,
    ceiling: zone.ceiling,
    period: zone.period ?? null,
    position: null,
    ...createArea(polygons.map((polygon) => polygon.map(simplifyRing))),
  };
}

/** Throws if any zone is unusable: a source with a silent gap would be reported as covering it. */
export function parseZoneDataset(bytes: Uint8Array, source: ZoneSource): ZoneDataset {
  const datasets = parseJsonDocuments(bytes).map((document) =>
    readDocument(document, source.format),
  );
  const zones = datasets
    .flatMap((dataset) => dataset.zones)
    .flatMap((zone, index) =>
      isNotice(zone, source.categories) ? [] : convertZone(zone, index, source),
    );
  if (zones.length === 0) throw new Error('the file has no zones');
  const dataDate = z.iso.date().catch(source.dataDate).parse(datasets[0]?.dataDate);
  const boundaryTypes = source.boundaryTypes.filter((type) =>
    zones.some((zone) => zone.type === type),
  );
  return { source: { ...source, dataDate, boundaryTypes }, zones };
}
