import { type BackupDocument, isNewerVersion } from '@hoverbook/core/cloud-backup';
import { str as calculateCrc32 } from 'crc-32';
import stringifySorted from 'fast-json-stable-stringify';
import { type Entry, isTombstone } from '../../storage/record.schema';
import { isEditedAfter, supersedeEntry } from '../record-catalog/restored-record.rules';

const TOMBSTONE_CHECKSUM = -1;

export function isPending(entry: Entry): boolean {
  return entry.syncedAt !== entry.updatedAt;
}

export function toBackupDocument(entry: Entry, generation: number): BackupDocument {
  const { id, schemaVersion, updatedAt, ...content } = entry;
  const header = { id, generation, schemaVersion, updatedAt };
  if (isTombstone(entry)) return { ...header, checksum: TOMBSTONE_CHECKSUM, fields: null };
  // Serializing drops `undefined` values, which Firestore rejects.
  const json = stringifySorted({ ...content, syncedAt: undefined });
  return { ...header, checksum: calculateCrc32(json) >>> 0, fields: JSON.parse(json) };
}

/** Returns the unvalidated entry that `document` describes, marked as synced. */
export function toEntryJson({ id, schemaVersion, updatedAt, fields }: BackupDocument): unknown {
  return { ...(fields ?? { deleted: true }), id, schemaVersion, updatedAt, syncedAt: updatedAt };
}

interface MergeInput {
  localEntry: Entry | undefined;
  remoteEntry: Entry;
  remoteDocument: BackupDocument;
  /** Whether the local record was restored from a file after the remote version was written. */
  isRestoredLater: boolean;
}

/**
 * Returns the entry to store, or `null` to keep the local one. The last write wins, with two
 * exceptions for a restored record: it outlives an earlier deletion and yields to a later edit.
 */
export function mergeEntry({
  localEntry,
  remoteEntry,
  remoteDocument,
  isRestoredLater,
}: MergeInput): Entry | null {
  if (!localEntry) return remoteEntry;
  const localDocument = toBackupDocument(localEntry, remoteDocument.generation);
  const areBothLive = !isTombstone(localEntry) && !isTombstone(remoteEntry);

  if (isNewerVersion(localDocument, remoteDocument)) {
    const keepsRemoteContent = areBothLive && isEditedAfter(remoteEntry, localEntry);
    return keepsRemoteContent ? supersedeEntry(remoteEntry, localEntry) : null;
  }
  if (isNewerVersion(remoteDocument, localDocument)) {
    const keepsLocalContent = areBothLive
      ? isEditedAfter(localEntry, remoteEntry)
      : !isTombstone(localEntry) && isRestoredLater;
    return keepsLocalContent ? supersedeEntry(localEntry, remoteEntry) : remoteEntry;
  }
  return isPending(localEntry) ? remoteEntry : null;
}
