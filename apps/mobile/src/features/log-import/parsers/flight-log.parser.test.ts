import { array, assert, constantFrom, nat, property, record, uint8Array } from 'fast-check';
import { encodeBinaryLog } from '../../../../dev/flight-log-fixtures/binary-encoder';
import { encodeCsvLog } from '../../../../dev/flight-log-fixtures/csv-encoder';
import { simulateFlight } from '../../../../dev/flight-log-fixtures/flight-simulator';
import { encodeSrtLog } from '../../../../dev/flight-log-fixtures/srt-encoder';
import { concatenateChunks, toBytes } from '../../../../dev/memory-file-handles';
import { inspectLog, JPEG_BYTES } from '../../../../test/flight-log-files';
import { buildLogImport } from '../../../../test/log-import-builders';
import { createLogContent } from '../log-candidate.rules';
import { logImportCollection } from '../log-import.schema';
import { createReplay } from '../replay/replay.rules';
import { decodeSamples, encodeSamples } from '../samples-file';
import { createParseTask, parseFlightLog } from './flight-log.parser';
import { LogParseError } from './log-parse-error';

describe('detection', () => {
  it.each([
    ['an empty file', '', /^Unrecognized file$/],
    ['a JPEG', JPEG_BYTES, /^Unrecognized file$/],
    ['another CSV', 'name,price\nPropeller,9.50\n', /^Unrecognized file$/],
    [
      'a Litchi mission',
      'latitude,longitude,curvesize(m),actiontype1\n1,2,0,-1\n',
      /Litchi mission/,
    ],
    ['an Agras export', '<kml><Data name="Flight Controller ID"/></kml>', /Agras/],
  ])('rejects %s', (_name, content, expectedMessage) => {
    expect(() => inspectLog(content)).toThrow(expectedMessage);
  });
});

it.each([encodeBinaryLog, encodeCsvLog, encodeSrtLog])(
  'reports ascending progress for %p',
  (encodeLog) => {
    const fractions = [...createParseTask(toBytes(encodeLog(simulateFlight({ durationS: 300 }))))];

    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  },
);

describe('damaged input', () => {
  const flight = simulateFlight({ durationS: 8, sampleRateHz: 1 });
  const originals = Object.entries({
    'version 4': encodeBinaryLog(flight, { version: 4 }),
    'version 11': encodeBinaryLog(flight),
    'version 12': encodeBinaryLog(flight, { version: 12 }),
    'version 14': encodeBinaryLog(flight, { version: 14 }),
    'Airdata CSV': toBytes(encodeCsvLog(flight)),
    'PhantomHelp CSV': toBytes(encodeCsvLog(flight, 'phantomHelp')),
    'bracket subtitles': toBytes(encodeSrtLog(flight)),
    'legacy subtitles': toBytes(encodeSrtLog(flight, 'legacy')),
  });
  const tokens = ['', '"', '\n', ',', '-', '9', '1e308', '-->', 'GPS('].map(toBytes);
  const mutationArbitrary = record({
    offset: nat(),
    removedCount: constantFrom(0, 1, 2, 4, 8, 60, 100_000),
    insertedBytes: uint8Array({ maxLength: 8 }).chain((bytes) =>
      constantFrom(bytes, bytes, bytes, ...tokens),
    ),
  });

  /** Returns `rejected` for a LogParseError, and otherwise the status of the record to be saved. */
  function getImportStatus(bytes: Uint8Array): string {
    try {
      const log = parseFlightLog(bytes);
      createReplay(decodeSamples(encodeSamples(log.samples)));
      const savedLog = buildLogImport({
        startAt: new Date(log.start?.timestampMs ?? 0).toISOString(),
      });
      return logImportCollection.parseEntry({ ...savedLog, ...createLogContent(log, savedLog) })
        .status;
    } catch (error) {
      if (error instanceof LogParseError) return 'rejected';
      throw error;
    }
  }

  it.each(originals)(
    'gives a valid log or a rejection for any mutation of %s',
    (_name, original) => {
      assert(
        property(array(mutationArbitrary, { minLength: 1, maxLength: 6 }), (mutations) => {
          const bytes = mutations.reduce((current, { offset, removedCount, insertedBytes }) => {
            const index = offset % (current.length + 1);
            return concatenateChunks([
              current.subarray(0, index),
              insertedBytes,
              current.subarray(index + removedCount),
            ]);
          }, original);

          expect(['valid', 'rejected']).toContain(getImportStatus(bytes));
        }),
        { seed: 20270216, numRuns: 250 },
      );
    },
  );

  it.each(originals.slice(0, 4))(
    'parses or rejects %s with any one byte inverted',
    (_name, original) => {
      const statuses = Array.from(original, (byte, index) =>
        getImportStatus(original.with(index, ~byte)),
      );

      expect(new Set(statuses)).toEqual(new Set(['valid', 'rejected']));
    },
  );

  it.each(originals)(
    'terminates when a long run of one byte follows half of %s',
    (_name, original) => {
      for (const byte of [0x00, 0xff, ...toBytes('9" ,')]) {
        const bytes = concatenateChunks([
          original.subarray(0, original.length / 2),
          new Uint8Array(300_000).fill(byte),
        ]);

        expect(['valid', 'rejected']).toContain(getImportStatus(bytes));
      }
    },
  );
});
