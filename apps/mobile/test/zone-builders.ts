import { ZONE_TYPES } from '@hoverbook/core/zone-type';
import { calculateBoundingBox } from '../src/features/zones/bounding-box';
import { encodePolygons, type Polygon, type Ring } from '../src/features/zones/geometry-codec';
import type { Area, Zone } from '../src/features/zones/zone';
import type { CountryCoverage, ZoneIndex } from '../src/features/zones/zone-index';
import type { AssetLoader } from '../src/platform/asset-loader';
import { diskAssetLoader } from './disk-asset-loader';

export function createSquare(west: number, south: number, size: number): Ring {
  const east = west + size;
  const north = south + size;
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildArea(...polygons: Polygon[]): Area {
  return { box: calculateBoundingBox(polygons.flat(2)), geometry: encodePolygons(polygons) };
}

/** Spans 40.5 to 40.6 N and 3.6 to 3.5 W, which contains the fake GPS position. */
export function buildZone(overrides = {}): Zone {
  return {
    id: 'zone-1',
    type: 'controlled',
    kind: 'controlled',
    name: 'CTR TEST',
    code: null,
    ruleRef: 'controlled-airspace-and-fiz-spain',
    guidance: 'spain_controlled',
    sourceId: 'test',
    floor: null,
    ceiling: null,
    period: null,
    position: null,
    ...buildArea([createSquare(-3.6, 40.5, 0.1)]),
    ...overrides,
  };
}

const FULL_COVERAGE: CountryCoverage = {
  boundaryTypes: [...ZONE_TYPES],
  dataDate: '2026-11-26',
  caveats: [],
  officialMap: { name: 'Test map', url: 'https://example.com/map' },
};

/** From 40 to 41 N: full data from 4 to 3 W, positions only to 2 W, then a country without data. */
const ZONE_INDEX: ZoneIndex = {
  sources: [],
  coverageByCountry: {
    ES: FULL_COVERAGE,
    FR: { boundaryTypes: [], dataDate: '2026-02-16', caveats: [], officialMap: null },
  },
  countryCodesByCell: { '40,-4': ['ES'], '40,-3': ['FR'] },
  territories: ['ES', 'FR', null].map((countryCode, index) => ({
    countryCode,
    ...buildArea([createSquare(index - 4, 40, 1)]),
  })),
};

/** Serves `ZONE_INDEX` with `spanishZones`. `overrides` replaces other assets by file name. */
export function createZoneAssets(spanishZones: Zone[], overrides = {}): AssetLoader {
  const contentByFileName = {
    'towns.bin': [],
    'rule-texts.bin': {},
    'zone-index.bin': ZONE_INDEX,
    'zones-ES.bin': spanishZones,
    'zones-FR.bin': [],
    ...overrides,
  };
  return {
    ...diskAssetLoader,
    readText: jest.fn(async (name) => JSON.stringify(contentByFileName[name.split('/')[1]])),
  };
}
