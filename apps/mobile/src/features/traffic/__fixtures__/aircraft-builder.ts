import { METRES_PER_DEGREE } from '@hoverbook/core/geodesy';
import type { Aircraft } from '@hoverbook/core/traffic';

/** The position of the fake GPS. */
export const SITE = { lat: 40.5712, lon: -3.531 };

/** Builds a high, southbound aircraft `northM` metres north of `SITE`. */
export function buildAircraft({
  northM = 4000,
  ...overrides
}: Partial<Aircraft> & { northM?: number } = {}): Aircraft {
  return {
    id: 'f00001',
    callsign: 'TEST1',
    typeCode: null,
    kind: 'aeroplane',
    lat: SITE.lat + northM / METRES_PER_DEGREE,
    lon: SITE.lon,
    headingDeg: 180,
    isOnGround: false,
    altitudeFt: 7400,
    geometricAltitudeFt: null,
    speedKt: 230,
    verticalRateFpm: null,
    positionAgeS: 0,
    ...overrides,
  };
}
