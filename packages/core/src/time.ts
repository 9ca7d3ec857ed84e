import { z } from 'zod';
import { findIntlTimeZone, parseFixedOffsetHours } from './time-zone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = number | string;

const ISO_INSTANT_LENGTH = '2027-01-01T00:00:00.000Z'.length;

/** A UTC instant in the format of `Date.toISOString`, so that string order is time order. */
export const isoInstantSchema = z
  .string()
  .refine(
    (text) =>
      text.length === ISO_INSTANT_LENGTH && text.endsWith('Z') && !Number.isNaN(Date.parse(text)),
    'Expected an instant in the format YYYY-MM-DDTHH:mm:ss.sssZ',
  );

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

interface ZoneCache {
  readOffsetMs: (epochMs: number) => number;
  offsetMsByEpochMs: Map<number, number>;
}

/** About 11 days: shorter than the interval between any two offset transitions of one zone. */
const OFFSET_CACHE_PERIOD_MS = 2 ** 14 * MINUTE_MS;
const cacheByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cacheByTimeZone.get(timeZone);
  if (!cache) {
    cache = { readOffsetMs: createOffsetReader(timeZone), offsetMsByEpochMs: new Map() };
    cacheByTimeZone.set(timeZone, cache);
  }
  return cache;
}

/** A zone that this device lacks reads as UTC, so that a record from another device still opens. */
function createOffsetReader(timeZone: string): ZoneCache['readOffsetMs'] {
  const intlTimeZone = findIntlTimeZone(timeZone);
  if (!intlTimeZone) return () => (parseFixedOffsetHours(timeZone) ?? 0) * HOUR_MS;

  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: intlTimeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (epochMs) => readOffsetMs(format, epochMs);
}

function readOffsetMs(format: Intl.DateTimeFormat, epochMs: number): number {
  const parts = format.formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    readPart('hour') % 24, // With hour12: false, some engines format midnight as 24.
    readPart('minute'),
  );
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function getCachedOffsetMs(cache: ZoneCache, epochMs: number): number {
  let offsetMs = cache.offsetMsByEpochMs.get(epochMs);
  if (offsetMs === undefined) {
    offsetMs = cache.readOffsetMs(epochMs);
    cache.offsetMsByEpochMs.set(epochMs, offsetMs);
  }
  return offsetMs;
}

/**
 * Returns the UTC offset of the IANA `timeZone` at `instant`. Intl is slow on Hermes, so only the
 * bounds of the enclosing period are read. The period is halved while it contains a transition.
 */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const epochMs = toEpochMs(instant);
  const cache = getZoneCache(timeZone);
  for (let periodMs = OFFSET_CACHE_PERIOD_MS; ; periodMs /= 2) {
    const startMs = Math.floor(epochMs / periodMs) * periodMs;
    const offsetMs = getCachedOffsetMs(cache, startMs);
    if (periodMs === MINUTE_MS || offsetMs === getCachedOffsetMs(cache, startMs + periodMs)) {
      return offsetMs;
    }
  }
}

/** Returns a timestamp whose UTC fields are the wall-clock fields of `instant` in `timeZone`. */
export function toWallClockMs(instant: Instant, timeZone: string): number {
  const epochMs = toEpochMs(instant);
  return epochMs + getUtcOffsetMs(epochMs, timeZone);
}

/**
 * Inverts `toWallClockMs`. A repeated wall-clock time resolves to its first occurrence, and a
 * skipped one moves forward by the length of the gap.
 */
export function fromWallClockMs(wallClockMs: number, timeZone: string): number {
  const withEarlierOffset = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withLaterOffset = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const match = [withEarlierOffset, withLaterOffset].find(
    (epochMs) => toWallClockMs(epochMs, timeZone) === wallClockMs,
  );
  return match ?? withEarlierOffset;
}

/** Returns the calendar date of `instant` in `timeZone` as YYYY-MM-DD. */
export function toLocalDate(instant: Instant, timeZone: string): string {
  return toIsoInstant(toWallClockMs(instant, timeZone)).slice(0, 10);
}
