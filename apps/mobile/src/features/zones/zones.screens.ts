import type { ZonesRoutes } from '../../navigation/zones.routes';
import type { ScreenTable } from '../../navigation/screen-table';

export const zonesScreens: ScreenTable<ZonesRoutes> = {};
