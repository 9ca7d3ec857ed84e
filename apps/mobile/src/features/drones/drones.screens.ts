import type { DronesRoutes } from '../../navigation/drones.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { DroneFormScreen } from './DroneFormScreen';
import { DronesScreen } from './DronesScreen';

export const dronesScreens: ScreenTable<DronesRoutes> = {
  Drones: { component: DronesScreen },
  DroneForm: { component: DroneFormScreen },
};
