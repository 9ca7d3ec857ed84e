import { HOUR_MS, SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import type { RecordInput } from '../../storage/record.schema';
import {
  calculateDurationMin,
  createFlightContent,
  MAX_BATTERY_COUNT,
} from '../flights/flight.rules';
import type { Flight } from '../flights/flight.schema';
import type { LogCandidate, LogInput } from './log-candidate.rules';
import { sortLogsByStart } from './log-figures.rules';
import {
  calculateOverlapMs,
  filterByNearbyStart,
  getLogPeriod,
  type Period,
} from './log-period.rules';

export type FlightInput = RecordInput<Flight>;

/** A shorter overlap can result from clock error between consecutive flights. */
const MIN_OVERLAP_MS = 5 * SECOND_MS;
/** A longer pause is not a battery change, and would inflate the logbook's hours. */
const MAX_BATTERY_CHANGE_MS = HOUR_MS;
/** A battery's reported charge recovers slightly at rest. */
const CHARGE_RECOVERY_PCT = 5;

/** A running flight has no end yet. */
function getFlightPeriod({ startAt, endAt }: FlightInput): Period {
  return {
    startMs: Date.parse(startAt),
    endMs: endAt === null ? Number.POSITIVE_INFINITY : Date.parse(endAt),
  };
}

function calculateFlightOverlapMs(flight: FlightInput, log: LogInput): number {
  return calculateOverlapMs(getFlightPeriod(flight), getLogPeriod(log));
}

export function isOverlapping(flight: FlightInput, log: LogInput): boolean {
  return (
    calculateFlightOverlapMs(flight, log) >=
    Math.min(MIN_OVERLAP_MS, Math.floor(log.durationS) * SECOND_MS)
  );
}

/** Sorts by descending overlap with `log`, and then by ascending distance in time. */
export function sortFlightsByProximity(
  flights: readonly FlightInput[],
  log: LogInput,
): FlightInput[] {
  return flights
    .map((flight) => ({ flight, overlapMs: calculateFlightOverlapMs(flight, log) }))
    .sort((first, second) => second.overlapMs - first.overlapMs)
    .map(({ flight }) => flight);
}

/** Returns the flights that overlap `log`, the longest overlap first. */
export function listOverlappingFlights(
  flights: readonly FlightInput[],
  log: LogInput,
): FlightInput[] {
  const nearbyFlights = filterByNearbyStart(flights, log.startAt);
  return sortFlightsByProximity(nearbyFlights, log).filter((flight) => isOverlapping(flight, log));
}

function getCoveredTimes(logs: readonly LogInput[]): { startAt: string; endAt: string } {
  const periods = logs.map(getLogPeriod);
  return {
    startAt: toIsoInstant(Math.min(...periods.map(({ startMs }) => startMs))),
    endAt: toIsoInstant(Math.max(...periods.map(({ endMs }) => endMs))),
  };
}

export function createFlightFromLog(
  log: LogInput,
  droneId: string,
  { placeName, timeZone }: Pick<LogCandidate, 'placeName' | 'timeZone'>,
): FlightInput {
  const { lat, lon } = log;
  return {
    ...createFlightContent({ ...getCoveredTimes([log]), droneId, lat, lon, placeName, timeZone }),
    id: log.flightId,
  };
}

/** Counts one battery per log, except where the charge continues from the previous log. */
function countBatteries(sortedLogs: readonly LogInput[]): number {
  const fullLogs = sortedLogs.filter((log) => log.format !== 'srt');
  return fullLogs.filter(({ batteryStartPct }, index) => {
    const previousEndPct = fullLogs[index - 1]?.batteryEndPct ?? null;
    if (batteryStartPct === null || previousEndPct === null) return true;
    return Math.abs(batteryStartPct - previousEndPct) > CHARGE_RECOVERY_PCT;
  }).length;
}

function hasTimesOfLogs(flight: FlightInput, logs: readonly LogInput[]): boolean {
  if (logs.length === 0) return false;
  const { startAt, endAt } = getCoveredTimes(logs);
  return flight.startAt === startAt && flight.endAt === endAt;
}

/**
 * Returns `flight` as it is with `log` linked. Times that came from logs grow to cover the new
 * one; times that the pilot recorded or edited never change.
 */
export function linkLogToFlight(
  flight: FlightInput,
  allLogs: readonly LogInput[],
  log: LogInput,
): FlightInput {
  const linkedLogs = allLogs.filter(({ flightId }) => flightId === flight.id);
  const logs = sortLogsByStart([...linkedLogs.filter(({ id }) => id !== log.id), log]);
  const linkedFlight = {
    ...flight,
    logImportId: logs[0]?.id ?? null,
    batteries: Math.max(flight.batteries, Math.min(countBatteries(logs), MAX_BATTERY_COUNT)),
  };
  const gapMs = -calculateFlightOverlapMs(flight, log);
  if (!hasTimesOfLogs(flight, linkedLogs) || gapMs > MAX_BATTERY_CHANGE_MS) return linkedFlight;
  const { startAt, endAt } = getCoveredTimes(logs);
  return { ...linkedFlight, startAt, endAt, durationMin: calculateDurationMin(startAt, endAt) };
}
