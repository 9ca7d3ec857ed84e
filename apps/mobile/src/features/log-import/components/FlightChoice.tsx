import { ListRow, type Option, OptionsSheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useDroneById } from '../../drones/drones.store';
import { flightStrings } from '../../flights/flights.strings';
import { type FlightInput, isOverlapping, sortFlightsByProximity } from '../flight-link.rules';
import { importStrings } from '../import-screen.strings';
import { joinDetails } from '../log-description.rules';
import type { PlanEditorProps } from './plan-editor';

/** Any other flight can take a record from its own detail screen. */
const MAX_FLIGHT_OPTION_COUNT = 8;

export function FlightChoice({ plan, onChoose }: PlanEditorProps): ReactNode {
  const t = useStrings(importStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const droneById = useDroneById();
  const [isOpen, setIsOpen] = useState(false);
  const { newFlightId } = plan.candidate;
  const isNew = plan.action === 'create_flight';

  const getName = (flight: FlightInput): string => flight.placeName || tFlight('unknownLocation');
  const listDetails = (flight: FlightInput): (string | false)[] => [
    formatter.formatDateTime(flight.startAt, flight.timeZone),
    flight.status === 'completed' && formatter.formatDuration(flight.durationMin),
    droneById.get(flight.droneId)?.name ?? false,
  ];

  function listOptions(): Option<string>[] {
    const otherFlights = plan.linkableFlights.filter(({ id }) => id !== newFlightId);
    const nearestFlights = sortFlightsByProximity(otherFlights, plan.log).slice(
      0,
      MAX_FLIGHT_OPTION_COUNT,
    );
    return [
      { value: newFlightId, label: t('newFlight'), description: t('newFlightHint'), icon: 'plus' },
      ...nearestFlights.map((flight): Option<string> => ({
        value: flight.id,
        label: getName(flight),
        description: joinDetails([
          isOverlapping(flight, plan.log) && t('overlapping'),
          ...listDetails(flight),
        ]),
        icon: 'link-variant',
      })),
    ];
  }

  return (
    <>
      <ListRow
        icon={isNew ? 'notebook-plus-outline' : 'link-variant'}
        title={isNew ? t('newFlight') : t('linkedFlight', { name: getName(plan.flight) })}
        subtitle={isNew ? t('newFlightHint') : joinDetails(listDetails(plan.flight))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionsSheet
          isOpen
          onClose={() => setIsOpen(false)}
          title={t('chooseFlight')}
          options={listOptions()}
          value={plan.flight.id}
          onChange={(flightId) => onChoose({ flightId })}
        />
      )}
    </>
  );
}
