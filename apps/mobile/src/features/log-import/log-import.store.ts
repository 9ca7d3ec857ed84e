import { useMemo } from 'react';
import { useRecords } from '../../storage/useDatabase';
import { combineLogFigures, type FlightLogFigures, sortLogsByStart } from './log-figures.rules';
import { type LogImport, logImportCollection } from './log-import.schema';

/** Shares one index among all mounted rows. */
const indexCache = new WeakMap<readonly LogImport[], Map<string, LogImport[]>>();

function indexByFlightId(logs: readonly LogImport[]): Map<string, LogImport[]> {
  let logsByFlightId = indexCache.get(logs);
  if (!logsByFlightId) {
    logsByFlightId = new Map();
    for (const log of logs) {
      logsByFlightId.set(log.flightId, [...(logsByFlightId.get(log.flightId) ?? []), log]);
    }
    indexCache.set(logs, logsByFlightId);
  }
  return logsByFlightId;
}

/** Returns the logs of one flight, oldest first. */
export function useFlightLogs(flightId: string): readonly LogImport[] {
  const logs = indexByFlightId(useRecords(logImportCollection)).get(flightId);
  return useMemo(() => sortLogsByStart(logs ?? []), [logs]);
}

/** Returns `null` for a flight without logs. */
export function useFlightLogFigures(flightId: string): FlightLogFigures | null {
  const logs = useFlightLogs(flightId);
  return useMemo(() => combineLogFigures(logs), [logs]);
}
