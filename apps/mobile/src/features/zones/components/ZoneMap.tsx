import { calculateDistanceM } from '@hoverbook/core/geodesy';
import { calculateCircleZoom } from '@hoverbook/core/map-zoom';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { MapMarker, MapViewProps } from '../../../platform/map-view';
import { useDependencies } from '../../../platform/useDependencies';
import { createPinMarker, createPositionMarker } from '../../locations/location-markers';
import type { CurrentLocation } from '../../locations/useCurrentLocation';
import { createBoxAround } from '../bounding-box';
import { useZoneLayers } from '../useZoneLayers';
import type { Zone } from '../zone';
import { type Airfield, type ZoneLayerId } from '../zone-map.rules';
import { QUERY_RADIUS_M } from '../zone-query.rules';
import { zoneStrings } from '../zones.strings';
import { AirfieldMarker, MapLabel } from './map-overlays';

/** A shorter GPS movement leaves the camera where the pilot has panned it. */
const MIN_RECENTER_DISTANCE_M = 500;
/** The query circle fits between the banner and the resting sheet at this fraction of the height. */
const CIRCLE_HEIGHT_FRACTION = 0.28;

interface ZoneMapProps extends Pick<MapViewProps, 'insets' | 'onLongPress' | 'onViewportChange'> {
  location: Pick<CurrentLocation, 'coordinates' | 'source'>;
  zones: readonly Zone[];
  airfields: readonly Airfield[];
  hiddenLayerIds: readonly ZoneLayerId[];
  cameraRevision: number;
}

export function ZoneMap({
  location,
  zones,
  airfields,
  hiddenLayerIds,
  cameraRevision,
  ...mapProps
}: ZoneMapProps): ReactNode {
  const t = useStrings(zoneStrings);
  const { formatDistance } = useFormatter();
  const { MapView } = useDependencies();
  const { coordinates, source } = location;
  const layers = useZoneLayers(zones, hiddenLayerIds, coordinates);

  const [cameraCenter, setCameraCenter] = useState(coordinates);
  const maxOffsetM = source === 'gps' ? MIN_RECENTER_DISTANCE_M : 0;
  if (calculateDistanceM(cameraCenter, coordinates) > maxOffsetM) setCameraCenter(coordinates);
  // A fixed zoom: fitting the radius above an expanded sheet would zoom out to a whole country.
  const circleDiameter = useWindowDimensions().height * CIRCLE_HEIGHT_FRACTION;
  const zoom = calculateCircleZoom(cameraCenter, QUERY_RADIUS_M, circleDiameter);

  const markers: MapMarker[] = [
    ...airfields.map(({ id, type, position }) => ({
      id,
      coordinates: position,
      view: <AirfieldMarker type={type} />,
    })),
    {
      id: 'radius',
      coordinates: { lat: coordinates.lat, lon: createBoxAround(coordinates, QUERY_RADIUS_M).west },
      view: <MapLabel text={formatDistance(QUERY_RADIUS_M)} />,
    },
    source === 'gps' ? createPositionMarker(coordinates) : createPinMarker(coordinates),
  ];

  return (
    <MapView
      {...mapProps}
      accessibilityLabel={t('mapLabel')}
      longPressLabel={t('checkMapCentre')}
      camera={{ center: cameraCenter, zoom, revision: cameraRevision }}
      layers={layers}
      markers={markers}
    />
  );
}
