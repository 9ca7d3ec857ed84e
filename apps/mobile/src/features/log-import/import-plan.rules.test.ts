import { encodeBinaryLog } from '../../../dev/flight-log-fixtures/binary-encoder';
import { encodeCsvLog } from '../../../dev/flight-log-fixtures/csv-encoder';
import { simulateFlight } from '../../../dev/flight-log-fixtures/flight-simulator';
import { encodeSrtLog } from '../../../dev/flight-log-fixtures/srt-encoder';
import { buildDrone, buildFlight, buildRunningFlight } from '../../../test/builders';
import { createLogImporter, SIMULATED_DRONE } from '../../../test/log-importer';

/** 15:21 to 15:31 UTC, which is 16:21 to 16:31 at the site. */
const flight = simulateFlight({ durationS: 600, sampleRateHz: 1 });
const record = encodeBinaryLog(flight);
const encryptedRecord = encodeBinaryLog(flight, { version: 14 });
const csv = encodeCsvLog(flight);
const confirmed = { isStartConfirmed: true };

function createRecordAt(utcTime: string) {
  return encodeBinaryLog({ ...flight, startAt: `2027-02-15T${utcTime}:00.000Z` });
}

function createClipAt(siteTime: string) {
  return encodeSrtLog(
    simulateFlight({
      startAt: `2027-02-15T${siteTime}:00.000Z`,
      sampleRateHz: 1,
      maxHeightM: Number(siteTime.slice(3)),
    }),
  );
}

describe('flights', () => {
  it('creates a completed flight from a record', async () => {
    const importer = createLogImporter();

    await importer.importFiles([record]);

    expect(importer.listFlights()).toMatchObject([
      {
        status: 'completed',
        startAt: '2027-02-15T15:21:00.000Z',
        durationMin: 10,
        placeName: 'Near Cobeña',
        logImportId: importer.listLogs()[0]?.id,
      },
    ]);
  });

  it('links one log per battery to the overlapping flight and keeps its times', async () => {
    const importer = createLogImporter({ flights: [buildFlight()] });

    await importer.importFiles([record, createRecordAt('15:40')]);

    expect(importer.listLogs()).toHaveLength(2);
    expect(importer.listFlights()).toMatchObject([{ durationMin: 27, batteries: 2 }]);
  });

  it('links to a running flight without ending it', async () => {
    const importer = createLogImporter({
      flights: [buildRunningFlight({ startAt: '2027-02-15T15:20:00.000Z' })],
    });

    await importer.importFiles([record]);

    expect(importer.listFlights()).toMatchObject([{ status: 'in_progress', endAt: null }]);
  });

  it('does not suggest the overlapping flight of another drone', async () => {
    const importer = createLogImporter({ flights: [buildFlight({ droneId: 'other-drone' })] });

    expect(await importer.planFiles([record])).toMatchObject([{ action: 'create_flight' }]);
  });

  it.each([
    ['15:35', 24],
    ['19:00', 10],
  ])(
    'linking a log from %s makes a flight created from a log last %i min',
    async (utcTime, expectedMin) => {
      const importer = createLogImporter();
      const [firstPlan] = await importer.importFiles([record]);

      await importer.importFiles([createRecordAt(utcTime)], { flightId: firstPlan?.flight.id });

      expect(importer.listFlights()).toMatchObject([{ durationMin: expectedMin }]);
    },
  );
});

describe('duplicates', () => {
  it('saves one log for every format of one flight in a batch', async () => {
    const importer = createLogImporter();

    await importer.importFiles([createClipAt('16:23'), csv, encryptedRecord, record, record]);

    expect(importer.listLogs()).toMatchObject([{ format: 'binary' }]);
  });

  it('keeps two flights a minute apart', async () => {
    const importer = createLogImporter();

    await importer.importFiles([record, createRecordAt('15:32')]);

    expect(importer.listFlights()).toHaveLength(2);
  });

  it('keeps the flights of two drones that take off together', async () => {
    const otherDrone = buildDrone({ id: 'other-drone', serialNumber: 'OTHERSERIAL00002' });
    const importer = createLogImporter({ drones: [SIMULATED_DRONE, otherDrone] });

    await importer.importFiles([
      record,
      encodeBinaryLog({ ...flight, serial: otherDrone.serialNumber }),
    ]);

    expect(importer.listFlights()).toHaveLength(2);
  });

  it('keeps overlapping flights from files without a serial number', async () => {
    const importer = createLogImporter();

    await importer.importFiles([
      csv,
      encodeCsvLog({ ...flight, startAt: '2027-02-15T15:22:00.000Z' }),
    ]);

    expect(importer.listFlights()).toHaveLength(2);
  });

  it('saves a reported duplicate that the pilot marks as distinct', async () => {
    const importer = createLogImporter();
    await importer.importFiles([csv]);

    await importer.importFiles([csv], { isDistinct: true });

    expect(importer.listFlights()).toHaveLength(2);
  });

  it('recognizes subtitles without a clock by their content', async () => {
    const importer = createLogImporter();
    const subtitles = encodeSrtLog(flight, 'singleLine');
    await importer.importFiles([subtitles], { ...confirmed, startMs: Date.parse(flight.startAt) });

    expect(await importer.planFiles([subtitles])).toMatchObject([{ action: 'duplicate' }]);
  });
});

