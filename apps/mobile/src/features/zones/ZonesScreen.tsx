import { IconButton, SearchButton, spacing } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
        <View>
          <DisclaimerBanner />
          <View style={styles.hint}>{model.hint && <MapLabel text={model.hint} />}</View>
        </View>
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

const styles = StyleSheet.create({
  // Outside the layout, so that a hint that comes or goes does not move the camera.
  hint: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
});
