import { buildFlightPhoto } from '../../../test/builders';
import { TestDevice } from '../../../test/test-device';
import { readWholeLogbook, seedWholeLogbook } from '../../../test/whole-logbook';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { deleteFlight } from './flight-deletion.service';

const INDEPENDENT_COLLECTION_NAMES = [
  'pilotProfiles',
  'drones',
  'savedSites',
  'checklistTemplates',
  'riskAssessments',
  'agroReports',
];

let device;

function listRemainingCollectionNames() {
  return Object.keys(readWholeLogbook(device.database)).map((key) => key.split('/')[0]);
}

beforeEach(() => {
  device = new TestDevice();
  seedWholeLogbook(device.database);
});

it('keeps only the records that are independent of the flight', async () => {
  await deleteFlight(device.database, device.files, 'flight');

  expect(listRemainingCollectionNames()).toEqual(INDEPENDENT_COLLECTION_NAMES);
});

it.each(['photos/photo.jpg', 'logs/log.bin'])('deletes the file %s', async (path) => {
  await device.files.write(path, 'content');

  await deleteFlight(device.database, device.files, 'flight');

  expect(device.files.exists(path)).toBe(false);
});

it('keeps the photo of another flight', async () => {
  const photos = device.database.getCollection(flightPhotoCollection);
  const otherPhoto = photos.save(buildFlightPhoto({ flightId: 'other' }));

  await deleteFlight(device.database, device.files, 'flight');

  expect(photos.list()).toEqual([otherPhoto]);
});

it.each([0, 1, 2, 3])('completes when repeated after a crash at write %d', async (writeCount) => {
  device.storage.records.remainingWriteCount = writeCount;
  await expect(deleteFlight(device.database, device.files, 'flight')).rejects.toThrow('Simulated');
  device.restart();

  await deleteFlight(device.database, device.files, 'flight');

  expect(listRemainingCollectionNames()).toEqual(INDEPENDENT_COLLECTION_NAMES);
});
