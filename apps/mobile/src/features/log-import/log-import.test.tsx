import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { encodeBinaryLog } from '../../../dev/flight-log-fixtures/binary-encoder';
import { encodeCsvLog } from '../../../dev/flight-log-fixtures/csv-encoder';
import { simulateFlight } from '../../../dev/flight-log-fixtures/flight-simulator';
import { encodeSrtLog } from '../../../dev/flight-log-fixtures/srt-encoder';
import { buildFlight } from '../../../test/builders';
import { JPEG_BYTES } from '../../../test/flight-log-files';
import { buildLogImport } from '../../../test/log-import-builders';
import {
  chooseLogFiles,
  getChartCursorOffsets,
  importAndOpenReplay,
  renderImportScreen,
} from '../../../test/log-import-screens';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import type { Database } from '../../storage/database';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { logImportCollection } from './log-import.schema';

const flight = simulateFlight({ sampleRateHz: 1 });
const record = encodeBinaryLog(flight);

function listFlights(app: RenderedApp) {
  return app.readDatabase().getCollection(flightCollection).list();
}

function seedOverlappingFlight(database: Database) {
  database.getCollection(flightCollection).save(buildFlight({ id: 'flight' }));
}

describe('import', () => {
  it('ends a batch with a result for each file', async () => {
    const app = await renderImportScreen();
    await chooseLogFiles(app, {
      'a.txt': record,
      'b.csv': encodeCsvLog(flight),
      'c.jpg': JPEG_BYTES,
    });

    await pressButton('Save to logbook');

    expect(await screen.findByText('Saved to your logbook')).toBeOnTheScreen();
    expect(screen.getByText(/Same flight as a.txt/)).toBeOnTheScreen();
    expect(screen.getByText('Unrecognized file')).toBeOnTheScreen();
    expect(listFlights(app)).toHaveLength(1);
  });

  it('returns to the start when reading is cancelled', async () => {
    const app = await renderImportScreen({ modes: { pickedFiles: 'slow' } });
    app.device.pickedFiles = [{ name: 'a.txt', bytes: record }];
    await pressButton('Choose files');
    expect(screen.getByRole('progressbar', { name: 'Reading flight records' })).toBeOnTheScreen();

    await pressButton('Cancel');
    await app.setMode('pickedFiles', 'normal');

    expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
  });

  it('suggests the overlapping flight and lets the pilot choose a new one', async () => {
    const app = await renderImportScreen({ seed: seedOverlappingFlight });
    await chooseLogFiles(app, { 'a.txt': record });

    await pressButton(/^Add to Solar plant, Cobeña/);
    await userEvent.press(await screen.findByRole('radio', { name: 'New flight' }));

    expect(await screen.findByRole('button', { name: /^New flight/ })).toBeOnTheScreen();
  });

  it('matches the drone that the pilot creates from the record', async () => {
    const app = await renderImportScreen({ seed: undefined });
    await chooseLogFiles(app, { 'a.txt': record });
    expect(screen.getByRole('button', { name: 'Save to logbook' })).toBeDisabled();

    await pressButton(/^Add DJI Mini 4 Pro/);
    await pressButton(/^Save/);

    expect(await screen.findByRole('button', { name: 'Save to logbook' })).toBeEnabled();
  });

  it('requires weather limits for a model without a preset', async () => {
    const app = await renderImportScreen({ seed: undefined });
    await chooseLogFiles(app, { 'a.txt': encodeBinaryLog({ ...flight, productType: 26 }) });

    await pressButton(/^Add DJI Spark/);
    await pressButton(/^Save/);

    expect(app.getRouteName()).toBe('DroneForm');
    expect(app.readDatabase().getCollection(droneCollection).list()).toEqual([]);
  });

  it('saves subtitles with the start time that the pilot corrects and confirms', async () => {
    const app = await renderImportScreen();
    await chooseLogFiles(app, {
      'a.srt': encodeSrtLog({ ...flight, startAt: '2027-02-15T15:21:17.000Z' }),
    });
    app.device.pickedWallClockMs = Date.UTC(2027, 1, 15, 18, 21);

    await pressButton('Start time, time, 15:21');
    await pressButton(/^Done$/i);
    await pressButton('Confirm start time');
    await pressButton('Save to logbook');

    expect(listFlights(app)).toMatchObject([{ startAt: '2027-02-15T17:21:17.000Z' }]);
  });

  it('keeps the file for a retry after a failed save', async () => {
    const app = await renderImportScreen({ modes: { storage: 'failing' } });
    await chooseLogFiles(app, { 'a.txt': record });
    await pressButton('Save to logbook');
    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();

    await app.setMode('storage', 'normal');
    await pressButton('Save to logbook');

    expect(listFlights(app)).toHaveLength(1);
  });
});

