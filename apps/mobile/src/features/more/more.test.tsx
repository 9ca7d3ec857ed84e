import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { loadSessionSample } from '../../../dev/sample-data/auth.sample';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { seedWholeLogbook } from '../../../test/whole-logbook';
import { sessionValue } from '../auth/session.schema';
import { logbookLinkValue, syncStateValue } from '../cloud-backup/cloud-backup.schema';
import { toBackupDocument } from '../cloud-backup/merge.rules';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { pilotProfileCollection } from '../settings/pilot-profile.schema';

function renderAsStudent(routeName, seed) {
  return renderApp({
    route: { name: routeName },
    seed(database) {
      seedWholeLogbook(database);
      loadSessionSample({ database });
      seed?.(database);
    },
  });
}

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
    const app = await renderAsStudent('More');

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

describe('cloud backup', () => {
  async function renderWithBackupOn() {
    const app = await renderAsStudent('CloudBackup');
    await pressButton('Turn on backup');
    await pressButton('Turn on');
    await screen.findByText('Up to date');
    const { userId } = app.readDatabase().getValue(sessionValue).get();
    const readCloudFlights = async () =>
      (await app.dependencies.cloudBackup.openBackup(userId).readPage('flights', null)).documents;
    return { app, readCloudFlights };
  }

  it('confirms the account and the flight count before it turns on', async () => {
    await renderAsStudent('CloudBackup');

    await pressButton('Turn on backup');

    expect(screen.getByText('Back up 1 flight?')).toBeOnTheScreen();
    expect(screen.getByText(/account of Demo student/)).toBeOnTheScreen();
  });

  it('uploads an edit without a request from the student', async () => {
    const { app, readCloudFlights } = await renderWithBackupOn();
    await app.navigate('FlightForm', { flightId: 'flight' });
    fireEvent.changeText(screen.getByLabelText('Remarks'), 'Edited');
    await pressButton('Save flight');

    await screen.findByText('Up to date', {}, { timeout: 30_000 });

    expect(await readCloudFlights()).toMatchObject([{ fields: { remarks: 'Edited' } }]);
  });

  /** Applies `changes` to the cloud copy of the only record of `definition`, and pulls it. */
  async function pullRemoteChange(app, definition, changes) {
    const updatedAt = '2027-02-17T00:00:00.000Z';
    const { userId } = app.readDatabase().getValue(sessionValue).get();
    const readEntry = () => app.readDatabase().getCollection(definition).listEntries()[0];
    const document = toBackupDocument({ ...readEntry(), ...changes, updatedAt }, 0);
    await app.dependencies.cloudBackup.openBackup(userId).writeBatch(definition.name, [document]);
    await fireEventAsync.press(screen.getByText('Back up now', { includeHiddenElements: true }));
    await waitFor(() => expect(readEntry().updatedAt).toBe(updatedAt));
  }

  it.each([
    ['FlightForm', { flightId: 'flight' }, flightCollection, { batteries: 3 }],
    ['DroneForm', { droneId: 'drone' }, droneCollection, { maxWindKmh: 20 }],
    ['PilotProfile', undefined, pilotProfileCollection, { priorFlightMin: 600 }],
  ])('keeps an edit that is pulled while %s is open', async (name, params, definition, changes) => {
    const { app } = await renderWithBackupOn();
    await app.navigate(name, params);
    await pullRemoteChange(app, definition, changes);

    await pressButton(/^Save/);

    expect(app.getRouteName()).toBe('CloudBackup');
    expect(app.readDatabase().getCollection(definition).list()).toMatchObject([changes]);
  });

  it('restores a flight whose deletion is pulled while it is being edited', async () => {
    const { app } = await renderWithBackupOn();
    await app.navigate('FlightForm', { flightId: 'flight' });
    fireEvent.changeText(screen.getByLabelText('Remarks'), 'Edited');
    await pullRemoteChange(app, flightCollection, { deleted: true });

    await pressButton('Save flight');

    expect(app.readDatabase().getCollection(flightCollection).list()).toMatchObject([
      { id: 'flight', remarks: 'Edited', riskAssessmentId: 'assessment' },
    ]);
  });

  it('shows a refusal in the logbook', async () => {
    const { app } = await renderWithBackupOn();
    await app.setMode('cloudBackup', 'denied');
    await pressButton('Back up now');

    await app.navigate('Logbook');

    expect(await screen.findByText(/The cloud refused the backup/)).toBeOnTheScreen();
  });

  it('retries by itself after a server failure', async () => {
    const { app } = await renderWithBackupOn();
    await app.setMode('cloudBackup', 'failing');
    await pressButton('Back up now');
    await screen.findByText('Trying again');

    await app.setMode('cloudBackup', 'normal');

    expect(await screen.findByText('Up to date', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  it('explains that the logbook is linked to another student', async () => {
    await renderAsStudent('CloudBackup', (database) =>
      database.getValue(logbookLinkValue).set({ userId: 'other', generation: 0 }),
    );

    expect(screen.getByText(/backed up by another student/)).toBeOnTheScreen();
  });

  it('keeps the cloud copy when local data is deleted', async () => {
    const { app, readCloudFlights } = await renderWithBackupOn();

    await deleteLocalData(app);

    expect(await readCloudFlights()).toMatchObject([{ fields: { status: 'completed' } }]);
  });

  it('turns off at sign-out and keeps the flights', async () => {
    const { app } = await renderWithBackupOn();
    await app.navigate('More');
    await pressButton(/^Sign out/);

    await pressButton('Sign out');

    expect(app.readDatabase().getValue(syncStateValue).get()).toBeNull();
    expect(app.readDatabase().getCollection(flightCollection).list()).toHaveLength(1);
  });
});
