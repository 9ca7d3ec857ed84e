import type { MediaStore } from '@hoverbook/core/media-store';
import type { Database } from '../../storage/database';
import { isTombstone } from '../../storage/record.schema';
import { type FlightPhoto, flightPhotoCollection } from '../flights/flight-photo.schema';
import { uploadedPhotoUrlsValue } from './cloud-backup.schema';
import { findDeviceOnlyRecords } from './pending-entries';
import type { SyncRun } from './sync-run';

async function transferPhoto(
  run: SyncRun,
  mediaStore: MediaStore,
  photo: FlightPhoto,
): Promise<void> {
  const { files } = run.dependencies;
  const photos = run.database.getCollection(flightPhotoCollection);
  const uploadedUrls = run.database.getValue(uploadedPhotoUrlsValue);
  const hasFile = files.exists(photo.localUri);

  if (hasFile && photo.remoteUrl === null) {
    const remoteUrl = await run.awaitWhileActive(mediaStore.put(files.getUri(photo.localUri)));
    uploadedUrls.set({ ...uploadedUrls.get(), [photo.id]: remoteUrl });
    if (photos.get(photo.id)) photos.update(photo.id, { remoteUrl });
  } else if (!hasFile && photo.remoteUrl !== null) {
    const bytes = await run.awaitWhileActive(mediaStore.get(photo.remoteUrl));
    if (photos.get(photo.id)) await files.write(photo.localUri, bytes);
  }
}

async function removeDeletedUploads(run: SyncRun, mediaStore: MediaStore): Promise<void> {
  const photos = run.database.getCollection(flightPhotoCollection);
  const uploadedUrls = run.database.getValue(uploadedPhotoUrlsValue);
  for (const { id } of photos.listEntries().filter(isTombstone)) {
    const url = uploadedUrls.get()[id];
    if (url === undefined) continue;
    await run.awaitWhileActive(mediaStore.remove(url));
    const remainingEntries = Object.entries(uploadedUrls.get()).filter(
      ([photoId]) => photoId !== id,
    );
    uploadedUrls.set(Object.fromEntries(remainingEntries));
  }
}

/** Attempts every transfer and resolves to the errors of those that failed. */
export async function transferPhotos(run: SyncRun, mediaStore: MediaStore): Promise<unknown[]> {
  const deviceOnlyRecords = findDeviceOnlyRecords(run.database);
  const errors: unknown[] = [];
  const collectError = (error: unknown): void => void errors.push(error);
  for (const photo of run.database.getCollection(flightPhotoCollection).list()) {
    if (deviceOnlyRecords.has(photo)) continue;
    await run.awaitWhileActive(transferPhoto(run, mediaStore, photo).catch(collectError));
  }
  await run.awaitWhileActive(removeDeletedUploads(run, mediaStore).catch(collectError));
  return errors;
}

export async function removeUploadedPhotos(
  database: Database,
  mediaStore: MediaStore,
): Promise<void> {
  const photos = database.getCollection(flightPhotoCollection);
  for (const { id, remoteUrl } of photos.list()) {
    if (remoteUrl === null) continue;
    await mediaStore.remove(remoteUrl);
    if (photos.get(id)) photos.update(id, { remoteUrl: null });
  }
}
