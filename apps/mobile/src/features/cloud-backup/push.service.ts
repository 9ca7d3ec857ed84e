import { BACKUP_BATCH_SIZE, BackupRejectedError } from '@hoverbook/core/cloud-backup';
import type { Collection } from '../../storage/collection';
import type { Entry } from '../../storage/record.schema';
import { backupOffReasonValue, syncStateValue } from './cloud-backup.schema';
import { toBackupDocument } from './merge.rules';
import type { PendingEntries } from './pending-entries';
import type { SyncRun } from './sync-run';

/** Turns backup off and rejects if another device has deleted the cloud backup. */
export async function verifyGeneration(run: SyncRun): Promise<void> {
  const remoteGeneration = await run.awaitWhileActive(run.remote.readGeneration());
  const { generation } = run.getState();
  if (remoteGeneration === generation) return;
  run.database.getValue(backupOffReasonValue).set('deletedElsewhere');
  run.database.getValue(syncStateValue).reset();
  throw new BackupRejectedError(`The remote generation (${remoteGeneration}) is not ${generation}`);
}

/** Resolves to `false` if the rules reject the batch. */
async function uploadBatch(
  run: SyncRun,
  collection: Collection,
  entries: Entry[],
): Promise<boolean> {
  const { generation } = run.getState();
  const documents = entries.map((entry) => toBackupDocument(entry, generation));
  try {
    await run.awaitWhileActive(run.remote.writeBatch(collection.definition.name, documents));
  } catch (error) {
    if (error instanceof BackupRejectedError) return false;
    throw error;
  }
  // An entry that was edited during the upload has a later `updatedAt`, so it stays pending.
  collection.putEntries(
    entries.map((entry) => ({
      ...(collection.getEntry(entry.id) ?? entry),
      syncedAt: entry.updatedAt,
    })),
  );
  return true;
}

/** Resolves to the entries that the rules rejected. They do not prevent the others' upload. */
export async function pushEntries(
  run: SyncRun,
  { definition, entries }: PendingEntries,
): Promise<Entry[]> {
  const collection = run.database.getCollection(definition);
  const rejectedEntries: Entry[] = [];
  for (let startIndex = 0; startIndex < entries.length; startIndex += BACKUP_BATCH_SIZE) {
    const batch = entries.slice(startIndex, startIndex + BACKUP_BATCH_SIZE);
    if (await uploadBatch(run, collection, batch)) continue;

    await verifyGeneration(run);
    for (const entry of batch) {
      if (!(await uploadBatch(run, collection, [entry]))) rejectedEntries.push(entry);
    }
  }
  return rejectedEntries;
}
