import { calculateDistanceM } from '@hoverbook/core/geodesy';
import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import type { GpsFix } from '../../platform/gps';
import type { LocationSelection, NamedLocation, Pin } from './location.schema';

const DEFAULT_LOCATION: NamedLocation = { lat: 40.4168, lon: -3.7038, name: 'Madrid' };

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
/** A pin from yesterday's planning must not become the site of today's verdict and flight. */
const PIN_SELECTION_DURATION_MS = 8 * HOUR_MS;
const JITTER_RADIUS_M = 15;

/** `gps` is a fresh fix and `pin` is the pilot's choice. The others are fallbacks. */
export type LocationSource = 'gps' | 'pin' | 'last-fix' | 'last-pin' | 'default';

export interface ResolvedLocation extends Pin {
  source: LocationSource;
  accuracyM: number | null;
}

/** A timestamp far in the future, as after the clock is set back, is not recent either. */
function isRecent(timestampMs: number, maxAgeMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - timestampMs) <= maxAgeMs;
}

export function isFixFresh(fix: GpsFix, nowMs: number): boolean {
  return isRecent(fix.timestampMs, MAX_FIX_AGE_MS, nowMs);
}

export function isPinSelected({ pinnedAt }: LocationSelection, nowMs: number): boolean {
  return pinnedAt !== null && isRecent(Date.parse(pinnedAt), PIN_SELECTION_DURATION_MS, nowMs);
}

export function resolveLocation(
  selection: LocationSelection,
  fix: GpsFix | null,
  nowMs: number,
): ResolvedLocation {
  const { pin } = selection;
  if (pin && isPinSelected(selection, nowMs)) return { ...pin, source: 'pin', accuracyM: null };
  if (fix) {
    const source = isFixFresh(fix, nowMs) ? 'gps' : 'last-fix';
    return { lat: fix.lat, lon: fix.lon, name: null, source, accuracyM: fix.accuracyM };
  }
  if (pin) return { ...pin, source: 'last-pin', accuracyM: null };
  return { ...DEFAULT_LOCATION, source: 'default', accuracyM: null };
}

/** Keeps the coordinates of a stationary phone, so that map cameras and query keys are stable. */
export function suppressJitter(previousFix: GpsFix | undefined, fix: GpsFix): GpsFix {
  if (!previousFix || calculateDistanceM(previousFix, fix) > JITTER_RADIUS_M) return fix;
  return { ...fix, lat: previousFix.lat, lon: previousFix.lon };
}
