import type { Coordinates } from '@hoverbook/core/geodesy';
import { useTheme } from '@hoverbook/ui';
import { circle } from '@turf/circle';
import { useMemo } from 'react';
import { toPosition } from '../../platform/map-geometry';
import type { MapLayer } from '../../platform/map-view';
import type { Zone } from './zone';
import { APPEARANCE_BY_LAYER } from './zone-appearance';
import { createLayerData, ZONE_LAYER_IDS, type ZoneLayerId } from './zone-map.rules';
import { QUERY_RADIUS_M } from './zone-query.rules';

const OUTLINE_WIDTH = 1.5;

/** Returns one layer for each zone type, and above them the query radius around `point`. */
export function useZoneLayers(
  zones: readonly Zone[],
  hiddenLayerIds: readonly ZoneLayerId[],
  point: Coordinates,
): MapLayer[] {
  const { colors } = useTheme();
  const sources = useMemo(
    () => ZONE_LAYER_IDS.map((id) => ({ id, data: createLayerData(zones, id) })).reverse(),
    [zones],
  );
  const radiusData = useMemo(
    () => circle(toPosition(point), QUERY_RADIUS_M, { units: 'meters' }),
    [point],
  );

  return useMemo(() => {
    // A hidden layer stays on the map, because a layer that is added again is drawn on top.
    const zoneLayers = sources.map(({ id, data }): MapLayer => {
      const { accent, fillOpacity, isDashed } = APPEARANCE_BY_LAYER[id];
      const isHidden = hiddenLayerIds.includes(id);
      return {
        id,
        kind: 'fill',
        data: isHidden ? createLayerData([], id) : data,
        color: colors.accent[accent],
        fillOpacity,
        outlineWidth: OUTLINE_WIDTH,
        isDashed,
      };
    });
    const radiusLayer: MapLayer = {
      id: 'radius',
      kind: 'line',
      data: radiusData,
      color: colors.textSecondary,
      width: OUTLINE_WIDTH,
      isDashed: true,
    };
    return [...zoneLayers, radiusLayer];
  }, [colors, hiddenLayerIds, radiusData, sources]);
}
