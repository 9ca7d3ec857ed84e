import { ListCard, ListRow, SectionHeader, spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useDatabase';
import { flightCollection } from '../flights/flight.schema';
import { LogFigures } from './components/LogFigures';
import { LogRow } from './components/LogRow';
import { useFlightLogFigures, useFlightLogs } from './log-import.store';
import { logStrings } from './log-import.strings';

export function FlightLogsSection({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(logStrings);
  const navigation = useAppNavigation();
  const flight = useRecord(flightCollection, flightId);
  const logs = useFlightLogs(flightId);
  const figures = useFlightLogFigures(flightId);
  if (!flight) return null;

  return (
    <>
      <SectionHeader title={t('sectionTitle')} size="small" />
      <ListCard>
        {figures && (
          <View style={styles.figures}>
            <LogFigures figures={figures} />
          </View>
        )}
        {logs.map((log) => (
          <LogRow key={log.id} log={log} timeZone={flight.timeZone} />
        ))}
        <ListRow
          icon="file-import-outline"
          title={t('addRecord')}
          subtitle={figures ? null : t('addRecordHint')}
          onPress={() => navigation.navigate('LogImport', { flightId })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: spacing.md } });
