import { SECOND_MS } from '@hoverbook/core/time';
import { identifyAircraft } from './aircraft-identity';
import { isValidPosition, validateAltitude, validateSpeed } from './log-sample';
import { isPlausibleClock, type LogAircraft, type LogTotals } from './parsed-log';

const DETAILS_SIZE = 400;
const MIN_DETAILS_SIZE = 135;
const DETAILS_MARKER = 12345;
const LONG_RECOVER_SIZE = 109;
/** Margins for rounding and GPS drift when the distance is checked against speed × duration. */
const DISTANCE_MARGIN_FACTOR = 1.5;
const DISTANCE_MARGIN_M = 20;

export interface LogDetails {
  startMs: number | null;
  totals: LogTotals;
  aircraft: LogAircraft;
  isComplete: boolean;
}

/** Every 64-bit field of the format is a timestamp that fits a `number`. */
export function readInt64(view: DataView, offset: number): number {
  return view.getInt32(offset + 4, true) * 2 ** 32 + view.getUint32(offset, true);
}

/** Reads a UTF-8 field that ends at its first zero byte or fills all `size` bytes. */
function readText(view: DataView, offset: number, size: number): string {
  const field = new Uint8Array(view.buffer, view.byteOffset + offset, size);
  const zeroIndex = field.indexOf(0);
  return new TextDecoder().decode(zeroIndex === -1 ? field : field.subarray(0, zeroIndex));
}

function readTotals(view: DataView, version: number): LogTotals {
  const lon = view.getFloat64(99, true);
  const lat = view.getFloat64(107, true);
  // From version 13 the unit is normally kilometres, but some apps write other values.
  const distanceM = view.getFloat32(115, true) * (version >= 13 ? 1000 : 1);
  const durationS = Math.max(0, view.getInt32(119, true) / SECOND_MS);
  const maxSpeedMs = validateSpeed(view.getFloat32(127, true));
  const maxDistanceM = durationS * (maxSpeedMs ?? 0) * DISTANCE_MARGIN_FACTOR + DISTANCE_MARGIN_M;
  return {
    durationS,
    position: isValidPosition(lat, lon) ? { lat, lon } : null,
    distanceM: distanceM >= 0 && distanceM <= maxDistanceM ? distanceM : null,
    maxHeightM: validateAltitude(view.getFloat32(123, true)),
    maxSpeedMs,
  };
}

function readDetailsAircraft(view: DataView, version: number): LogAircraft {
  return version < 6
    ? identifyAircraft(view.getUint8(277), readText(view, 278, 24), readText(view, 267, 10))
    : identifyAircraft(view.getUint8(271), readText(view, 280, 32), readText(view, 312, 16));
}

/** `bytes` start at the details block. Returns `null` if the block is absent or invalid. */
export function readDetails(bytes: Uint8Array, version: number): LogDetails | null {
  if (bytes.length < MIN_DETAILS_SIZE) return null;
  const paddedBytes = new Uint8Array(DETAILS_SIZE);
  paddedBytes.set(bytes.subarray(0, DETAILS_SIZE));
  const view = new DataView(paddedBytes.buffer);
  if (view.getInt32(87, true) !== DETAILS_MARKER) return null;

  const startMs = readInt64(view, 91);
  return {
    startMs: isPlausibleClock(startMs) ? startMs : null,
    totals: readTotals(view, version),
    aircraft: readDetailsAircraft(view, version),
    isComplete: bytes.length >= DETAILS_SIZE,
  };
}

/** A recover record repeats the aircraft identity, for files whose details were never written. */
export function readRecoverAircraft(data: DataView, dataSize: number): LogAircraft {
  const serialSize = dataSize < LONG_RECOVER_SIZE ? 10 : 16;
  const name = readText(data, 5 + serialSize, 32);
  return identifyAircraft(data.getUint8(0), name, readText(data, 5, serialSize));
}
