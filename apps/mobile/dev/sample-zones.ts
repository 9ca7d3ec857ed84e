import type { Coordinates } from '@hoverbook/core/geodesy';
import { ZONE_TYPES, type ZoneType } from '@hoverbook/core/zone-type';
import type { GlossaryTermId } from '../src/features/glossary/glossary-terms';
import { createBoxAround } from '../src/features/zones/bounding-box';
import { encodePolygons, type Ring } from '../src/features/zones/geometry-codec';
import type { Zone, ZoneGuidance } from '../src/features/zones/zone';
import { getZoneFileName } from '../src/features/zones/zone-index';
import { loadZoneIndex } from '../src/features/zones/zones.repository';
import type { AssetLoader } from '../src/platform/asset-loader';

const SAMPLE_COUNTRY_CODE = 'ES';

interface SampleZone {
  name: string;
  center: Coordinates;
  radiusM: number;
  ruleRef: GlossaryTermId;
  guidance: ZoneGuidance;
}

/** All are within 5 km of the fake GPS position. */
const SAMPLE_BY_TYPE: Record<ZoneType, SampleZone> = {
  aerodrome: {
    name: 'Sample aerodrome zone',
    center: { lat: 40.535, lon: -3.49 },
    radiusM: 2500,
    ruleRef: 'restricted-use-aerodrome-zone-spain',
    guidance: 'spain_airfield_surface',
  },
  heliport: {
    name: 'Sample heliport zone',
    center: { lat: 40.6, lon: -3.5 },
    radiusM: 1500,
    ruleRef: 'restricted-use-heliport-zone-spain',
    guidance: 'spain_airfield_surface',
  },
  controlled: {
    name: 'Sample control zone',
    center: { lat: 40.55, lon: -3.48 },
    radiusM: 9000,
    ruleRef: 'controlled-airspace-and-fiz-spain',
    guidance: 'spain_controlled',
  },
  restricted: {
    name: 'Sample restricted area',
    center: { lat: 40.54, lon: -3.555 },
    radiusM: 1200,
    ruleRef: 'restricted-area',
    guidance: 'conditional',
  },
  national_park: {
    name: 'Sample national park',
    center: { lat: 40.615, lon: -3.57 },
    radiusM: 2500,
    ruleRef: 'national-park-overflight-spain',
    guidance: 'spain_national_park',
  },
  protected: {
    name: 'Sample nature reserve',
    center: { lat: 40.57, lon: -3.59 },
    radiusM: 2000,
    ruleRef: 'environmental-restricted-zone-spain',
    guidance: 'nature',
  },
};

/** The diamond shape keeps a sample from being mistaken for a real boundary. */
function createSampleZone(type: ZoneType): Zone {
  const { center, radiusM, ...properties } = SAMPLE_BY_TYPE[type];
  const box = createBoxAround(center, radiusM);
  const { lat, lon } = center;
  const ring: Ring = [
    [box.west, lat],
    [lon, box.south],
    [box.east, lat],
    [lon, box.north],
    [box.west, lat],
  ];
  return {
    ...properties,
    id: `sample-${type}`,
    type,
    kind: type,
    code: null,
    sourceId: 'sample',
    floor: null,
    ceiling: null,
    period: null,
    position: null,
    box,
    geometry: encodePolygons([[ring]]),
  };
}

/**
 * Adds a sample for each zone type whose Spanish source was unavailable to the build. The index is
 * unchanged, so the coverage notice still reports those types as not checked.
 */
export function addSampleZones(assets: AssetLoader): AssetLoader {
  return {
    ...assets,
    async readText(name) {
      const text = await assets.readText(name);
      if (name !== `reference-data/${getZoneFileName(SAMPLE_COUNTRY_CODE)}`) return text;
      const coverage = (await loadZoneIndex(assets)).coverageByCountry[SAMPLE_COUNTRY_CODE];
      const missingTypes = ZONE_TYPES.filter((type) => !coverage?.boundaryTypes.includes(type));
      if (missingTypes.length === 0) return text;
      return JSON.stringify([...JSON.parse(text), ...missingTypes.map(createSampleZone)]);
    },
  };
}
