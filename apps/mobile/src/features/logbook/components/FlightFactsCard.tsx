import { toLocalDate } from '@hoverbook/core/time';
import { DetailRow, ListCard, spacing, Stat, StatRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../../i18n/quantity-formatter';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useRecord } from '../../../storage/useDatabase';
import { droneCollection } from '../../drones/drone.schema';
import type { Flight } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';
import { logbookStrings } from '../logbook.strings';

export function FlightFactsCard({ flight }: { flight: Flight }): ReactNode {
  const t = useStrings(logbookStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const drone = useRecord(droneCollection, flight.droneId);
  const { startAt, endAt, timeZone, lat, lon } = flight;

  function formatLanding(): string {
    if (endAt === null) return UNKNOWN_VALUE;
    const time = formatter.formatTime(endAt, timeZone);
    const isSameDay = toLocalDate(startAt, timeZone) === toLocalDate(endAt, timeZone);
    return isSameDay ? time : `${formatter.formatDate(endAt, timeZone, 'shortWeekday')} ${time}`;
  }

  return (
    <ListCard>
      <View style={styles.times}>
        <StatRow>
          <Stat label={tFlight('duration')} value={formatter.formatDuration(flight.durationMin)} />
          <Stat label={tFlight('takeOff')} value={formatter.formatTime(startAt, timeZone)} />
          <Stat label={tFlight('landing')} value={formatLanding()} />
        </StatRow>
      </View>
      <DetailRow label={t('drone')} value={drone?.name ?? tFlight('unknownDrone')} />
      <DetailRow
        label={tFlight('operationType')}
        value={tFlight(`operation.${flight.operationType}`)}
      />
      <DetailRow label={tFlight('batteries')} value={String(flight.batteries)} />
      {lat !== null && lon !== null && (
        <DetailRow label={t('coordinates')} value={formatter.formatCoordinates({ lat, lon })} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ times: { paddingVertical: spacing.md } });
