import { toIsoInstant } from '@hoverbook/core/time';
import type { CollectionDefinition } from '../../storage/collection-definition';
import type { Database } from '../../storage/database';
import { isTombstone, type StoredRecord } from '../../storage/record.schema';
import { restoreHistoryValue } from './restore-history.schema';
import { isEditedAfter, supersedeEntry } from './restored-record.rules';

/**
 * Returns the records of a backup that are absent, deleted, invalid or older on this device, in the
 * form in which `restoreRecords` stores them. It writes nothing.
 */
export function selectRecordsToRestore(
  database: Database,
  definition: CollectionDefinition,
  backupRecords: readonly StoredRecord[],
): StoredRecord[] {
  const collection = database.getCollection(definition);
  return backupRecords.flatMap((backupRecord) => {
    if (collection.hasNewerSchema(backupRecord.id)) return [];
    const localEntry = collection.getEntry(backupRecord.id);
    const record = { ...backupRecord, syncedAt: localEntry?.syncedAt };
    if (!localEntry) return [record];
    const isReplaced = isTombstone(localEntry) || isEditedAfter(record, localEntry);
    return isReplaced ? [supersedeEntry(record, localEntry)] : [];
  });
}

/** Merges `backupRecords` into the collection and returns the number of records written. */
export function restoreRecords(
  database: Database,
  definition: CollectionDefinition,
  backupRecords: readonly StoredRecord[],
  nowMs: number,
): number {
  const records = selectRecordsToRestore(database, definition, backupRecords);
  if (records.length === 0) return 0;

  // The history is written first, so that no restored record is ever unprotected.
  const history = database.getValue(restoreHistoryValue);
  const restore = {
    collectionName: definition.name,
    recordIds: records.map((record) => record.id),
    restoredAt: toIsoInstant(nowMs),
    isPulled: false,
  };
  history.set([...history.get(), restore]);
  database.getCollection(definition).putEntries(records);
  return records.length;
}
