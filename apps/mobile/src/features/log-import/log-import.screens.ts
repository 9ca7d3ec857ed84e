import type { LogImportRoutes } from '../../navigation/log-import.routes';
import type { ScreenTable } from '../../navigation/screen-table';

export const logImportScreens: ScreenTable<LogImportRoutes> = {};
