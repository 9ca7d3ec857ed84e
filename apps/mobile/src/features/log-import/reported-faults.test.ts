import { readFileSync } from 'node:fs';
import { encodeBinaryLog } from '../../../dev/flight-log-fixtures/binary-encoder';
import { encodeCsvLog } from '../../../dev/flight-log-fixtures/csv-encoder';
import { simulateFlight } from '../../../dev/flight-log-fixtures/flight-simulator';
import { encodeSrtLog } from '../../../dev/flight-log-fixtures/srt-encoder';
import { buildDrone } from '../../../test/builders';
import { describeWithCorpus, getCorpusPath } from '../../../test/corpus';
import {
  createLogFile,
  inspectLog,
  JPEG_BYTES,
  readCorpusLog,
} from '../../../test/flight-log-files';
import { createLogImporter, readTestFiles, SIMULATED_DRONE } from '../../../test/log-importer';
import { createReplay } from './replay/replay.rules';

// Each test covers a fault that users have reported in other drone-log importers.

const flight = simulateFlight();
const otherDrone = buildDrone({ id: 'other-drone', serialNumber: 'OTHERSERIAL00002' });

function encodeWithFirstSample(changes: object) {
  return encodeBinaryLog({
    ...flight,
    samples: flight.samples.with(0, { ...flight.samples[0], ...changes }),
  });
}

function calculateBoundsHeightDeg(bytes: Uint8Array) {
  const bounds = createReplay(inspectLog(bytes).samples).track?.bounds;
  return bounds && bounds.northEast.lat - bounds.southWest.lat;
}

