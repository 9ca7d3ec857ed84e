import { SECOND_MS } from '@hoverbook/core/time';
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

/** True if the periods start together or share more than half of the shorter one. */
export function arePeriodsConcurrent(first: Period, second: Period): boolean {
  if (Math.abs(first.startMs - second.startMs) <= START_TOLERANCE_MS) return true;
  const shorterDurationMs = Math.min(first.endMs - first.startMs, second.endMs - second.startMs);
  return calculateOverlapMs(first, second) > shorterDurationMs / 2;
}
