import type { BackupFileRoutes } from '../../navigation/backup-file.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { BackupFileScreen } from './BackupFileScreen';

export const backupFileScreens: ScreenTable<BackupFileRoutes> = {
  BackupFile: { component: BackupFileScreen },
};
