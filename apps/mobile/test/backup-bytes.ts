import { createMemoryWriteHandle } from '../dev/memory-file-handles';
import { buildFlightPhoto } from './builders';
import type { TestDevice } from './test-device';
import { flightPhotoCollection } from '../src/features/flights/flight-photo.schema';
import { exportBackup } from '../src/features/backup-file/backup-export.service';

export function ignoreProgress(): void {}

export async function exportBytes(device: TestDevice): Promise<Uint8Array> {
  let bytes = new Uint8Array();
  const output = createMemoryWriteHandle((writtenBytes) => (bytes = writtenBytes));
  await exportBackup(device.database, device, output, ignoreProgress);
  return bytes;
}

/** Resolves to the path of the photo's file. */
export async function addPhoto(device: TestDevice, bytes: Uint8Array): Promise<string> {
  const photo = device.database.getCollection(flightPhotoCollection).save(buildFlightPhoto());
  await device.files.write(photo.localUri, bytes);
  return photo.localUri;
}
