/**
 * The export condition selects the build of Firebase that runs on a phone.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { BackupRejectedError } from '@hoverbook/core/cloud-backup';
import { deleteApp, getApps } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';
import { startLocalServers } from '../../../../functions/dev/local-servers';
import { SAMPLE_ACCOUNT } from '../../../../functions/dev/sample-campus/sample-account';
import { createEmulatorServices } from '../../../dev/emulator-services';
import { createFakeSecureStore } from '../../../dev/fakeSecureStore';
import { buildFlight } from '../../../test/builders';
import { MemoryKeyValueStore } from '../../../test/memory-storage';
import { createSyncedDevice } from '../../../test/test-device';
import { readWholeLogbook, seedWholeLogbook } from '../../../test/whole-logbook';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { toBackupDocument } from './merge.rules';

const COLLECTION_NAMES = RECORD_COLLECTIONS.map(({ name }) => name);

let services;
let remote;
let device;

beforeAll(async () => {
  setLogLevel('error'); // The SDK logs a warning for every denied request.
  const servers = await startLocalServers();
  const network = { isOnline: () => true, subscribe: jest.fn() };
  const secureStore = createFakeSecureStore(new MemoryKeyValueStore());
  services = createEmulatorServices({ network, secureStore }, { isBrowser: false });
  const { userId } = await services.auth.signIn(SAMPLE_ACCOUNT).finally(() => servers.close());
  remote = services.cloudBackup.openBackup(userId);
});

beforeEach(async () => {
  await remote.deleteBackup(COLLECTION_NAMES);
  device = await createSyncedDevice(remote);
  seedWholeLogbook(device.database);
  await device.syncLogbook();
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

it('restores a whole logbook on a second device', async () => {
  const secondDevice = await createSyncedDevice(remote);

  expect(readWholeLogbook(secondDevice.database)).toEqual(readWholeLogbook(device.database));
});

it('pulls every document of a batch that spans two pages', async () => {
  device.flights.putEntries(Array.from({ length: 450 }, () => buildFlight()));
  await device.syncLogbook();

  const secondDevice = await createSyncedDevice(remote);

  expect(secondDevice.flights.list()).toHaveLength(451);
});

it('reads no document after the last cursor', async () => {
  const { cursor } = await remote.readPage('flights', null);

  expect(await remote.readPage('flights', cursor)).toEqual({ documents: [], cursor: null });
});

it('reports a stale write as rejected', async () => {
  const staleFlight = buildFlight({ id: 'flight', updatedAt: '2020-01-01T00:00:00.000Z' });
  const document = toBackupDocument(staleFlight, await remote.readGeneration());

  await expect(remote.writeBatch('flights', [document])).rejects.toThrow(BackupRejectedError);
});

it('is refused the backup of another account', async () => {
  await expect(services.cloudBackup.openBackup('campus-0').readGeneration()).rejects.toThrow(
    BackupRejectedError,
  );
});

it('leaves no document after the backup is deleted', async () => {
  await remote.deleteBackup(COLLECTION_NAMES);

  const pages = await Promise.all(COLLECTION_NAMES.map((name) => remote.readPage(name, null)));
  expect(pages.flatMap((page) => page.documents)).toEqual([]);
});
