import { yieldToEventLoop } from '@hoverbook/core/event-loop';
import type { Coordinates } from '@hoverbook/core/geodesy';
import { fromWallClockMs, toIsoInstant } from '@hoverbook/core/time';
import type { AppDependencies } from '../../platform/app-dependencies';
import type { PickedFile } from '../../platform/document-picker';
import { findTimeZone } from '../locations/time-zone.rules';
import { createLogContent, type LogCandidate } from './log-candidate.rules';
import {
  assertLogSize,
  createParseTask,
  DETECTION_SIZE_BYTES,
  selectLogParser,
} from './parsers/flight-log.parser';
import {
  type LogErrorDetails,
  type LogErrorReason,
  LogParseError,
} from './parsers/log-parse-error';
import type { LogStart, ParsedLog } from './parsers/parsed-log';
import { encodeSamples } from './samples-file';

/** Parsing returns to the event loop after this long, so that the screen renders and responds. */
const TIME_SLICE_MS = 30;

interface LogReaderEnvironment extends Pick<AppDependencies, 'createId' | 'getNowMs'> {
  findPlaceName: (coordinates: Coordinates) => Promise<string>;
  /** Applies to a log without a GPS fix. */
  fallbackTimeZone: string;
}

export interface RejectedFile {
  id: string;
  fileName: string;
  /** `unreadable`: the system could not provide the file's bytes. */
  reason: LogErrorReason | 'unreadable';
  details: LogErrorDetails;
}

export interface ReadProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  /** The fraction of the bytes of all files. */
  fraction: number;
}

export interface ReadResult {
  candidates: LogCandidate[];
  rejectedFiles: RejectedFile[];
}

/** Rejects a video or a .DAT log from its size or its first bytes, without reading the rest. */
async function assertKnownFormat(file: PickedFile): Promise<void> {
  assertLogSize(file.sizeBytes);
  const handle = await file.openReadHandle();
  try {
    selectLogParser(await handle.read(0, DETECTION_SIZE_BYTES));
  } finally {
    handle.close();
  }
}

/** Resolves to `null` if `signal` is aborted. */
async function parseFile(
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<ParsedLog | null> {
  await assertKnownFormat(file);
  const task = createParseTask(await file.readBytes());
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEndMs) continue;
    onProgress(step.value);
    await yieldToEventLoop();
    sliceEndMs = performance.now() + TIME_SLICE_MS;
  }
  return null;
}

function resolveStartMs({ timestampMs, zone }: LogStart, timeZone: string): number {
  return zone === 'local' ? fromWallClockMs(timestampMs, timeZone) : timestampMs;
}

async function createCandidate(
  log: ParsedLog,
  fileName: string,
  environment: LogReaderEnvironment,
): Promise<LogCandidate> {
  const { createId, getNowMs, findPlaceName, fallbackTimeZone } = environment;
  const content = createLogContent(log, {
    id: createId(),
    fileName,
    importedAt: toIsoInstant(getNowMs()),
  });
  const { lat, lon } = content;
  const position = lat === null || lon === null ? null : { lat, lon };
  const timeZone = position ? findTimeZone(position) : fallbackTimeZone;
  return {
    content,
    samplesBytes: encodeSamples(log.samples),
    newFlightId: createId(),
    aircraft: log.aircraft,
    startMs: log.start && resolveStartMs(log.start, timeZone),
    clockZone: log.start?.zone ?? 'none',
    placeName: position ? await findPlaceName(position) : '',
    timeZone,
  };
}

/** Parses `files` in turn and saves nothing. Resolves to `null` if `signal` is aborted. */
export async function readLogFiles(
  files: readonly PickedFile[],
  environment: LogReaderEnvironment,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: ReadProgress) => void },
): Promise<ReadResult | null> {
  const result: ReadResult = { candidates: [], rejectedFiles: [] };
  const totalBytes = files.reduce((total, file) => total + file.sizeBytes, 0) || 1;
  let completedBytes = 0;

  for (const [fileIndex, file] of files.entries()) {
    const fileName = file.name;
    const reportProgress = (fileFraction: number): void => {
      const fraction = (completedBytes + fileFraction * file.sizeBytes) / totalBytes;
      onProgress({ fileName, fileIndex, fileCount: files.length, fraction });
    };
    reportProgress(0);
    await yieldToEventLoop();
    try {
      const log = await parseFile(file, signal, reportProgress);
      if (log) result.candidates.push(await createCandidate(log, fileName, environment));
    } catch (error) {
      const { reason, details } =
        error instanceof LogParseError ? error : { reason: 'unreadable' as const, details: {} };
      result.rejectedFiles.push({ id: environment.createId(), fileName, reason, details });
    }
    if (signal.aborted) return null;
    completedBytes += file.sizeBytes;
  }
  return result;
}
