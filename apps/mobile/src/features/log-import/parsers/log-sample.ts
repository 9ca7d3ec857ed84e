/** `null` is a value that the log does not report at this time. */
export interface LogSample {
  /** Seconds since the first sample; never decreases. */
  t: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  speedMs: number | null;
  batteryPct: number | null;
  /** Clockwise from north, in [0, 360). */
  headingDeg: number | null;
}

export type GpsSample = LogSample & { lat: number; lon: number };

/** A sample as read from a file: unchecked, with NaN for a missing value. */
export type RawSample = Record<keyof LogSample, number>;

/** Without a fix, aircraft report values near zero such as -1.4e-9. */
const MIN_FIX_DEGREES = 0.0001;
const MAX_ALTITUDE_M = 20_000;
export const MAX_SPEED_MS = 150;
/** A larger decrease of the flight time is a counter reset; a smaller one is jitter. */
const RESET_THRESHOLD_S = 10;
const NOMINAL_INTERVAL_S = 0.1;

export function isValidPosition(lat: number, lon: number): boolean {
  const absoluteLat = Math.abs(lat);
  const absoluteLon = Math.abs(lon);
  return (
    absoluteLat <= 90 &&
    absoluteLon <= 180 &&
    (absoluteLat > MIN_FIX_DEGREES || absoluteLon > MIN_FIX_DEGREES)
  );
}

export function hasPosition(sample: LogSample): sample is GpsSample {
  return sample.lat !== null && sample.lon !== null;
}

/** 0 means that the battery has not reported yet. */
export function isValidCharge(batteryPct: number): boolean {
  return batteryPct >= 1 && batteryPct <= 100;
}

export function validateAltitude(altM: number): number | null {
  return altM >= -MAX_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null;
}

export function validateSpeed(speedMs: number): number | null {
  return speedMs >= 0 && speedMs <= MAX_SPEED_MS ? speedMs : null;
}

/** Replaces each missing or out-of-range value of `raw` with `null`. */
export function validateSample(raw: RawSample): LogSample {
  const hasFix = isValidPosition(raw.lat, raw.lon);
  const hasHeading = raw.headingDeg >= -360 && raw.headingDeg <= 360;
  return {
    t: raw.t,
    lat: hasFix ? raw.lat : null,
    lon: hasFix ? raw.lon : null,
    altM: validateAltitude(raw.altM),
    speedMs: validateSpeed(raw.speedMs),
    batteryPct: isValidCharge(raw.batteryPct) ? raw.batteryPct : null,
    headingDeg: hasHeading ? (raw.headingDeg + 360) % 360 : null,
  };
}

/**
 * Returns a function that converts successive flight times to `t`. An aircraft's flight time
 * continues across landings, so it rarely starts at 0.
 */
export function createElapsedTimeConverter(): (flightTimeS: number) => number {
  let originS: number | undefined;
  let elapsedS = 0;
  return (flightTimeS) => {
    originS ??= flightTimeS;
    if (flightTimeS - originS < elapsedS - RESET_THRESHOLD_S) {
      originS = flightTimeS - elapsedS - NOMINAL_INTERVAL_S;
    }
    const candidateS = Math.round((flightTimeS - originS) * 1000) / 1000;
    if (candidateS > elapsedS) elapsedS = candidateS;
    return elapsedS;
  };
}
