import { RADIANS_PER_DEGREE } from '@hoverbook/core/geodesy';
import { RECORD_TYPES } from '../../src/features/log-import/parsers/binary-samples';
import { getMaskLookup } from '../../src/features/log-import/parsers/binary-scrambling';
import type { RawSample } from '../../src/features/log-import/parsers/log-sample';
import { concatenateChunks } from '../memory-file-handles';
import { getSampleClockMs, getVelocityMs, type SimulatedFlight } from './flight-simulator';

interface BinaryEncoderOptions {
  version?: number;
  /** Raw bytes to insert after the records of the first sample. */
  insertedBytes?: Uint8Array;
  /** Default: the simulated distance. */
  statedDistanceM?: number;
}

const ENCRYPTED_RECORDS_OFFSET = 809;
const AUXILIARY_DATA_SIZE = 697;

function createBlock(size: number, writeFields: (view: DataView) => void): Uint8Array {
  const bytes = new Uint8Array(size);
  writeFields(new DataView(bytes.buffer));
  return bytes;
}

function writeText(view: DataView, offset: number, size: number, text: string): void {
  new Uint8Array(view.buffer).set(new TextEncoder().encode(text).subarray(0, size), offset);
}

function scrambleData(type: number, data: Uint8Array): Uint8Array {
  const getMaskByte = getMaskLookup();
  const seed = data.reduce((sum, byte) => sum + byte, 0) & 0xff;
  const checkedData = concatenateChunks([data, [(seed + type) & 0xff]]);
  return concatenateChunks([
    [seed],
    checkedData.map((byte, index) => byte ^ getMaskByte(type, seed, index)),
  ]);
}

export function encodeRecord(type: number, data: Uint8Array, isScrambled = true): Uint8Array {
  const content = isScrambled ? scrambleData(type, data) : data;
  return concatenateChunks([[type, content.length], content, [0xff]]);
}

function encodeSampleRecords(
  flight: SimulatedFlight,
  sample: RawSample,
  isScrambled: boolean,
): Uint8Array {
  const velocityMs = getVelocityMs(sample);
  const osd = createBlock(53, (view) => {
    view.setFloat64(0, sample.lon * RADIANS_PER_DEGREE, true);
    view.setFloat64(8, sample.lat * RADIANS_PER_DEGREE, true);
    view.setInt16(16, Math.round(sample.altM * 10), true);
    view.setInt16(18, Math.round(velocityMs.north * 10), true);
    view.setInt16(20, Math.round(velocityMs.east * 10), true);
    view.setInt16(28, Math.round(sample.headingDeg * 10), true);
    view.setUint16(42, Math.round((flight.flightTimeOffsetS + sample.t) * 10), true);
  });
  const battery = createBlock(30, (view) => view.setUint8(26, sample.batteryPct));
  const clock = createBlock(18, (view) =>
    view.setBigInt64(10, BigInt(getSampleClockMs(flight, sample)), true),
  );
  return concatenateChunks([
    encodeRecord(RECORD_TYPES.smartBattery, battery, isScrambled),
    encodeRecord(RECORD_TYPES.osd, osd, isScrambled),
    encodeRecord(RECORD_TYPES.clock, clock, isScrambled),
  ]);
}

function encodeRecords(
  flight: SimulatedFlight,
  isScrambled: boolean,
  insertedBytes: Uint8Array,
): Uint8Array {
  const recover = createBlock(109, (view) => {
    view.setUint8(0, flight.productType);
    writeText(view, 5, 16, flight.serial);
    writeText(view, 21, 32, flight.aircraftName);
  });
  const records = flight.samples.map((sample) => encodeSampleRecords(flight, sample, isScrambled));
  records.splice(1, 0, insertedBytes);
  return concatenateChunks([encodeRecord(RECORD_TYPES.recover, recover, isScrambled), ...records]);
}

function encodeDetails(flight: SimulatedFlight, version: number, distanceM: number): Uint8Array {
  const isOldLayout = version < 6;
  const maxSpeedMs = flight.samples.reduce((maximum, { speedMs }) => Math.max(maximum, speedMs), 0);
  return createBlock(version >= 12 ? 436 : 400, (view) => {
    view.setInt32(83, flight.samples.length, true);
    view.setInt32(87, 12345, true);
    view.setBigInt64(91, BigInt(Date.parse(flight.startAt)), true);
    view.setFloat64(99, flight.origin.lon, true);
    view.setFloat64(107, flight.origin.lat, true);
    view.setFloat32(115, version >= 13 ? distanceM / 1000 : distanceM, true);
    view.setInt32(119, flight.durationS * 1000, true);
    view.setFloat32(123, flight.maxHeightM, true);
    view.setFloat32(127, maxSpeedMs, true);
    view.setUint8(isOldLayout ? 277 : 271, flight.productType);
    writeText(view, isOldLayout ? 278 : 280, isOldLayout ? 24 : 32, flight.aircraftName);
    writeText(view, isOldLayout ? 267 : 312, isOldLayout ? 10 : 16, flight.serial);
  });
}

function encodePrefix(version: number, sectionOffset: number, detailsSize: number): Uint8Array {
  return createBlock(version < 6 ? 12 : 100, (view) => {
    view.setUint32(0, sectionOffset, true);
    view.setUint16(8, detailsSize, true);
    view.setUint8(10, version);
  });
}

/** The records of a real file are ciphertext, so the fixture has none. */
function encodeEncryptedLog(version: number, details: Uint8Array): Uint8Array {
  const data = createBlock(AUXILIARY_DATA_SIZE, (view) => view.setUint16(1, details.length, true));
  data.set(details, 3);
  const content = scrambleData(0, data);
  const keyBlock = [1, 4, 0, 1, 0, 3, 0];
  return concatenateChunks([
    encodePrefix(version, ENCRYPTED_RECORDS_OFFSET, details.length),
    createBlock(3, (view) => view.setUint16(1, content.length, true)),
    content,
    keyBlock,
  ]);
}

/** Encodes `flight` as a DJI `.txt` flight record. */
export function encodeBinaryLog(
  flight: SimulatedFlight,
  options: BinaryEncoderOptions = {},
): Uint8Array {
  const {
    version = 11,
    insertedBytes = new Uint8Array(),
    statedDistanceM = flight.meanSpeedMs * flight.durationS,
  } = options;
  const details = encodeDetails(flight, version, statedDistanceM);
  if (version >= 13) return encodeEncryptedLog(version, details);

  const records = encodeRecords(flight, version > 6, insertedBytes);
  const prefix = encodePrefix(version, (version < 6 ? 12 : 100) + records.length, details.length);
  return concatenateChunks(
    version === 12 ? [prefix, details, records] : [prefix, records, details],
  );
}
