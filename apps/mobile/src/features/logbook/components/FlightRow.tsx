import { ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRecord } from '../../../storage/useDatabase';
import { droneCollection } from '../../drones/drone.schema';
import type { Flight } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';
import { OperationTile } from '../../flights/OperationTile';
import { FlightOutlineTile } from '../../log-import/FlightOutlineTile';
import { useFlightLogFigures } from '../../log-import/log-import.store';
import { logbookStrings } from '../logbook.strings';

function LogFigures({ flightId }: { flightId: string }): ReactNode {
  const t = useStrings(logbookStrings);
  const { formatDistance, height } = useFormatter();
  const { distanceM = null, maxHeightM = null } = useFlightLogFigures(flightId) ?? {};
  const figures = [
    distanceM !== null && formatDistance(distanceM),
    maxHeightM !== null && t('maxHeight', { height: height.format(maxHeightM) }),
  ].filter(Boolean);
  if (figures.length === 0) return null;
  return (
    <Text variant="caption" color="tertiary">
      {figures.join(' · ')}
    </Text>
  );
}

export function FlightRow({ flight }: { flight: Flight }): ReactNode {
  const t = useStrings(flightStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const drone = useRecord(droneCollection, flight.droneId);
  const day = formatter.formatDate(flight.startAt, flight.timeZone, 'weekdayDay');
  const time = formatter.formatTime(flight.startAt, flight.timeZone);
  return (
    <ListRow
      leading={
        <FlightOutlineTile
          flightId={flight.id}
          fallback={<OperationTile operationType={flight.operationType} />}
        />
      }
      title={flight.placeName || t('unknownLocation')}
      subtitle={`${day}, ${time} · ${drone?.name ?? t('unknownDrone')}`}
      value={formatter.formatDuration(flight.durationMin)}
      hasChevron={false}
      onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
    >
      <LogFigures flightId={flight.id} />
    </ListRow>
  );
}
