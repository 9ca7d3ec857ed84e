import type { Credentials } from '@hoverbook/core/auth';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase, useStoredValue } from '../../storage/useDatabase';
import { type Session, sessionValue } from './session.schema';
import { removeOrphanedAccountData, type SessionContext, signIn, signOut } from './session.service';

function useSessionContext(): SessionContext {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { auth, files } = useDependencies();
  return useMemo(
    () => ({ database, auth, files, queryClient }),
    [database, auth, files, queryClient],
  );
}

export function useSession(): Session | null {
  const [session] = useStoredValue(sessionValue);
  return session;
}

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const context = useSessionContext();
  return (credentials) => signIn(context, credentials);
}

export function useSignOut(): () => Promise<void> {
  const context = useSessionContext();
  return () => signOut(context);
}

/** Mounted once at the root of the app. */
export function useAccountCleanup(): void {
  const context = useSessionContext();
  useEffect(() => {
    // The keychain is unavailable while the phone is locked. The next launch tries again.
    removeOrphanedAccountData(context).catch(() => undefined);
  }, [context]);
}
