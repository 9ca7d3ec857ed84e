import { Callout, Chip, ChipRow, EmptyState } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/Screen';
import { useSaveAction } from '../../components/useSaveAction';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOnline } from '../../platform/useIsOnline';
import { useActiveDrone } from '../drones/drones.store';
import { LocationNotice } from '../locations/LocationNotice';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import { FlightHeightSheet } from '../settings/FlightHeightSheet';
import { ActiveDroneChip } from './ActiveDroneChip';
import { ForecastAgeNotice } from './components/ForecastAgeNotice';
import { ForecastDays } from './components/ForecastDays';
import { WeatherSkeleton } from './components/WeatherSkeleton';
import { useFlightHeight } from './flight-height.store';
import { useOutlook } from './useOutlook';
import { weatherStrings } from './weather.strings';

export function WeatherScreen(): ReactNode {
  const t = useStrings(weatherStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const save = useSaveAction();
  const isOnline = useIsOnline();
  const location = useCurrentLocation();
  const drone = useActiveDrone();
  const { heightM, setHeightM } = useFlightHeight();
  const state = useOutlook(location.coordinates, drone, heightM);
  const [isHeightSheetOpen, setIsHeightSheetOpen] = useState(false);
  const height = useFormatter().height.format(heightM);

  return (
    <Screen
      title={t('title')}
      onRefresh={state.refreshOutlook}
      header={
        <ChipRow>
          <Chip
            icon="map-marker"
            label={location.name}
            aria-label={t('changeLocation', { name: location.name })}
            onPress={() => navigation.navigate('LocationPicker')}
          />
          <Chip
            icon="arrow-expand-vertical"
            label={height}
            aria-label={t('changeHeight', { height })}
            onPress={() => setIsHeightSheetOpen(true)}
          />
          {drone && <ActiveDroneChip drone={drone} />}
        </ChipRow>
      }
    >
      <LocationNotice />
      <ForecastAgeNotice state={state} />
      {state.status === 'loading' && <WeatherSkeleton />}
      {state.status === 'unavailable' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('unavailable')}
          message={t(isOnline ? 'unavailableOnline' : 'unavailableOffline')}
          action={{
            label: tCommon('tryAgain'),
            isLoading: state.isRefreshing,
            onPress: state.refreshOutlook,
          }}
        />
      )}
      {state.outlook && !drone && (
        <Callout
          tone="brand"
          icon="quadcopter"
          message={t('addDronePrompt')}
          onPress={() => navigation.navigate('DroneForm')}
        />
      )}
      {state.outlook && <ForecastDays outlook={state.outlook} droneName={drone?.name ?? null} />}
      <FlightHeightSheet
        isOpen={isHeightSheetOpen}
        heightM={heightM}
        onChange={(selectedHeightM) => save(() => setHeightM(selectedHeightM))}
        onClose={() => setIsHeightSheetOpen(false)}
      />
    </Screen>
  );
}
