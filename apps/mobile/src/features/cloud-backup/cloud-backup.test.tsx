import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { loadSessionSample } from '../../../dev/sample-data/auth.sample';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import { seedWholeLogbook } from '../../../test/whole-logbook';
import { sessionValue } from '../auth/session.schema';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { pilotProfileCollection } from '../settings/pilot-profile.schema';
import { logbookLinkValue, syncStateValue } from './cloud-backup.schema';
import { toBackupDocument } from './merge.rules';

function renderAsStudent(seed) {
  return renderApp({
    route: { name: 'CloudBackup' },
    seed(database) {
      seedWholeLogbook(database);
      loadSessionSample({ database });
      seed?.(database);
    },
  });
}

async function renderWithBackupOn() {
  const app = await renderAsStudent();
  await pressButton('Turn on backup');
  await pressButton('Turn on');
  await screen.findByText('Up to date');
  const { userId } = app.readDatabase().getValue(sessionValue).get();
  const readCloudFlights = async () =>
    (await app.dependencies.cloudBackup.openBackup(userId).readPage('flights', null)).documents;
  return { app, readCloudFlights };
}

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

it('confirms the account and the flight count before it turns on', async () => {
  await renderAsStudent();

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
  await renderAsStudent((database) =>
    database.getValue(logbookLinkValue).set({ userId: 'other', generation: 0 }),
  );

  expect(screen.getByText(/backed up by another student/)).toBeOnTheScreen();
});

it('keeps the cloud copy when local data is deleted', async () => {
  const { app, readCloudFlights } = await renderWithBackupOn();
  await app.navigate('DeleteLocalData');
  await pressButton('Delete everything');

  await pressButton('Delete');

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
