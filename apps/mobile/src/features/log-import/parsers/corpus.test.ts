import { readFileSync } from 'node:fs';
import { describeWithCorpus, getCorpusPath } from '../../../../test/corpus';
import { inspectLog, readCorpusLog } from '../../../../test/flight-log-files';
import { hasPosition } from './log-sample';

function readExpectations() {
  return JSON.parse(readFileSync(getCorpusPath('flight-logs', 'expected.json'), 'utf8'));
}

/** Returns field names only, so that a failure prints no position or serial number. */
function listMismatchedFields(fileName: string): string[] {
  const { files, suggestedTolerances: tolerances } = readExpectations();
  const expected = files[fileName];
  const log = inspectLog(readCorpusLog(fileName));
  const fixes = log.samples.filter(hasPosition);
  const expectedPosition = expected.encrypted ? expected.detailsPosition : expected.firstPosition;
  const expectedStartAt = expected.startTimeLocal
    ? `${expected.startTimeLocal}Z`
    : expected.startTimeUtc;

  const comparisons = {
    start: [
      log.start?.timestampMs,
      expectedStartAt && Date.parse(expectedStartAt),
      tolerances.startTimeS * 1000,
    ],
    isLocalTime: [log.start?.zone === 'local', Boolean(expected.startTimeLocal)],
    isEncrypted: [log.format === 'encrypted', Boolean(expected.encrypted)],
    durationS: [log.durationS, expected.durationS, tolerances.durationS],
    sampleCount: [log.sampleCount, expected.sampleCount, expected.sampleCountTolerance],
    gpsSampleCount: [log.gpsSampleCount, expected.gpsSampleCount, expected.sampleCountTolerance],
    maxHeightM: [log.maxHeightM, expected.maxHeightM, tolerances.heightM],
    maxSpeedMs: [log.maxSpeedMs, expected.maxSpeedMs, tolerances.speedMs],
    firstLat: [log.position?.lat, expectedPosition?.lat, tolerances.positionDegrees],
    firstLon: [log.position?.lon, expectedPosition?.lon, tolerances.positionDegrees],
    lastLat: [fixes.at(-1)?.lat, expected.lastPosition?.lat, tolerances.positionDegrees],
    lastLon: [fixes.at(-1)?.lon, expected.lastPosition?.lon, tolerances.positionDegrees],
    batteryStartPct: [log.batteryStartPct, expected.batteryStartPct, tolerances.batteryPct],
    batteryEndPct: [log.batteryEndPct, expected.batteryEndPct, tolerances.batteryPct],
    serial: [log.aircraft.serial, expected.aircraft?.serial],
  };
  return Object.entries(comparisons)
    .filter(([, [actual = null, expectedValue = null, tolerance = 0]]) =>
      typeof actual === 'number' && typeof expectedValue === 'number'
        ? !(Math.abs(actual - expectedValue) <= tolerance)
        : actual !== expectedValue,
    )
    .map(([field]) => `${fileName}: ${field}`);
}

describeWithCorpus('real flight files', () => {
  it('reads 50 files within the tolerances of their expected values', () => {
    const { files } = readExpectations();
    const fileNames = Object.keys(files).filter((fileName) => !files[fileName].error);

    expect(fileNames).toHaveLength(50);
    expect(fileNames.flatMap(listMismatchedFields)).toEqual([]);
  });

  it('rejects subtitles that hold only camera settings', () => {
    expect(() => inspectLog(readCorpusLog('video_mavic_air.SRT'))).toThrow('Unrecognized file');
  });
});
