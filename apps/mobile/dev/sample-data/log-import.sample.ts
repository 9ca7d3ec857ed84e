import { toIsoInstant } from '@hoverbook/core/time';
import { flightCollection } from '../../src/features/flights/flight.schema';
import { createLogContent } from '../../src/features/log-import/log-candidate.rules';
import { logImportCollection } from '../../src/features/log-import/log-import.schema';
import { validateSample } from '../../src/features/log-import/parsers/log-sample';
import { type ParsedLog, UNKNOWN_AIRCRAFT } from '../../src/features/log-import/parsers/parsed-log';
import { encodeSamples } from '../../src/features/log-import/samples-file';
import { simulateFlight, type SimulationOptions } from '../flight-log-fixtures/flight-simulator';
import type { SampleContext } from './sample-context';

const OPTIONS_BY_FLIGHT_INDEX: Record<number, Partial<SimulationOptions>> = {
  0: { pattern: 'survey', maxHeightM: 82, batteryEndPct: 24 },
  2: { pattern: 'spiral', maxHeightM: 64, meanSpeedMs: 2, batteryEndPct: 41 },
  3: { pattern: 'corridor', maxHeightM: 48, meanSpeedMs: 1.5, batteryEndPct: 22 },
  4: { pattern: 'figureEight', maxHeightM: 30, meanSpeedMs: 1, batteryEndPct: 35 },
  5: { pattern: 'survey', maxHeightM: 75, meanSpeedMs: 3, batteryEndPct: 15 },
  7: { pattern: 'spiral', maxHeightM: 90, meanSpeedMs: 2, batteryEndPct: 28 },
};

async function attachSampleLog(
  { database, dependencies, nowMs }: SampleContext,
  flightIndex: number,
  getOverrides: (log: ParsedLog) => Partial<ParsedLog> = () => ({}),
): Promise<void> {
  const flights = database.getCollection(flightCollection);
  const id = `sample-log-${flightIndex}`;
  const flight = flights.update(`sample-flight-${flightIndex}`, { logImportId: id });
  const { samples } = simulateFlight({
    ...OPTIONS_BY_FLIGHT_INDEX[flightIndex],
    durationS: flight.durationMin * 60,
    sampleRateHz: 1,
    origin: { lat: flight.lat ?? 0, lon: flight.lon ?? 0 },
  });
  const completeLog: ParsedLog = {
    format: 'csv',
    start: null,
    aircraft: UNKNOWN_AIRCRAFT,
    samples: samples.map(validateSample),
    statedTotals: null,
    altitudeReference: 'take_off',
    isTruncated: false,
  };
  const log = { ...completeLog, ...getOverrides(completeLog) };
  const fileName = `DJIFlightRecord_${flight.startAt.slice(0, 10)}.${log.format === 'encrypted' ? 'txt' : log.format}`;
  const content = createLogContent(log, { id, fileName, importedAt: toIsoInstant(nowMs) });

  if (content.samplesPath)
    await dependencies.files.write(content.samplesPath, encodeSamples(log.samples));
  database
    .getCollection(logImportCollection)
    .save({ ...content, flightId: flight.id, startAt: flight.startAt });
}

/** Requires `loadLogbookSample`. */
export async function loadLogImportSample(context: SampleContext): Promise<void> {
  for (const flightIndex of Object.keys(OPTIONS_BY_FLIGHT_INDEX)) {
    await attachSampleLog(context, Number(flightIndex));
  }
}

/** Requires `loadLogbookSample`. Attaches one log for each degraded state of the replay. */
export async function loadDegradedLogsSample(context: SampleContext): Promise<void> {
  const { files } = context.dependencies;
  await attachSampleLog(context, 0, () => ({
    format: 'encrypted',
    samples: [],
    statedTotals: {
      durationS: 1620,
      position: null,
      distanceM: 6400,
      maxHeightM: 82,
      maxSpeedMs: 7.3,
    },
  }));
  await attachSampleLog(context, 2, ({ samples }) => ({
    format: 'srt',
    altitudeReference: 'sea_level',
    isTruncated: true,
    samples: samples
      .filter(({ t }) => t < 300 || t > 380)
      .map((sample) => ({
        ...sample,
        altM: (sample.altM ?? 0) + 908,
        speedMs: null,
        batteryPct: null,
      })),
  }));
  await attachSampleLog(context, 4, ({ samples }) => ({
    samples: samples.map((sample) => ({ ...sample, lat: null, lon: null })),
  }));
  await attachSampleLog(context, 3);
  await files.remove('logs/sample-log-3.bin');
  await attachSampleLog(context, 5);
  await files.write('logs/sample-log-5.bin', 'damaged');
}
