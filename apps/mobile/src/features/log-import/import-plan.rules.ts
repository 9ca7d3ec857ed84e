import { toIsoInstant } from '@hoverbook/core/time';
import type { Drone } from '../drones/drone.schema';
import {
  areSerialsConflicting,
  areSerialsEqual,
  findDroneByModel,
  filterDronesBySerial,
} from './drone-match.rules';
import {
  createFlightFromLog,
  type FlightInput,
  linkLogToFlight,
  listOverlappingFlights,
} from './flight-link.rules';
import type { LogCandidate, LogInput } from './log-candidate.rules';
import {
  findConcurrentLog,
  findSameRecording,
  hasSameContent,
  isMoreComplete,
  mergeTrack,
} from './log-duplicate.rules';
import { arePeriodsConcurrent, getLogPeriod } from './log-period.rules';

/** What the pilot decided about one file. Each field overrides a suggestion. */
export interface ImportChoice {
  startMs?: number;
  isStartConfirmed?: boolean;
  flightId?: string;
  droneId?: string;
  /** The file was reported as a duplicate, but records another flight. */
  isDistinct?: boolean;
}

interface ImportContext {
  logs: readonly LogInput[];
  flights: readonly FlightInput[];
  drones: readonly Drone[];
  /** Suggested for a file that does not identify its aircraft. */
  defaultDroneId: string | undefined;
  /** The flight from which the import was opened. */
  defaultFlightId: string | undefined;
  /** The start of a file without a clock, until the pilot enters one. */
  defaultStartMs: number;
  hasSamplesFile: (samplesPath: string) => boolean;
}

export interface PlannedImport {
  candidate: LogCandidate;
  /** `add_track` completes a saved log; `duplicate` saves nothing. */
  action: 'create_flight' | 'link_flight' | 'add_track' | 'duplicate';
  /** The log and its flight as they are after the save. */
  log: LogInput;
  flight: FlightInput;
  /** The saved flights, and those that the previous files create. */
  linkableFlights: readonly FlightInput[];
  /** The start that the pilot sees; `null` until one is entered for a file without a clock. */
  startMs: number | null;
  /** What the pilot has to answer before the file can be saved. */
  pendingInput: 'start' | 'drone' | null;
}

type Resolution = Pick<PlannedImport, 'action' | 'log'>;

/** Formats that identify the aircraft come first, so that the others can join their flights. */
const FORMAT_ORDER = ['binary', 'encrypted', 'csv', 'srt'];

function compareCandidates(first: LogCandidate, second: LogCandidate): number {
  const formatDifference =
    FORMAT_ORDER.indexOf(first.content.format) - FORMAT_ORDER.indexOf(second.content.format);
  return formatDifference || (first.startMs ?? 0) - (second.startMs ?? 0);
}

function hasTrack({ samplesPath }: LogInput, context: ImportContext): boolean {
  return samplesPath !== null && context.hasSamplesFile(samplesPath);
}

function findFlight(flightId: string | undefined, context: ImportContext): FlightInput | undefined {
  return context.flights.find(({ id }) => id === flightId);
}

function resolveRepeatedLog(savedLog: LogInput, log: LogInput, context: ImportContext): Resolution {
  return log.samplesPath !== null && (!hasTrack(savedLog, context) || isMoreComplete(log, savedLog))
    ? { action: 'add_track', log: mergeTrack(savedLog, log) }
    : { action: 'duplicate', log: savedLog };
}

/** Returns `undefined` if no other log records the flight at the time of `log`. */
function resolveLogByTime(log: LogInput, context: ImportContext): Resolution | undefined {
  const savedLog = findSameRecording(context.logs, log);
  if (savedLog) return resolveRepeatedLog(savedLog, log, context);

  const concurrentLog = findConcurrentLog(context.logs, log);
  if (!concurrentLog) return undefined;
  const linkedLog = { ...log, flightId: concurrentLog.flightId };
  if (log.format !== 'srt') return { action: 'link_flight', log: linkedLog };
  return hasTrack(concurrentLog, context)
    ? { action: 'duplicate', log: concurrentLog }
    : { action: 'add_track', log: linkedLog };
}

/** Skips a flight whose drone or logs show that it was flown with another aircraft. */
function suggestFlight(log: LogInput, context: ImportContext): FlightInput | undefined {
  const drones = filterDronesBySerial(context.drones, log.droneSerial);
  const isOtherAircraft = (other: LogInput): boolean =>
    areSerialsConflicting(other.droneSerial, log.droneSerial) ||
    arePeriodsConcurrent(getLogPeriod(other), getLogPeriod(log));
  return listOverlappingFlights(context.flights, log).find(
    (flight) =>
      (drones.length === 0 || drones.some(({ id }) => id === flight.droneId)) &&
      !context.logs.some((other) => other.flightId === flight.id && isOtherAircraft(other)),
  );
}

