import type { LogImportRoutes } from '../../navigation/log-import.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { LogImportScreen } from './LogImportScreen';
import { ReplayScreen } from './ReplayScreen';

export const logImportScreens: ScreenTable<LogImportRoutes> = {
  LogImport: { component: LogImportScreen },
  // Scrubbing drags horizontally, so only a swipe from the screen edge goes back.
  Replay: {
    component: ReplayScreen,
    options: { headerShown: false, fullScreenGestureEnabled: false },
  },
};
