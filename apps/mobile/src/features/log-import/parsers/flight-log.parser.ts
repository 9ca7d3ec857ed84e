import { parseBinaryLog, readBinaryPrefix } from './binary.parser';
import { findCsvHeader } from './csv-header';
import { parseCsvLog } from './csv.parser';
import { LogParseError, MAX_LOG_DURATION_H, MAX_LOG_SIZE_MB } from './log-parse-error';
import type { ParsedLog, ParseTask } from './parsed-log';
import { CUE_SEPARATOR, parseSrtLog } from './srt.parser';

/** The number of leading bytes that determine the format. */
export const DETECTION_SIZE_BYTES = 32 * 1024;

type LogParser = (bytes: Uint8Array) => ParseTask;

export function assertLogSize(sizeBytes: number): void {
  if (sizeBytes > MAX_LOG_SIZE_MB * 1_000_000) throw new LogParseError('too_large');
}

/** Selects by content, never by file name. Throws if `leadingBytes` start no known format. */
export function selectLogParser(leadingBytes: Uint8Array): LogParser {
  const prefix = readBinaryPrefix(leadingBytes);
  if (prefix) return (bytes) => parseBinaryLog(bytes, prefix);

  const text = new TextDecoder().decode(leadingBytes.subarray(0, DETECTION_SIZE_BYTES));
  const header = findCsvHeader(text);
  if (header) return (bytes) => parseCsvLog(bytes, header);
  if (text.includes('<kml') && text.includes('Flight Controller ID')) {
    throw new LogParseError('agras_kml');
  }
  if (text.includes(CUE_SEPARATOR)) return parseSrtLog;
  throw new LogParseError('unrecognized');
}

export function* createParseTask(bytes: Uint8Array): ParseTask {
  assertLogSize(bytes.length);
  const log = yield* selectLogParser(bytes)(bytes);
  const durationS = log.samples.at(-1)?.t ?? log.statedTotals?.durationS ?? 0;
  if (durationS > MAX_LOG_DURATION_H * 3600) throw new LogParseError('too_long');
  return log;
}

/** Parses `bytes` without yielding. Throws `LogParseError` for input that is not a flight log. */
export function parseFlightLog(bytes: Uint8Array): ParsedLog {
  const task = createParseTask(bytes);
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
