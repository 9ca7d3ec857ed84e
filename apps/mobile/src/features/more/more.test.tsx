import { fireEvent, screen } from '@testing-library/react-native';
import { loadSessionSample } from '../../../dev/sample-data/auth.sample';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { seedWholeLogbook } from '../../../test/whole-logbook';
import { flightCollection } from '../flights/flight.schema';

async function deleteLocalData(app) {
  await app.navigate('DeleteLocalData');
  await pressButton('Delete everything');
  await pressButton('Delete');
}

describe('preferences', () => {
  it('keeps the chosen language across a restart', async () => {
    const app = await renderApp({ route: { name: 'More' } });
    await pressButton(/^Language/);
    await pressControl('radio', 'Español');

    await app.restart();

    expect(screen.getByRole('tab', { name: 'Diario' })).toBeOnTheScreen();
  });

  it('shows drone limits in the chosen wind unit', async () => {
    const app = await renderApp({ route: { name: 'Units' }, seed: seedWholeLogbook });
    await pressControl('radio', 'kt');

    await app.navigate('Drones');

    expect(screen.getByLabelText('Max wind: 21 kt')).toBeOnTheScreen();
  });

  it('adds prior hours typed with a decimal comma to the logbook total', async () => {
    const app = await renderApp({ route: { name: 'PilotProfile' }, seed: seedWholeLogbook });
    fireEvent.changeText(screen.getByLabelText('Hours flown before Hoverbook'), '2,5');
    await pressButton('Save');

    await app.navigate('Logbook');

    expect(screen.getByText('2 h 57 min including hours before Hoverbook')).toBeOnTheScreen();
  });
});

it.each([
  ['DataSources', /Weather data by Open-Meteo.com/],
  ['Privacy', /rounded to about 1 km/],
])('names the weather provider on the %s screen', async (routeName, expectedText) => {
  await renderApp({ route: { name: routeName } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('deleting local data', () => {
  it('leaves no record and no tombstone', async () => {
    const app = await renderApp({
      route: { name: 'More' },
      seed(database) {
        seedWholeLogbook(database);
        loadSessionSample({ database });
      },
    });

    await deleteLocalData(app);

    expect(app.storage.records.getAllKeys()).toEqual([]);
  });

  it('removes stored files', async () => {
    const app = await renderApp({
      seed: (_database, { files }) => files.write('photos/a.jpg', 'image'),
    });

    await deleteLocalData(app);

    expect(app.dependencies.files.exists('photos/a.jpg')).toBe(false);
  });
});

describe('the backup file', () => {
  it('restores a logbook that was backed up before the deletion', async () => {
    const app = await renderApp({ route: { name: 'DeleteLocalData' }, seed: seedWholeLogbook });
    await pressButton('Save a backup file first');
    await pressButton('Save backup file');
    await screen.findByText('Backup saved');
    await deleteLocalData(app);
    app.device.pickedFiles = [...app.device.exportedFiles].map(([name, bytes]) => ({
      name,
      bytes,
    }));

    await app.navigate('BackupFile');
    await pressButton(/^Restore from a file/);
    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(app.readDatabase().getCollection(flightCollection).list()).toHaveLength(1);
  });

  it('names the cause for a file that is not a backup', async () => {
    const app = await renderApp({ route: { name: 'BackupFile' } });
    app.device.pickedFiles = [{ name: 'photo.jpg', bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) }];

    await pressButton(/^Restore from a file/);

    expect(await screen.findByText(/This isn’t a Hoverbook backup file/)).toBeOnTheScreen();
  });
});
