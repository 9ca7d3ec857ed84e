import type { Coordinates } from '@hoverbook/core/geodesy';
import type { LogFormat, LogImport } from '../log-import.schema';
import type { LogSample } from './log-sample';

export interface LogStart {
  /** Epoch milliseconds; for `local`, a timestamp whose UTC fields are the wall-clock fields. */
  timestampMs: number;
  /** The pilot confirms the start of a log whose `zone` is not `utc`. */
  zone: 'utc' | 'assumed_utc' | 'local';
}

export interface LogAircraft {
  serial: string | null;
  /** Chosen by the owner in DJI's app. */
  name: string | null;
  model: string | null;
}

export const UNKNOWN_AIRCRAFT: LogAircraft = { serial: null, name: null, model: null };

export interface LogTotals {
  durationS: number;
  position: Coordinates | null;
  distanceM: number | null;
  maxHeightM: number | null;
  maxSpeedMs: number | null;
}

export interface ParsedLog {
  format: LogFormat;
  start: LogStart | null;
  aircraft: LogAircraft;
  samples: LogSample[];
  /** The totals in the details block of a binary record. They apply when `samples` is empty. */
  statedTotals: LogTotals | null;
  altitudeReference: LogImport['altitudeReference'];
  isTruncated: boolean;
}

/** Yields the fraction of the input consumed, so that the caller can render or cancel. */
export type ParseTask<Result = ParsedLog> = Generator<number, Result, void>;

const MIN_CLOCK_MS = Date.UTC(2011, 0, 1);
const MAX_CLOCK_MS = Date.UTC(2100, 0, 1);

/** A clock that is not set yet reads 1970. */
export function isPlausibleClock(timestampMs: number): boolean {
  return timestampMs >= MIN_CLOCK_MS && timestampMs < MAX_CLOCK_MS;
}
