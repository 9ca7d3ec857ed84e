/** Selects the provision that a zone cites and the advice that it shows. */
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import type { GlossaryTermId } from '../../apps/mobile/src/features/glossary/glossary-terms';
import type { Ring } from '../../apps/mobile/src/features/zones/geometry-codec';
import type { ZoneGuidance, ZoneKind } from '../../apps/mobile/src/features/zones/zone';
import type { CountryCode } from './countries';
import type { PublishedZone } from './published-zone';

type AirfieldKind = Extract<ZoneKind, 'aerodrome' | 'heliport'>;

interface ZoneRule {
  ruleRef: GlossaryTermId;
  guidance: ZoneGuidance;
}

/** Regulation 2019/947, Article 15(1): each state sets the conditions of its zones. */
const EU_RULE_REF = 'conditions-in-geographical-zones';

const EU_RULE_BY_KIND: Record<ZoneKind, ZoneRule> = {
  aerodrome: { ruleRef: EU_RULE_REF, guidance: 'conditional' },
  heliport: { ruleRef: EU_RULE_REF, guidance: 'conditional' },
  controlled: { ruleRef: EU_RULE_REF, guidance: 'conditional' },
  prohibited: { ruleRef: 'prohibited-area', guidance: 'prohibited' },
  restricted: { ruleRef: 'restricted-area', guidance: 'conditional' },
  military: { ruleRef: EU_RULE_REF, guidance: 'authorisation' },
  temporary: { ruleRef: EU_RULE_REF, guidance: 'temporary' },
  photography: { ruleRef: EU_RULE_REF, guidance: 'photography' },
  air_sports: { ruleRef: EU_RULE_REF, guidance: 'air_sports' },
  unclassified: { ruleRef: EU_RULE_REF, guidance: 'conditional' },
  national_park: { ruleRef: EU_RULE_REF, guidance: 'nature' },
  protected: { ruleRef: EU_RULE_REF, guidance: 'nature' },
  natura_2000: { ruleRef: EU_RULE_REF, guidance: 'nature' },
};

const SPANISH_RULE_BY_KIND: Partial<Record<ZoneKind, ZoneRule>> = {
  controlled: { ruleRef: 'controlled-airspace-and-fiz-spain', guidance: 'spain_controlled' },
  national_park: { ruleRef: 'national-park-overflight-spain', guidance: 'spain_national_park' },
  protected: { ruleRef: 'environmental-restricted-zone-spain', guidance: 'nature' },
  natura_2000: { ruleRef: 'natura-2000-spain', guidance: 'nature' },
};

const GUIDANCE_BY_RESTRICTION: Record<string, ZoneGuidance> = {
  PROHIBITED: 'prohibited',
  REQ_AUTHORIZATION: 'authorisation',
};

/**
 * ENAIRE does not say whether an airfield is public, but RD 517/2024 art. 41.1 gives public and
 * military ones larger zones. Each threshold lies between the two sizes.
 */
const MIN_PUBLIC_ZONE_AREA_KM2: Record<AirfieldKind, { surface: number; upper: number }> = {
  aerodrome: { surface: 90, upper: 220 },
  heliport: { surface: 23, upper: 40 },
};

function calculateRingAreaKm2(ring: Ring): number {
  let squareDegrees = 0;
  for (const [index, [lon, lat]] of ring.entries()) {
    const [previousLon, previousLat] = ring[index - 1] ?? [lon, lat];
    squareDegrees += (previousLon * lat - lon * previousLat) / 2;
  }
  const lonScale = Math.cos((ring[0]?.[1] ?? 0) * RADIANS_PER_DEGREE);
  return Math.abs(squareDegrees) * lonScale * (METRES_PER_DEGREE / 1000) ** 2;
}

export function selectAirfieldRuleRef(
  kind: AirfieldKind,
  countryCode: CountryCode,
  isPublic: boolean,
): GlossaryTermId {
  if (countryCode !== 'ES') return EU_RULE_REF;
  return isPublic ? `public-or-military-${kind}-zone-spain` : `restricted-use-${kind}-zone-spain`;
}

function selectSpanishAirfieldRule(
  kind: AirfieldKind,
  { floor, polygons }: PublishedZone,
): ZoneRule {
  const volume = floor && floor.heightM > 0 ? 'upper' : 'surface';
  const areaKm2 = calculateRingAreaKm2(polygons[0]?.[0] ?? []);
  return {
    ruleRef: selectAirfieldRuleRef(kind, 'ES', areaKm2 > MIN_PUBLIC_ZONE_AREA_KM2[kind][volume]),
    guidance: `spain_airfield_${volume}`,
  };
}

export function selectZoneRule(
  kind: ZoneKind,
  countryCode: CountryCode,
  zone: PublishedZone,
): ZoneRule {
  const euRule = EU_RULE_BY_KIND[kind];
  if (countryCode !== 'ES') {
    return {
      ...euRule,
      guidance: GUIDANCE_BY_RESTRICTION[zone.restriction ?? ''] ?? euRule.guidance,
    };
  }
  if (kind === 'aerodrome' || kind === 'heliport') return selectSpanishAirfieldRule(kind, zone);
  return SPANISH_RULE_BY_KIND[kind] ?? euRule;
}
