import { Badge, EmptyState, ListCardItem, ListRow } from '@hoverbook/ui';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useDroneById } from '../drones/drones.store';
import type { Flight } from '../flights/flight.schema';
import { useCompletedFlights, useRunningFlight } from '../flights/flights.store';
import { flightStrings } from '../flights/flights.strings';
import { riskStrings } from './risk.strings';
import { useFlightAttachment } from './useFlightAttachment';

export function AttachAssessmentScreen({
  route,
  navigation,
}: ScreenProps<'AttachAssessment'>): ReactNode {
  const { assessmentId } = route.params;
  const t = useStrings(riskStrings);
  const tFlight = useStrings(flightStrings);
  const formatter = useFormatter();
  const droneById = useDroneById();
  const setFlightAssessment = useFlightAttachment();
  const runningFlight = useRunningFlight();
  const completedFlights = useCompletedFlights();
  const flights = useMemo(
    () => (runningFlight ? [runningFlight, ...completedFlights] : completedFlights),
    [runningFlight, completedFlights],
  );

  async function attachToFlight(flight: Flight): Promise<void> {
    const isUpdated = await setFlightAssessment(flight, assessmentId);
    if (isUpdated && navigation.isFocused()) navigation.goBack();
  }

  function renderFlight({ item: flight, index }: { item: Flight; index: number }): ReactElement {
    const isAttached = flight.riskAssessmentId === assessmentId;
    const time =
      flight === runningFlight
        ? t('inProgress')
        : formatter.formatDateTime(flight.startAt, flight.timeZone);
    return (
      <ListCardItem isFirst={index === 0} isLast={index === flights.length - 1}>
        <ListRow
          title={flight.placeName || tFlight('unknownLocation')}
          subtitle={`${time} · ${droneById.get(flight.droneId)?.name ?? tFlight('unknownDrone')}`}
          trailing={isAttached && <Badge tone="brand" label={t('attachedBadge')} />}
          onPress={isAttached ? undefined : () => void attachToFlight(flight)}
        />
      </ListCardItem>
    );
  }

  return (
    <Screen title={t('attachToFlight')} body={flights.length > 0 ? 'fixed' : 'scroll'}>
      {flights.length > 0 ? (
        <ScreenList data={flights} keyExtractor={(flight) => flight.id} renderItem={renderFlight} />
      ) : (
        <EmptyState
          icon="quadcopter"
          title={t('noFlightsTitle')}
          message={t('noFlightsMessage')}
          action={{
            label: t('prepareFlight'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Flight' }),
          }}
        />
      )}
    </Screen>
  );
}
