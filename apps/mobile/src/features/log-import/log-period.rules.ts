import { DAY_MS, SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import type { LogImport } from './log-import.schema';

export interface Period {
  startMs: number;
  endMs: number;
}

export function getLogPeriod(log: Pick<LogImport, 'startAt' | 'durationS'>): Period {
  const startMs = Date.parse(log.startAt);
  return { startMs, endMs: startMs + Math.round(log.durationS * SECOND_MS) };
}

/** Returns a negative value, the length of the gap, for disjoint periods. */
export function calculateOverlapMs(first: Period, second: Period): number {
  return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
}

/** Exports of one flight record disagree on its start by up to a second. */
const START_TOLERANCE_MS = 2 * SECOND_MS;

export function haveSameStart(first: Period, second: Period): boolean {
  return Math.abs(first.startMs - second.startMs) <= START_TOLERANCE_MS;
}

/** True if the periods start together or share more than half of the shorter one. */
export function arePeriodsConcurrent(first: Period, second: Period): boolean {
  if (haveSameStart(first, second)) return true;
  const shorterDurationMs = Math.min(first.endMs - first.startMs, second.endMs - second.startMs);
  return calculateOverlapMs(first, second) > shorterDurationMs / 2;
}

/** Keeps the records that start within a day of `startAt`, without parsing their dates. */
export function filterByNearbyStart<T extends { startAt: string }>(
  records: readonly T[],
  startAt: string,
): T[] {
  const earliestStartAt = toIsoInstant(Date.parse(startAt) - DAY_MS);
  const latestStartAt = toIsoInstant(Date.parse(startAt) + DAY_MS);
  return records.filter(
    (record) => record.startAt >= earliestStartAt && record.startAt <= latestStartAt,
  );
}
