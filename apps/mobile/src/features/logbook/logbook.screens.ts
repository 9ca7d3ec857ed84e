import type { LogbookRoutes } from '../../navigation/logbook.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { FlightDetailScreen } from './FlightDetailScreen';
import { FlightFormScreen } from './FlightFormScreen';

export const logbookScreens: ScreenTable<LogbookRoutes> = {
  FlightDetail: { component: FlightDetailScreen },
  FlightForm: { component: FlightFormScreen },
};
