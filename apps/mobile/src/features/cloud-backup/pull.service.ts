import { BACKUP_BATCH_SIZE, type BackupDocument } from '@hoverbook/core/cloud-backup';
import type { CollectionDefinition } from '../../storage/collection-definition';
import type { Database } from '../../storage/database';
import { type Entry, isTombstone } from '../../storage/record.schema';
import { restoreHistoryValue } from '../record-catalog/restore-history.schema';
import type { PullState } from './cloud-backup.schema';
import { mergeEntry, toEntryJson } from './merge.rules';
import type { SyncRun } from './sync-run';

function listUnreadableIds(run: SyncRun, definition: CollectionDefinition): string[] {
  const unreadableRecords = run.database.getCollection(definition).listUnreadable();
  return unreadableRecords.map(({ id }) => id);
}

/** A record that has become unreadable restarts the pull, so that its cloud copy repairs it. */
function getPullState(run: SyncRun, definition: CollectionDefinition): PullState {
  const { name, schemaVersion } = definition;
  const pullState = run.getState().pullStateByCollection[name];
  const unreadableIds = listUnreadableIds(run, definition);
  const canResume =
    pullState?.schemaVersion === schemaVersion &&
    unreadableIds.every((id) => pullState.unreadableIds.includes(id));
  return canResume ? pullState : { cursor: null, schemaVersion, skippedIds: [], unreadableIds };
}

/** Until the first pull after a restore, any remote version counts as earlier: clocks can differ. */
function createRestoreCheck(database: Database, collectionName: string): (entry: Entry) => boolean {
  const restores = database
    .getValue(restoreHistoryValue)
    .get()
    .filter((restore) => restore.collectionName === collectionName)
    .map((restore) => ({ ...restore, recordIds: new Set(restore.recordIds) }));
  return (entry) =>
    restores.some(
      ({ recordIds, isPulled, restoredAt }) =>
        recordIds.has(entry.id) && (!isPulled || entry.updatedAt <= restoredAt),
    );
}

function markRestoresPulled(database: Database, collectionName: string): void {
  const history = database.getValue(restoreHistoryValue);
  const restores = history.get();
  if (!restores.some((restore) => restore.collectionName === collectionName && !restore.isPulled))
    return;
  history.set(
    restores.map((restore) =>
      restore.collectionName === collectionName ? { ...restore, isPulled: true } : restore,
    ),
  );
}

interface MergeResult {
  skippedIds: string[];
  obsoleteFilePaths: string[];
}

/** Synchronous, so that no local edit can happen between a comparison and its write. */
function mergeDocuments(
  run: SyncRun,
  definition: CollectionDefinition,
  documents: BackupDocument[],
): MergeResult {
  const collection = run.database.getCollection(definition);
  const isRestoredAfter = createRestoreCheck(run.database, definition.name);
  const skippedIds = new Set(getPullState(run, definition).skippedIds);
  const mergedEntries: Entry[] = [];

  for (const remoteDocument of documents) {
    if (remoteDocument.generation !== run.getState().generation) continue;
    const result = definition.parseEntry(toEntryJson(remoteDocument));
    if (result.status !== 'valid' || collection.hasNewerSchema(remoteDocument.id)) {
      skippedIds.add(remoteDocument.id);
      continue;
    }
    skippedIds.delete(remoteDocument.id);
    const mergedEntry = mergeEntry({
      localEntry: collection.getEntry(remoteDocument.id),
      remoteEntry: result.entry,
      remoteDocument,
      isRestoredLater: isRestoredAfter(result.entry),
    });
    if (mergedEntry) mergedEntries.push(mergedEntry);
  }

  const obsoleteFilePaths = mergedEntries.filter(isTombstone).flatMap(({ id }) => {
    const deletedRecord = collection.get(id);
    return deletedRecord ? definition.listFilePaths(deletedRecord) : [];
  });
  collection.putEntries(mergedEntries);
  return { skippedIds: [...skippedIds], obsoleteFilePaths };
}

/** Stores the cursor after each page's records, so an interrupted pull repeats at most one page. */
export async function pullCollection(
  run: SyncRun,
  definition: CollectionDefinition,
): Promise<void> {
  const { name, schemaVersion } = definition;
  let hasNextPage = true;
  while (hasNextPage) {
    const { documents, cursor } = await run.awaitWhileActive(
      run.remote.readPage(name, getPullState(run, definition).cursor),
    );
    hasNextPage = documents.length === BACKUP_BATCH_SIZE;
    if (cursor === null) break;

    const { skippedIds, obsoleteFilePaths } = mergeDocuments(run, definition, documents);
    const unreadableIds = listUnreadableIds(run, definition);
    run.updateState({
      pullStateByCollection: {
        ...run.getState().pullStateByCollection,
        [name]: { cursor, schemaVersion, skippedIds, unreadableIds },
      },
    });
    for (const path of obsoleteFilePaths)
      await run.awaitWhileActive(run.dependencies.files.remove(path));
  }
  markRestoresPulled(run.database, name);
}
