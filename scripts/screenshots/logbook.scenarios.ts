import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const list = { sampleData: true, route: { name: 'Logbook' } } as const;
const detail = {
  sampleData: true,
  route: { name: 'FlightDetail', params: { flightId: 'sample-flight-0' } },
} as const;
const longNames = { sampleData: ['default', 'loadLongNamesSample', 'loadUnreadableFlightSample'] };

export const scenarios: Scenario[] = [
  { ...list, name: 'list' },
  { ...list, name: 'empty', sampleData: false },
  { ...list, ...longNames, name: 'long-names-and-unreadable' },
  { ...list, name: 'running-flight', sampleData: ['default', 'loadRunningFlightSample'] },
  { ...list, name: 'add-menu', steps: (page) => clickButton(page, 'Add a flight') },
  {
    ...list,
    name: 'no-match',
    async steps(page) {
      await clickButton(page, 'Search flights');
      await page.getByRole('searchbox').fill('lighthouse');
    },
  },
  {
    ...list,
    name: 'date-filter',
    async steps(page) {
      await clickButton(page, 'Any date');
      await page.getByRole('radio', { name: 'Choose dates' }).click();
    },
  },
  { ...detail, name: 'detail' },
  { ...detail, name: 'detail-weather', steps: (_page, preview) => preview.scrollTo(600) },
  {
    ...detail,
    name: 'detail-end',
    sampleData: ['default', 'loadAbsentPhotoSample'],
    steps: (_page, preview) => preview.scrollTo(5000),
  },
  { ...detail, ...longNames, name: 'detail-long-names' },
  {
    ...detail,
    name: 'absent-photo',
    sampleData: ['default', 'loadAbsentPhotoSample'],
    steps: (page) => clickButton(page, 'Photo 1'),
  },
  {
    ...detail,
    name: 'camera-denied',
    modes: { camera: 'denied' },
    steps: (page) => clickButton(page, 'Add photo'),
  },
  { ...detail, name: 'delete', steps: (page) => clickButton(page, 'Delete flight') },
  { ...detail, name: 'edit', steps: (page) => clickButton(page, 'Edit flight') },
  {
    ...detail,
    name: 'edit-other-drone',
    async steps(page) {
      await clickButton(page, 'Edit flight');
      await page.getByRole('button', { name: /^Drone/ }).click();
      await page.getByRole('radio', { name: /Mavic/ }).click();
    },
  },
  {
    name: 'detail-in-progress',
    sampleData: ['default', 'loadRunningFlightSample'],
    route: { name: 'FlightDetail', params: { flightId: 'sample-flight-open' } },
  },
  {
    name: 'add-with-errors',
    route: { name: 'FlightForm' },
    steps: (page) => clickButton(page, 'Save flight'),
  },
];
