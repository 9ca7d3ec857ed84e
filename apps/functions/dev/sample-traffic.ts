import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import type { Aircraft } from '@hoverbook/core/traffic';
import { METRES_PER_NAUTICAL_MILE } from '@hoverbook/core/units';

const REPLAY_PERIOD_MS = 2 * MINUTE_MS;

interface SampleTrack extends Partial<Aircraft> {
  id: string;
  callsign: string;
  /** The offset from the centre at the start of the replay. */
  eastM: number;
  northM: number;
}

const SAMPLE_TRACKS: SampleTrack[] = [
  {
    id: 'f00001',
    callsign: 'HELI21',
    typeCode: 'EC35',
    kind: 'helicopter',
    eastM: -2600,
    northM: 1900,
    headingDeg: 100,
    altitudeFt: 2900,
    speedKt: 85,
  },
  {
    id: 'f00002',
    callsign: 'DEMO412',
    typeCode: 'A320',
    eastM: 9000,
    northM: -12_000,
    headingDeg: 20,
    altitudeFt: 7400,
    speedKt: 240,
    verticalRateFpm: 1900,
  },
  {
    id: 'f00003',
    callsign: 'DEMO87',
    typeCode: 'B738',
    eastM: -18_000,
    northM: 15_000,
    headingDeg: 75,
    altitudeFt: 14_000,
    speedKt: 310,
    verticalRateFpm: -1200,
  },
  {
    id: 'f00004',
    callsign: 'CLUB05',
    typeCode: 'C172',
    eastM: -12_000,
    northM: -9000,
    headingDeg: 300,
    altitudeFt: 4500,
    speedKt: 100,
  },
  {
    id: 'f00005',
    callsign: 'DEMO230',
    typeCode: 'A21N',
    eastM: -3000,
    northM: -19_500,
    isOnGround: true,
    speedKt: 0,
  },
  {
    id: 'f00006',
    callsign: 'F00006',
    kind: 'unknown',
    eastM: 14_000,
    northM: 13_000,
    positionAgeS: 75,
  },
];

/** Replays a fixed list of straight tracks around `center`, from the start every two minutes. */
export function listSampleAircraft(center: Coordinates, nowMs: number): Aircraft[] {
  const elapsedHours = (nowMs % REPLAY_PERIOD_MS) / HOUR_MS;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);

  return SAMPLE_TRACKS.map(({ eastM, northM, ...fields }) => {
    const distanceM = (fields.speedKt ?? 0) * METRES_PER_NAUTICAL_MILE * elapsedHours;
    const headingRad = (fields.headingDeg ?? 0) * RADIANS_PER_DEGREE;
    return {
      typeCode: null,
      kind: 'aeroplane',
      lat: center.lat + (northM + distanceM * Math.cos(headingRad)) / METRES_PER_DEGREE,
      lon: center.lon + (eastM + distanceM * Math.sin(headingRad)) / metresPerLonDegree,
      headingDeg: null,
      isOnGround: false,
      altitudeFt: null,
      geometricAltitudeFt: null,
      speedKt: null,
      verticalRateFpm: null,
      positionAgeS: 1,
      ...fields,
    };
  });
}
