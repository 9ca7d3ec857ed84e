import { str as calculateCrc32 } from 'crc-32';
import type { Database } from '../../storage/database';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';

/** Changes when a record is added, edited or deleted, whatever the clock or the record order. */
export function calculateLogbookChecksum(database: Database): number {
  return RECORD_COLLECTIONS.flatMap((definition) =>
    database.getCollection(definition).list(),
  ).reduce((sum, record) => sum + calculateCrc32(record.id + record.updatedAt), 0);
}
