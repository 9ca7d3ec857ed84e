import { HOUR_MS, toIsoInstant, toWallClockMs } from '@hoverbook/core/time';
import { encodeBinaryLog } from './binary-encoder';
import { encodeCsvLog } from './csv-encoder';
import { type SimulatedFlight, simulateFlight } from './flight-simulator';
import { encodeSrtLog } from './srt-encoder';

export interface SampleLogFile {
  name: string;
  bytes: Uint8Array;
}

/** The serial number of the sample logbook's Mini 4 Pro. */
const SERIAL = 'SAMPLE0001';
const TIME_ZONE = 'Europe/Madrid';

/** DJI's apps name a record after its start in local time. */
function createRecordFile(flight: SimulatedFlight, version: number): SampleLogFile {
  const localStart = toIsoInstant(toWallClockMs(flight.startAt, TIME_ZONE));
  const time = localStart.slice(11, 19).replaceAll(':', '-');
  return {
    name: `DJIFlightRecord_${localStart.slice(0, 10)}_[${time}].txt`,
    bytes: encodeBinaryLog(flight, { version }),
  };
}

export function createSampleRecord(nowMs: number): SampleLogFile {
  const startAt = toIsoInstant(nowMs - HOUR_MS);
  return createRecordFile(
    simulateFlight({ startAt, serial: SERIAL, durationS: 840, batteryEndPct: 52 }),
    11,
  );
}

/** Returns an encrypted record and the CSV export that supplies its track. */
export function createSampleEncryptedPair(nowMs: number): {
  record: SampleLogFile;
  csv: SampleLogFile;
} {
  const flight = simulateFlight({
    startAt: toIsoInstant(nowMs - 22 * HOUR_MS),
    serial: SERIAL,
    durationS: 420,
    sampleRateHz: 5,
    pattern: 'spiral',
    origin: { lat: 40.7272, lon: -3.8621 },
    maxHeightM: 64,
    batteryEndPct: 71,
  });
  return {
    record: createRecordFile(flight, 14),
    csv: { name: 'Flight-Airdata.csv', bytes: new TextEncoder().encode(encodeCsvLog(flight)) },
  };
}

export function createSampleSubtitles(nowMs: number): SampleLogFile {
  const flight = simulateFlight({
    startAt: toIsoInstant(toWallClockMs(nowMs - 45 * HOUR_MS, TIME_ZONE)),
    durationS: 150,
    pattern: 'figureEight',
    origin: { lat: 40.6104, lon: -3.4876 },
    maxHeightM: 30,
  });
  return { name: 'DJI_0042.SRT', bytes: new TextEncoder().encode(encodeSrtLog(flight)) };
}
