import {
  ActionSheet,
  EmptyState,
  IconButton,
  ListCardItem,
  SectionHeader,
  type SheetAction,
  spacing,
  Stack,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '../../components/ScreenList';
import { TabScreen } from '../../components/TabScreen';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CloudBackupNotice } from '../cloud-backup/CloudBackupNotice';
import { flightCollection } from '../flights/flight.schema';
import { FilterBar } from './components/FilterBar';
import { FlightRow } from './components/FlightRow';
import { TotalsCard } from './components/TotalsCard';
import { EMPTY_FILTER, type LogbookItem } from './logbook.rules';
import { logbookStrings } from './logbook.strings';
import { useLogbookScreen } from './useLogbookScreen';

function LogbookListItem({ item }: { item: LogbookItem }): ReactNode {
  const formatter = useFormatter();
  if (item.kind === 'flight') {
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <FlightRow flight={item.flight} />
      </ListCardItem>
    );
  }
  return (
    <View style={styles.monthHeader}>
      <SectionHeader
        size="small"
        title={formatter.formatLocalDate(item.firstDate, 'monthYear')}
        detail={formatter.formatDuration(item.durationMin)}
      />
    </View>
  );
}

export function LogbookScreen(): ReactNode {
  const t = useStrings(logbookStrings);
  const navigation = useAppNavigation();
  const { status, items, totals, filter, isSearchOpen, changeFilter, toggleSearch } =
    useLogbookScreen();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const notices = (
    <>
      <UnreadableRecordsNotice collections={[flightCollection]} />
      <CloudBackupNotice onPress={() => navigation.navigate('CloudBackup')} />
    </>
  );

  const addPastFlightAction: SheetAction = {
    label: t('addPastFlight'),
    description: t('addPastFlightHint'),
    icon: 'calendar-plus',
    onPress: () => navigation.navigate('FlightForm'),
  };
  const importAction: SheetAction = {
    label: t('importLog'),
    description: t('importLogHint'),
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('LogImport'),
  };

  return (
    <TabScreen
      title={t('title')}
      body={status === 'empty' ? 'scroll' : 'fixed'}
      actions={
        <>
          {status === 'ready' && (
            <IconButton
              icon="export-variant"
              variant="surface"
              label={t('exportLogbook')}
              onPress={() => navigation.navigate('LogbookExport')}
            />
          )}
          <IconButton
            icon="plus"
            variant="surface"
            label={t('addFlight')}
            onPress={() => setIsAddSheetOpen(true)}
          />
        </>
      }
    >
      {status === 'empty' ? (
        <>
          {notices}
          <EmptyState
            icon="notebook-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={addPastFlightAction}
            secondaryAction={importAction}
          />
        </>
      ) : (
        <ScreenList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          renderItem={({ item }) => <LogbookListItem item={item} />}
          ListHeaderComponent={
            <Stack>
              {notices}
              <TotalsCard totals={totals} isCompact={isSearchOpen} />
              <FilterBar
                filter={filter}
                isSearchOpen={isSearchOpen}
                onChange={changeFilter}
                onToggleSearch={toggleSearch}
              />
            </Stack>
          }
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t('noMatchTitle')}
              message={t('noMatchMessage')}
              action={{ label: t('clearFilters'), onPress: () => changeFilter(EMPTY_FILTER) }}
            />
          }
        />
      )}
      <ActionSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        title={t('addFlight')}
        actions={[addPastFlightAction, importAction]}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ monthHeader: { paddingVertical: spacing.sm } });
