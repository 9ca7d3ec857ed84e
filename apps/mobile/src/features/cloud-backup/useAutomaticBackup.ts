import { SECOND_MS } from '@hoverbook/core/time';
import { useEffect } from 'react';
import { useBackupOverview } from './useBackupOverview';

/** Collects the writes of one save, such as a flight and its photos, into one sync. */
const UPLOAD_DELAY_MS = 3 * SECOND_MS;

/** Mounted once at the root of the app. */
export function useAutomaticBackup(): void {
  const { status, pendingCount, requestSync } = useBackupOverview();
  useEffect(() => {
    if (status !== 'pending') return undefined;
    const timeoutId = setTimeout(requestSync, UPLOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [status, pendingCount, requestSync]);
}
