import type { Polygon } from '../../apps/mobile/src/features/zones/geometry-codec';
import type { Zone } from '../../apps/mobile/src/features/zones/zone';

/** A zone as its reader found it: in WGS84, not yet classified or simplified. */
export interface PublishedZone extends Pick<Zone, 'name' | 'code' | 'floor' | 'ceiling'> {
  /** The publisher's own category. */
  category: string;
  polygons: Polygon[];
  /** The ED-318 restriction type. Absent if the publisher's value carries no information. */
  restriction?: string;
  period?: Zone['period'];
}

export interface PublishedDataset {
  zones: PublishedZone[];
  /** YYYY-MM-DD, if the file states it. */
  dataDate?: string;
}

/** One JSON file of a source. */
export interface JsonDocument {
  /** The name of the ZIP entry; empty if the source is a plain JSON file. */
  entryName: string;
  content: unknown;
}
