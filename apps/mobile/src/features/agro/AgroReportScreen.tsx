import { type ReactNode, useEffect } from 'react';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useDatabase';
import { agroReportCollection } from './agro-report.schema';
import { useFlightReports } from './agro-report.store';
import { agroStrings } from './agro.strings';
import { AgroReportDetail } from './components/AgroReportDetail';
import { AgroReportForm } from './components/AgroReportForm';

/** Shows the form until the report is first saved, and the report from then on. */
export function AgroReportScreen({ route, navigation }: ScreenProps<'AgroReport'>): ReactNode {
  const t = useStrings(agroStrings);
  const target = route.params;
  const [flightReport] = useFlightReports(target.flightId);
  const report = useRecord(agroReportCollection, target.reportId) ?? flightReport;

  // Once the route names the report, deleting it does not open a new form for its flight.
  useEffect(() => {
    if (flightReport) navigation.replaceParams({ reportId: flightReport.id });
  }, [navigation, flightReport]);

  if (report) return <AgroReportDetail report={report} />;
  return (
    <AgroReportForm
      key={target.reportId ?? target.flightId}
      target={target}
      title={t('report')}
      onSaved={(reportId) => navigation.replaceParams({ reportId })}
    />
  );
}
