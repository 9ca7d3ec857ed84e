import {
  calculateBearingDeg,
  calculateDistanceM,
  type Coordinates,
  RADIANS_PER_DEGREE,
} from '@hoverbook/core/geodesy';
import { SECOND_MS } from '@hoverbook/core/time';
import { type Aircraft, TRAFFIC_RADIUS_M } from '@hoverbook/core/traffic';
import { METRES_PER_FOOT } from '@hoverbook/core/units';

const STALE_AGE_MS = 60 * SECOND_MS;
const MAX_AGE_MS = 120 * SECOND_MS;
const ALERT_RADIUS_M = 5000;
const ALERT_HEIGHT_FT = 1500;

/** The last known state of an aircraft. */
export interface Track extends Omit<Aircraft, 'positionAgeS'> {
  /** On the device's clock, so that it does not have to agree with the server's. */
  positionTimeMs: number;
}

/** A track as seen from the site at one instant. */
export interface Contact extends Track {
  distanceM: number;
  bearingDeg: number;
  ageMs: number;
  isStale: boolean;
  /** Airborne, near the site and low above it. */
  isAlert: boolean;
  isApproaching: boolean;
}

interface Site extends Coordinates {
  elevationM: number | null;
}

/** The feed drops an aircraft after 60 s, so one that it omits is retained until it expires. */
export function mergeTracks(
  previousTracks: readonly Track[],
  aircraft: readonly Aircraft[],
  nowMs: number,
): Track[] {
  const retainedTracks = previousTracks.filter(
    ({ positionTimeMs }) => positionTimeMs <= nowMs && nowMs - positionTimeMs <= MAX_AGE_MS,
  );
  const trackById = new Map(retainedTracks.map((track) => [track.id, track]));
  for (const { positionAgeS, ...fields } of aircraft) {
    trackById.set(fields.id, { ...fields, positionTimeMs: nowMs - positionAgeS * SECOND_MS });
  }
  return [...trackById.values()];
}

/** Uses the lower of the two reported altitudes. An unknown altitude or elevation counts as low. */
function isLow({ altitudeFt, geometricAltitudeFt }: Track, elevationM: number | null): boolean {
  const altitudesFt = [altitudeFt, geometricAltitudeFt].filter((value) => value !== null);
  if (altitudesFt.length === 0 || elevationM === null) return true;
  return Math.min(...altitudesFt) - elevationM / METRES_PER_FOOT < ALERT_HEIGHT_FT;
}

function isApproaching({ headingDeg, speedKt }: Track, bearingDeg: number): boolean {
  if (headingDeg === null || speedKt === 0) return false;
  return Math.cos((headingDeg - bearingDeg) * RADIANS_PER_DEGREE) < 0;
}

function createContact(track: Track, site: Site, nowMs: number): Contact {
  const distanceM = calculateDistanceM(site, track);
  const bearingDeg = calculateBearingDeg(site, track);
  const ageMs = nowMs - track.positionTimeMs;
  return {
    ...track,
    distanceM,
    bearingDeg,
    ageMs,
    isStale: ageMs > STALE_AGE_MS,
    isAlert: !track.isOnGround && distanceM <= ALERT_RADIUS_M && isLow(track, site.elevationM),
    isApproaching: isApproaching(track, bearingDeg),
  };
}

/** Returns the unexpired tracks within the traffic radius, nearest first. */
export function listContacts(tracks: readonly Track[], site: Site, nowMs: number): Contact[] {
  return tracks
    .map((track) => createContact(track, site, nowMs))
    .filter(({ ageMs, distanceM }) => ageMs <= MAX_AGE_MS && distanceM <= TRAFFIC_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}
