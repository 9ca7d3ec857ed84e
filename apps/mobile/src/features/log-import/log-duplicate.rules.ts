import { calculateDistanceM } from '@hoverbook/core/geodesy';
import { SECOND_MS } from '@hoverbook/core/time';
import { areSerialsConflicting } from './drone-match.rules';
import type { LogContent, LogInput } from './log-candidate.rules';
import {
  arePeriodsConcurrent,
  filterByNearbyStart,
  getLogPeriod,
  haveSameStart,
} from './log-period.rules';

/** Two apps that record one flight start and stop within this interval of each other. */
const RECORDER_TOLERANCE_MS = 15 * SECOND_MS;
const MAX_TAKE_OFF_DISTANCE_M = 200;
/** A video can start anywhere along the flight. */
const MAX_CLIP_DISTANCE_M = 10_000;

function isClip(log: LogContent): boolean {
  return log.format === 'srt';
}

function isFurtherThan(first: LogContent, second: LogContent, distanceM: number): boolean {
  if (first.lat === null || first.lon === null || second.lat === null || second.lon === null)
    return false;
  return (
    calculateDistanceM({ lat: first.lat, lon: first.lon }, { lat: second.lat, lon: second.lon }) >
    distanceM
  );
}

/** Recognizes a file whatever its name, and whatever start time the pilot gave it. */
export function hasSameContent(first: LogContent, second: LogContent): boolean {
  return (
    first.durationS === second.durationS &&
    first.lat !== null &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    Boolean(first.distanceM) &&
    first.distanceM === second.distanceM &&
    first.maxHeightM === second.maxHeightM
  );
}

/** Overlap alone is not enough: at a school, several drones fly from one field at once. */
function isSameRecording(first: LogInput, second: LogInput): boolean {
  if (isClip(first) !== isClip(second)) return false;
  if (areSerialsConflicting(first.droneSerial, second.droneSerial)) return false;
  if (isFurtherThan(first, second, MAX_TAKE_OFF_DISTANCE_M)) return false;
  const firstPeriod = getLogPeriod(first);
  const secondPeriod = getLogPeriod(second);
  return (
    haveSameStart(firstPeriod, secondPeriod) ||
    (arePeriodsConcurrent(firstPeriod, secondPeriod) &&
      Math.abs(firstPeriod.startMs - secondPeriod.startMs) <= RECORDER_TOLERANCE_MS &&
      Math.abs(firstPeriod.endMs - secondPeriod.endMs) <= RECORDER_TOLERANCE_MS)
  );
}

/** Returns the log that records the same flight, or the same video, as `log`. */
export function findSameRecording(logs: readonly LogInput[], log: LogInput): LogInput | undefined {
  return filterByNearbyStart(logs, log.startAt).find((other) => isSameRecording(other, log));
}

/** For a video clip, returns the log of its whole flight; for a whole flight, one of its clips. */
export function findConcurrentLog(logs: readonly LogInput[], log: LogInput): LogInput | undefined {
  return filterByNearbyStart(logs, log.startAt).find(
    (other) =>
      isClip(other) !== isClip(log) &&
      arePeriodsConcurrent(getLogPeriod(other), getLogPeriod(log)) &&
      !isFurtherThan(other, log, MAX_CLIP_DISTANCE_M),
  );
}

/** A text file that is truncated at a line ending differs from a complete one only by duration. */
function isShorter(log: LogContent, other: LogContent): boolean {
  const toleranceS = log.isTruncated ? 0 : RECORDER_TOLERANCE_MS / SECOND_MS;
  return log.durationS < other.durationS - toleranceS;
}

export function isMoreComplete(log: LogContent, savedLog: LogContent): boolean {
  if (isShorter(savedLog, log)) return true;
  return savedLog.isTruncated && !log.isTruncated && !isShorter(log, savedLog);
}

/** Returns `savedLog` with the track of `log`. A partial track replaces no complete figures. */
export function mergeTrack(savedLog: LogInput, log: LogInput): LogInput {
  const { id, flightId, startAt } = savedLog;
  const droneSerial = savedLog.droneSerial ?? log.droneSerial;
  const mergedLog = { ...log, id, flightId, startAt, droneSerial };
  if (!isShorter(log, savedLog)) return mergedLog;
  const { durationS, distanceM, maxHeightM, maxSpeedMs, batteryEndPct } = savedLog;
  return {
    ...mergedLog,
    isTruncated: true,
    durationS,
    distanceM,
    maxHeightM,
    maxSpeedMs,
    batteryEndPct,
  };
}
