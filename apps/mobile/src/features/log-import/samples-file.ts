import type { LogSample } from './parsers/log-sample';

/**
 * A samples file is a sequence of little-endian 32-bit integers: `FILE_VERSION`, the sample count,
 * and then one column per entry of `COLUMNS`, each value multiplied by the column's scale.
 */
const FILE_VERSION = 1;
const COLUMNS = [
  { field: 't', scale: 1000 },
  { field: 'lat', scale: 1e7 },
  { field: 'lon', scale: 1e7 },
  { field: 'altM', scale: 100 },
  { field: 'speedMs', scale: 100 },
  { field: 'batteryPct', scale: 10 },
  { field: 'headingDeg', scale: 10 },
] as const;
const MISSING_VALUE = -(2 ** 31);
const VALUE_SIZE = 4;
const HEADER_SIZE = 2 * VALUE_SIZE;

function calculateFileSize(sampleCount: number): number {
  return HEADER_SIZE + sampleCount * COLUMNS.length * VALUE_SIZE;
}

export function encodeSamples(samples: readonly LogSample[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(calculateFileSize(samples.length)));
  view.setInt32(0, FILE_VERSION, true);
  view.setInt32(VALUE_SIZE, samples.length, true);
  let offset = HEADER_SIZE;
  for (const { field, scale } of COLUMNS) {
    for (const sample of samples) {
      const value = sample[field];
      view.setInt32(offset, value === null ? MISSING_VALUE : Math.round(value * scale), true);
      offset += VALUE_SIZE;
    }
  }
  return new Uint8Array(view.buffer);
}

function createEmptySample(): LogSample {
  return {
    t: 0,
    lat: null,
    lon: null,
    altM: null,
    speedMs: null,
    batteryPct: null,
    headingDeg: null,
  };
}

/** Throws a `RangeError` for a truncated file or another version. */
export function decodeSamples(bytes: Uint8Array): LogSample[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const version = view.getInt32(0, true);
  const sampleCount = view.getInt32(VALUE_SIZE, true);
  if (version !== FILE_VERSION || bytes.length !== calculateFileSize(sampleCount)) {
    throw new RangeError(
      `Invalid samples file: version ${version}, sampleCount ${sampleCount}, size ${bytes.length}`,
    );
  }
  const samples = Array.from({ length: sampleCount }, createEmptySample);
  let offset = HEADER_SIZE;
  for (const { field, scale } of COLUMNS) {
    for (const sample of samples) {
      const value = view.getInt32(offset, true);
      if (value !== MISSING_VALUE) sample[field] = value / scale;
      offset += VALUE_SIZE;
    }
  }
  return samples;
}
