import type { FileStore } from '../platform/file-store';
import type { Collection } from './collection';
import type { StoredRecord } from './record.schema';

/** Removes the record first, so that a failed write never leaves it without its files. */
export async function removeRecordWithFiles<T extends StoredRecord>(
  collection: Collection<T>,
  files: FileStore,
  record: T,
): Promise<void> {
  collection.remove(record.id);
  for (const path of collection.definition.listFilePaths(record)) await files.remove(path);
}
