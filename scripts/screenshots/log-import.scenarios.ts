import type { Page } from 'playwright-core';
import { encodeBinaryLog } from '../../apps/mobile/dev/flight-log-fixtures/binary-encoder';
import { simulateFlight } from '../../apps/mobile/dev/flight-log-fixtures/flight-simulator';
import {
  createSampleEncryptedPair,
  createSampleRecord,
  createSampleSubtitles,
  type SampleLogFile,
} from '../../apps/mobile/dev/flight-log-fixtures/sample-log-files';
import { TEST_NOW } from '../../apps/mobile/test/builders';
import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const NOW_MS = Date.parse(TEST_NOW);
const PHOTO: SampleLogFile = { name: 'DJI_0107.JPG', bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) };

async function chooseFiles(page: Page, files: readonly SampleLogFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose files'),
  ]);
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

function createImportScenario(
  name: string,
  createFiles: () => SampleLogFile[],
  buttonName?: RegExp,
): Scenario {
  return {
    name,
    sampleData: ['loadLogbookSample'],
    route: { name: 'LogImport' },
    async steps(page) {
      await chooseFiles(page, createFiles());
      await page.getByRole('button', { name: /^Save|^Choose other/ }).waitFor();
      if (buttonName) await clickButton(page, buttonName);
    },
  };
}

function createBatch(): SampleLogFile[] {
  const record = createSampleRecord(NOW_MS);
  return [
    record,
    { ...record, name: 'Copy of flight.txt' },
    ...Object.values(createSampleEncryptedPair(NOW_MS)),
    PHOTO,
  ];
}

function createTruncatedRecord(): SampleLogFile[] {
  const bytes = encodeBinaryLog(
    simulateFlight({ durationS: 1200, sampleRateHz: 1, serial: 'SAMPLE0001' }),
  );
  return [{ name: 'DJIFlightRecord_2027-02-15_[16-21-00].txt', bytes: bytes.subarray(0, 100_000) }];
}

async function scrubCharts(page: Page): Promise<void> {
  const box = await page.getByTestId('chart-cursor').first().boundingBox();
  if (!box) throw new Error('The chart cursor has no bounding box');
  await page.mouse.move(100, box.y + 10);
  await page.mouse.down();
  await page.mouse.move(200, box.y + 10, { steps: 4 });
  await page.mouse.up();
}

function createReplayScenario(
  name: string,
  logIndex: number,
  overrides: Partial<Scenario> = {},
): Scenario {
  return {
    name,
    sampleData: ['loadLogbookSample', 'loadDegradedLogsSample'],
    route: { name: 'Replay', params: { logImportId: `sample-log-${logIndex}` } },
    ...overrides,
  };
}

const sampleData = ['loadLogbookSample', 'loadLogImportSample'];

export const scenarios: Scenario[] = [
  { name: 'import-intro', route: { name: 'LogImport' } },
  {
    name: 'import-reading',
    route: { name: 'LogImport' },
    modes: { pickedFiles: 'slow' },
    steps: (page) => chooseFiles(page, [createSampleRecord(NOW_MS), PHOTO]),
  },
  createImportScenario('import-unrecognized', () => [PHOTO]),
  {
    ...createImportScenario('import-unknown-drone', () => [createSampleRecord(NOW_MS)]),
    sampleData: false,
  },
  createImportScenario('import-encrypted', () => [createSampleEncryptedPair(NOW_MS).record]),
  createImportScenario('import-start-time', () => [createSampleSubtitles(NOW_MS)]),
  createImportScenario('import-truncated', createTruncatedRecord),
  createImportScenario('import-flight-picker', createTruncatedRecord, /^Add to/),
  createImportScenario('import-batch', createBatch),
  createImportScenario('import-saved', createBatch, /^Save/),
  {
    name: 'import-saved-flight',
    sampleData,
    route: { name: 'FlightDetail', params: { flightId: 'sample-flight-0' } },
    steps: (page) => page.getByText('Add a flight record').scrollIntoViewIfNeeded(),
  },
  createReplayScenario('replay-track', 0, { sampleData, steps: scrubCharts }),
  createReplayScenario('replay-long-name', 0, {
    sampleData: [...sampleData, 'loadLongNamesSample'],
  }),
  createReplayScenario('replay-export', 0, {
    sampleData,
    steps: (page) => clickButton(page, 'Export track'),
  }),
  {
    name: 'replay-loading',
    sampleData,
    async steps(_page, preview) {
      await preview.setMode('files', 'slow');
      await preview.navigate({ name: 'Replay', params: { logImportId: 'sample-log-0' } });
    },
  },
  createReplayScenario('replay-encrypted', 0),
  createReplayScenario('replay-subtitles', 2, { steps: scrubCharts }),
  createReplayScenario('replay-missing-file', 3),
  createReplayScenario('replay-no-gps', 4),
  createReplayScenario('replay-unreadable', 5),
];
