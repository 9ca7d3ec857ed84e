import { HOUR_MS } from '@hoverbook/core/time';
import type { Page } from 'playwright-core';
import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const route = { name: 'Flight' } as const;
const closingRoute = { name: 'FlightClosing', params: { flightId: 'sample-flight-open' } } as const;

async function swipeToStart(page: Page): Promise<void> {
  const track = await page.getByRole('button', { name: 'Swipe to start flight' }).boundingBox();
  if (!track) throw new Error('The start swipe is not visible');
  const thumbOffset = track.height / 2;
  await page.mouse.move(track.x + thumbOffset, track.y + thumbOffset);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width, track.y + thumbOffset, { steps: 20 });
  await page.mouse.up();
}

export const scenarios: Scenario[] = [
  { name: 'briefing', route, sampleData: ['default', 'loadCompletedPreFlightSample'] },
  {
    name: 'briefing-loading',
    route,
    sampleData: true,
    modes: { weather: 'slow', gps: 'slow', assets: 'slow' },
  },
  {
    name: 'briefing-offline-and-denied',
    route,
    sampleData: true,
    modes: { network: 'offline', gps: 'denied' },
  },
  { name: 'no-drone', route },
  {
    name: 'start-warning',
    route,
    sampleData: true,
    async steps(page, preview) {
      await preview.advanceClock(6 * HOUR_MS);
      await swipeToStart(page);
    },
  },
  { name: 'in-progress', route, sampleData: ['default', 'loadRunningFlightSample'] },
  {
    name: 'in-progress-offline',
    route,
    sampleData: ['default', 'loadLongNamesSample', 'loadCompletedPreFlightSample'],
    modes: { network: 'offline' },
    steps: swipeToStart,
  },
  { name: 'unconfirmed-site', route, sampleData: ['default', 'loadUnconfirmedSiteSample'] },
  {
    name: 'clock-set-back',
    route: closingRoute,
    sampleData: ['default', 'loadClockSetBackSample'],
  },
  { name: 'landed', route, sampleData: ['default', 'loadOvernightFlightSample'] },
  { name: 'closing', route: closingRoute, sampleData: ['default', 'loadLandedFlightSample'] },
  {
    name: 'closing-overnight',
    route: closingRoute,
    sampleData: ['default', 'loadOvernightFlightSample'],
    steps: (page) => clickButton(page, 'Save flight'),
  },
  {
    name: 'discard',
    route,
    sampleData: ['default', 'loadRunningFlightSample'],
    steps: (page) => clickButton(page, 'Discard flight'),
  },
  {
    name: 'agro-offer',
    route: closingRoute,
    sampleData: ['default', 'loadLandedAgroFlightSample'],
    steps: (page) => clickButton(page, 'Save flight'),
  },
];
