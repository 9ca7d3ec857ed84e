import type { Page } from 'playwright-core';
import type { FakeMode } from '../../apps/mobile/dev/fake-modes';
import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const file = { sampleData: true, route: { name: 'BackupFile' } } as const;
const STUDENT_SAMPLES = ['default', 'loadSessionSample'];
const cloud = { sampleData: STUDENT_SAMPLES, route: { name: 'CloudBackup' } } as const;

async function turnBackupOn(page: Page): Promise<void> {
  await clickButton(page, 'Turn on backup');
  await clickButton(page, /^Turn on$/);
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
}

function createSyncScenario(name: string, mode: FakeMode): Scenario {
  return {
    ...cloud,
    name,
    async steps(page, preview) {
      await turnBackupOn(page);
      await preview.setMode('cloudBackup', mode);
      await clickButton(page, 'Back up now');
    },
  };
}

export const scenarios: Scenario[] = [
  { ...file, name: 'file' },
  {
    ...file,
    name: 'file-saved',
    async steps(page) {
      await clickButton(page, 'Save backup file');
      await page.getByText('Backup saved').waitFor();
    },
  },
  {
    ...file,
    name: 'file-saving',
    async steps(page, preview) {
      await preview.setMode('files', 'slow');
      await clickButton(page, 'Save backup file');
    },
  },
  {
    ...file,
    name: 'file-damaged',
    async steps(page) {
      const fileChooser = page.waitForEvent('filechooser');
      await clickButton(page, 'Restore from a file');
      const buffer = Buffer.from('PK\u0003\u0004');
      await (
        await fileChooser
      ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
      await page.getByText('Backup not restored').waitFor();
    },
  },
  { ...cloud, name: 'cloud-signed-out', sampleData: false },
  {
    ...cloud,
    name: 'cloud-other-account',
    sampleData: [...STUDENT_SAMPLES, 'loadOtherAccountLinkSample'],
  },
  {
    ...cloud,
    name: 'cloud-deleted-elsewhere',
    sampleData: [...STUDENT_SAMPLES, 'loadDeletedBackupSample'],
  },
  { ...cloud, name: 'cloud-confirmation', steps: (page) => clickButton(page, 'Turn on backup') },
  { ...cloud, name: 'cloud-on', steps: turnBackupOn },
  createSyncScenario('cloud-syncing', 'slow'),
  createSyncScenario('cloud-retrying', 'failing'),
  createSyncScenario('cloud-refused', 'denied'),
  {
    ...cloud,
    name: 'cloud-offline',
    async steps(page, preview) {
      await turnBackupOn(page);
      await preview.setMode('network', 'offline');
    },
  },
];
