import { ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useRecord } from '../../../storage/useDatabase';
import { type Flight, flightCollection } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';
import { describeFlight } from '../agro-report.presenter';
import type { FlightSnapshot } from '../agro-report.schema';
import { agroStrings } from '../agro.strings';

interface JobFlightRowProps {
  flight: FlightSnapshot | Flight;
  /** Ignored for a flight that is no longer in the logbook. */
  onPress?: () => void;
}

export function JobFlightRow({ flight, onPress }: JobFlightRowProps): ReactNode {
  const t = useStrings(agroStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const isInLogbook = useRecord(flightCollection, flight.id) !== undefined;
  return (
    <ListRow
      icon="quadcopter"
      title={flight.placeName || tFlight('unknownLocation')}
      subtitle={describeFlight(flight, formatter)}
      onPress={isInLogbook ? onPress : undefined}
    >
      {!isInLogbook && (
        <Text variant="caption" color="warning">
          {t('flightDeleted')}
        </Text>
      )}
    </ListRow>
  );
}
