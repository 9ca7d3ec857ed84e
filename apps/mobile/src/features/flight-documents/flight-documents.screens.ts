import type { FlightDocumentsRoutes } from '../../navigation/flight-documents.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { FlightStoryScreen } from './FlightStoryScreen';
import { LogbookExportScreen } from './LogbookExportScreen';

export const flightDocumentsScreens: ScreenTable<FlightDocumentsRoutes> = {
  LogbookExport: { component: LogbookExportScreen },
  FlightStory: { component: FlightStoryScreen },
};
