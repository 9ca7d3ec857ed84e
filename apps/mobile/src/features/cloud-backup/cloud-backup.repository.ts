import {
  BackupRejectedError,
  type CloudBackupService,
  type RemoteBackup,
} from '@hoverbook/core/cloud-backup';
import { z } from 'zod';
import type { NetworkStatus } from '../../platform/network-status';
import type { FirebaseConnection } from '../auth/firebase-connection';
import { runCampusRequest } from '../auth/firebase-request';
import type { RequestRunner } from './backup-documents';

/** `invalid-argument` is Firestore's code for a document that it cannot store. */
const rejectionSchema = z.object({
  cause: z.object({ code: z.enum(['permission-denied', 'invalid-argument']) }),
});

interface CloudBackupRepositoryOptions {
  firebase: FirebaseConnection;
  network: NetworkStatus;
}

export function createCloudBackupRepository({
  firebase,
  network,
}: CloudBackupRepositoryOptions): CloudBackupService {
  const runRequest: RequestRunner = async (sendRequest) => {
    try {
      return await runCampusRequest(network, sendRequest);
    } catch (error) {
      const code = rejectionSchema.safeParse(error).data?.cause.code;
      throw code
        ? new BackupRejectedError(`Firestore rejected the request with code "${code}"`)
        : error;
    }
  };

  async function loadBackup(userId: string): Promise<RemoteBackup> {
    const clients = await runRequest(() => firebase.getSignedInClients());
    const { createFirestoreBackup } = await import('./backup-documents');
    return createFirestoreBackup(clients, userId, runRequest);
  }

  return {
    openBackup: (userId) => ({
      readGeneration: async () => (await loadBackup(userId)).readGeneration(),
      readPage: async (name, cursor) => (await loadBackup(userId)).readPage(name, cursor),
      writeBatch: async (name, documents) => (await loadBackup(userId)).writeBatch(name, documents),
      deleteBackup: async (names) => (await loadBackup(userId)).deleteBackup(names),
    }),
  };
}
