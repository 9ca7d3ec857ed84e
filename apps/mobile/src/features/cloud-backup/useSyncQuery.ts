import { getCampusFailure } from '@hoverbook/core/campus-error';
import { BackupRejectedError } from '@hoverbook/core/cloud-backup';
import { MINUTE_MS, SECOND_MS } from '@hoverbook/core/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase, useStoredValue } from '../../storage/useDatabase';
import { ACCOUNT_QUERY_KEY } from '../auth/session.schema';
import { runWithSession } from '../auth/session.service';
import { useSession } from '../auth/useSession';
import { syncStateValue } from './cloud-backup.schema';
import { syncLogbook } from './sync.service';

const QUERY_KEY = [ACCOUNT_QUERY_KEY, 'cloudBackup'];
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

interface SyncQuery {
  isFetching: boolean;
  isRetrying: boolean;
  isRefused: boolean;
  rejectedCount: number;
  /** Starts a sync at once, also during a backoff delay. */
  requestSync: () => void;
}

function isTransientError(error: unknown): boolean {
  const failure = getCampusFailure(error);
  return (
    !(error instanceof BackupRejectedError) &&
    failure !== 'session-expired' &&
    failure !== 'account-needs-action'
  );
}

/** Syncs at launch, on resume and on reconnect while backup is on. All callers share one sync. */
export function useSyncQuery(): SyncQuery {
  const database = useDatabase();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const session = useSession();
  const [syncState, storedSyncState] = useStoredValue(syncStateValue);

  const query = useQuery({
    queryKey: [...QUERY_KEY, syncState?.activationId],
    queryFn: ({ signal }) =>
      runWithSession(database, () => syncLogbook(database, dependencies, signal)),
    enabled: syncState !== null && session?.isExpired === false,
    networkMode: 'online',
    staleTime: MINUTE_MS,
    retry: (_failureCount, error) => storedSyncState.get() !== null && isTransientError(error),
    retryDelay: (failureCount) =>
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  });

  const requestSync = useCallback(async () => {
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, [queryClient]);

  return {
    isFetching: query.fetchStatus !== 'idle',
    isRetrying: query.fetchStatus !== 'idle' && query.failureCount > 0,
    isRefused: query.isError,
    rejectedCount: query.data?.rejectedCount ?? 0,
    requestSync,
  };
}
