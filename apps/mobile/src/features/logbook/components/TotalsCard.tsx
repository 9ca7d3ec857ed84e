import { Button, Card, defineStyles, ProgressBar, Row, Stack, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useDroneById } from '../../drones/drones.store';
import { flightStrings } from '../../flights/flights.strings';
import { logbookStrings } from '../logbook.strings';
import type { LogbookTotals } from '../useLogbookScreen';

const COLLAPSED_DRONE_COUNT = 4;
const CHART_HEIGHT = 40;
const MIN_BAR_HEIGHT = 4;

function ActivityChart({ monthlyMinutes }: { monthlyMinutes: number[] }): ReactNode {
  const styles = useStyles();
  const t = useStrings(logbookStrings);
  const maxMinutes = Math.max(1, ...monthlyMinutes);
  return (
    <View accessible role="img" aria-label={t('activityChart')} style={styles.chart}>
      {monthlyMinutes.map((minutes, monthIndex) => (
        <View
          key={monthIndex}
          style={[
            styles.bar,
            monthIndex < monthlyMinutes.length - 1 && styles.pastBar,
            { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * minutes) / maxMinutes) },
          ]}
        />
      ))}
    </View>
  );
}

function TotalsBreakdown({ totals }: { totals: LogbookTotals }): ReactNode {
  const styles = useStyles();
  const t = useStrings(logbookStrings);
  const tFlight = useStrings(flightStrings);
  const { formatDuration } = useFormatter();
  const droneById = useDroneById();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDrones = isExpanded ? totals.drones : totals.drones.slice(0, COLLAPSED_DRONE_COUNT);
  const maxDurationMin = Math.max(1, totals.drones[0]?.durationMin ?? 0);

  return (
    <>
      {visibleDrones.map(({ droneId, durationMin }) => {
        const name = droneById.get(droneId)?.name ?? tFlight('unknownDrone');
        return (
          <Row key={droneId} accessible aria-label={`${name}: ${formatDuration(durationMin)}`}>
            <Text variant="callout" numberOfLines={1} style={styles.column}>
              {name}
            </Text>
            <ProgressBar
              label={name}
              fraction={durationMin / maxDurationMin}
              style={styles.share}
            />
            <Text variant="callout" color="secondary" align="right" style={styles.column}>
              {formatDuration(durationMin)}
            </Text>
          </Row>
        );
      })}
      {visibleDrones.length < totals.drones.length && (
        <Button
          label={t('showAllDrones', { count: totals.drones.length })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {totals.priorFlightMin > 0 && (
        <Text variant="caption" color="tertiary">
          {t('priorTime', { total: formatDuration(totals.durationMin + totals.priorFlightMin) })}
        </Text>
      )}
    </>
  );
}

interface TotalsCardProps {
  totals: LogbookTotals;
  /** Omits the breakdown, whose changing height would move the search field below the card. */
  isCompact: boolean;
}

export function TotalsCard({ totals, isCompact }: TotalsCardProps): ReactNode {
  const styles = useStyles();
  const tFlight = useStrings(flightStrings);
  const { formatDuration } = useFormatter();
  return (
    <Card gap="sm">
      <Row gap="md" align="flex-end" justify="space-between">
        <Stack gap="none" style={styles.total}>
          <Text variant="caption" color="tertiary">
            {tFlight('flightCount', { count: totals.flightCount })}
          </Text>
          <Text variant="title">{formatDuration(totals.durationMin)}</Text>
        </Stack>
        <ActivityChart monthlyMinutes={totals.monthlyMinutes} />
      </Row>
      {!isCompact && <TotalsBreakdown totals={totals} />}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  total: { flexShrink: 1 },
  chart: {
    flex: 1,
    maxWidth: 112,
    height: CHART_HEIGHT,
    marginBottom: 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.brand.text },
  pastBar: { opacity: 0.28 },
  column: { width: '33%' },
  share: { flex: 1 },
}));
