import { CampusError, getCampusFailure } from '@hoverbook/core/campus-error';
import { MINUTE_MS } from '@hoverbook/core/time';
import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { calculateHash } from '../hash';
import { normalizeUsername } from './username.rules';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILURES_PER_USERNAME_AND_ADDRESS = 5;
/** Higher, so that one caller cannot lock a student out. */
const MAX_FAILURES_PER_USERNAME = 20;
const MAX_FAILURES_PER_ADDRESS = 100;

const counterSchema = z.object({
  count: z.int(),
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

interface SignInAttempt {
  username: string;
  callerAddress: string;
  nowMs: number;
}

interface Limit {
  documentPath: string;
  maxCount: number;
}

function listLimits(attempt: SignInAttempt): Limit[] {
  const username = normalizeUsername(attempt.username);
  const { callerAddress } = attempt;
  const createLimit = (key: object, maxCount: number): Limit => ({
    documentPath: `signInAttempts/${calculateHash(key)}`,
    maxCount,
  });
  return [
    createLimit({ username, callerAddress }, MAX_FAILURES_PER_USERNAME_AND_ADDRESS),
    createLimit({ username }, MAX_FAILURES_PER_USERNAME),
    createLimit({ callerAddress }, MAX_FAILURES_PER_ADDRESS),
  ];
}

async function incrementCounters(
  firestore: Firestore,
  limits: Limit[],
  nowMs: number,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...limits.map((limit) => firestore.doc(limit.documentPath)),
    );
    for (const [index, { documentPath, maxCount }] of limits.entries()) {
      const storedCounter = counterSchema.safeParse(snapshots[index]?.data()).data;
      const counter =
        storedCounter && storedCounter.expiresAt.toMillis() > nowMs
          ? storedCounter
          : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + WINDOW_MS) };
      if (counter.count >= maxCount) throw new CampusError('too-many-attempts');
      transaction.set(firestore.doc(documentPath), { ...counter, count: counter.count + 1 });
    }
  });
}

async function decrementCounters(firestore: Firestore, limits: Limit[]): Promise<void> {
  const batch = firestore.batch();
  for (const { documentPath } of limits) {
    batch.update(firestore.doc(documentPath), { count: FieldValue.increment(-1) });
  }
  await batch.commit();
}

/**
 * Limits wrong passwords. The counters are incremented before `checkPassword` runs, so that
 * concurrent attempts cannot exceed a limit, and decremented unless the password is wrong.
 */
export async function throttleAttempt<T>(
  firestore: Firestore,
  attempt: SignInAttempt,
  checkPassword: () => Promise<T>,
): Promise<T> {
  const limits = listLimits(attempt);
  await incrementCounters(firestore, limits, attempt.nowMs);
  let isPasswordWrong = false;
  try {
    return await checkPassword();
  } catch (error) {
    isPasswordWrong = getCampusFailure(error) === 'wrong-password';
    throw error;
  } finally {
    if (!isPasswordWrong) await decrementCounters(firestore, limits);
  }
}