describe('adding a track', () => {
  it('completes an encrypted summary with its CSV export', async () => {
    const importer = createLogImporter();
    await importer.importFiles([encryptedRecord]);

    await importer.importFiles([csv]);

    expect(importer.listLogs()).toMatchObject([
      { format: 'csv', droneSerial: 'TESTSERIAL000001', batteryEndPct: 31 },
    ]);
  });

  it('adds every video to the flight of an encrypted summary', async () => {
    const importer = createLogImporter();
    await importer.importFiles([encryptedRecord]);

    await importer.importFiles([createClipAt('16:22'), createClipAt('16:27')], confirmed);

    expect(importer.listLogs()).toHaveLength(3);
    expect(importer.listFlights()).toMatchObject([{ durationMin: 10, batteries: 1 }]);
  });

  it('extends a flight that was created from one of its videos', async () => {
    const importer = createLogImporter();
    await importer.importFiles([createClipAt('16:22')], confirmed);

    await importer.importFiles([encryptedRecord]);

    expect(importer.listFlights()).toMatchObject([{ durationMin: 10 }]);
  });

  it('keeps the duration of a summary when its CSV export is truncated', async () => {
    const importer = createLogImporter();

    await importer.importFiles([encryptedRecord, csv.slice(0, csv.indexOf('\n200000') + 9)]);

    expect(importer.listLogs()).toMatchObject([{ durationS: 600, isTruncated: true }]);
  });

  it('keeps the duration of a summary when its CSV export ends early at a line ending', async () => {
    const importer = createLogImporter();

    await importer.importFiles([encryptedRecord, csv.slice(0, csv.indexOf('\n200000') + 1)]);

    expect(importer.listLogs()).toMatchObject([{ durationS: 600, isTruncated: true }]);
  });

  it('replaces a truncated log and its file with the complete one', async () => {
    const importer = createLogImporter();
    await importer.importFiles([record.subarray(0, 20_000)]);

    await importer.importFiles([record]);

    expect(importer.listFlights()).toMatchObject([{ durationMin: 10 }]);
    expect(importer.files.listFiles('logs')).toEqual([importer.listLogs()[0]?.samplesPath]);
  });

  it('restores a samples file that is missing on this device', async () => {
    const importer = createLogImporter();
    await importer.importFiles([record]);
    await importer.files.removeAll();

    await importer.importFiles([record]);

    expect(
      importer.listLogs().map(({ samplesPath }) => importer.files.exists(samplesPath ?? '')),
    ).toEqual([true]);
  });
});

describe('questions for the pilot', () => {
  it('asks for the drone when no serial number matches', async () => {
    const importer = createLogImporter({
      drones: [buildDrone({ serialNumber: 'OTHERSERIAL00002' })],
    });

    expect(await importer.planFiles([record])).toMatchObject([{ pendingInput: 'drone' }]);
  });

  it('asks for the drone each time when two share the truncated serial number', async () => {
    const drones = [
      SIMULATED_DRONE,
      buildDrone({ id: 'twin', serialNumber: 'TESTSERIAL0000010002' }),
    ];
    const importer = createLogImporter({ drones });
    await importer.importFiles([record], { droneId: 'twin' });

    expect(await importer.planFiles([createRecordAt('18:00')])).toMatchObject([
      { pendingInput: 'drone' },
    ]);
  });

  it('suggests the only drone of the model that has no serial number', async () => {
    const importer = createLogImporter({
      drones: [buildDrone({ id: 'neo', model: 'DJI Neo' }), buildDrone()],
    });

    expect(await importer.planFiles([record])).toMatchObject([{ flight: { droneId: 'drone' } }]);
  });

  it('suggests the drone that the pilot chose for the serial number before', async () => {
    const importer = createLogImporter({ drones: [buildDrone({ serialNumber: 'AIRFRAME0001' })] });
    await importer.importFiles([record], { droneId: 'drone' });

    expect(await importer.planFiles([createRecordAt('18:00')])).toMatchObject([
      { flight: { droneId: 'drone' } },
    ]);
  });

  it.each([
    ['subtitles', createClipAt('16:21')],
    ['a PhantomHelp export', encodeCsvLog(flight, 'phantomHelp')],
  ])('asks to confirm the start of %s', async (_name, content) => {
    expect(await createLogImporter().planFiles([content])).toMatchObject([
      { pendingInput: 'start', log: { startAt: '2027-02-15T15:21:00.000Z' } },
    ]);
  });
});
