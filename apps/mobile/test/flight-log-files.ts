import { readFileSync } from 'node:fs';
import { createMemoryPickedFile, toBytes } from '../dev/memory-file-handles';
import { summarizeLog } from '../src/features/log-import/log-summary.rules';
import { parseFlightLog } from '../src/features/log-import/parsers/flight-log.parser';
import { hasPosition } from '../src/features/log-import/parsers/log-sample';
import type { FileContent } from '../src/platform/file-store';
import { getCorpusPath } from './corpus';

/** The start of a JFIF image. */
export const JPEG_BYTES = Uint8Array.of(
  0xff,
  0xd8,
  0xff,
  0xe0,
  0,
  16,
  ...toBytes('JFIF'),
  0,
  1,
  1,
  0,
);

export function createLogFile(content: FileContent, name = 'flight.txt') {
  return createMemoryPickedFile(name, toBytes(content));
}

export function readCorpusLog(fileName: string): Uint8Array {
  return readFileSync(getCorpusPath('flight-logs', 'files', fileName));
}

/** Parses `content` and flattens the result for assertions. */
export function inspectLog(content: FileContent) {
  const log = parseFlightLog(toBytes(content));
  return {
    ...log,
    ...summarizeLog(log),
    startAt: log.start && new Date(log.start.timestampMs).toISOString(),
    sampleCount: log.samples.length,
    gpsSampleCount: log.samples.filter(hasPosition).length,
  };
}
