import { fireEvent, screen } from '@testing-library/react-native';
import { encodeBinaryLog } from '../../dev/flight-log-fixtures/binary-encoder';
import { simulateFlight } from '../../dev/flight-log-fixtures/flight-simulator';
import { JPEG_BYTES } from '../flight-log-files';
import {
  chooseLogFiles,
  getChartCursorOffsets,
  importAndOpenReplay,
  renderImportScreen,
} from '../log-import-screens';

it('acceptance check 9: the replay shows the track, and the slider moves the marker and the chart cursor together', async () => {
  const flight = simulateFlight();
  const { lat, lon } = flight.samples[300];
  const app = await importAndOpenReplay(encodeBinaryLog(flight));
  expect(app.getMapProps().layers).toMatchObject([
    { data: { geometry: { type: 'LineString' } }, progress: 0 },
  ]);
  expect(getChartCursorOffsets()).toEqual([0, 0, 0]);

  fireEvent(screen.getByLabelText('Replay position'), 'valueChange', 30);

  expect(app.getMapProps().markers?.at(-1)?.coordinates).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
  expect(app.getMapProps().layers).toMatchObject([{ progress: expect.closeTo(0.5, 1) }]);
  expect(getChartCursorOffsets()).toEqual([355, 355, 355]);
  expect(screen.getByLabelText('Altitude: 82 m')).toBeOnTheScreen();
});

it('acceptance check 10: a JPEG gets "Unrecognized file" and nothing is saved', async () => {
  const app = await renderImportScreen();
  const keysBefore = app.storage.records.getAllKeys();

  await chooseLogFiles(app, { 'DJIFlightRecord.txt': JPEG_BYTES });

  expect(screen.getByText('Unrecognized file')).toBeOnTheScreen();
  expect(screen.getByText(/DJI Fly › FlightRecords/)).toBeOnTheScreen();
  expect(app.storage.records.getAllKeys()).toEqual(keysBefore);
  expect(app.dependencies.files.listFiles('logs')).toEqual([]);
});
