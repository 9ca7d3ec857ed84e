import type { IconName, Tone } from '@hoverbook/ui';
import type { BackupStatus } from '../useBackupOverview';

export const APPEARANCE_BY_STATUS: Record<BackupStatus, { icon: IconName; tone: Tone }> = {
  signedOut: { icon: 'cloud-outline', tone: 'neutral' },
  otherAccount: { icon: 'cloud-lock-outline', tone: 'neutral' },
  off: { icon: 'cloud-off-outline', tone: 'neutral' },
  expired: { icon: 'cloud-alert-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  retrying: { icon: 'cloud-sync-outline', tone: 'warning' },
  syncing: { icon: 'cloud-sync-outline', tone: 'brand' },
  refused: { icon: 'cloud-alert-outline', tone: 'warning' },
  pending: { icon: 'cloud-upload-outline', tone: 'brand' },
  incomplete: { icon: 'cloud-alert-outline', tone: 'warning' },
  upToDate: { icon: 'cloud-check-outline', tone: 'success' },
};
