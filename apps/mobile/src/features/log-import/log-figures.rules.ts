import type { LogImport } from './log-import.schema';
import { arePeriodsConcurrent, getLogPeriod } from './log-period.rules';

/** The combined figures of one flight's logs. `null` is unknown. */
export interface FlightLogFigures {
  /** `null` unless every log has a distance, because a partial sum would read as the total. */
  distanceM: number | null;
  maxHeightM: number | null;
  maxSpeedKmh: number | null;
  /** The charge at the start of the first log. */
  batteryStartPct: number | null;
  /** The charge at the end of the last log. */
  batteryEndPct: number | null;
  /** The outline of the longest track. Empty if no log has one. */
  outline: readonly number[];
}

export const KMH_PER_MS = 3.6;

export function sortLogsByStart<T extends { startAt: string }>(logs: readonly T[]): T[] {
  return [...logs].sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

/** Omits the video clips that were recorded during another of `logs`. */
function listDistinctLogs(logs: readonly LogImport[]): LogImport[] {
  const fullPeriods = logs.filter((log) => log.format !== 'srt').map(getLogPeriod);
  return logs.filter(
    (log) =>
      log.format !== 'srt' ||
      !fullPeriods.some((period) => arePeriodsConcurrent(period, getLogPeriod(log))),
  );
}

function findMaximum(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

function sumIfAllKnown(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length < values.length) return null;
  return knownValues.reduce((total, value) => total + value, 0);
}

function selectOutline(logs: readonly LogImport[]): readonly number[] {
  const [longestLog] = logs
    .filter((log) => log.outline.length > 0)
    .sort((first, second) => (second.distanceM ?? 0) - (first.distanceM ?? 0));
  return longestLog?.outline ?? [];
}

/** `logs` belong to one flight. Returns `null` if there are none. */
export function combineLogFigures(logs: readonly LogImport[]): FlightLogFigures | null {
  if (logs.length === 0) return null;
  const distinctLogs = listDistinctLogs(sortLogsByStart(logs));
  const maxSpeedMs = findMaximum(distinctLogs.map((log) => log.maxSpeedMs));
  return {
    distanceM: sumIfAllKnown(distinctLogs.map((log) => log.distanceM)),
    maxHeightM: findMaximum(distinctLogs.map((log) => log.maxHeightM)),
    maxSpeedKmh: maxSpeedMs === null ? null : maxSpeedMs * KMH_PER_MS,
    batteryStartPct: distinctLogs[0]?.batteryStartPct ?? null,
    batteryEndPct: distinctLogs.at(-1)?.batteryEndPct ?? null,
    outline: selectOutline(logs),
  };
}
