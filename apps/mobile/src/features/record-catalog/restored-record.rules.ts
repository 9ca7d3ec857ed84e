import { toIsoInstant } from '@hoverbook/core/time';
import type { Entry, StoredRecord } from '../../storage/record.schema';

function getEditedAt(record: StoredRecord): string {
  return record.editedAt ?? record.updatedAt;
}

export function isEditedAfter(record: StoredRecord, otherRecord: StoredRecord): boolean {
  return getEditedAt(record) > getEditedAt(otherRecord);
}

/**
 * Returns `record` with an `updatedAt` that wins against `entry` under last-write-wins. `editedAt`
 * keeps the original time, so that a later edit from another device can still be recognized.
 */
export function supersedeEntry(record: StoredRecord, entry: Entry): StoredRecord {
  if (record.updatedAt > entry.updatedAt) return record;
  const updatedAt = toIsoInstant(Date.parse(entry.updatedAt) + 1);
  return { ...record, updatedAt, editedAt: getEditedAt(record) };
}
