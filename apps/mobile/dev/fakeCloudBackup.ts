import { CampusError } from '@hoverbook/core/campus-error';
import {
  BACKUP_BATCH_SIZE,
  type BackupDocument,
  BackupRejectedError,
  type CloudBackupService,
  isNewerVersion,
  type RemoteBackup,
} from '@hoverbook/core/cloud-backup';
import { type FakeEnvironment, FakeModeError } from './fake-modes';

interface StoredDocument {
  document: BackupDocument;
  /** Stands in for the server's write time. */
  sequenceNumber: number;
}

/** Applies the version and generation checks of the Firestore rules, but not their field checks. */
export function createMemoryBackup(): RemoteBackup {
  const collectionByName = new Map<string, Map<string, StoredDocument>>();
  let generation = 0;
  let sequenceNumber = 0;

  function getCollection(name: string): Map<string, StoredDocument> {
    const collection = collectionByName.get(name) ?? new Map();
    collectionByName.set(name, collection);
    return collection;
  }

  function isAllowed(document: BackupDocument, previous: BackupDocument | undefined): boolean {
    if (document.generation !== generation) return false;
    if (!previous) return true;
    return document.schemaVersion >= previous.schemaVersion && !isNewerVersion(previous, document);
  }

  return {
    readGeneration: async () => generation,

    async readPage(collectionName, cursor) {
      const page = [...getCollection(collectionName).values()]
        .filter((stored) => stored.sequenceNumber > (cursor?.seconds ?? 0))
        .slice(0, BACKUP_BATCH_SIZE);
      const last = page.at(-1);
      return {
        documents: page.map((stored) => stored.document),
        cursor: last
          ? { seconds: last.sequenceNumber, nanoseconds: 0, documentId: last.document.id }
          : null,
      };
    },

    async writeBatch(collectionName, documents) {
      const collection = getCollection(collectionName);
      const rejected = documents.find(
        (document) => !isAllowed(document, collection.get(document.id)?.document),
      );
      if (rejected)
        throw new BackupRejectedError(`The write of ${collectionName}/${rejected.id} is stale`);
      for (const document of documents) {
        sequenceNumber += 1;
        collection.delete(document.id); // Keeps the Map in write order.
        collection.set(document.id, { document, sequenceNumber });
      }
    },

    async deleteBackup() {
      generation += 1;
      collectionByName.clear();
    },
  };
}

/** Returns `backup` with every request passed through `intercept`. */
export function interceptRequests(
  backup: RemoteBackup,
  intercept: <T>(sendRequest: () => Promise<T>) => Promise<T>,
): RemoteBackup {
  return {
    readGeneration: () => intercept(() => backup.readGeneration()),
    readPage: (name, cursor) => intercept(() => backup.readPage(name, cursor)),
    writeBatch: (name, documents) => intercept(() => backup.writeBatch(name, documents)),
    deleteBackup: (names) => intercept(() => backup.deleteBackup(names)),
  };
}

/** Keeps each student's backup in memory until the app reloads. */
export function createFakeCloudBackup({
  modes,
}: Pick<FakeEnvironment, 'modes'>): CloudBackupService {
  const backupByUserId = new Map<string, RemoteBackup>();

  async function simulateRequest<T>(sendRequest: () => Promise<T>): Promise<T> {
    try {
      await modes.simulateCall('cloudBackup');
    } catch (error) {
      if (!(error instanceof FakeModeError)) throw error;
      if (error.mode === 'denied') throw new BackupRejectedError(error.message);
      throw new CampusError(error.mode === 'offline' ? 'offline' : 'campus-unavailable');
    }
    return sendRequest();
  }

  return {
    openBackup(userId) {
      const backup = backupByUserId.get(userId) ?? createMemoryBackup();
      backupByUserId.set(userId, backup);
      return interceptRequests(backup, simulateRequest);
    },
  };
}
