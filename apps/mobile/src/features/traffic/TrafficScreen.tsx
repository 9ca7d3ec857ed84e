import type { Coordinates } from '@hoverbook/core/geodesy';
import { IconButton } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { MapScreen } from '../../components/MapScreen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { LocationNotice } from '../locations/LocationNotice';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import { FeedStatusPill } from './components/FeedStatusPill';
import { TrafficMap } from './components/TrafficMap';
import { TrafficSheet } from './components/TrafficSheet';
import { trafficStrings } from './traffic.strings';
import { useTraffic } from './useTraffic';

export function TrafficScreen({ navigation }: ScreenProps<'Traffic'>): ReactNode {
  const t = useStrings(trafficStrings);
  const location = useCurrentLocation();
  const traffic = useTraffic(location.coordinates);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [focus, setFocus] = useState<Coordinates | null>(null);
  const [cameraRevision, setCameraRevision] = useState(0);

  function moveCamera(target: Coordinates | null): void {
    setFocus(target);
    setCameraRevision(cameraRevision + 1);
  }

  function openLocationPicker(): void {
    moveCamera(null);
    navigation.navigate('LocationPicker');
  }

  return (
    <MapScreen
      map={
        <TrafficMap
          location={location}
          contacts={traffic.contacts}
          focus={focus}
          cameraRevision={cameraRevision}
          insets={{ top: topHeight, bottom: sheetHeight }}
        />
      }
      center={<FeedStatusPill traffic={traffic} />}
      actions={
        <IconButton
          icon="crosshairs-gps"
          variant="floating"
          label={t('recenter')}
          onPress={() => moveCamera(null)}
        />
      }
      banner={<LocationNotice />}
      controls={
        <IconButton
          icon="map-marker"
          variant="floating"
          label={t('changeLocation')}
          onPress={openLocationPicker}
        />
      }
      sheetHeight={sheetHeight}
      onTopHeightChange={setTopHeight}
    >
      <TrafficSheet
        traffic={traffic}
        siteName={location.name}
        resetKey={cameraRevision}
        onSelectContact={({ lat, lon }) => moveCamera({ lat, lon })}
        onHeightChange={setSheetHeight}
      />
    </MapScreen>
  );
}
