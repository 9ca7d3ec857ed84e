import { SECOND_MS } from '@hoverbook/core/time';
import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const route = { name: 'Traffic' } as const;

export const scenarios: Scenario[] = [
  { name: 'live', route },
  { name: 'selected-aircraft', route, steps: (page) => clickButton(page, 'HELI21') },
  { name: 'connecting', route, modes: { traffic: 'slow' } },
  { name: 'none-detected', route, sampleData: ['loadSiteWithoutTrafficSample'] },
  { name: 'offline-and-gps-denied', route, modes: { network: 'offline', gps: 'denied' } },
  {
    name: 'feed-down',
    route,
    async steps(page, preview) {
      await preview.setMode('traffic', 'failing');
      await preview.advanceClock(70 * SECOND_MS);
      await page.getByText('Traffic unavailable').waitFor();
    },
  },
];
