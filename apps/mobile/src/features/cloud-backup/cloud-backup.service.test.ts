import { FakeModes } from '../../../dev/fake-modes';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { createSyncedDevice, TestDevice } from '../../../test/test-device';
import { readWholeLogbook, seedWholeLogbook } from '../../../test/whole-logbook';
import { findArchiveReason } from '../drones/drones.service';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { backupOffReasonValue, syncStateValue } from './cloud-backup.schema';
import { deleteCloudBackup } from './cloud-backup.service';
import { countPendingEntries } from './pending-entries';

let device;

function deleteBackupFrom(deletingDevice) {
  return deleteCloudBackup(deletingDevice.database, deletingDevice, 'campus-1');
}

beforeEach(async () => {
  device = new TestDevice();
  seedWholeLogbook(device.database);
  await device.turnBackupOn();
  await device.syncLogbook();
});

it('refuses another account after a sign-out', async () => {
  device.database.clearArea('account');

  await expect(device.turnBackupOn('campus-2')).rejects.toThrow('linked to userId campus-1');
});

it('accepts another account after the local data is deleted', async () => {
  device.database.clearArea('records');

  await device.turnBackupOn('campus-2');

  expect(device.database.getValue(syncStateValue).get().userId).toBe('campus-2');
});

it('stores no response that arrives after a sign-out', async () => {
  const emptyDevice = new TestDevice({
    ...device.remote,
    readPage(name, cursor) {
      emptyDevice.database.clearArea('account');
      return device.remote.readPage(name, cursor);
    },
  });
  await emptyDevice.turnBackupOn();

  await expect(emptyDevice.syncLogbook()).rejects.toThrow('no longer active');
  expect(readWholeLogbook(emptyDevice.database)).toEqual({});
});

it('archives a backed-up drone that has no local flight', () => {
  device.flights.remove('flight');

  expect(findArchiveReason(device.database, 'drone')).toBe('backup');
});

describe('deleting the cloud backup', () => {
  it('keeps the local records', async () => {
    const expectedLogbook = readWholeLogbook(device.database);

    await deleteBackupFrom(device);

    expect(readWholeLogbook(device.database)).toEqual(expectedLogbook);
  });

  it('turns backup off on another device at its next sync', async () => {
    await deleteBackupFrom(await createSyncedDevice(device.remote));

    await expect(device.syncLogbook()).rejects.toThrow('remote generation (1)');
    expect(device.database.getValue(syncStateValue).get()).toBeNull();
  });

  it('makes the next activation upload every record', async () => {
    await deleteBackupFrom(device);
    await device.turnBackupOn();
    await device.syncLogbook();

    const secondDevice = await createSyncedDevice(device.remote);

    expect(readWholeLogbook(secondDevice.database)).toEqual(readWholeLogbook(device.database));
  });

  it('is recorded as incomplete after a failure', async () => {
    jest.spyOn(device.remote, 'deleteBackup').mockRejectedValue(new Error('Connection reset'));

    await expect(deleteBackupFrom(device)).rejects.toThrow('Connection reset');
    expect(device.database.getValue(backupOffReasonValue).get()).toBe('deletionIncomplete');
  });
});

describe('with a MediaStore', () => {
  let modes;

  function getPhotos() {
    return device.database.getCollection(flightPhotoCollection);
  }

  beforeEach(async () => {
    modes = new FakeModes();
    await device.files.write('photos/photo.jpg', 'image');
    device.mediaStore = createFakeMediaStore({ modes }, () =>
      device.files.readBytes('photos/photo.jpg'),
    );
  });

  it('gives a second device the photo file', async () => {
    await device.syncLogbook();
    const secondDevice = await createSyncedDevice(device.remote);
    secondDevice.mediaStore = device.mediaStore;

    await secondDevice.syncLogbook();

    expect(await secondDevice.files.readText('photos/photo.jpg')).toBe('image');
  });

  it('removes the upload of a deleted photo', async () => {
    await device.syncLogbook();
    const { remoteUrl } = getPhotos().get('photo');
    getPhotos().remove('photo');

    await device.syncLogbook();

    await expect(device.mediaStore.get(remoteUrl)).rejects.toThrow('No file exists');
  });

  it('removes the uploads with the cloud backup', async () => {
    await device.syncLogbook();
    const { remoteUrl } = getPhotos().get('photo');

    await deleteBackupFrom(device);

    await expect(device.mediaStore.get(remoteUrl)).rejects.toThrow('No file exists');
  });

  it('backs up the records although the store refuses', async () => {
    modes.setMode('mediaStore', 'denied');
    device.flights.update('flight', { remarks: 'edited' });

    await expect(device.syncLogbook()).rejects.toThrow('denied');
    expect(countPendingEntries(device.database)).toBe(0);
  });
});
