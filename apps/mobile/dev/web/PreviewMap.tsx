import { useTheme } from '@hoverbook/ui';
import { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM } from '../../src/platform/map-geometry';
import type { MapViewProps } from '../../src/platform/map-view';
import { BUSY_ATTRIBUTE } from './automation-protocol';
import { addGroundGrid, createGroundStyle, showVisibleTowns } from './preview-map-ground';
import { PreviewMapContent } from './PreviewMapContent';

function MapCanvas(props: MapViewProps): ReactNode {
  const { scheme } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new MapLibreMap({
      container,
      style: createGroundStyle(scheme),
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();

    const markBusy = (): void => container.setAttribute(BUSY_ATTRIBUTE, '');
    markBusy();
    map.on('render', markBusy);
    map.on('load', async () => {
      addGroundGrid(map, scheme);
      await showVisibleTowns(map);
      map.on('idle', () => container.removeAttribute(BUSY_ATTRIBUTE));
      setLoadedMap(map);
    });
    return () => map.remove();
  }, [scheme]);

  const pointerEvents = props.isInteractive === false ? 'none' : 'auto';
  return (
    <View style={styles.container}>
      <div
        ref={containerRef}
        style={{ position: 'absolute', inset: 0, touchAction: 'none', pointerEvents }}
      />
      {loadedMap && <PreviewMapContent {...props} map={loadedMap} />}
    </View>
  );
}

export function PreviewMap(props: MapViewProps): ReactNode {
  return <MapCanvas key={useTheme().scheme} {...props} />;
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
