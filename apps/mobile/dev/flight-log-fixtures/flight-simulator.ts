import { type Coordinates, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import type { RawSample } from '../../src/features/log-import/parsers/log-sample';
import { FLIGHT_PATTERNS, type FlightPattern, type Waypoint } from './flight-patterns';

export interface SimulationOptions {
  startAt: string;
  durationS: number;
  sampleRateHz: number;
  origin: Coordinates;
  pattern: FlightPattern;
  meanSpeedMs: number;
  maxHeightM: number;
  batteryStartPct: number;
  batteryEndPct: number;
  /** The aircraft's flight-time counter at the first sample. */
  flightTimeOffsetS: number;
  productType: number;
  aircraftName: string;
  serial: string;
}

/** The input of the encoders. A test edits `samples` to produce a faulty recording. */
export interface SimulatedFlight extends SimulationOptions {
  samples: RawSample[];
}

const DEFAULT_OPTIONS: SimulationOptions = {
  startAt: '2027-02-15T15:21:00.000Z',
  durationS: 60,
  sampleRateHz: 10,
  origin: { lat: 40.5712, lon: -3.531 },
  pattern: 'survey',
  meanSpeedMs: 4,
  maxHeightM: 82,
  batteryStartPct: 98,
  batteryEndPct: 31,
  flightTimeOffsetS: 0,
  productType: 126,
  aircraftName: 'School Mini',
  serial: 'TESTSERIAL0000010001',
};

/** The climb and the descent each take this fraction of the flight. */
const VERTICAL_PHASE_FRACTION = 0.06;
/** The aircraft slows down for each corner of a pattern with at most this many waypoints. */
const MAX_CORNERED_WAYPOINT_COUNT = 20;

interface Leg {
  from: Waypoint;
  to: Waypoint;
  startDistance: number;
  length: number;
}

function listLegs(waypoints: readonly Waypoint[]): Leg[] {
  let distance = 0;
  return waypoints.slice(1).map((to, index) => {
    const from = waypoints[index] ?? to;
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    distance += length;
    return { from, to, length, startDistance: distance - length };
  });
}

/** Maps [0, 1] to itself with `cycleCount` oscillations of relative `amplitude` in its slope. */
function modulateProgress(progress: number, cycleCount: number, amplitude: number): number {
  const angularRate = 2 * Math.PI * cycleCount;
  return progress - (amplitude * Math.sin(angularRate * progress)) / angularRate;
}

/** Returns a function from the elapsed fraction of the flight to its offset in metres. */
function createRoute({
  pattern,
  meanSpeedMs,
  durationS,
}: SimulationOptions): (fraction: number) => { eastM: number; northM: number; headingDeg: number } {
  const legs = listLegs(FLIGHT_PATTERNS[pattern]);
  const hasCorners = legs.length < MAX_CORNERED_WAYPOINT_COUNT;
  const totalLength = legs.reduce((total, leg) => total + leg.length, 0);
  const scaleM = (meanSpeedMs * durationS) / totalLength;

  return (fraction) => {
    const cruiseFraction = (fraction - VERTICAL_PHASE_FRACTION) / (1 - 2 * VERTICAL_PHASE_FRACTION);
    const progress = Math.min(Math.max(cruiseFraction, 0), 1);
    const distance = totalLength * (hasCorners ? progress : modulateProgress(progress, 3, 0.6));
    const leg = legs.reduce((current, next) => (next.startDistance <= distance ? next : current));
    const legProgress = modulateProgress(
      (distance - leg.startDistance) / leg.length,
      1,
      hasCorners ? Math.min(leg.length, 0.6) : 0,
    );
    const east = leg.to[0] - leg.from[0];
    const north = leg.to[1] - leg.from[1];
    return {
      eastM: (leg.from[0] + east * legProgress) * scaleM,
      northM: (leg.from[1] + north * legProgress) * scaleM,
      headingDeg: Math.atan2(east, north) / RADIANS_PER_DEGREE,
    };
  };
}

/** Reaches 1 halfway through the flight. */
function calculateHeightFraction(fraction: number): number {
  const climbFraction = Math.min(1, Math.min(fraction, 1 - fraction) / VERTICAL_PHASE_FRACTION);
  return climbFraction * (0.97 + 0.03 * Math.cos(8 * Math.PI * fraction));
}

export function simulateFlight(overrides: Partial<SimulationOptions> = {}): SimulatedFlight {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { durationS, sampleRateHz, origin, batteryStartPct, batteryEndPct } = options;
  const getOffset = createRoute(options);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let previous = getOffset(0);

  const samples = Array.from(
    { length: Math.round(durationS * sampleRateHz) + 1 },
    (_value, index) => {
      const t = index / sampleRateHz;
      const fraction = t / durationS;
      const offset = getOffset(fraction);
      const stepM = Math.hypot(offset.eastM - previous.eastM, offset.northM - previous.northM);
      previous = offset;
      return {
        t,
        lat: origin.lat + offset.northM / METRES_PER_DEGREE,
        lon: origin.lon + offset.eastM / metresPerLonDegree,
        altM: options.maxHeightM * calculateHeightFraction(fraction),
        speedMs: stepM * sampleRateHz,
        batteryPct: Math.round(batteryStartPct + (batteryEndPct - batteryStartPct) * fraction),
        headingDeg: offset.headingDeg,
      };
    },
  );
  return { ...options, samples };
}

export function getSampleClockMs(flight: SimulatedFlight, sample: RawSample): number {
  return Date.parse(flight.startAt) + Math.round(sample.t * 1000);
}

export function getVelocityMs({ speedMs, headingDeg }: RawSample): { north: number; east: number } {
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return { north: speedMs * Math.cos(heading), east: speedMs * Math.sin(heading) };
}
