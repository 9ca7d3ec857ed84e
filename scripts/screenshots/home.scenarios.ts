import { HOUR_MS } from '@hoverbook/core/time';
import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'go', sampleData: true },
  { name: 'caution', sampleData: true, steps: (_, preview) => preview.advanceClock(4 * HOUR_MS) },
  { name: 'no-go', sampleData: true, steps: (_, preview) => preview.advanceClock(6 * HOUR_MS) },
  { name: 'fresh-install' },
  { name: 'loading', sampleData: true, modes: { weather: 'slow', assets: 'slow' } },
  { name: 'offline', sampleData: true, modes: { network: 'offline' } },
  {
    name: 'stale',
    sampleData: true,
    async steps(_, preview) {
      await preview.setMode('weather', 'failing');
      await preview.advanceClock(12 * HOUR_MS);
    },
  },
  { name: 'long-names', sampleData: ['default', 'loadLongNamesSample'] },
  {
    name: 'start-blocked',
    sampleData: ['default', 'loadRunningFlightSample'],
    async steps(page, preview) {
      await preview.scrollTo(5000);
      await page.getByRole('button', { name: 'Start flight' }).click();
    },
  },
];
