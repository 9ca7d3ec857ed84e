import { Callout, EmptyState, SectionHeader, Text } from '@hoverbook/ui';
import { type ReactNode, useMemo, useState } from 'react';
import { Screen } from '../../components/Screen';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { ExportButtons } from '../../export/ExportButtons';
import { PilotDetailsCard } from '../../export/PilotDetailsCard';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useCollection, useRecords } from '../../storage/useDatabase';
import { useDroneById } from '../drones/drones.store';
import { UNBOUNDED_DATE_RANGE } from '../flights/date-range.rules';
import { DateRangeField } from '../flights/DateRangeField';
import { flightCollection } from '../flights/flight.schema';
import { usePilotProfile } from '../settings/settings.store';
import { PeriodSummaryCard } from './components/PeriodSummaryCard';
import { logbookExportStrings } from './logbook-export.strings';
import { MAX_PDF_FLIGHT_COUNT, selectLogbookPeriod } from './logbook-period.rules';
import { buildLogbookCsvRows } from './logbook.csv';
import { buildLogbookDocument } from './logbook.document';

export function LogbookExportScreen({ navigation }: ScreenProps<'LogbookExport'>): ReactNode {
  const t = useStrings(logbookExportStrings);
  const formatter = useFormatter();
  const flights = useRecords(flightCollection);
  const unreadableFlightCount = useCollection(flightCollection).listUnreadable().length;
  const droneById = useDroneById();
  const pilot = usePilotProfile();
  const [range, setRange] = useState(UNBOUNDED_DATE_RANGE);
  const period = useMemo(
    () => selectLogbookPeriod(flights, range, pilot.priorFlightMin),
    [flights, range, pilot.priorFlightMin],
  );
  const unreadableNotice = <UnreadableRecordsNotice collections={[flightCollection]} />;

  if (!flights.some((flight) => flight.status === 'completed')) {
    return (
      <Screen title={t('screenTitle')}>
        {unreadableNotice}
        <EmptyState
          icon="file-document-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('addFlight'), onPress: () => navigation.navigate('FlightForm') }}
        />
      </Screen>
    );
  }

  const input = { period, droneById, pilot, unreadableFlightCount };
  const isEmpty = period.flights.length === 0;
  const exceedsPdfLimit = period.flights.length > MAX_PDF_FLIGHT_COUNT;
  const canSharePdf = !isEmpty && !exceedsPdfLimit;
  const footer = (
    <ExportButtons
      nameParts={[t('documentTitle'), period.range.fromDate ?? '', period.range.toDate ?? '']}
      buildDocument={() => buildLogbookDocument(input, formatter)}
      buildRows={() => buildLogbookCsvRows(input, formatter)}
      isPdfDisabled={!canSharePdf}
      isCsvDisabled={isEmpty}
    />
  );

  return (
    <Screen title={t('screenTitle')} footer={footer}>
      {unreadableNotice}
      <SectionHeader title={t('period')} size="small" />
      <DateRangeField value={range} onChange={setRange} />
      {exceedsPdfLimit && (
        <Callout
          title={t('tooManyFlightsTitle')}
          message={t('tooManyFlightsMessage', {
            limit: formatter.formatNumber(MAX_PDF_FLIGHT_COUNT),
          })}
        />
      )}
      {isEmpty ? (
        <Callout
          icon="calendar-remove-outline"
          title={t('emptyPeriodTitle')}
          message={t('emptyPeriodMessage')}
        />
      ) : (
        <PeriodSummaryCard period={period} droneById={droneById} />
      )}
      <PilotDetailsCard pilot={pilot} />
      {canSharePdf && (
        <Text variant="caption" color="tertiary" align="center">
          {t('formatsHint')}
        </Text>
      )}
    </Screen>
  );
}
