import { spacing, Text } from '@hoverbook/ui';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CAMERA_ANIMATION_MS,
  CENTER_ANCHOR,
  getCameraPadding,
  NO_INSETS,
  toCoordinates,
  toPosition,
} from '../../src/platform/map-geometry';
import type { MapLayer, MapViewProps } from '../../src/platform/map-view';
import { MapAccessibilityElement } from '../../src/platform/MapAccessibilityElement';
import { useCameraSync } from '../../src/platform/useCameraSync';
import { listenForPresses } from './preview-map-gestures';
import { showVisibleTowns } from './preview-map-ground';
import { syncLayers } from './preview-map-layers';

/** Applies the props to a loaded `map`, and draws the markers and attribution above it. */
export function PreviewMapContent({
  map,
  ...props
}: MapViewProps & { map: MapLibreMap }): ReactNode {
  const { camera, insets = NO_INSETS, layers, markers = [] } = props;
  const [, reprojectMarkers] = useReducer((revision: number) => revision + 1, 0);
  const hasUserMovedRef = useRef(false);
  const isPositionedRef = useRef(false);
  const drawnLayersRef = useRef<readonly MapLayer[]>([]);

  const emitPress = useEffectEvent(props.onPress ?? (() => undefined));
  const emitLongPress = useEffectEvent(props.onLongPress ?? (() => undefined));
  const reportViewport = useEffectEvent(() =>
    props.onViewportChange?.({
      center: toCoordinates(map.getCenter().toArray()),
      zoom: map.getZoom(),
      bounds: {
        southWest: toCoordinates(map.getBounds().getSouthWest().toArray()),
        northEast: toCoordinates(map.getBounds().getNorthEast().toArray()),
      },
    }),
  );

  function moveCamera(): void {
    const padding = getCameraPadding(insets);
    const duration = isPositionedRef.current ? CAMERA_ANIMATION_MS : 0;
    isPositionedRef.current = true;
    if ('center' in camera) {
      map.easeTo({ center: toPosition(camera.center), zoom: camera.zoom, padding, duration });
    } else {
      const { southWest, northEast } = camera.bounds;
      map.setPadding(padding);
      map.fitBounds([toPosition(southWest), toPosition(northEast)], { duration, linear: true });
    }
  }

  const refitCamera = useEffectEvent(() => {
    if (!hasUserMovedRef.current) moveCamera();
  });

  useEffect(() => {
    const stopListeningForPresses = listenForPresses(
      map,
      (coordinates) => emitPress(coordinates),
      (coordinates) => emitLongPress(coordinates),
    );
    const subscriptions = [
      map.on('move', ({ originalEvent }) => {
        if (originalEvent) hasUserMovedRef.current = true;
        reprojectMarkers();
      }),
      map.on('moveend', () => {
        reportViewport();
        void showVisibleTowns(map);
      }),
      map.on('resize', () => refitCamera()),
    ];
    return () => {
      stopListeningForPresses();
      for (const subscription of subscriptions) subscription.unsubscribe();
    };
  }, [map]);

  useCameraSync({ camera, insets, hasUserMovedRef, moveCamera });

  useEffect(() => {
    syncLayers(map, drawnLayersRef.current, layers ?? []);
    drawnLayersRef.current = layers ?? [];
  }, [map, layers]);

  return (
    <>
      {markers.map(({ id, coordinates, anchor = CENTER_ANCHOR, view }) => {
        const { x, y } = map.project(toPosition(coordinates));
        const translate = `calc(${x}px - ${anchor.x * 100}%) calc(${y}px - ${anchor.y * 100}%)`;
        return (
          <div
            key={id}
            style={{ position: 'absolute', top: 0, left: 0, translate, pointerEvents: 'none' }}
          >
            <View style={styles.marker}>{view}</View>
          </div>
        );
      })}
      <Text
        variant="label"
        color="tertiary"
        style={[styles.attribution, { bottom: insets.bottom + spacing.sm }]}
      >
        Schematic preview · © GeoNames
      </Text>
      <MapAccessibilityElement
        {...props}
        getCenter={() => toCoordinates(map.getCenter().toArray())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  marker: { pointerEvents: 'box-none' },
  attribution: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
});
