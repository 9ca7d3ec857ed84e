import type { AuthService, Credentials } from '@hoverbook/core/auth';
import { CampusError, getCampusFailure } from '@hoverbook/core/campus-error';
import type { QueryClient } from '@tanstack/react-query';
import type { FileStore } from '../../platform/file-store';
import type { Database } from '../../storage/database';
import { ACCOUNT_DIRECTORY, ACCOUNT_QUERY_KEY, sessionValue } from './session.schema';

export interface SessionContext {
  database: Database;
  auth: AuthService;
  files: FileStore;
  queryClient: QueryClient;
}

async function removeAccountData({ database, files, queryClient }: SessionContext): Promise<void> {
  database.clearArea('account');
  queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  await files.remove(ACCOUNT_DIRECTORY);
}

/** Keeps the account data of an expired session only if the new session has the same `userId`. */
export async function signIn(context: SessionContext, credentials: Credentials): Promise<void> {
  const storedSession = context.database.getValue(sessionValue);
  const session = await context.auth.signIn(credentials);
  try {
    if (storedSession.get()?.userId !== session.userId) await removeAccountData(context);
    storedSession.set({ ...session, isExpired: false });
  } catch (error) {
    await context.auth.signOut();
    throw error;
  }
  // Repeats the requests that failed while the session was expired.
  void context.queryClient.resetQueries({
    queryKey: [ACCOUNT_QUERY_KEY],
    predicate: (query) => query.state.status === 'error',
  });
}

/** Removes the session, its credential and all campus data. The pilot's records stay. */
export async function signOut(context: SessionContext): Promise<void> {
  await Promise.all([removeAccountData(context), context.auth.signOut()]);
}

/**
 * Removes a credential and files that have no session. The iOS keychain outlives a reinstall, and
 * a sign-out can be interrupted.
 */
export async function removeOrphanedAccountData(context: SessionContext): Promise<void> {
  if (context.database.getValue(sessionValue).get() === null) await signOut(context);
}

/**
 * Sends a campus request for the current session, and marks the session if it has expired. It
 * rejects if the session ended during the request, so a late result is never saved.
 */
export async function runWithSession<T>(
  database: Database,
  sendRequest: () => Promise<T>,
): Promise<T> {
  const storedSession = database.getValue(sessionValue);
  const session = storedSession.get();
  if (!session || session.isExpired) throw new CampusError('session-expired');
  const isSessionCurrent = (): boolean => storedSession.get() === session;

  try {
    const result = await sendRequest();
    if (isSessionCurrent()) return result;
  } catch (error) {
    if (getCampusFailure(error) === 'session-expired' && isSessionCurrent()) {
      storedSession.set({ ...session, isExpired: true });
    }
    throw error;
  }
  throw new CampusError('session-expired', 'The session ended during the request');
}
