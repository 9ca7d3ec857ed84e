import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeBinaryLog } from '../apps/mobile/dev/flight-log-fixtures/binary-encoder';
import { simulateFlight } from '../apps/mobile/dev/flight-log-fixtures/flight-simulator';
import { encodeSrtLog } from '../apps/mobile/dev/flight-log-fixtures/srt-encoder';
import { JPEG_BYTES } from '../apps/mobile/test/flight-log-files';

const directory = mkdtempSync(path.join(tmpdir(), 'hoverbook-logs-'));

afterAll(() => rmSync(directory, { recursive: true }));

it('prints one JSON line per file and exits with 1 if any is rejected', () => {
  const flight = simulateFlight();
  const filePaths = [encodeBinaryLog(flight), JPEG_BYTES, encodeSrtLog(flight)].map(
    (content, index) => {
      const filePath = path.join(directory, `file-${index}`);
      writeFileSync(filePath, content);
      return filePath;
    },
  );

  const { stdout, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'inspect-flight-log.ts'), ...filePaths],
    { encoding: 'utf8' },
  );

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    {
      startTimeUtc: '2027-02-15T15:21:00.000Z',
      durationS: 60,
      sampleCount: 601,
      gpsSampleCount: 601,
      maxHeightM: 82,
      batteryEndPct: 31,
    },
    { error: 'Unrecognized file' },
    { startTimeUtc: null, startTimeLocal: '2027-02-15T15:21:00', batteryEndPct: null },
  ]);
  expect(status).toBe(1);
});
