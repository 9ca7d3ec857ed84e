import {
  EmptyState,
  ListCard,
  ListCardItem,
  SearchField,
  SectionHeader,
  spacing,
  Stack,
} from '@hoverbook/ui';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useDatabase';
import { useCompletedFlights } from '../flights/flights.store';
import { agroReportCollection } from './agro-report.schema';
import { useUnfinishedDrafts } from './agro-report.store';
import { agroStrings } from './agro.strings';
import { JobFlightRow } from './components/JobFlightRow';
import { DraftRow, ReportRow } from './components/ReportRows';
import { listUnreportedFlights, searchReports } from './report-list.rules';

export function AgroReportsScreen({ navigation }: ScreenProps<'AgroReports'>): ReactNode {
  const t = useStrings(agroStrings);
  const [query, setQuery] = useState('');
  const allReports = useRecords(agroReportCollection);
  const reports = useMemo(() => searchReports(allReports, query), [allReports, query]);
  const drafts = useUnfinishedDrafts();
  const unreportedFlights = listUnreportedFlights(useCompletedFlights(), [
    ...allReports,
    ...drafts,
  ]);
  const hasPendingJobs = drafts.length > 0 || unreportedFlights.length > 0;
  const unreadableNotice = <UnreadableRecordsNotice collections={[agroReportCollection]} />;

  if (allReports.length === 0 && !hasPendingJobs) {
    return (
      <Screen title={t('reports')}>
        {unreadableNotice}
        <EmptyState
          icon="sprout"
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{
            label: t('openLogbook'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Logbook' }),
          }}
        />
      </Screen>
    );
  }

  const header = (
    <>
      {allReports.length > 0 && (
        <SearchField label={t('searchReports')} value={query} onChangeText={setQuery} />
      )}
      {unreadableNotice}
    </>
  );

  if (allReports.length > 0 && reports.length === 0) {
    return (
      <Screen title={t('reports')} header={header}>
        <EmptyState
          icon="magnify"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
          action={{ label: t('clearSearch'), onPress: () => setQuery('') }}
        />
      </Screen>
    );
  }

  const pendingJobs = (
    <Stack style={styles.pendingJobs}>
      <SectionHeader title={t('pendingReports')} size="small" />
      <ListCard>
        {drafts.map((draft) => (
          <DraftRow key={draft.reportId} draft={draft} />
        ))}
        {unreportedFlights.map((flight) => (
          <JobFlightRow
            key={flight.id}
            flight={flight}
            onPress={() => navigation.navigate('AgroReport', { flightId: flight.id })}
          />
        ))}
      </ListCard>
      {reports.length > 0 && <SectionHeader title={t('savedReports')} size="small" />}
    </Stack>
  );
  const isSearching = allReports.length > 0 && query !== '';

  return (
    <Screen title={t('reports')} header={header} body="fixed">
      <ScreenList
        data={reports}
        keyExtractor={(report) => report.id}
        ListHeaderComponent={hasPendingJobs && !isSearching ? pendingJobs : null}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === reports.length - 1}>
            <ReportRow report={item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ pendingJobs: { paddingBottom: spacing.md } });
