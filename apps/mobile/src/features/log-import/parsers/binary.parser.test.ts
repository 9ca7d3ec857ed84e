import { encodeBinaryLog, encodeRecord } from '../../../../dev/flight-log-fixtures/binary-encoder';
import { simulateFlight } from '../../../../dev/flight-log-fixtures/flight-simulator';
import { concatenateChunks } from '../../../../dev/memory-file-handles';
import { inspectLog } from '../../../../test/flight-log-files';
import { RECORD_TYPES } from './binary-samples';
import { getMaskLookup } from './binary-scrambling';

const flight = simulateFlight();
const flightWithoutCharge = simulateFlight({ batteryStartPct: 0, batteryEndPct: 0 });
const osdRecord = encodeRecord(RECORD_TYPES.osd, new Uint8Array(53));

function createBatteryGroupRecord({ subtype = 2, batteryIndex = 0 } = {}) {
  const data = new Uint8Array(22);
  data.set([subtype, batteryIndex, 0x98, 0x3a]);
  data[21] = 77;
  return encodeRecord(RECORD_TYPES.batteryGroup, data);
}

it.each([
  [1, 0x00, '44446fc915001d38'],
  [1, 0xa7, '7c08bc9e0d11d3f6'],
  [5, 0xff, '4fddaf1cfa0c0cb2'],
  [0, 0x42, '2f9fe2b51bbb9c47'],
])('derives the mask for type %i and seed %i', (type, seed, expectedHex) => {
  const mask = Array.from({ length: 8 }, (_value, index) => getMaskLookup()(type, seed, index));

  expect(Buffer.from(mask).toString('hex')).toBe(expectedHex);
});

describe('layouts', () => {
  it.each([4, 6, 8, 11, 12])('reads the full track of version %i', (version) => {
    expect(inspectLog(encodeBinaryLog(flight, { version }))).toMatchObject({
      format: 'binary',
      startAt: '2027-02-15T15:21:00.000Z',
      durationS: 60,
      gpsSampleCount: 601,
      maxHeightM: 82,
      batteryStartPct: 98,
      batteryEndPct: 31,
      aircraft: { model: 'Mini 4 Pro', name: 'School Mini' },
      isTruncated: false,
    });
  });

  it('detects scrambled records in version 6', () => {
    const bytes = encodeBinaryLog(flight, { version: 7 });
    bytes[10] = 6;

    expect(inspectLog(bytes).maxHeightM).toBe(82);
  });

  it.each([13, 14, 15])('reads only the summary of version %i', (version) => {
    expect(inspectLog(encodeBinaryLog(flight, { version }))).toMatchObject({
      format: 'encrypted',
      startAt: '2027-02-15T15:21:00.000Z',
      durationS: 60,
      sampleCount: 0,
      position: { lat: 40.5712, lon: -3.531 },
      distanceM: expect.closeTo(240),
      maxHeightM: 82,
      aircraft: { serial: 'TESTSERIAL000001' },
    });
  });

  it('keeps the aircraft name for an unknown product type', () => {
    const { aircraft } = inspectLog(encodeBinaryLog({ ...flight, productType: 250 }));

    expect(aircraft).toMatchObject({ model: null, name: 'School Mini' });
  });
});

describe('truncation', () => {
  it.each([11, 12])('keeps the samples, start and aircraft of version %i', (version) => {
    const log = inspectLog(encodeBinaryLog(flight, { version }).subarray(0, 35_600));

    expect(Math.floor(log.durationS)).toBe(30);
    expect(log).toMatchObject({
      isTruncated: true,
      startAt: '2027-02-15T15:21:00.000Z',
      aircraft: { serial: 'TESTSERIAL000001' },
    });
  });

  it('rejects a prefix without records or details', () => {
    expect(() => inspectLog(encodeBinaryLog(flight).subarray(0, 50))).toThrow('Unrecognized file');
  });
});

describe('framing', () => {
  it('skips a JPEG whose thumbnail has its own end code', () => {
    const imageStart = Buffer.from('39300000' + 'ffd8' + 'ffe10004ffd9' + 'ffda0002', 'hex');
    const insertedBytes = concatenateChunks([imageStart, osdRecord, osdRecord, [0xff, 0xd9]]);

    expect(inspectLog(encodeBinaryLog(flight, { insertedBytes })).sampleCount).toBe(601);
  });

  it('skips an oversized record, even if its content resembles records', () => {
    const insertedBytes = encodeRecord(40, new Uint8Array(270));
    insertedBytes.set(concatenateChunks([[0xff], osdRecord, osdRecord]), 2 + (272 % 256));

    expect(inspectLog(encodeBinaryLog(flight, { insertedBytes })).sampleCount).toBe(601);
  });

  it('resynchronizes after damaged bytes without accepting an isolated record', () => {
    const insertedBytes = concatenateChunks([[7, 7, 7], osdRecord, [7, 7, 7]]);

    expect(inspectLog(encodeBinaryLog(flight, { insertedBytes })).sampleCount).toBe(601);
  });
});

describe('samples', () => {
  it.each([
    ['a centre battery', encodeRecord(RECORD_TYPES.centreBattery, Uint8Array.of(64)), 64],
    ['a battery group', createBatteryGroupRecord(), 77],
    ['one pack of a group', createBatteryGroupRecord({ batteryIndex: 1 }), null],
    ['static battery data', createBatteryGroupRecord({ subtype: 1 }), null],
  ])('carries forward the total charge from %s', (_source, insertedBytes, expectedPct) => {
    const log = inspectLog(encodeBinaryLog(flightWithoutCharge, { insertedBytes }));

    expect(log.batteryEndPct).toBe(expectedPct);
  });

  it('continues across a reset of the flight-time counter', () => {
    const log = inspectLog(encodeBinaryLog({ ...flight, flightTimeOffsetS: 6530 }));

    expect(log.durationS).toBe(60);
  });

  it('uses the clock when the flight time is always 0', () => {
    const log = inspectLog(encodeBinaryLog({ ...flight, flightTimeOffsetS: Number.NaN }));

    expect(log.durationS).toBe(60);
  });

  it('omits a position error from the distance', () => {
    const samples = flight.samples.map((sample) =>
      sample.t === 30 ? { ...sample, lat: 41 } : sample,
    );

    expect(inspectLog(encodeBinaryLog({ ...flight, samples })).distanceM).toBeLessThan(240);
  });
});
