import { toLocalDate } from '@hoverbook/core/time';
import { Button, Callout, IconButton, ListCard, SectionHeader } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { useConfirmDeletion } from '../../../components/useConfirmDeletion';
import { useSaveAction } from '../../../components/useSaveAction';
import { ExportButtons } from '../../../export/ExportButtons';
import { PilotDetailsCard } from '../../../export/PilotDetailsCard';
import { commonStrings } from '../../../i18n/common.strings';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDatabase } from '../../../storage/useDatabase';
import { usePilotProfile } from '../../settings/settings.store';
import { buildAgroCsvRows } from '../agro-report.csv';
import { buildAgroDocument } from '../agro-report.document';
import type { AgroReport } from '../agro-report.schema';
import { deleteReport } from '../agro-report.service';
import { useHasDraft, useJobFlights } from '../agro-report.store';
import { agroStrings } from '../agro.strings';
import { JobFlightRow } from './JobFlightRow';
import { ConditionsSection, LegalRecordSection, ProductCards, SummaryCard } from './ReportSections';

export function AgroReportDetail({ report }: { report: AgroReport }): ReactNode {
  const t = useStrings(agroStrings);
  const tCommon = useStrings(commonStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const confirmDeletion = useConfirmDeletion();
  const save = useSaveAction();
  const flights = useJobFlights(report.flightSnapshots);
  const hasDraft = useHasDraft(report.id);
  const pilot = usePilotProfile();
  const localDate = toLocalDate(flights[0].startAt, flights[0].timeZone);
  const openForm = (): void => navigation.navigate('AgroReportForm', { reportId: report.id });

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion({ title: t('deleteTitle'), message: t('deleteMessage') }))) return;
    const successMessage = t('deleted');
    const isDeleted = await save(() => deleteReport(database, report.id), { successMessage });
    if (isDeleted) navigation.goBack();
  }

  return (
    <Screen
      title={t('report')}
      actions={<IconButton icon="pencil-outline" label={tCommon('edit')} onPress={openForm} />}
      footer={
        <ExportButtons
          nameParts={[t('documentTitle'), localDate, report.grower]}
          buildDocument={() => buildAgroDocument({ report, flights, pilot }, formatter)}
          buildRows={() => buildAgroCsvRows({ report, flights, pilot }, formatter)}
        />
      }
    >
      {hasDraft && (
        <Callout
          title={t('unsavedChanges')}
          message={t('unsavedChangesMessage')}
          action={{ label: t('continueEditing'), onPress: openForm }}
        />
      )}
      <SummaryCard report={report} date={formatter.formatLocalDate(localDate)} />
      <ProductCards report={report} />
      <ConditionsSection report={report} />
      <SectionHeader title={t('flights')} size="small" />
      <ListCard>
        {flights.map((flight) => (
          <JobFlightRow
            key={flight.id}
            flight={flight}
            onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
          />
        ))}
      </ListCard>
      <LegalRecordSection report={report} />
      <PilotDetailsCard pilot={pilot} />
      <Button variant="dangerTint" label={t('deleteReport')} onPress={requestDeletion} />
    </Screen>
  );
}
