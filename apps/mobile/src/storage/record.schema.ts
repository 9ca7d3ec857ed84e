import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';

/** Spread into every record schema. The collection sets all but `id`. */
export const recordFields = {
  id: z.string().min(1),
  schemaVersion: z.int(),
  updatedAt: isoInstantSchema,
  /** The time of the last edit, if a restore has raised `updatedAt` above it. */
  editedAt: isoInstantSchema.optional(),
  /** The `updatedAt` of the last version that was in the cloud backup. It stays on the device. */
  syncedAt: isoInstantSchema.optional(),
};

export const recordHeaderSchema = z.object(recordFields);
export const tombstoneSchema = z.object({ ...recordFields, deleted: z.literal(true) });

export type StoredRecord = z.infer<typeof recordHeaderSchema>;
/** Marks a deleted record, so that the deletion can be replicated. */
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Entry<T extends StoredRecord = StoredRecord> = T | Tombstone;

type DistributiveOmit<T, Key extends PropertyKey> = T extends unknown ? Omit<T, Key> : never;
export type RecordInput<T> = RecordContent<T> & { id: string };
export type RecordContent<T> = DistributiveOmit<T, keyof StoredRecord>;

export function isTombstone(entry: Entry): entry is Tombstone {
  return 'deleted' in entry;
}
