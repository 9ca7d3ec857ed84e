/** Synthetic files in each publisher's layout. */
import { strToU8, zipSync } from 'fflate';
import type { Ring } from '../../../apps/mobile/src/features/zones/geometry-codec';
import { createSquare } from '../../../apps/mobile/test/zone-builders';
import { MANIFEST } from '../manifest';
import type { ZoneSource } from '../source';

type Fields = Record<string, unknown>;

export function getZoneSource(sourceId: string): ZoneSource {
  const source = MANIFEST.zoneSources.find(({ id }) => id === sourceId);
  if (!source) throw new RangeError(`sourceId "${sourceId}" is not in the manifest`);
  return source;
}

export function createPolygon(...rings: Ring[]): Fields {
  return { type: 'Polygon', coordinates: rings };
}

export function encodeFeatures(features: Fields[], members: Fields = {}): Uint8Array {
  return strToU8(JSON.stringify({ type: 'FeatureCollection', ...members, features }));
}

export function createZip(bytesByEntryName: Record<string, Uint8Array>): Uint8Array {
  return zipSync({ 'LEEME.txt': strToU8('Not JSON'), ...bytesByEntryName });
}

interface FeatureParts {
  zone?: Fields;
  layer?: Fields;
  geometry?: Fields;
}

export function buildEnaireFeature({ zone, layer, geometry }: FeatureParts = {}): Fields {
  return {
    type: 'Feature',
    geometry: geometry ?? createPolygon(createSquare(-4, 40, 0.05)),
    properties: {
      UASZone: {
        identifier: 'LEXX0',
        name: 'TEST FIELD',
        type: 'REQ_AUTHORIZATION',
        message: '',
        extendedProperties: 'Aeródromo',
        ...zone,
      },
      zoneAuthority: [{ email: 'manager@example.com', phone: '+34 600 000 000' }],
      dataSource: { updateDateTime: '2026-11-26T07:00:00' },
      verticalLayer: {
        lower: 0,
        lowerReference: 'AGL',
        upper: 900,
        upperReference: 'AGL',
        UOM: '',
        ...layer,
      },
    },
  };
}

export function createTexts(text: string): Fields[] {
  return [{ text, lang: 'EN' }];
}

export function buildEd318Feature({ zone, layer, geometry }: FeatureParts = {}): Fields {
  return {
    type: 'Feature',
    geometry: {
      ...(geometry ?? createPolygon(createSquare(-8, 39, 0.05))),
      layer: { lower: 0, lowerReference: 'AGL', upper: 120, upperReference: 'AGL', ...layer },
    },
    properties: {
      identifier: '1000UA',
      name: createTexts('Test field'),
      type: 'REQ_AUTHORIZATION',
      otherReasonInfo: createTexts('Civil Aerodrome'),
      ...zone,
    },
  };
}

export function buildMitecoFeature(ring: Ring, designation = 'Parque Nacional'): Fields {
  return {
    type: 'Feature',
    geometry: createPolygon(ring),
    properties: { SITE_CODE_: 'ES000001', SITE_NAME: 'Test park', ODESIGNATE: designation },
  };
}

export function buildZepaFeature(ring: Ring): Fields {
  return {
    type: 'Feature',
    geometry: createPolygon(ring),
    properties: { CD_ZEPA: 'ES0000001', DS_ZEPA: 'Test steppe' },
  };
}

/** Has the structure, but not the words, of act 32023R0564. */
export const ACT_MARKDOWN = `---
last_updated: "2026-03-04"
---
#### Article 2

Synthetic provision.

#### Article 3
`;
