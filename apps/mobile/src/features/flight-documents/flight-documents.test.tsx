import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { buildDrone, buildFlight, buildFlightPhoto } from '../../../test/builders';
import { parseCsvRecords } from '../../../test/csv';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { pressAndReadSharedFile } from '../../../test/shared-files';
import { pressButton, pressControl } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { flightCollection } from '../flights/flight.schema';
import { StoryImage } from './components/StoryImage';

/** The flight `flight` has two photos, and only the first has a file. */
const seedLogbook: RenderAppOptions['seed'] = async (database, { files }) => {
  const flights = database.getCollection(flightCollection);
  const photos = database.getCollection(flightPhotoCollection);
  database.getCollection(droneCollection).save(buildDrone());
  flights.save(buildFlight({ id: 'flight' }));
  flights.save(buildFlight({ startAt: '2026-12-20T10:00:00.000Z', durationMin: 45 }));
  await files.write(photos.save(buildFlightPhoto()).localUri, 'photo');
  photos.save(buildFlightPhoto({ takenAt: '2027-02-15T15:40:00.000Z' }));
};

describe('the logbook export screen', () => {
  const openExport = (options: RenderAppOptions = {}) =>
    renderApp({ seed: seedLogbook, route: { name: 'LogbookExport' }, ...options });

  it('offers to add a flight when the logbook is empty', async () => {
    const app = await openExport({ seed: undefined });

    await pressButton('Add a flight');

    expect(app.getRouteName()).toBe('FlightForm');
  });

  it('names the PDF after its period', async () => {
    const file = await pressAndReadSharedFile(await openExport(), 'Share PDF');

    expect(file).toMatchObject({
      fileName: 'Flight logbook - 2026-12-20 - 2027-02-15.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('exports only the flights of the selected period', async () => {
    const app = await openExport();

    await pressControl('radio', 'Last year');
    const file = await pressAndReadSharedFile(app, 'Share CSV');

    expect(parseCsvRecords(file.text)).toMatchObject([{ Date: '2026-12-20' }]);
  });

  it('disables sharing for a period without flights', async () => {
    await openExport({ now: '2027-06-01T10:00:00.000Z' });

    await pressControl('radio', 'This month');

    expect(screen.getByText('No flights in this period')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('reports a failed export', async () => {
    await openExport({ modes: { sharing: 'failing' } });

    await pressButton('Share PDF');

    expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
  });

  it('ignores a second export while one is running', async () => {
    const app = await openExport({ modes: { sharing: 'slow' } });

    await pressButton('Share CSV');
    await pressButton('Share PDF');
    await app.setMode('sharing', 'normal');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share CSV' })).not.toBeBusy());
    expect(app.device.sharedFiles.map((file) => file.mimeType)).toEqual(['text/csv']);
  });
});

describe('the flight PDF', () => {
  async function shareFlightPdf() {
    const app = await renderApp({
      seed: seedLogbook,
      route: { name: 'FlightDetail', params: { flightId: 'flight' } },
    });
    return pressAndReadSharedFile(app, /PDF/);
  }

  it('is named after the date and the site', async () => {
    expect((await shareFlightPdf()).fileName).toBe(
      'Flight report - 2027-02-15 - Solar plant, Cobeña.pdf',
    );
  });

  it('embeds the photo that has a file and states that the other is missing', async () => {
    const { text } = await shareFlightPdf();

    expect(text.match(/data:image\/jpeg|This photo is not on this phone/g)).toEqual([
      'data:image/jpeg',
      'This photo is not on this phone',
    ]);
  });
});

describe('the story screen', () => {
  const openStory = () =>
    renderApp({
      seed: seedLogbook,
      route: { name: 'FlightStory', params: { flightId: 'flight' } },
    });
  const getCapturedImage = () => screen.UNSAFE_getByType(StoryImage);
  const firePhotoEvent = (name: 'load' | 'error') =>
    fireEvent(getCapturedImage().findByType(Image), name);

  it('lays the captured view out at 1080 × 1920 pixels', async () => {
    await openStory();

    const { width, height } = StyleSheet.flatten(getCapturedImage().findByType(View).props.style);

    expect([width, height].map((length) => length * PixelRatio.get())).toEqual([1080, 1920]);
  });

  it('does not share before the photo has loaded', async () => {
    await openStory();

    expect(screen.getByRole('button', { name: 'Share image' })).toBeBusy();
  });

  it('shares a PNG whose name has no location', async () => {
    const app = await openStory();
    firePhotoEvent('load');

    const file = await pressAndReadSharedFile(app, 'Share image');

    expect(file).toMatchObject({
      fileName: 'Hoverbook story - 2027-02-15.png',
      mimeType: 'image/png',
    });
  });

  it('falls back to the gradient if the photo fails to load', async () => {
    await openStory();

    firePhotoEvent('error');

    expect(screen.getByRole('radio', { name: 'Blue gradient' })).toBeChecked();
  });

  it('selects a photo from the library', async () => {
    await openStory();

    await pressButton('Choose a photo from the library');

    expect(screen.getByRole('radio', { name: 'Photo 2' })).toBeChecked();
  });

  it('states that a photo is not on this phone', async () => {
    await openStory();

    expect(screen.getByText(/1 photo of this flight isn’t on this phone/)).toBeOnTheScreen();
  });
});
