import type { Coordinates } from '@hoverbook/core/geodesy';
import type { ZoneType } from '@hoverbook/core/zone-type';
import type { BoundingBox } from './bounding-box';

/** Kinds refine the six types. Among zones at the same distance, an earlier kind is listed first. */
export const ZONE_TYPE_BY_KIND = {
  prohibited: 'restricted',
  national_park: 'national_park',
  aerodrome: 'aerodrome',
  heliport: 'heliport',
  military: 'restricted',
  restricted: 'restricted',
  controlled: 'controlled',
  temporary: 'restricted',
  unclassified: 'restricted',
  photography: 'restricted',
  air_sports: 'restricted',
  protected: 'protected',
  natura_2000: 'protected',
} as const satisfies Record<string, ZoneType>;

export type ZoneKind = keyof typeof ZONE_TYPE_BY_KIND;

/** Selects the sentence that tells the pilot what to do. */
export type ZoneGuidance =
  | 'prohibited'
  | 'authorisation'
  | 'conditional'
  | 'temporary'
  | 'photography'
  | 'air_sports'
  | 'nature'
  | 'position_only'
  | 'spain_airfield_surface'
  | 'spain_airfield_upper'
  | 'spain_controlled'
  | 'spain_national_park';

export interface VerticalLimit {
  heightM: number;
  /** `airfield` is the reference point of the aerodrome or heliport. */
  reference: 'ground' | 'sea' | 'airfield';
}

export interface Area {
  box: BoundingBox;
  /** The output of `encodePolygons`. */
  geometry: string;
}

interface ZoneProperties {
  id: string;
  type: ZoneType;
  kind: ZoneKind;
  /** As published. An unnamed zone has its `code` here, or an empty string. */
  name: string;
  /** The ICAO code or the publisher's designator. */
  code: string | null;
  /** The id of a glossary term. */
  ruleRef: string;
  guidance: ZoneGuidance;
  sourceId: string;
  /** `null` if the published limit is absent or unreliable. */
  floor: VerticalLimit | null;
  ceiling: VerticalLimit | null;
  /** The first and last UTC day of a temporary zone, as YYYY-MM-DD. */
  period: { startDate: string; endDate: string } | null;
}

export interface AreaZone extends ZoneProperties, Area {
  /** The position of the aerodrome or heliport that the zone surrounds. */
  position: Coordinates | null;
}

/** An aerodrome or heliport whose zone boundary is not in the data. */
export interface PointZone extends ZoneProperties {
  box: BoundingBox;
  geometry: null;
  position: Coordinates;
}

export type Zone = AreaZone | PointZone;
