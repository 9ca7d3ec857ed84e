import { HOUR_MS } from '@hoverbook/core/time';
import { clickButton } from './page-actions';
import type { PreviewDriver, Scenario } from './scenario';

async function restartAfterHours(preview: PreviewDriver, hourCount: number): Promise<void> {
  await preview.advanceClock(hourCount * HOUR_MS);
  await preview.restart();
}

export const scenarios: Scenario[] = [
  { name: 'go', sampleData: true },
  { name: 'caution', sampleData: true, steps: (_, preview) => restartAfterHours(preview, 4) },
  { name: 'no-go', sampleData: true, steps: (_, preview) => restartAfterHours(preview, 6) },
  { name: 'fresh-install' },
  { name: 'loading', sampleData: true, modes: { weather: 'slow', assets: 'slow' } },
  { name: 'offline', sampleData: true, modes: { network: 'offline' } },
  {
    name: 'stale',
    sampleData: true,
    async steps(_, preview) {
      await preview.setMode('weather', 'failing');
      await restartAfterHours(preview, 12);
    },
  },
  { name: 'long-names', sampleData: ['default', 'loadLongNamesSample'] },
  {
    name: 'start-blocked',
    sampleData: ['default', 'loadRunningFlightSample'],
    async steps(page, preview) {
      await preview.scrollTo(5000);
      await clickButton(page, 'Start flight');
    },
  },
];
