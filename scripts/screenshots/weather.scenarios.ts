import { HOUR_MS } from '@hoverbook/core/time';
import { clickButton, clickControl } from './page-actions';
import type { Scenario } from './scenario';

const route = { name: 'Weather' } as const;
const withSampleData = { route, sampleData: true };

function createHourScenario(name: string, weekday: string, time: string): Scenario {
  return {
    ...withSampleData,
    name,
    async steps(page) {
      await clickControl(page, 'radio', weekday);
      await clickButton(page, `${time},`);
    },
  };
}

export const scenarios: Scenario[] = [
  { ...withSampleData, name: 'today' },
  {
    ...withSampleData,
    name: 'later-day',
    steps: (page) => clickControl(page, 'radio', 'Saturday'),
  },
  { ...withSampleData, name: 'night-and-credit', steps: (_, preview) => preview.scrollTo(5000) },
  createHourScenario('hour-no-go', 'Tuesday', '15:00'),
  createHourScenario('hour-go', 'Tuesday', '10:00'),
  createHourScenario('hour-thunderstorm', 'Friday', '14:00'),
  {
    ...withSampleData,
    name: 'hour-fog-at-night',
    async steps(page) {
      await clickControl(page, 'radio', 'Saturday');
      await clickButton(page, 'Show the hours before sunrise');
      await clickButton(page, '06:00,');
    },
  },
  createHourScenario('hour-unknown', 'Sunday', '16:00'),
  { ...withSampleData, name: 'height', steps: (page) => clickButton(page, 'Flight height:') },
  { ...withSampleData, name: 'drone-picker', steps: (page) => clickButton(page, 'Drone:') },
  { name: 'no-drone', route },
  { ...withSampleData, name: 'loading', modes: { weather: 'slow' } },
  { ...withSampleData, name: 'offline', modes: { network: 'offline' } },
  { ...withSampleData, name: 'failing', modes: { weather: 'failing' } },
  { ...withSampleData, name: 'kp-failing-and-gps-denied', modes: { kp: 'failing', gps: 'denied' } },
  {
    ...withSampleData,
    name: 'stale',
    async steps(_, preview) {
      await preview.setMode('network', 'offline');
      await preview.advanceClock(3 * HOUR_MS);
      await preview.restart();
      await preview.navigate(route);
    },
  },
];
