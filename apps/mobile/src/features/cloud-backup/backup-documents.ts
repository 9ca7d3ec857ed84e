import {
  BACKUP_BATCH_SIZE,
  backupDocumentSchema,
  BackupRejectedError,
  type PullCursor,
  type RemoteBackup,
} from '@hoverbook/core/cloud-backup';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { z } from 'zod';
import type { FirebaseClients } from '../auth/firebase-app';

/** Applies the timeout and the error mapping to one Firestore request. */
export type RequestRunner = <T>(sendRequest: () => Promise<T>) => Promise<T>;

function toCursor(snapshot: QueryDocumentSnapshot): PullCursor {
  const { seconds, nanoseconds } = z.instanceof(Timestamp).parse(snapshot.get('writtenAt'));
  return { seconds, nanoseconds, documentId: snapshot.id };
}

export function createFirestoreBackup(
  { auth, firestore }: FirebaseClients,
  userId: string,
  runRequest: RequestRunner,
): RemoteBackup {
  const user = doc(firestore, 'users', userId);
  const state = doc(user, 'backup', 'state');

  async function readGeneration(): Promise<number> {
    // Without the claim, reads succeed and the rules would reject every record one at a time.
    const token = await runRequest(async () => auth.currentUser?.getIdTokenResult());
    if (token?.claims.student !== true) {
      throw new BackupRejectedError('The ID token has no "student" claim');
    }
    const snapshot = await runRequest(() => getDoc(state));
    return z.int().default(0).parse(snapshot.get('generation'));
  }

  async function deleteEarlierDocuments(collectionName: string, generation: number): Promise<void> {
    const earlierDocuments = query(
      collection(user, collectionName),
      where('generation', '<', generation),
      limit(BACKUP_BATCH_SIZE),
    );
    for (;;) {
      const { docs } = await runRequest(() => getDocs(earlierDocuments));
      if (docs.length === 0) return;
      const batch = writeBatch(firestore);
      for (const snapshot of docs) batch.delete(snapshot.ref);
      await runRequest(() => batch.commit());
    }
  }

  return {
    readGeneration,

    async readPage(collectionName, cursor) {
      const firstPage = query(
        collection(user, collectionName),
        orderBy('writtenAt'),
        orderBy(documentId()),
        limit(BACKUP_BATCH_SIZE),
      );
      const page = cursor
        ? query(
            firstPage,
            startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId),
          )
        : firstPage;
      const { docs } = await runRequest(() => getDocs(page));
      const lastSnapshot = docs.at(-1);
      return {
        documents: docs.map((snapshot) =>
          backupDocumentSchema.parse({ ...snapshot.data(), id: snapshot.id }),
        ),
        cursor: lastSnapshot ? toCursor(lastSnapshot) : null,
      };
    },

    writeBatch: (collectionName, documents) =>
      runRequest(async () => {
        const batch = writeBatch(firestore);
        for (const { id, ...data } of documents) {
          batch.set(doc(user, collectionName, id), { ...data, writtenAt: serverTimestamp() });
        }
        await batch.commit();
      }),

    async deleteBackup(collectionNames) {
      await runRequest(() => setDoc(state, { generation: increment(1) }, { merge: true }));
      const generation = await readGeneration();
      for (const name of collectionNames) await deleteEarlierDocuments(name, generation);
    },
  };
}
