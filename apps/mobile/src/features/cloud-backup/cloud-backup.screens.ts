import type { CloudBackupRoutes } from '../../navigation/cloud-backup.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { CloudBackupScreen } from './CloudBackupScreen';

export const cloudBackupScreens: ScreenTable<CloudBackupRoutes> = {
  CloudBackup: { component: CloudBackupScreen },
};
