import type { ScreenTable } from '../../navigation/screen-table';
import type { ZonesRoutes } from '../../navigation/zones.routes';
import { ZonesScreen } from './ZonesScreen';

export const zonesScreens: ScreenTable<ZonesRoutes> = {
  Zones: { component: ZonesScreen, options: { headerShown: false } },
};
