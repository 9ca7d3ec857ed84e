import { type CampusFailure, getCampusFailure } from '@hoverbook/core/campus-error';
import { MINUTE_MS } from '@hoverbook/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDependencies } from '../../platform/useDependencies';
import { useIsOnline } from '../../platform/useIsOnline';
import { useDatabase } from '../../storage/useDatabase';
import { ACCOUNT_QUERY_KEY } from '../auth/session.schema';
import { useSession } from '../auth/useSession';
import { refreshContent } from './campus.service';

const SYNC_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'campus-sync'];
const STALE_TIME_MS = 5 * MINUTE_MS;

interface CampusSync {
  failure: CampusFailure | null;
  refresh: () => Promise<void>;
}

/** Returns why the saved content cannot be changed now, or `null` if it can. */
export function useReadOnlyReason(): 'offline' | 'session-expired' | null {
  const isOnline = useIsOnline();
  const session = useSession();
  if (!isOnline) return 'offline';
  return session?.isExpired === false ? null : 'session-expired';
}

export function useRefreshCampus(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY }),
    [queryClient],
  );
}

/** Keeps the saved content current while the calling screen is visible. */
export function useCampusSync(): CampusSync {
  const database = useDatabase();
  const { campus } = useDependencies();
  const userId = useSession()?.userId;
  const readOnlyReason = useReadOnlyReason();
  const isFocused = useIsFocused();
  const refresh = useRefreshCampus();

  const { error } = useQuery({
    queryKey: [...SYNC_QUERY_KEY, userId],
    queryFn: () => refreshContent(database, campus).then(() => null),
    enabled: isFocused && readOnlyReason === null,
    staleTime: STALE_TIME_MS,
    // The student may come back from a quiz or a submission in the browser.
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) => query.state.status === 'error' && MINUTE_MS,
  });

  return { failure: readOnlyReason ?? (error && getCampusFailure(error)), refresh };
}
