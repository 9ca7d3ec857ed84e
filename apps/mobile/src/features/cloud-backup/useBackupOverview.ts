import { useIsOnline } from '../../platform/useIsOnline';
import { useStoredValue } from '../../storage/useDatabase';
import { useSession } from '../auth/useSession';
import { logbookLinkValue, syncStateValue } from './cloud-backup.schema';
import { usePendingCount } from './usePendingCount';
import { useSyncQuery } from './useSyncQuery';

export type BackupStatus =
  | 'signedOut'
  | 'otherAccount'
  | 'off'
  | 'expired'
  | 'offline'
  | 'retrying'
  | 'syncing'
  | 'refused'
  | 'pending'
  | 'incomplete'
  | 'upToDate';

export interface BackupOverview {
  status: BackupStatus;
  isOn: boolean;
  lastBackupAt: string | null;
  pendingCount: number;
  rejectedCount: number;
  skippedCount: number;
  requestSync: () => void;
}

export function useBackupOverview(): BackupOverview {
  const session = useSession();
  const isOnline = useIsOnline();
  const [link] = useStoredValue(logbookLinkValue);
  const [syncState] = useStoredValue(syncStateValue);
  const { isFetching, isRetrying, isRefused, rejectedCount, requestSync } = useSyncQuery();
  const isOn = syncState !== null;
  const pendingCount = usePendingCount(isOn);
  const pullStates = Object.values(syncState?.pullStateByCollection ?? {});
  const skippedCount = pullStates.flatMap((pullState) => pullState.skippedIds).length;

  function getStatus(): BackupStatus {
    if (!session) return 'signedOut';
    if (link && link.userId !== session.userId) return 'otherAccount';
    if (session.isExpired) return 'expired';
    if (!isOn) return 'off';
    if (!isOnline) return 'offline';
    if (isFetching) return isRetrying ? 'retrying' : 'syncing';
    if (isRefused) return 'refused';
    if (pendingCount > rejectedCount) return 'pending';
    return rejectedCount + skippedCount > 0 ? 'incomplete' : 'upToDate';
  }

  return {
    status: getStatus(),
    isOn,
    lastBackupAt: syncState?.lastBackupAt ?? null,
    pendingCount,
    rejectedCount,
    skippedCount,
    requestSync,
  };
}
