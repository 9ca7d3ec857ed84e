import { Card, ListRow, spacing, Text } from '@hoverbook/ui';
import { MINUTE_MS } from '@hoverbook/core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNow } from '../../../platform/useNow';
import type { Flight } from '../../flights/flight.schema';
import { useLastFlight } from '../../flights/flights.store';
import { flightStrings } from '../../flights/flights.strings';
import { OperationTile } from '../../flights/OperationTile';
import { FlightOutlineTile } from '../../log-import/FlightOutlineTile';
import { homeStrings } from '../home.strings';

function LastFlightRow({ flight }: { flight: Flight }): ReactNode {
  const tFlight = useStrings(flightStrings);
  const { formatRelativeDay, formatTime, formatDuration } = useFormatter();
  const navigation = useAppNavigation();
  const nowMs = useNow(MINUTE_MS);
  const { id, startAt, timeZone } = flight;
  const takeOff = `${formatRelativeDay(startAt, timeZone, nowMs)} ${formatTime(startAt, timeZone)}`;
  return (
    <ListRow
      leading={
        <FlightOutlineTile
          flightId={id}
          fallback={<OperationTile operationType={flight.operationType} />}
        />
      }
      title={flight.placeName || tFlight('unknownLocation')}
      subtitle={`${takeOff} · ${formatDuration(flight.durationMin)}`}
      onPress={() => navigation.navigate('FlightDetail', { flightId: id })}
    />
  );
}

export function LastFlightCard(): ReactNode {
  const t = useStrings(homeStrings);
  const navigation = useAppNavigation();
  const flight = useLastFlight();
  return (
    <Card gap="none" style={styles.card}>
      <Text role="heading" variant="caption" color="tertiary" style={styles.heading}>
        {t('lastFlight')}
      </Text>
      {flight ? (
        <LastFlightRow flight={flight} />
      ) : (
        <ListRow
          icon="notebook-outline"
          title={t('noFlightsTitle')}
          subtitle={t('noFlightsMessage')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Logbook' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  heading: { marginBottom: -spacing.xs },
});
