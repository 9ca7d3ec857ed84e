import type { Database } from '../../storage/database';
import { useCollectionsRevision, useDatabase } from '../../storage/useDatabase';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { countPendingEntries } from './pending-entries';

/** Counting visits every record, so all mounted callers share one count per revision. */
const countCache = new WeakMap<Database, { revision: number; count: number }>();

function getPendingCount(database: Database, revision: number): number {
  const cached = countCache.get(database);
  if (cached?.revision === revision) return cached.count;
  const count = countPendingEntries(database);
  countCache.set(database, { revision, count });
  return count;
}

/** Loads no collection while backup is off. */
export function usePendingCount(isBackupOn: boolean): number {
  const database = useDatabase();
  const revision = useCollectionsRevision(isBackupOn ? RECORD_COLLECTIONS : []);
  return isBackupOn ? getPendingCount(database, revision) : 0;
}
