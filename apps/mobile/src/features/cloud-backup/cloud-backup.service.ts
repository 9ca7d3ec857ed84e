import { toIsoInstant } from '@hoverbook/core/time';
import type { Database } from '../../storage/database';
import { runWithSession } from '../auth/session.service';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { backupOffReasonValue, logbookLinkValue, syncStateValue } from './cloud-backup.schema';
import { isPending } from './merge.rules';
import { removeUploadedPhotos } from './photo-transfer.service';
import type { BackupDependencies } from './sync-run';

/** Matches no version, and still shows that the record has been backed up at some time. */
const OUTDATED_SYNCED_AT = toIsoInstant(0);

function markAllPending(database: Database): void {
  for (const definition of RECORD_COLLECTIONS) {
    const collection = database.getCollection(definition);
    const syncedEntries = collection.listEntries().filter((entry) => !isPending(entry));
    collection.putEntries(
      syncedEntries.map((entry) => ({ ...entry, syncedAt: OUTDATED_SYNCED_AT })),
    );
  }
}

/**
 * Links the logbook to `userId`. The first sync then compares every record with the cloud, and
 * uploads what is missing there.
 */
export async function turnBackupOn(
  database: Database,
  dependencies: BackupDependencies,
  userId: string,
): Promise<void> {
  const link = database.getValue(logbookLinkValue);
  const previousLink = link.get();
  if (previousLink && previousLink.userId !== userId) {
    throw new Error(`The logbook is linked to userId ${previousLink.userId}, not to ${userId}`);
  }

  const generation = await runWithSession(database, async () => {
    const remoteGeneration = await dependencies.cloudBackup.openBackup(userId).readGeneration();
    const isBackupDeleted = previousLink !== null && previousLink.generation !== remoteGeneration;
    if (isBackupDeleted && dependencies.mediaStore)
      await removeUploadedPhotos(database, dependencies.mediaStore);
    return remoteGeneration;
  });

  link.set({ userId, generation });
  markAllPending(database);
  database.getValue(backupOffReasonValue).reset();
  database.getValue(syncStateValue).set({
    activationId: dependencies.createId(),
    userId,
    generation,
    pullStateByCollection: {},
    lastBackupAt: null,
  });
}

export function turnBackupOff(database: Database): void {
  database.getValue(syncStateValue).reset();
}

/** Keeps every local record. If it is interrupted, the screen asks the student to repeat it. */
export async function deleteCloudBackup(
  database: Database,
  dependencies: BackupDependencies,
  userId: string,
): Promise<void> {
  const offReason = database.getValue(backupOffReasonValue);
  offReason.set('deletionIncomplete');
  turnBackupOff(database);
  await runWithSession(database, async () => {
    await dependencies.cloudBackup
      .openBackup(userId)
      .deleteBackup(RECORD_COLLECTIONS.map(({ name }) => name));
    const isOwnLogbook = database.getValue(logbookLinkValue).get()?.userId === userId;
    if (isOwnLogbook && dependencies.mediaStore)
      await removeUploadedPhotos(database, dependencies.mediaStore);
  });
  offReason.reset();
}
