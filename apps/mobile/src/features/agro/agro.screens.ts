import type { AgroRoutes } from '../../navigation/agro.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { AgroReportFormScreen } from './AgroReportFormScreen';
import { AgroReportScreen } from './AgroReportScreen';
import { AgroReportsScreen } from './AgroReportsScreen';

export const agroScreens: ScreenTable<AgroRoutes> = {
  AgroReports: { component: AgroReportsScreen },
  AgroReport: { component: AgroReportScreen },
  AgroReportForm: { component: AgroReportFormScreen },
};