describe('on generated files', () => {
  it('excludes near-zero positions from the map bounds', () => {
    expect(
      calculateBoundsHeightDeg(encodeWithFirstSample({ lat: -1.4e-9, lon: 2e-9 })),
    ).toBeLessThan(0.01);
  });

  it('discards a stated distance that the speed and duration rule out', () => {
    const bytes = encodeBinaryLog(flight, { version: 14, statedDistanceM: 12_000_000 });

    expect(inspectLog(bytes).distanceM).toBeNull();
  });

  it('measures the duration from the first flight time', () => {
    expect(inspectLog(encodeBinaryLog({ ...flight, flightTimeOffsetS: 1500 })).durationS).toBe(60);
  });

  it('starts the samples of a consecutive flight at 0', () => {
    expect(inspectLog(encodeBinaryLog({ ...flight, flightTimeOffsetS: 300 })).samples[0]?.t).toBe(
      0,
    );
  });

  it('takes the start from the content and the zone from the site, not from the name', async () => {
    const file = createLogFile(
      encodeBinaryLog(flight),
      'DJIFlightRecord_2027-02-15_[16-21-00].txt',
    );

    expect((await readTestFiles([file]))?.candidates).toMatchObject([
      { startMs: Date.parse('2027-02-15T15:21:00Z'), timeZone: 'Europe/Madrid' },
    ]);
  });

  it('counts a flight once when two apps recorded it', async () => {
    const importer = createLogImporter();
    await importer.importFiles([encodeBinaryLog(flight)]);

    await importer.importFiles([
      encodeCsvLog({ ...flight, startAt: '2027-02-15T15:21:06.000Z' }, 'litchi'),
    ]);

    expect(importer.listFlights()).toHaveLength(1);
  });

  it('matches a normalized serial number in every format', async () => {
    const drones = [otherDrone, buildDrone({ serialNumber: ' testserial-000001-0001' })];
    const laterFlight = { ...flight, startAt: '2027-02-15T16:00:00.000Z' };

    const plans = await createLogImporter({ drones }).planFiles([
      encodeBinaryLog(flight),
      encodeCsvLog(laterFlight, 'litchi'),
    ]);

    expect(plans.map((plan) => plan.flight.droneId)).toEqual(['drone', 'drone']);
  });

  it('matches a 16-character serial number as a prefix', async () => {
    const importer = createLogImporter({ drones: [otherDrone, { ...SIMULATED_DRONE, model: '' }] });

    const [plan] = await importer.planFiles([encodeBinaryLog(flight, { version: 14 })]);

    expect(plan?.flight.droneId).toBe('drone');
  });

  it('imports the summary of an encrypted record', async () => {
    const importer = createLogImporter();

    await importer.importFiles([encodeBinaryLog(flight, { version: 14 })]);

    expect(importer.listLogs()).toMatchObject([
      { format: 'encrypted', samplesPath: null, durationS: 60 },
    ]);
  });

  it('ends with a result for every file', async () => {
    const unknownModel = createLogFile(
      encodeBinaryLog({ ...flight, productType: 251 }, { version: 14 }),
    );
    const unreadableFile = { ...unknownModel, readBytes: () => Promise.reject(new Error('EIO')) };

    const result = await readTestFiles([unreadableFile, createLogFile(JPEG_BYTES), unknownModel]);

    expect(result?.candidates).toHaveLength(1);
    expect(result?.rejectedFiles.map(({ reason }) => reason)).toEqual([
      'unreadable',
      'unrecognized',
    ]);
  });

  it('drops an out-of-range position and keeps its sample', () => {
    expect(inspectLog(encodeWithFirstSample({ lat: -5.8e148 }))).toMatchObject({
      sampleCount: 601,
      gpsSampleCount: 600,
    });
  });

  it('represents a value that is not reported yet as missing', () => {
    const csv = encodeCsvLog(flight).replace('0.0000,0.0000,8.0,98', ',,8.0,0');

    expect(inspectLog(csv).samples[0]).toMatchObject({
      altM: null,
      speedMs: null,
      batteryPct: null,
    });
  });

  it('rejects a 97 MB .DAT file from its first bytes', async () => {
    const file = {
      ...createLogFile('BUILD Jan 1', 'FLY001.DAT'),
      sizeBytes: 97e6,
      readBytes: jest.fn(),
    };

    expect((await readTestFiles([file]))?.rejectedFiles).toMatchObject([
      { reason: 'unrecognized' },
    ]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('keeps the other cues when one is incomplete', () => {
    const subtitles = encodeSrtLog(flight, 'legacy').replace(/GPS.*/, '');

    expect(inspectLog(subtitles)).toMatchObject({ sampleCount: 601, gpsSampleCount: 600 });
  });
});

describeWithCorpus('on real files', () => {
  /** The files are selected by their expected values, because their names identify real flights. */
  function findCorpusFiles(isMatch: (expected: Record<string, unknown>) => unknown) {
    const { files } = JSON.parse(
      readFileSync(getCorpusPath('flight-logs', 'expected.json'), 'utf8'),
    );
    const fileNames = Object.keys(files).filter((fileName) => isMatch(files[fileName]));
    expect(fileNames).not.toEqual([]);
    return fileNames.map((fileName) => ({
      bytes: readCorpusLog(fileName),
      expected: files[fileName],
    }));
  }

  it('bounds a track that loses its fix to the site', () => {
    for (const { bytes } of findCorpusFiles(
      (file) => file.gpsSampleCount && file.gpsSampleCount !== file.sampleCount,
    )) {
      expect(calculateBoundsHeightDeg(bytes)).toBeLessThan(0.05);
    }
  });

  it('reports no implausible distance for an encrypted record', () => {
    for (const { bytes } of findCorpusFiles((file) => file.encrypted)) {
      expect(inspectLog(bytes).distanceM ?? 0).toBeLessThan(2000);
    }
  });

  it('keeps one log with a track for each pair of formats, in either order', async () => {
    for (const { bytes, expected } of findCorpusFiles((file) => file.sameFlightAs)) {
      const importer = createLogImporter();
      await importer.importFiles([bytes], { droneId: 'drone' });

      await importer.importFiles([readCorpusLog(expected.sameFlightAs)], { droneId: 'drone' });

      expect(importer.listFlights().length).toBe(1);
      expect(importer.listLogs().map(({ samplesPath }) => samplesPath)).toEqual([
        expect.any(String),
      ]);
    }
  });

  it('saves every binary record as its own flight, encrypted or not', async () => {
    const importer = createLogImporter();
    const records = findCorpusFiles((file) => file.kind === 'dji-binary').map(({ bytes }) => bytes);

    await importer.importFiles(records, { droneId: 'drone' });

    expect(importer.listFlights().length).toBe(27);
  });
});
