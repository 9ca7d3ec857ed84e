import { DAY_MS } from '@hoverbook/core/time';
import { LANDSCAPE_SVG } from '../../apps/mobile/src/features/flight-documents/__fixtures__/landscape';
import { clickButton, clickControl } from './page-actions';
import type { Scenario } from './scenario';

const logbookExport: Omit<Scenario, 'name'> = {
  sampleData: ['loadLogbookSample'],
  route: { name: 'LogbookExport' },
};
const storyWithTrack: Omit<Scenario, 'name'> = {
  sampleData: ['loadLogbookSample', 'loadLogImportSample'],
  route: { name: 'FlightStory', params: { flightId: 'sample-flight-0' } },
};

export const scenarios: Scenario[] = [
  { name: 'export-empty', route: { name: 'LogbookExport' } },
  { ...logbookExport, name: 'export' },
  {
    ...logbookExport,
    name: 'export-custom-dates',
    sampleData: ['loadLogbookSample', 'loadLongNamesSample', 'loadUnreadableFlightSample'],
    steps: (page) => clickControl(page, 'radio', 'Choose dates'),
  },
  {
    ...logbookExport,
    name: 'export-empty-period',
    async steps(page, preview) {
      await preview.advanceClock(60 * DAY_MS);
      await clickControl(page, 'radio', 'This month');
    },
  },
  {
    ...logbookExport,
    name: 'export-busy',
    modes: { sharing: 'slow' },
    steps: (page) => clickButton(page, 'Share PDF'),
  },
  {
    ...logbookExport,
    name: 'export-failed',
    modes: { sharing: 'failing' },
    steps: (page) => clickButton(page, 'Share CSV'),
  },
  { ...storyWithTrack, name: 'story' },
  {
    ...storyWithTrack,
    name: 'story-photo',
    async steps(page) {
      const fileChooser = page.waitForEvent('filechooser');
      await clickButton(page, 'Choose a photo from the library');
      await (
        await fileChooser
      ).setFiles({
        name: 'landscape.svg',
        mimeType: 'image/svg+xml',
        buffer: Buffer.from(LANDSCAPE_SVG),
      });
      await page.getByRole('radio', { name: 'Photo 1' }).waitFor();
    },
  },
  {
    ...storyWithTrack,
    name: 'story-long-names',
    sampleData: ['loadLogbookSample', 'loadLongNamesSample'],
  },
];
