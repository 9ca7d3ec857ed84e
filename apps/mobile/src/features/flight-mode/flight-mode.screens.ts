import type { FlightModeRoutes } from '../../navigation/flight-mode.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { FlightClosingScreen } from './FlightClosingScreen';

export const flightModeScreens: ScreenTable<FlightModeRoutes> = {
  FlightClosing: { component: FlightClosingScreen },
};
