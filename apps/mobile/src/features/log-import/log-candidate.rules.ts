import type { RecordInput } from '../../storage/record.schema';
import type { LogImport } from './log-import.schema';
import { summarizeLog } from './log-summary.rules';
import { createOutline } from './outline.rules';
import { hasPosition } from './parsers/log-sample';
import type { LogAircraft, LogStart, ParsedLog } from './parsers/parsed-log';

const MAX_FILE_NAME_LENGTH = 255;

export type LogInput = RecordInput<LogImport>;
/** The fields of a log that follow from its file alone. */
export type LogContent = Omit<LogInput, 'flightId' | 'startAt'>;

/** A parsed file that is not saved yet. Its ids are fixed, so that a retried save is idempotent. */
export interface LogCandidate {
  content: LogContent;
  /** The encoded samples file, which takes far less memory than the samples. */
  samplesBytes: Uint8Array;
  newFlightId: string;
  aircraft: LogAircraft;
  /** The best reading of the file's clock; `null` if it has none. */
  startMs: number | null;
  clockZone: LogStart['zone'] | 'none';
  placeName: string;
  timeZone: string;
}

export function createLogContent(
  log: ParsedLog,
  { id, fileName, importedAt }: Pick<LogImport, 'id' | 'fileName' | 'importedAt'>,
): LogContent {
  const { position, ...figures } = summarizeLog(log);
  return {
    ...figures,
    id,
    importedAt,
    fileName: fileName.slice(0, MAX_FILE_NAME_LENGTH),
    format: log.format,
    droneSerial: log.aircraft.serial,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    altitudeReference: log.altitudeReference,
    isTruncated: log.isTruncated,
    outline: createOutline(log.samples.filter(hasPosition)),
    samplesPath: log.samples.length > 0 ? `logs/${id}.bin` : null,
  };
}
