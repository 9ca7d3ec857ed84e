import { simulateFlight } from '../../../../dev/flight-log-fixtures/flight-simulator';
import { encodeSrtLog } from '../../../../dev/flight-log-fixtures/srt-encoder';
import { inspectLog } from '../../../../test/flight-log-files';

const flight = simulateFlight();
const subtitles = encodeSrtLog(flight);

it.each(['legacy', 'legacyWithUnits', 'singleLine', 'heightBrackets', 'twoAltitudes'] as const)(
  'reads the position and height of the %s dialect',
  (dialect) => {
    expect(inspectLog(encodeSrtLog(flight, dialect))).toMatchObject({
      durationS: 60,
      gpsSampleCount: 601,
      position: { lat: 40.5712, lon: -3.531 },
      maxHeightM: 82,
      batteryEndPct: null,
      isTruncated: false,
    });
  },
);

it('never reports a sea-level altitude as the flight height', () => {
  const log = inspectLog(encodeSrtLog(flight, 'seaLevelBrackets'));

  expect(log).toMatchObject({ altitudeReference: 'sea_level', maxHeightM: null });
  expect(log.samples[0]?.altM).toBe(650);
});

it('reads the clock as local time', () => {
  expect(inspectLog(subtitles).start).toEqual({
    timestampMs: Date.UTC(2027, 1, 15, 15, 21),
    zone: 'local',
  });
});

it('has no start without a clock', () => {
  expect(inspectLog(encodeSrtLog(flight, 'singleLine')).start).toBeNull();
});

it('ignores a byte-order mark, CRLF and extra blank lines', () => {
  const resavedSubtitles = `\ufeff${subtitles.replaceAll('\n\n', '\n\n\n').replaceAll('\n', '\r\n')}`;

  expect(inspectLog(resavedSubtitles)).toEqual(inspectLog(subtitles));
});

it('does not read a number that the end of the file truncates', () => {
  const log = inspectLog(
    subtitles.slice(0, subtitles.indexOf('rel_alt: 82') + 'rel_alt: 8'.length),
  );

  expect(log.samples.at(-1)?.altM).toBeNull();
  expect(log.isTruncated).toBe(true);
});

it('rejects subtitles without flight data', () => {
  expect(() => inspectLog('1\n00:00:01,000 --> 00:00:02,000\nHello.\n')).toThrow(
    'Unrecognized file',
  );
});
