import { Badge, Button, Callout, ListCard, SwipeToConfirm } from '@hoverbook/ui';
import { type ReactNode, useMemo } from 'react';
import { TabScreen } from '../../../components/TabScreen';
import { useSaveAction } from '../../../components/useSaveAction';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import { useScreenAwake } from '../../../platform/useScreenAwake';
import { useDatabase, useRecord, useStoredValue } from '../../../storage/useDatabase';
import { droneCollection } from '../../drones/drone.schema';
import type { Flight } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';
import { TrafficRow } from '../../traffic/TrafficRow';
import { useFlightHeight } from '../../weather/flight-height.store';
import { useOutlook } from '../../weather/useOutlook';
import { WeatherCredit } from '../../weather/WeatherCredit';
import { WeatherRow } from '../../weather/WeatherRow';
import { useZoneCheck } from '../../zones/useZoneCheck';
import { unconfirmedSiteStartAtValue } from '../flight-mode.schema';
import { endFlight } from '../flight-mode.service';
import { flightModeStrings } from '../flight-mode.strings';
import { useLateStartData } from '../useLateStartData';
import { DiscardFlightButton } from './DiscardFlightButton';
import { FlightTimer } from './FlightTimer';
import { StartWeatherCard } from './StartWeatherCard';
import { ZonesRow } from './ZonesRow';

export function InProgressView({ flight }: { flight: Flight }): ReactNode {
  const t = useStrings(flightModeStrings);
  const tFlight = useStrings(flightStrings);
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { getNowMs } = useDependencies();
  const save = useSaveAction();

  const { lat, lon } = flight;
  const site = useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
  const drone = useRecord(droneCollection, flight.droneId) ?? null;
  const { heightM } = useFlightHeight();
  const weather = useOutlook(site, drone, heightM);
  const zoneCheck = useZoneCheck(site);
  const [unconfirmedSiteStartAt] = useStoredValue(unconfirmedSiteStartAtValue);
  const isAirborne = flight.endAt === null;

  useLateStartData(flight, {
    forecast: weather.forecast,
    heightM,
    zoneSnapshot: zoneCheck.snapshot,
  });
  useScreenAwake(isAirborne);

  function openClosingForm(): void {
    navigation.navigate('FlightClosing', { flightId: flight.id });
  }

  async function recordLanding(): Promise<void> {
    if (await save(() => endFlight(database, flight.id, getNowMs()))) openClosingForm();
  }

  return (
    <TabScreen
      title={t('title')}
      actions={
        <>
          <Badge
            icon="record"
            label={t(isAirborne ? 'inProgress' : 'landed')}
            tone={isAirborne ? 'success' : 'warning'}
          />
          <DiscardFlightButton flight={flight} variant="surface" />
        </>
      }
      footer={
        isAirborne ? (
          <SwipeToConfirm
            label={t('swipeToEnd')}
            gestureTestId="end-flight"
            tone="danger"
            icon="stop"
            onConfirm={recordLanding}
          />
        ) : (
          <Button label={t('finishLogging')} onPress={openClosingForm} />
        )
      }
    >
      <FlightTimer flight={flight} droneName={drone?.name ?? tFlight('unknownDrone')} />
      {isAirborne && unconfirmedSiteStartAt === flight.startAt && (
        <Callout
          icon="map-marker-question"
          message={t('siteUnconfirmed', { name: flight.placeName })}
        />
      )}
      {isAirborne && site && (
        <ListCard>
          <TrafficRow site={site} siteName={flight.placeName} />
          <WeatherRow state={weather} />
          <ZonesRow snapshot={flight.zoneSnapshot} isLoading={zoneCheck.status === 'loading'} />
        </ListCard>
      )}
      <StartWeatherCard flight={flight} />
      {(flight.weatherSnapshot ?? weather.outlook) && <WeatherCredit isCentered />}
    </TabScreen>
  );
}
