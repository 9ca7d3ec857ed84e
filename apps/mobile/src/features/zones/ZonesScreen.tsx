import { IconButton, SearchButton } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { DisclaimerBanner } from '../../components/DisclaimerBanner';
import { MapScreen } from '../../components/MapScreen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { LayersSheet } from './components/LayersSheet';
import { MapLabel } from './components/map-overlays';
import { ZoneMap } from './components/ZoneMap';
import { ZoneSheet } from './components/ZoneSheet';
import { useZonesScreen } from './useZonesScreen';
import { zoneStrings } from './zones.strings';

export function ZonesScreen({ navigation }: ScreenProps<'Zones'>): ReactNode {
  const t = useStrings(zoneStrings);
  const model = useZonesScreen();
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);

  return (
    <MapScreen
      map={
        <ZoneMap
          location={model.location}
          zones={model.zones}
          airfields={model.airfields}
          hiddenLayerIds={model.hiddenLayerIds}
          cameraRevision={model.selectionCount}
          insets={{ top: topHeight, bottom: sheetHeight }}
          onLongPress={model.selectPoint}
          onViewportChange={model.setViewport}
        />
      }
      center={
        <SearchButton label={t('search')} onPress={() => navigation.navigate('LocationPicker')} />
      }
      actions={
        <IconButton
          icon="layers"
          variant="floating"
          label={t('layersTitle')}
          onPress={() => setIsLayersSheetOpen(true)}
        />
      }
      banner={
        <>
          <DisclaimerBanner />
          {model.hint && <MapLabel text={model.hint} />}
        </>
      }
      controls={
        <IconButton
          icon="crosshairs-gps"
          variant="floating"
          label={t('useGps')}
          isLoading={model.location.isLocating}
          onPress={model.selectGps}
        />
      }
      sheetHeight={sheetHeight}
      onTopHeightChange={setTopHeight}
    >
      <ZoneSheet location={model.location} onHeightChange={setSheetHeight} />
      <LayersSheet
        isOpen={isLayersSheetOpen}
        hiddenLayerIds={model.hiddenLayerIds}
        onChange={model.setHiddenLayerIds}
        onClose={() => setIsLayersSheetOpen(false)}
      />
    </MapScreen>
  );
}
