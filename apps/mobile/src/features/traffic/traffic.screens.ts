import type { TrafficRoutes } from '../../navigation/traffic.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { TrafficScreen } from './TrafficScreen';

export const trafficScreens: ScreenTable<TrafficRoutes> = {
  Traffic: { component: TrafficScreen, options: { headerShown: false } },
};
