import type { Coordinates } from '@hoverbook/core/geodesy';
import { SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import { useCallback, useMemo } from 'react';
import { useSaveAction } from '../../components/useSaveAction';
import type { PermissionState } from '../../platform/permission-state';
import { useDependencies } from '../../platform/useDependencies';
import { useNow } from '../../platform/useNow';
import { useStoredValue } from '../../storage/useDatabase';
import { isPinSelected, type LocationSource, resolveLocation } from './current-location.rules';
import { locationSelectionValue } from './location.schema';
import { findTimeZone } from './time-zone.rules';
import { useGpsPosition } from './useGpsPosition';
import { usePlaceName } from './usePlaceName';

const AGE_CHECK_INTERVAL_MS = 30 * SECOND_MS;

export interface CurrentLocation {
  /** Keeps its identity until the position changes. */
  coordinates: Coordinates;
  name: string;
  timeZone: string;
  source: LocationSource;
  /** `true` unless this is a fresh GPS fix or a place that the pilot chose. */
  isFallback: boolean;
  /** `true` while this is a fallback and a GPS request is pending. */
  isLocating: boolean;
  accuracyM: number | null;
  permission: PermissionState;
  /** Both actions show a failed save to the pilot, and resolve to whether the save succeeded. */
  dropPin: (coordinates: Coordinates, name?: string | null) => Promise<boolean>;
  selectGps: () => Promise<boolean>;
}

/** Returns the one location that every tool uses. It always has a value and never waits for GPS. */
export function useCurrentLocation(): CurrentLocation {
  const { getNowMs } = useDependencies();
  const save = useSaveAction();
  const nowMs = useNow(AGE_CHECK_INTERVAL_MS);
  const [selection, storedSelection] = useStoredValue(locationSelectionValue);
  const position = useGpsPosition({ isTracking: !isPinSelected(selection, nowMs) });

  const { lat, lon, name, source, accuracyM } = resolveLocation(selection, position.fix, nowMs);
  const coordinates = useMemo(() => ({ lat, lon }), [lat, lon]);
  const placeName = usePlaceName(name === null ? coordinates : null);
  const isFallback = source !== 'gps' && source !== 'pin';

  const dropPin = useCallback<CurrentLocation['dropPin']>(
    (point, pinName = null) =>
      save(() =>
        storedSelection.set({
          pin: { ...point, name: pinName },
          pinnedAt: toIsoInstant(getNowMs()),
        }),
      ),
    [getNowMs, save, storedSelection],
  );

  function selectGps(): Promise<boolean> {
    void position.requestFix();
    return save(() => storedSelection.set({ ...storedSelection.get(), pinnedAt: null }));
  }

  return {
    coordinates,
    name: name ?? placeName,
    timeZone: findTimeZone(coordinates),
    source,
    isFallback,
    isLocating: isFallback && position.isLocating,
    accuracyM,
    permission: position.permission,
    dropPin,
    selectGps,
  };
}