/** A log can name the flight controller, not the airframe, so earlier imports are also searched. */
function suggestDroneId({ aircraft }: LogCandidate, context: ImportContext): string | undefined {
  const drones = filterDronesBySerial(context.drones, aircraft.serial);
  if (drones.length > 0) return drones.length === 1 ? drones[0]?.id : undefined;
  const earlierLog = context.logs.findLast((log) =>
    areSerialsEqual(log.droneSerial, aircraft.serial),
  );
  return (
    findFlight(earlierLog?.flightId, context)?.droneId ??
    findDroneByModel(context.drones, aircraft)?.id ??
    (aircraft.serial === null ? context.defaultDroneId : undefined)
  );
}

function getStartMs(
  candidate: LogCandidate,
  choice: ImportChoice,
  context: ImportContext,
): number | null {
  const defaultFlight = findFlight(context.defaultFlightId, context);
  return (
    choice.startMs ??
    candidate.startMs ??
    (defaultFlight ? Date.parse(defaultFlight.startAt) : null)
  );
}

function resolveCandidate(
  candidate: LogCandidate,
  choice: ImportChoice,
  context: ImportContext,
): Resolution {
  const { content, newFlightId } = candidate;
  const startMs = getStartMs(candidate, choice, context);
  const log = {
    ...content,
    flightId: newFlightId,
    startAt: toIsoInstant(startMs ?? context.defaultStartMs),
  };

  if (!choice.isDistinct) {
    const identicalLog =
      candidate.clockZone !== 'utc' && context.logs.find((other) => hasSameContent(other, log));
    if (identicalLog) return resolveRepeatedLog(identicalLog, log, context);
    const resolution = startMs === null ? undefined : resolveLogByTime(log, context);
    const isOverridden = resolution?.action === 'link_flight' && choice.flightId !== undefined;
    if (resolution && !isOverridden) return resolution;
  }
  const flight = findFlight(
    choice.flightId ?? context.defaultFlightId ?? suggestFlight(log, context)?.id,
    context,
  );
  return flight
    ? { action: 'link_flight', log: { ...log, flightId: flight.id } }
    : { action: 'create_flight', log };
}

function planCandidate(
  candidate: LogCandidate,
  choice: ImportChoice,
  context: ImportContext,
): PlannedImport {
  const { action, log } = resolveCandidate(candidate, choice, context);
  const flight =
    findFlight(log.flightId, context) ??
    createFlightFromLog(log, choice.droneId ?? suggestDroneId(candidate, context) ?? '', candidate);

  let pendingInput: PlannedImport['pendingInput'] = null;
  if (action !== 'duplicate') {
    if (flight.droneId === '') pendingInput = 'drone';
    if (candidate.clockZone !== 'utc' && !choice.isStartConfirmed) pendingInput = 'start';
  }
  return {
    candidate,
    action,
    log,
    pendingInput,
    linkableFlights: context.flights,
    startMs: getStartMs(candidate, choice, context),
    flight: linkLogToFlight(flight, context.logs, log),
  };
}

function replaceById<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return [...records.filter(({ id }) => id !== record.id), record];
}

/**
 * Decides what saving does with each file, and returns the files in the order of saving. Each one
 * is planned against the logbook as the previous ones leave it, so a batch has no duplicates either.
 */
export function planImports(
  candidates: readonly LogCandidate[],
  choiceByLogId: Readonly<Record<string, ImportChoice>>,
  savedContext: ImportContext,
): PlannedImport[] {
  const pendingPaths = new Set(candidates.map(({ content }) => content.samplesPath));
  const flightIds = new Set(savedContext.flights.map(({ id }) => id));
  const context: ImportContext = {
    ...savedContext,
    // A log can outlive its flight after an interrupted deletion, and must not block an import.
    logs: savedContext.logs.filter(({ flightId }) => flightIds.has(flightId)),
    hasSamplesFile: (path) => pendingPaths.has(path) || savedContext.hasSamplesFile(path),
  };
  return [...candidates].sort(compareCandidates).map((candidate) => {
    const plan = planCandidate(candidate, choiceByLogId[candidate.content.id] ?? {}, context);
    // An unconfirmed start can still change, so no other file may depend on it.
    if (plan.action !== 'duplicate' && plan.pendingInput !== 'start') {
      context.logs = replaceById(context.logs, plan.log);
      context.flights = replaceById(context.flights, plan.flight);
    }
    return plan;
  });
}

export function isReadyToSave(plan: PlannedImport): boolean {
  return plan.action !== 'duplicate' && plan.pendingInput === null;
}
