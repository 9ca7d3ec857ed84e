import { ListCard, ListRow, SectionHeader } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { isDraftOfFlight } from './agro-draft.rules';
import { useFlightReports, useUnfinishedDrafts } from './agro-report.store';
import { agroStrings } from './agro.strings';
import { DraftRow, ReportRow } from './components/ReportRows';

/** Renders nothing for a flight that is neither an agro flight nor part of a report. */
export function FlightAgroSection({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(agroStrings);
  const navigation = useAppNavigation();
  const flight = useRecord(flightCollection, flightId);
  const reports = useFlightReports(flightId);
  const drafts = useUnfinishedDrafts().filter((draft) => isDraftOfFlight(draft, flightId));
  const isEmpty = reports.length === 0 && drafts.length === 0;
  if (isEmpty && flight?.operationType !== 'agro') return null;

  return (
    <>
      <SectionHeader title={t('report')} size="small" />
      <ListCard>
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
        {drafts.map((draft) => (
          <DraftRow key={draft.reportId} draft={draft} />
        ))}
        {isEmpty && (
          <ListRow
            icon="sprout"
            tone="success"
            title={t('createReport')}
            subtitle={t('createReportHint')}
            onPress={() => navigation.navigate('AgroReport', { flightId })}
          />
        )}
      </ListCard>
    </>
  );
}
