import { DetailRow, ListCard, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { describeDateRange } from '../../flights/date-range.rules';
import { flightStrings } from '../../flights/flights.strings';
import { logbookExportStrings } from '../logbook-export.strings';
import type { LogbookExportInput } from '../logbook.document';

export function PeriodSummaryCard({
  period,
  droneById,
}: Pick<LogbookExportInput, 'period' | 'droneById'>): ReactNode {
  const t = useStrings(logbookExportStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const { formatDuration } = formatter;
  const flownDroneTotals = period.droneTotals.filter((totals) => totals.flightCount > 0);

  return (
    <ListCard>
      <Stack gap="xxs" style={styles.total}>
        <Text variant="caption" color="tertiary">
          {tFlight('flightCount', { count: period.flights.length })} ·{' '}
          {describeDateRange(period.range, formatter)}
        </Text>
        <Text variant="title">{formatDuration(period.periodMin)}</Text>
      </Stack>
      <Stack gap="none">
        {flownDroneTotals.map(({ droneId, periodMin }) => (
          <DetailRow
            key={droneId}
            label={droneById.get(droneId)?.name ?? tFlight('unknownDrone')}
            value={formatDuration(periodMin)}
          />
        ))}
      </Stack>
      <Stack gap="none">
        <DetailRow label={t('broughtForward')} value={formatDuration(period.broughtForwardMin)} />
        <DetailRow
          label={t('totalTime')}
          value={formatDuration(period.broughtForwardMin + period.periodMin)}
          color="brand"
        />
      </Stack>
    </ListCard>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.md } });
