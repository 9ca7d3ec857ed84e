import { z } from 'zod';

/** One version of a record or tombstone. Versions are ordered by `updatedAt`, then `checksum`. */
export const backupDocumentSchema = z.object({
  id: z.string(),
  /** A document of an earlier generation belongs to a deleted backup. */
  generation: z.int(),
  schemaVersion: z.int(),
  updatedAt: z.string(),
  /** The CRC-32 of `fields`, or −1 for a tombstone, so that a live record wins a tie. */
  checksum: z.int(),
  /** `null` for a tombstone. */
  fields: z.record(z.string(), z.unknown()).nullable(),
});

/** The position after a document, in the order of (server write time, document id). */
export const pullCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  documentId: z.string(),
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;
export type PullCursor = z.infer<typeof pullCursorSchema>;

export interface BackupPage {
  documents: BackupDocument[];
  /** `null` if `documents` is empty. */
  cursor: PullCursor | null;
}

export const BACKUP_BATCH_SIZE = 200;

/** The security rules rejected the request. Repeating it unchanged does not help. */
export class BackupRejectedError extends Error {}

/** One student's backup. A call that fails for another reason rejects with a `CampusError`. */
export interface RemoteBackup {
  /** Returns 0 before the first deletion. Rejects if the account is not allowed to back up. */
  readGeneration(): Promise<number>;
  /** Returns at most `BACKUP_BATCH_SIZE` documents after `cursor`. */
  readPage(collectionName: string, cursor: PullCursor | null): Promise<BackupPage>;
  /** Writes all of `documents`, or none if one is stale, invalid or of another generation. */
  writeBatch(collectionName: string, documents: readonly BackupDocument[]): Promise<void>;
  /** Increments the generation, then deletes the documents of earlier generations. */
  deleteBackup(collectionNames: readonly string[]): Promise<void>;
}

export interface CloudBackupService {
  openBackup(userId: string): RemoteBackup;
}

export function isNewerVersion(document: BackupDocument, otherDocument: BackupDocument): boolean {
  if (document.updatedAt === otherDocument.updatedAt)
    return document.checksum > otherDocument.checksum;
  return document.updatedAt > otherDocument.updatedAt;
}
