import type { Coordinates } from '@hoverbook/core/geodesy';
import { playHaptic } from '@hoverbook/ui';
import { useState } from 'react';
import { useStrings } from '../../i18n/useLocale';
import type { MapViewport } from '../../platform/map-view';
import { useIsOnline } from '../../platform/useIsOnline';
import { type CurrentLocation, useCurrentLocation } from '../locations/useCurrentLocation';
import type { Zone } from './zone';
import {
  type Airfield,
  isViewportTooLarge,
  listAirfields,
  selectDrawnBox,
  type ZoneLayerId,
} from './zone-map.rules';
import { useZonesInBox } from './zones.store';
import { zoneStrings } from './zones.strings';

/** Each marker is a native view. */
const MAX_MARKER_COUNT = 50;
const NO_ZONES: Zone[] = [];

interface ZonesScreenModel {
  location: CurrentLocation;
  zones: Zone[];
  airfields: Airfield[];
  hiddenLayerIds: ZoneLayerId[];
  /** Increases each time the pilot chooses a point on this screen. */
  selectionCount: number;
  /** Explains why zones may be missing from the map, or else how to select a point. */
  hint: string | null;
  setHiddenLayerIds: (layerIds: ZoneLayerId[]) => void;
  setViewport: (viewport: MapViewport) => void;
  selectPoint: (point: Coordinates) => void;
  selectGps: () => void;
}

export function useZonesScreen(): ZonesScreenModel {
  const t = useStrings(zoneStrings);
  const location = useCurrentLocation();
  const isOnline = useIsOnline();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  // Not stored: a layer that was hidden on another day must not make the map look empty.
  const [hiddenLayerIds, setHiddenLayerIds] = useState<ZoneLayerId[]>([]);
  const [selectionCount, setSelectionCount] = useState(0);

  const { data: zones = NO_ZONES, isError } = useZonesInBox(
    selectDrawnBox(location.coordinates, viewport?.bounds ?? null),
  );
  const airfields = listAirfields(zones, viewport?.center ?? location.coordinates).filter(
    ({ type }) => !hiddenLayerIds.includes(type),
  );

  function selectHint(): string | null {
    if (isError) return t('drawFailedHint');
    if (viewport && isViewportTooLarge(viewport.bounds)) return t('zoomInHint');
    if (airfields.length > MAX_MARKER_COUNT) return t('zoomInHint');
    if (hiddenLayerIds.length > 0) return t('hiddenLayersHint');
    if (!isOnline) return t('offlineHint');
    return selectionCount === 0 ? t('longPressHint') : null;
  }

  return {
    location,
    zones,
    airfields: airfields.slice(0, MAX_MARKER_COUNT),
    hiddenLayerIds,
    selectionCount,
    hint: selectHint(),
    setHiddenLayerIds,
    setViewport,
    selectPoint(point) {
      playHaptic('impact');
      void location.dropPin(point);
      setSelectionCount(selectionCount + 1);
    },
    selectGps() {
      void location.selectGps();
      setSelectionCount(selectionCount + 1);
    },
  };
}
