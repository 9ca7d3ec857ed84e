import { useAccountCleanup } from '../features/auth/useSession';
import { useAutomaticBackup } from '../features/cloud-backup/useAutomaticBackup';

/** Hosts the work that belongs to no screen. */
export function BackgroundTasks(): null {
  useAccountCleanup();
  useAutomaticBackup();
  return null;
}
