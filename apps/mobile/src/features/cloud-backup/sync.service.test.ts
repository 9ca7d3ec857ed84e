import { BackupRejectedError } from '@hoverbook/core/cloud-backup';
import { DAY_MS } from '@hoverbook/core/time';
import { createMemoryBackup } from '../../../dev/fakeCloudBackup';
import { buildFlight, buildFlightPhoto, buildRunningFlight } from '../../../test/builders';
import { buildRun } from '../../../test/checklist-builders';
import { createSyncedDevice } from '../../../test/test-device';
import { readWholeLogbook, seedWholeLogbook } from '../../../test/whole-logbook';
import { checklistRunCollection } from '../checklists/checklist.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { flightCollection } from '../flights/flight.schema';
import { restoreRecords } from '../record-catalog/restore.service';
import { syncStateValue } from './cloud-backup.schema';
import { toBackupDocument } from './merge.rules';
import { countPendingEntries } from './pending-entries';

let remote;
let first;
let second;

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncLogbook();
}

function editRemarks(device, remarks, delayMs = 1000) {
  device.nowMs += delayMs;
  device.flights.update('flight', { remarks });
}

/** Calls `beforeWrite` with the documents of each batch that the first device uploads. */
function interceptWrites(beforeWrite) {
  first.remote = {
    ...remote,
    async writeBatch(name, documents) {
      await beforeWrite(documents);
      return remote.writeBatch(name, documents);
    },
  };
}

beforeEach(async () => {
  remote = createMemoryBackup();
  first = await createSyncedDevice(remote);
  seedWholeLogbook(first.database);
  await first.syncLogbook();
  second = await createSyncedDevice(remote);
});

it('gives a second device a record of every collection', () => {
  expect(readWholeLogbook(second.database)).toEqual(readWholeLogbook(first.database));
});

it('keeps a flight in progress and its attachments on the device', async () => {
  const attachment = { flightId: 'running' };
  first.flights.save(buildRunningFlight({ id: 'running' }));
  first.database.getCollection(flightPhotoCollection).save(buildFlightPhoto(attachment));
  first.database.getCollection(checklistRunCollection).save(buildRun(attachment));
  const writeSpy = jest.spyOn(remote, 'writeBatch');

  await first.syncLogbook();

  expect(writeSpy).not.toHaveBeenCalled();
});

describe('a sync with no change', () => {
  it('writes nothing', async () => {
    const writeSpy = jest.spyOn(remote, 'writeBatch');

    await syncInOrder(first, second);

    expect(writeSpy).not.toHaveBeenCalled();
  });

  it('reads one empty page per collection', async () => {
    const readSpy = jest.spyOn(remote, 'readPage');

    await first.syncLogbook();

    const pages = await Promise.all(readSpy.mock.results.map((result) => result.value));
    expect(pages.map((page) => page.documents.length)).toEqual(Array(10).fill(0));
  });
});

describe('conflicts', () => {
  it('keeps the later edit when the earlier one is uploaded last', async () => {
    editRemarks(first, 'earlier', 1000);
    editRemarks(second, 'later', 2000);

    await syncInOrder(second, first);

    expect(first.flights.get('flight').remarks).toBe('later');
  });

  it('keeps a live record over a tombstone with the same updatedAt', async () => {
    first.flights.remove('flight');
    editRemarks(second, 'kept', 0);

    await syncInOrder(first, second, first);

    expect(first.flights.get('flight').remarks).toBe('kept');
  });

  it('delivers a record from a device whose clock is a year behind', async () => {
    second.nowMs -= 365 * DAY_MS;
    second.flights.save(buildFlight({ id: 'late' }));

    await syncInOrder(second, first);

    expect(first.flights.get('late')).toBeDefined();
  });

  it('does not count a write that another device made stale as rejected', async () => {
    editRemarks(first, 'earlier', 1000);
    editRemarks(second, 'later', 2000);
    interceptWrites(() => second.syncLogbook());

    expect(await first.syncLogbook()).toEqual({ rejectedCount: 0 });
  });
});

it('keeps an edit that is made during its upload pending', async () => {
  editRemarks(first, 'uploaded');
  interceptWrites(() => editRemarks(first, 'edited during the upload'));

  await first.syncLogbook();

  expect(countPendingEntries(first.database)).toBe(1);
});

it('uploads the other records of a batch that contains a rejected one', async () => {
  first.flights.putEntries([buildFlight({ id: 'rejected' }), buildFlight({ id: 'accepted' })]);
  interceptWrites((documents) => {
    if (documents.some(({ id }) => id === 'rejected')) throw new BackupRejectedError();
  });

  const result = await first.syncLogbook();
  await second.syncLogbook();

  expect(result).toEqual({ rejectedCount: 1 });
  expect(second.flights.get('accepted')).toBeDefined();
});

