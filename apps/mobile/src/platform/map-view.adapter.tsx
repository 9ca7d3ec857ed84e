import { spacing, useTheme } from '@hoverbook/ui';
import {
  type MapState,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapboxCamera } from './map-camera.adapter';
import { CENTER_ANCHOR, NO_INSETS, toCoordinates, toPosition } from './map-geometry';
import { MapboxLayer } from './map-layer.adapter';
import type { MapViewProps } from './map-view';
import { MapAccessibilityElement } from './MapAccessibilityElement';
import { useBaseMapStyle } from './useBaseMapStyle';

/** The Android SDK throws when a map is created with no token, even for a style without tiles. */
const PLACEHOLDER_TOKEN = 'pk.unset';
const LOGO_WIDTH = 88;

async function configureMapbox(accessToken: string | null): Promise<void> {
  await setAccessToken(accessToken ?? PLACEHOLDER_TOKEN);
  // On Android this creates a map, so it must follow the token.
  setTelemetryEnabled(false);
}

function MapboxMap({ hasToken, ...props }: MapViewProps & { hasToken: boolean }): ReactNode {
  const { camera, insets = NO_INSETS, layers = [], markers = [], isInteractive = true } = props;
  const baseStyleProps = useBaseMapStyle(hasToken);
  const hasUserMovedRef = useRef(false);
  const centerRef = useRef('center' in camera ? camera.center : null);
  const ornamentBottom = insets.bottom + spacing.sm;

  function trackCamera({ properties, gestures }: MapState): void {
    centerRef.current = toCoordinates(properties.center);
    if (gestures.isGestureActive) hasUserMovedRef.current = true;
  }

  function reportViewport({ properties: { center, zoom, bounds } }: MapState): void {
    props.onViewportChange?.({
      center: toCoordinates(center),
      zoom,
      bounds: { southWest: toCoordinates(bounds.sw), northEast: toCoordinates(bounds.ne) },
    });
  }

  return (
    <>
      <MapView
        {...baseStyleProps}
        style={styles.fill}
        projection="mercator"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceView={false}
        logoPosition={{ bottom: ornamentBottom, left: spacing.md }}
        attributionPosition={{ bottom: ornamentBottom, left: spacing.md + LOGO_WIDTH }}
        onPress={({ geometry }) => props.onPress?.(toCoordinates(geometry.coordinates))}
        onLongPress={({ geometry }) => props.onLongPress?.(toCoordinates(geometry.coordinates))}
        onCameraChanged={trackCamera}
        onMapIdle={reportViewport}
      >
        <MapboxCamera camera={camera} insets={insets} hasUserMovedRef={hasUserMovedRef} />
        {layers.map((layer, index) => (
          <MapboxLayer key={layer.id} layer={layer} previousLayerId={layers[index - 1]?.id} />
        ))}
        {markers.map(({ id, coordinates, anchor = CENTER_ANCHOR, view }) => (
          <MarkerView
            key={id}
            coordinate={toPosition(coordinates)}
            anchor={anchor}
            allowOverlap
            // On Android, a marker otherwise takes the taps within its bounds from the map.
            pointerEvents="none"
          >
            {view}
          </MarkerView>
        ))}
      </MapView>
      <MapAccessibilityElement {...props} getCenter={() => centerRef.current} />
    </>
  );
}

/** Without `accessToken`, the map draws its layers and markers on a plain background. */
export function createMapView(accessToken: string | null): ComponentType<MapViewProps> {
  // Deferred to the first map, so that start-up does not initialize the Mapbox SDK.
  let configuration: Promise<void> | undefined;
  const ensureConfigured = (): Promise<void> => (configuration ??= configureMapbox(accessToken));

  return function ConfiguredMapView(props) {
    const { colors } = useTheme();
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      void ensureConfigured().then(() => setIsConfigured(true));
    }, []);

    return (
      <View style={[styles.fill, { backgroundColor: colors.control }]}>
        {isConfigured && <MapboxMap {...props} hasToken={accessToken !== null} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
