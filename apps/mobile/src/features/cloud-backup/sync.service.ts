import { toIsoInstant } from '@hoverbook/core/time';
import type { Database } from '../../storage/database';
import type { Entry } from '../../storage/record.schema';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { listPendingEntries } from './pending-entries';
import { transferPhotos } from './photo-transfer.service';
import { pullCollection } from './pull.service';
import { pushEntries, verifyGeneration } from './push.service';
import { type BackupDependencies, SyncRun } from './sync-run';

export interface SyncResult {
  /** Entries that the rules rejected and that no newer remote version has replaced. */
  rejectedCount: number;
}

async function pullRecords(run: SyncRun): Promise<void> {
  for (const definition of RECORD_COLLECTIONS) await pullCollection(run, definition);
}

async function pushRecords(run: SyncRun): Promise<SyncResult> {
  const pendingGroups = listPendingEntries(run.database).filter(
    ({ entries }) => entries.length > 0,
  );
  let rejectedCount = 0;
  for (const group of pendingGroups) {
    const rejectedEntries = await pushEntries(run, group);
    // This moves the cursor past the upload, and fetches the version that made a write stale.
    await pullCollection(run, group.definition);
    const collection = run.database.getCollection(group.definition);
    const isUnchanged = (entry: Entry): boolean => collection.getEntry(entry.id) === entry;
    rejectedCount += rejectedEntries.filter(isUnchanged).length;
  }
  return { rejectedCount };
}

/** Pulls, then pushes. It can fail at any step, and the next call continues from stored state. */
export async function syncLogbook(
  database: Database,
  dependencies: BackupDependencies,
  signal?: AbortSignal,
): Promise<SyncResult> {
  const run = new SyncRun(database, dependencies, signal);
  await verifyGeneration(run);
  await pullRecords(run);
  let result = await pushRecords(run);

  // Records go first, so that a slow media store never delays them.
  if (dependencies.mediaStore) {
    const transferErrors = await transferPhotos(run, dependencies.mediaStore);
    result = await pushRecords(run);
    if (transferErrors.length > 0) throw transferErrors[0];
  }

  run.updateState({ lastBackupAt: toIsoInstant(dependencies.getNowMs()) });
  return result;
}
