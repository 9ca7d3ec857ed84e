import { type LogDetails, readDetails } from './binary-details';
import { type RecordArea, RecordScanner } from './binary-framing';
import { SampleCollector } from './binary-samples';
import { Unscrambler } from './binary-scrambling';
import { LogParseError } from './log-parse-error';
import { type LogStart, type ParsedLog, type ParseTask, UNKNOWN_AIRCRAFT } from './parsed-log';

const SHORT_PREFIX_SIZE = 12;
const LONG_PREFIX_SIZE = 100;
const VERSION_12_RECORDS_OFFSET = 536;
const FIRST_ENCRYPTED_VERSION = 13;
/** In a complete file, the samples end within a second of the stated duration. */
const DURATION_TOLERANCE_S = 2;

interface BinaryPrefix {
  version: number;
  /** Up to version 11, the offset of the details block, which follows the records. */
  sectionOffset: number;
}

/** The format has no magic number. Returns `null` if a prefix field is outside its range. */
export function readBinaryPrefix(bytes: Uint8Array): BinaryPrefix | null {
  if (bytes.length < SHORT_PREFIX_SIZE) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, SHORT_PREFIX_SIZE);
  const detailsSize = view.getUint16(8, true);
  const version = view.getUint8(10);
  const isValid =
    view.getUint32(4, true) === 0 &&
    version >= 1 &&
    version <= 31 &&
    detailsSize >= 200 &&
    detailsSize <= 1024;
  return isValid ? { version, sectionOffset: view.getUint32(0, true) } : null;
}

function createUtcStart(timestampMs: number | null): LogStart | null {
  return timestampMs === null ? null : { timestampMs, zone: 'utc' };
}

/** The first auxiliary block (type, 16-bit length, content) is scrambled but not encrypted. */
function readAuxiliaryDetails(bytes: Uint8Array, version: number): LogDetails | null {
  const [blockType, lengthLow = 0, lengthHigh = 0] = bytes.subarray(LONG_PREFIX_SIZE);
  const contentOffset = LONG_PREFIX_SIZE + 3;
  const dataSize = Math.min(lengthHigh * 256 + lengthLow - 2, bytes.length - contentOffset - 1);
  if (blockType !== 0 || dataSize <= 0) return null;
  const data = new Uint8Array(dataSize);
  new Unscrambler(bytes).copyData(blockType, contentOffset, dataSize, data);
  // A flag byte and the 16-bit size precede the details.
  return readDetails(data.subarray(3), version);
}

function parseEncryptedLog(bytes: Uint8Array, version: number): ParsedLog {
  const details = readAuxiliaryDetails(bytes, version);
  if (!details) throw new LogParseError('unrecognized');
  return {
    format: 'encrypted',
    start: createUtcStart(details.startMs),
    aircraft: details.aircraft,
    samples: [],
    statedTotals: details.totals,
    altitudeReference: 'take_off',
    isTruncated: !details.isComplete,
  };
}

function locateRecords(bytes: Uint8Array, { version, sectionOffset }: BinaryPrefix): RecordArea {
  if (version === 12) {
    return { startOffset: VERSION_12_RECORDS_OFFSET, endOffset: bytes.length, isScrambled: true };
  }
  const startOffset = version < 6 ? SHORT_PREFIX_SIZE : LONG_PREFIX_SIZE;
  const hasSection = sectionOffset > startOffset && sectionOffset <= bytes.length;
  const area = { startOffset, endOffset: hasSection ? sectionOffset : bytes.length };
  if (version !== 6) return { ...area, isScrambled: version > 6 };
  // Published readers disagree on whether version 6 is scrambled, so the check bytes decide.
  const scanner = new RecordScanner(bytes, { ...area, isScrambled: true });
  return { ...area, isScrambled: scanner.startsWithValidRecords(3) };
}

export function* parseBinaryLog(bytes: Uint8Array, prefix: BinaryPrefix): ParseTask {
  const { version, sectionOffset } = prefix;
  if (version >= FIRST_ENCRYPTED_VERSION) return parseEncryptedLog(bytes, version);

  const detailsOffset = version === 12 ? LONG_PREFIX_SIZE : sectionOffset;
  const details = readDetails(bytes.subarray(detailsOffset), version);
  const collector = new SampleCollector(version);
  yield* new RecordScanner(bytes, locateRecords(bytes, prefix)).scanRecords(collector);
  const samples = collector.getSamples();
  if (!details && samples.length === 0) throw new LogParseError('unrecognized');

  const hasIdentity = details?.isComplete && details.aircraft.model !== null;
  const recoveredAircraft = hasIdentity ? null : collector.recoveredAircraft;
  // Version 12 writes its details first, so only the missing records reveal a truncation.
  const missingDurationS = (details?.totals.durationS ?? 0) - (samples.at(-1)?.t ?? 0);
  return {
    format: 'binary',
    start: createUtcStart(details?.startMs ?? collector.clockStartMs),
    aircraft: recoveredAircraft ?? details?.aircraft ?? UNKNOWN_AIRCRAFT,
    samples,
    statedTotals: details?.totals ?? null,
    altitudeReference: 'take_off',
    isTruncated: !details?.isComplete || missingDurationS > DURATION_TOLERANCE_S,
  };
}
