import { toIsoInstant } from '@hoverbook/core/time';
import type { AppDependencies } from '../../platform/app-dependencies';
import type { Database } from '../../storage/database';
import { flightPhotoCollection } from './flight-photo.schema';

const MAX_PHOTO_EDGE_PX = 2048;

type PhotoDependencies = Pick<AppDependencies, 'files' | 'imageScaler' | 'createId' | 'getNowMs'>;

/** Stores the file before the record, so that a record never refers to a file that was not written. */
export async function addFlightPhoto(
  database: Database,
  { files, imageScaler, createId, getNowMs }: PhotoDependencies,
  flightId: string,
  sourceUri: string,
): Promise<void> {
  const id = createId();
  const localUri = `photos/${id}.jpg`;
  await files.importFile(await imageScaler.downscaleToFile(sourceUri, MAX_PHOTO_EDGE_PX), localUri);
  try {
    database
      .getCollection(flightPhotoCollection)
      .save({ id, flightId, localUri, remoteUrl: null, takenAt: toIsoInstant(getNowMs()) });
  } catch (error) {
    await files.remove(localUri);
    throw error;
  }
}
