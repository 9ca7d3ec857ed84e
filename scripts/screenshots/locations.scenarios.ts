import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const route = { name: 'LocationPicker' } as const;
const sampleData = ['loadLocationsSample'];

function createSearchScenario(
  name: string,
  query: string,
  overrides: Partial<Scenario> = {},
): Scenario {
  return {
    name,
    route,
    sampleData,
    steps: (page) => page.getByRole('searchbox').fill(query),
    ...overrides,
  };
}

export const scenarios: Scenario[] = [
  { name: 'picker', route, sampleData },
  { name: 'denied', route, modes: { gps: 'denied' } },
  {
    name: 'map',
    route,
    async steps(page, preview) {
      await clickButton(page, 'Choose on map');
      await page.getByRole('dialog').getByRole('img').waitFor();
      await preview.longPressMap({ lat: 40.562, lon: -3.522 });
    },
  },
  createSearchScenario('search', 'manzan'),
  createSearchScenario('coordinates', `40°08'24"N 3°25'22"W`),
  createSearchScenario('ambiguous-coordinates', '40,57,3'),
  createSearchScenario('no-results', 'Hangar nine'),
  createSearchScenario('towns-loading', 'Toledo', { modes: { assets: 'slow' } }),
  createSearchScenario('towns-error', 'Toledo', { modes: { assets: 'failing' } }),
  { name: 'long-name', route, sampleData: ['loadLongSiteNameSample'] },
  { name: 'save-site', route, steps: (page) => clickButton(page, 'Save site') },
  {
    name: 'site-actions',
    route,
    sampleData,
    steps: (page) => clickButton(page, 'Actions for Castle'),
  },
  {
    name: 'form-sheet',
    route: { name: 'FlightForm' },
    sampleData: true,
    steps: (page) => clickButton(page, /^Location/),
  },
  { name: 'notice-denied', sampleData: true, modes: { gps: 'denied' } },
  { name: 'notice-locating', sampleData: true, modes: { gps: 'slow' } },
];