describe('replay', () => {
  it('scrubs when a chart is dragged', async () => {
    await importAndOpenReplay(record);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('replay-charts'), [
        { state: State.BEGAN, x: 10 },
        { state: State.ACTIVE, x: 20 },
        { state: State.ACTIVE, x: 355 },
      ]),
    );

    expect(screen.getByText('00:30 / 01:00')).toBeOnTheScreen();
  });

  it('rebuilds neither the chart paths nor the track while scrubbing', async () => {
    const app = await importAndOpenReplay(record);
    const listDrawings = () => [
      app.getMapProps().layers?.[0]?.data,
      ...screen.UNSAFE_getAllByType(Path).map(({ props }) => props),
    ];
    const drawingsBefore = listDrawings();

    fireEvent(screen.getByLabelText('Replay position'), 'valueChange', 30);

    expect(drawingsBefore.length).toBeGreaterThanOrEqual(7);
    expect(listDrawings().filter((drawing) => !drawingsBefore.includes(drawing))).toEqual([]);
  });

  it('moves the cursor while it plays', async () => {
    await importAndOpenReplay(record);

    fireEvent.press(screen.getByRole('button', { name: 'Play' }));

    await waitFor(() => expect(getChartCursorOffsets()[0]).toBeGreaterThan(0), { timeout: 10_000 });
    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  });

  it('shows only the charts without GPS samples', async () => {
    const samples = flight.samples.map((sample) => ({ ...sample, lat: 0, lon: 0 }));

    await importAndOpenReplay(encodeBinaryLog({ ...flight, samples }));

    expect(screen.queryByLabelText('Map of the flight track')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 98 %')).toBeOnTheScreen();
  });

  it('labels a sea-level altitude and reports no flight height', async () => {
    const app = await renderImportScreen();
    await chooseLogFiles(app, { 'a.srt': encodeSrtLog(flight, 'seaLevelBrackets') });

    await pressButton('Confirm start time');
    await pressButton('Save to logbook');

    expect(await screen.findByLabelText('Altitude above sea level: 650 m')).toBeOnTheScreen();
    expect(screen.queryByText(/highest/)).not.toBeOnTheScreen();
  });

  it('explains why an encrypted record has no replay', async () => {
    await importAndOpenReplay(encodeBinaryLog(flight, { version: 14 }));

    expect(screen.getByText('DJI encrypts this track')).toBeOnTheScreen();
  });

  it('replays an encrypted record once its CSV export is added', async () => {
    const app = await importAndOpenReplay(encodeBinaryLog(flight, { version: 14 }));

    await pressButton('Add the track');
    await chooseLogFiles(app, { 'a.csv': encodeCsvLog(flight) });
    await pressButton('Save to logbook');

    expect(await screen.findByLabelText('Replay position')).toBeOnTheScreen();
    expect(listFlights(app)).toHaveLength(1);
  });

  it.each([
    ['GPX file', '<trkpt lat="40.5712000" lon="-3.5310000">'],
    ['KML file', '-3.5310000,40.5712000,0'],
  ])('shares a %s', async (actionName, expectedText) => {
    const app = await importAndOpenReplay(record);

    await pressButton('Export track');
    await userEvent.press(await screen.findByText(actionName));

    await waitFor(() => expect(app.device.sharedFiles[0]?.text).toContain(expectedText));
  });

  it('shows the figures of a log whose samples file is on another phone', async () => {
    await renderApp({
      seed(database) {
        seedOverlappingFlight(database);
        database.getCollection(logImportCollection).save(buildLogImport());
      },
      route: { name: 'FlightDetail', params: { flightId: 'flight' } },
    });

    await pressButton(/^No replay/);

    expect(await screen.findByRole('button', { name: 'Import the file again' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 6.4 km')).toBeOnTheScreen();
  });

  it('removes a log after confirmation', async () => {
    const app = await importAndOpenReplay(record);

    await pressButton('More actions');
    await userEvent.press(await screen.findByText('Remove flight record'));
    await userEvent.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(app.readDatabase().getCollection(logImportCollection).list()).toEqual([]);
    expect(app.getRouteName()).not.toBe('Replay');
  });
});
