import type { Coordinates } from '@hoverbook/core/geodesy';
import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const route = { name: 'Zones' } as const;
const BARAJAS = { lat: 40.48, lon: -3.58 };
const END_OFFSET_PX = 10_000;

function createPointScenario(
  name: string,
  point: Coordinates,
  steps?: Scenario['steps'],
): Scenario {
  return {
    name,
    route,
    async steps(page, preview) {
      await preview.longPressMap(point);
      await page.getByText(point.lat.toFixed(4)).waitFor();
      await page.getByText('Data coverage').waitFor();
      await steps?.(page, preview);
    },
  };
}

const expandSheet: Scenario['steps'] = async (page, preview) => {
  await clickButton(page, /resize/i);
  await preview.scrollTo(END_OFFSET_PX);
};

export const scenarios: Scenario[] = [
  { name: 'map', route },
  createPointScenario('airport', BARAJAS),
  createPointScenario('detail', BARAJAS, (page) => clickButton(page, /Aerodrome ·/)),
  createPointScenario('national-park', { lat: 42.6399, lon: 0.0294 }),
  createPointScenario('overhead', { lat: 40.5316, lon: -3.1078 }),
  createPointScenario('empty', { lat: 41.7378, lon: -3.6266 }, expandSheet),
  createPointScenario('border', { lat: 37.2133, lon: -7.4081 }, expandSheet),
  createPointScenario('positions-only', { lat: 41.8919, lon: 12.5113 }),
  createPointScenario('no-data', { lat: 51.5072, lon: -0.1276 }),
  {
    name: 'layers',
    route,
    steps: (page) => clickButton(page, 'Legend and layers'),
  },
  { name: 'loading', route, modes: { assets: 'slow' } },
  { name: 'error', route, modes: { assets: 'failing' } },
  { name: 'offline', route, modes: { network: 'offline' } },
  { name: 'location-denied', route, modes: { gps: 'denied' } },
];
