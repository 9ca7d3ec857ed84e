import { Button, useConfirm } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useActiveDrone } from '../drones/drones.store';
import { useRunningFlight } from '../flights/flights.store';
import { LocationNotice } from '../locations/LocationNotice';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import { ActiveDroneChip } from '../weather/ActiveDroneChip';
import { useFlightHeight } from '../weather/flight-height.store';
import { useOutlook } from '../weather/useOutlook';
import { WeatherCredit } from '../weather/WeatherCredit';
import { LastFlightCard } from './components/LastFlightCard';
import { NoDronePrompt } from './components/NoDronePrompt';
import { SiteCard } from './components/SiteCard';
import { ToolGrid } from './components/ToolGrid';
import { homeStrings } from './home.strings';

export function HomeScreen(): ReactNode {
  const t = useStrings(homeStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const drone = useActiveDrone();
  const runningFlight = useRunningFlight();
  const { name, coordinates } = useCurrentLocation();
  const { heightM } = useFlightHeight();
  const weather = useOutlook(coordinates, drone, heightM);

  function openFlightTab(): void {
    navigation.navigate('Tabs', { screen: 'Flight' });
  }

  async function explainBlockedStart(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('blockedTitle'),
      message: t('blockedMessage'),
      confirmLabel: t('viewFlight'),
      cancelLabel: tCommon('close'),
    });
    if (isConfirmed) openFlightTab();
  }

  return (
    <TabScreen
      title={t('title')}
      actions={drone && <ActiveDroneChip drone={drone} hasMenu />}
      onRefresh={weather.refreshOutlook}
    >
      {!drone && <NoDronePrompt />}
      <LocationNotice />
      <SiteCard name={name} coordinates={coordinates} heightM={heightM} weather={weather} />
      <ToolGrid />
      <LastFlightCard />
      <Button
        icon="play"
        label={t('startFlight')}
        variant={drone && !runningFlight ? 'solid' : 'tint'}
        onPress={runningFlight ? explainBlockedStart : openFlightTab}
      />
      {weather.outlook && <WeatherCredit isCentered />}
    </TabScreen>
  );
}
