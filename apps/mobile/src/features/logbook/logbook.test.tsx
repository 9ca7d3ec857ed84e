import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDrone,
  buildFlight,
  buildFlightPhoto,
  buildRunningFlight,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { buildAgroFlight, buildAgroReport } from '../agro/__fixtures__/agro-builders';
import { agroReportCollection } from '../agro/agro-report.schema';
import { droneCollection } from '../drones/drone.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { flightCollection } from '../flights/flight.schema';
import { savedSiteCollection } from '../locations/saved-site.schema';

const DETAIL_ROUTE = { name: 'FlightDetail', params: { flightId: 'flight' } };

function renderLogbook({ seed, ...options } = {}) {
  return renderApp({
    route: { name: 'Logbook' },
    ...options,
    seed(database, dependencies) {
      database.getCollection(droneCollection).save(buildDrone());
      database
        .getCollection(flightCollection)
        .putEntries([
          buildFlight({ id: 'flight' }),
          buildFlight({ placeName: 'Olive grove', operationType: 'agro' }),
        ]);
      seed?.(database, dependencies);
    },
  });
}

describe('the list', () => {
  it('shows only the flights that match the search', async () => {
    await renderLogbook();
    await pressButton('Search flights');

    fireEvent.changeText(screen.getByRole('searchbox'), 'olive');

    expect(await screen.findByText('1 flight')).toBeOnTheScreen();
  });

  it('hides the totals per drone while the search is open', async () => {
    await renderLogbook();
    expect(screen.queryAllByRole('progressbar')).not.toEqual([]);

    await pressButton('Search flights');

    expect(screen.queryAllByRole('progressbar')).toEqual([]);
  });

  it('shows only the selected operation type', async () => {
    await renderLogbook();
    await pressButton('All types');

    await pressControl('radio', 'Training');

    expect(await screen.findByText('No flights match')).toBeOnTheScreen();
  });

  it('reports an unreadable flight', async () => {
    await renderLogbook({
      seed: (_database, { storage }) => storage.records.set('flights/damaged', '{'),
    });

    expect(screen.getByText('1 saved record can’t be read')).toBeOnTheScreen();
  });

  it('omits a flight after it is deleted', async () => {
    await renderLogbook();
    await pressButton(/^Olive grove/);
    await pressButton('Delete flight');

    await pressButton('Delete');

    expect(await screen.findByText('1 flight')).toBeOnTheScreen();
  });
});

describe('the flight detail', () => {
  it('offers no edit for a flight in progress', async () => {
    await renderLogbook({
      route: DETAIL_ROUTE,
      seed: (database) =>
        database.getCollection(flightCollection).save(buildRunningFlight({ id: 'flight' })),
    });

    expect(screen.getByText('This flight isn’t finished yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit flight' })).toBeNull();
  });

  it('adds an agro flight to the report of the same job', async () => {
    const app = await renderLogbook({
      route: DETAIL_ROUTE,
      seed(database) {
        database.getCollection(flightCollection).save(buildAgroFlight({ id: 'flight' }));
        database.getCollection(agroReportCollection).save(buildAgroReport());
      },
    });
    await pressButton(/^Create .*report/);

    await pressButton('Add this flight to it');

    expect(app.readDatabase().getCollection(agroReportCollection).list()).toMatchObject([
      { additionalFlightIds: ['flight'] },
    ]);
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  it('reports an unreadable photo', async () => {
    await renderLogbook({
      route: DETAIL_ROUTE,
      seed: (_database, { storage }) => storage.records.set('flightPhotos/damaged', '{'),
    });

    expect(screen.getByText(/^1 photo or flight record .* could not be read/)).toBeOnTheScreen();
  });
});

describe('the flight form', () => {
  it('adds a past flight without weather', async () => {
    const app = await renderLogbook({
      route: { name: 'FlightForm' },
      seed: (database) =>
        database
          .getCollection(savedSiteCollection)
          .create({ name: 'School field', lat: 40.6, lon: -3.5 }),
    });
    await pressButton(/^Location/);
    await pressButton(/^School field/);

    await pressButton('Save flight');

    expect(app.readDatabase().getCollection(flightCollection).list()).toContainEqual(
      expect.objectContaining({
        placeName: 'School field',
        durationMin: 20,
        weatherSnapshot: null,
      }),
    );
  });

  it('requires a location for a past flight', async () => {
    await renderLogbook({ route: { name: 'FlightForm' } });

    await pressButton('Save flight');

    expect(await screen.findByText('Choose where you flew.')).toBeOnTheScreen();
  });

  it('shows an edit in the flight detail', async () => {
    await renderLogbook({ route: DETAIL_ROUTE });
    await pressButton('Edit flight');
    fireEvent.changeText(screen.getByLabelText('Remarks'), 'Gimbal recalibrated');

    await pressButton('Save flight');

    expect(await screen.findByText('Gimbal recalibrated')).toBeOnTheScreen();
  });

  it('keeps the input when storage is full', async () => {
    await renderLogbook({
      route: { ...DETAIL_ROUTE, name: 'FlightForm' },
      modes: { storage: 'failing' },
    });
    fireEvent.changeText(screen.getByLabelText('Remarks'), 'Gimbal recalibrated');

    await pressButton('Save flight');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Gimbal recalibrated')).toBeOnTheScreen();
  });

  it('asks before it discards a changed battery count', async () => {
    const app = await renderLogbook({ route: { ...DETAIL_ROUTE, name: 'FlightForm' } });
    await pressButton('Increase: Batteries used');

    await app.goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  function seedPhotos(photoCount) {
    const photos = Array.from({ length: photoCount }, () => buildFlightPhoto());
    return (database) => database.getCollection(flightPhotoCollection).putEntries(photos);
  }

  it('copies a picked photo into app storage', async () => {
    const app = await renderLogbook({ route: DETAIL_ROUTE });
    app.device.pickedPhotoCount = 1;
    await pressButton('Add photo');

    await pressButton('Choose from library');

    const [photo] = app.readDatabase().getCollection(flightPhotoCollection).list();
    expect(app.dependencies.files.exists(photo.localUri)).toBe(true);
  });

  it('offers the library as the only source when the camera is denied', async () => {
    await renderLogbook({ route: DETAIL_ROUTE, modes: { camera: 'denied' } });

    await pressButton('Add photo');

    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  it('opens the system settings when the camera is denied', async () => {
    const app = await renderLogbook({ route: DETAIL_ROUTE, modes: { camera: 'denied' } });
    await pressButton('Add photo');

    await pressButton('Open settings');

    expect(app.device.openedUrls).toEqual(['app-settings:']);
  });

  it('offers no eleventh photo', async () => {
    await renderLogbook({ route: DETAIL_ROUTE, seed: seedPhotos(10) });

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('warns that removing an absent photo deletes it from the other device', async () => {
    await renderLogbook({ route: DETAIL_ROUTE, seed: seedPhotos(1) });
    await pressButton('Photo 1');

    await pressButton('Remove photo');

    expect(screen.getByText(/also deleted from the device that has it/)).toBeOnTheScreen();
  });

  it('labels a photo whose file is absent', async () => {
    await renderLogbook({ route: DETAIL_ROUTE, seed: seedPhotos(1) });

    expect(screen.getByText('Not on this phone')).toBeOnTheScreen();
  });
});
