import { toIsoInstant } from '@hoverbook/core/time';
import { Card, Row, Stat, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { UNKNOWN_VALUE } from '../../../i18n/quantity-formatter';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useRecord } from '../../../storage/useDatabase';
import { droneCollection } from '../../drones/drone.schema';
import { calculateDurationMin } from '../../flights/flight.rules';
import type { Flight } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';
import type { ClosingForm } from '../useClosingForm';

export function ClosingSummary({ flight, form }: { flight: Flight; form: ClosingForm }): ReactNode {
  const t = useStrings(flightStrings);
  const { formatDuration, formatTime } = useFormatter();
  const drone = useRecord(droneCollection, flight.droneId);
  const { startAt, timeZone } = flight;
  const endAt = toIsoInstant(useWatch({ control: form.control, name: 'endMs' }));

  return (
    <Card gap="xs">
      <Text variant="caption" color="tertiary">
        {drone?.name ?? t('unknownDrone')} · {t(`operation.${flight.operationType}`)}
      </Text>
      <Row wrap gap="md" align="flex-end" justify="space-between">
        <Text variant="title">
          {endAt < startAt ? UNKNOWN_VALUE : formatDuration(calculateDurationMin(startAt, endAt))}
        </Text>
        <Row gap="lg">
          <Stat label={t('takeOff')} value={formatTime(startAt, timeZone)} />
          <Stat label={t('landing')} value={formatTime(endAt, timeZone)} />
        </Row>
      </Row>
    </Card>
  );
}
