import { CampusError } from '@hoverbook/core/campus-error';
import { DAY_MS } from '@hoverbook/core/time';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

/** Moodle's default token lifetime. A TTL policy on `expiresAt` then deletes the document. */
const RETENTION_MS = 12 * 7 * DAY_MS;

const campusTokenSchema = z.object({ token: z.string(), campusUserId: z.int() });

type CampusToken = z.infer<typeof campusTokenSchema>;

/** Outside `users/`, where the security rules give no client access. */
function getTokenDocument(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('campusTokens').doc(userId);
}

export async function saveCampusToken(
  firestore: Firestore,
  userId: string,
  campusToken: CampusToken,
  nowMs: number,
): Promise<void> {
  await getTokenDocument(firestore, userId).set({
    ...campusToken,
    expiresAt: new Date(nowMs + RETENTION_MS),
  });
}

export async function readCampusToken(firestore: Firestore, userId: string): Promise<CampusToken> {
  const snapshot = await getTokenDocument(firestore, userId).get();
  if (!snapshot.exists) throw new CampusError('session-expired');
  return campusTokenSchema.parse(snapshot.data());
}