it('deletes the file of a photo that another device removed', async () => {
  await first.files.write('photos/photo.jpg', 'image');
  second.database.getCollection(flightPhotoCollection).remove('photo');

  await syncInOrder(second, first);

  expect(first.files.exists('photos/photo.jpg')).toBe(false);
});

it('resumes a first backup of 10,000 flights without uploading a flight twice', async () => {
  first.flights.putEntries(Array.from({ length: 10_000 }, () => buildFlight()));
  const batchSizes = [];
  let attemptCount = 0;
  interceptWrites((documents) => {
    attemptCount += 1;
    if (attemptCount === 20) throw new Error('Connection reset');
    batchSizes.push(documents.length);
  });

  await expect(first.syncLogbook()).rejects.toThrow('Connection reset');
  first.restart();
  await syncInOrder(first, second);

  expect(batchSizes).toEqual(Array(50).fill(200));
  expect(second.flights.list()).toHaveLength(10_001);
});

describe('a document with a newer schemaVersion', () => {
  beforeEach(() => {
    const record = {
      ...first.flights.get('flight'),
      schemaVersion: 2,
      updatedAt: '2027-02-02T00:00:00.000Z',
      landingCount: 3,
    };
    return remote.writeBatch('flights', [toBackupDocument(record, 0)]);
  });

  it('is not overwritten by a later edit', async () => {
    editRemarks(first, 'from the older release');

    await first.syncLogbook();

    const { documents } = await remote.readPage('flights', null);
    expect(documents).toMatchObject([{ fields: { landingCount: 3 } }]);
  });

  it('is recorded as skipped', async () => {
    await first.syncLogbook();

    const { pullStateByCollection } = first.database.getValue(syncStateValue).get();
    expect(pullStateByCollection.flights.skippedIds).toEqual(['flight']);
  });
});

it('pulls a collection from the start after its schemaVersion changes', async () => {
  const storedState = first.database.getValue(syncStateValue);
  const flights = { ...storedState.get().pullStateByCollection.flights, schemaVersion: 0 };
  storedState.set({ ...storedState.get(), pullStateByCollection: { flights } });
  const readSpy = jest.spyOn(remote, 'readPage');

  await first.syncLogbook();

  expect(readSpy).toHaveBeenCalledWith('flights', null);
});

describe('a record restored from a backup file', () => {
  const backedUpFlight = buildFlight({ id: 'flight', remarks: 'from the file' });

  function restoreFlight(device) {
    restoreRecords(device.database, flightCollection, [backedUpFlight], device.nowMs);
  }

  it('returns on every device after a synced deletion', async () => {
    first.flights.remove('flight');
    await syncInOrder(first, second);

    restoreFlight(first);
    await syncInOrder(first, second);

    expect(second.flights.get('flight').remarks).toBe('from the file');
  });

  it('outlives a remote tombstone from a clock that is ahead', async () => {
    second.nowMs += DAY_MS;
    second.flights.remove('flight');
    await second.syncLogbook();
    first.database.clearArea('records');

    restoreFlight(first);
    await first.syncLogbook();

    expect(first.flights.get('flight').remarks).toBe('from the file');
  });

  it('outlives an earlier tombstone that is uploaded after the restore', async () => {
    second.flights.remove('flight');
    first.nowMs += DAY_MS;
    first.database.clearArea('records');
    restoreFlight(first);

    await syncInOrder(first, second, first);

    expect(first.flights.get('flight')).toBeDefined();
  });

  it('yields to an edit that is newer than the file and older than the deletion', async () => {
    editRemarks(second, 'newer edit', 1000);
    first.nowMs += DAY_MS;
    first.flights.remove('flight');
    restoreFlight(first);

    await syncInOrder(first, second, first);

    expect(first.flights.get('flight').remarks).toBe('newer edit');
  });

  it('can be deleted again on another device', async () => {
    first.flights.remove('flight');
    restoreFlight(first);
    await syncInOrder(first, second);
    second.nowMs += DAY_MS;
    second.flights.remove('flight');

    await syncInOrder(second, first);

    expect(first.flights.get('flight')).toBeUndefined();
  });
});

describe('a record that is corrupt on the device', () => {
  it('is repaired from its cloud copy', async () => {
    first.storage.records.set('flights/flight', '{');
    first.restart();

    await first.syncLogbook();

    expect(first.flights.get('flight')).toEqual(second.flights.get('flight'));
  });

  it('restarts the pull only once if it has no cloud copy', async () => {
    first.storage.records.set('flights/local', '{');
    first.restart();
    await first.syncLogbook();
    const readSpy = jest.spyOn(remote, 'readPage');

    await first.syncLogbook();

    expect(readSpy).not.toHaveBeenCalledWith('flights', null);
  });
});
