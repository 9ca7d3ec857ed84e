import type { LogImport } from '../src/features/log-import/log-import.schema';
import type { LogSample } from '../src/features/log-import/parsers/log-sample';
import { buildRecordHeader } from './builders';

/** The default period lies inside the default flight of `buildFlight`. */
export function buildLogImport(overrides: Partial<LogImport> = {}): LogImport {
  const header = buildRecordHeader('log');
  return {
    ...header,
    flightId: 'flight',
    fileName: 'DJIFlightRecord_2027-02-15_[16-21-00].txt',
    format: 'binary',
    droneSerial: 'TESTSERIAL000001',
    startAt: '2027-02-15T15:21:00.000Z',
    durationS: 1500,
    lat: 40.5712,
    lon: -3.531,
    distanceM: 6400,
    maxHeightM: 82,
    maxSpeedMs: 10,
    batteryStartPct: 98,
    batteryEndPct: 31,
    altitudeReference: 'take_off',
    isTruncated: false,
    outline: [0, 1, 0, 0, 0.5, 0, 0.5, 1, 1, 1, 1, 0],
    samplesPath: `logs/${header.id}.bin`,
    importedAt: '2027-02-15T18:00:00.000Z',
    ...overrides,
  };
}

/** Builds one sample per entry, a second apart unless the entry sets `t`. */
export function buildSamples(entries: readonly Partial<LogSample>[]): LogSample[] {
  const emptyValues = {
    lat: null,
    lon: null,
    altM: null,
    speedMs: null,
    batteryPct: null,
    headingDeg: null,
  };
  return entries.map((entry, index) => ({ ...emptyValues, t: index, ...entry }));
}
