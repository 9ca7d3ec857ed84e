import { type Coordinates, METRES_PER_DEGREE } from '@hoverbook/core/geodesy';
import { calculateCircleZoom } from '@hoverbook/core/map-zoom';
import { TRAFFIC_RADIUS_M } from '@hoverbook/core/traffic';
import { Text, useTheme } from '@hoverbook/ui';
import { circle } from '@turf/circle';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { toPosition } from '../../../platform/map-geometry';
import type { MapInsets, MapLayer, MapMarker } from '../../../platform/map-view';
import { useDependencies } from '../../../platform/useDependencies';
import { createPinMarker, createPositionMarker } from '../../locations/location-markers';
import type { CurrentLocation } from '../../locations/useCurrentLocation';
import { roundCoordinates } from '../../weather/forecast.rules';
import type { Contact } from '../traffic.rules';
import { trafficStrings } from '../traffic.strings';
import { createAircraftMarker } from './AircraftMarker';

const RING_RADII_M = [10_000, 20_000, TRAFFIC_RADIUS_M];
const OUTER_RING_SCREEN_FRACTION = 0.96;
const FOCUS_ZOOM = 10.5;

interface TrafficMapProps {
  location: Pick<CurrentLocation, 'coordinates' | 'source'>;
  contacts: readonly Contact[];
  /** `null` shows the whole traffic radius. */
  focus: Coordinates | null;
  cameraRevision: number;
  insets: MapInsets;
}

export function TrafficMap({
  location,
  contacts,
  focus,
  cameraRevision,
  insets,
}: TrafficMapProps): ReactNode {
  const t = useStrings(trafficStrings);
  const { formatDistance } = useFormatter();
  const { MapView } = useDependencies();
  const { width, height } = useWindowDimensions();
  const color = useTheme().colors.neutral.solid;
  const { coordinates, source } = location;

  const layers = useMemo((): MapLayer[] => {
    const features = RING_RADII_M.map((radiusM) =>
      circle(toPosition(coordinates), radiusM, { units: 'meters' }),
    );
    return [
      {
        id: 'range-rings',
        kind: 'line',
        data: { type: 'FeatureCollection', features },
        color,
        width: 1,
      },
    ];
  }, [coordinates, color]);

  const markers: MapMarker[] = [
    ...RING_RADII_M.map((radiusM) => ({
      id: `ring-${radiusM}`,
      coordinates: {
        ...coordinates,
        lat: Math.min(90, coordinates.lat + radiusM / METRES_PER_DEGREE),
      },
      anchor: { x: 0.5, y: 0 },
      view: (
        <View aria-hidden>
          <Text variant="label" color="secondary" numberOfLines={1}>
            {formatDistance(radiusM)}
          </Text>
        </View>
      ),
    })),
    source === 'gps' ? createPositionMarker(coordinates) : createPinMarker(coordinates),
    // Later markers cover earlier ones, so the nearest airborne aircraft is last.
    ...contacts.filter(({ isOnGround }) => isOnGround).map(createAircraftMarker),
    ...contacts
      .filter(({ isOnGround }) => !isOnGround)
      .map(createAircraftMarker)
      .reverse(),
  ];

  // The rounded centre keeps GPS drift from moving a map that the pilot has panned.
  const overview = {
    center: roundCoordinates(coordinates),
    zoom: calculateCircleZoom(
      coordinates,
      TRAFFIC_RADIUS_M,
      Math.min(width, height) * OUTER_RING_SCREEN_FRACTION,
    ),
  };
  const target = focus ? { center: focus, zoom: FOCUS_ZOOM } : overview;

  return (
    <MapView
      accessibilityLabel={t('mapLabel')}
      camera={{ ...target, revision: cameraRevision }}
      insets={insets}
      layers={layers}
      markers={markers}
    />
  );
}
