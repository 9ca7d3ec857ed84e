import type { Coordinates } from '@hoverbook/core/geodesy';
import type { Position } from 'geojson';
import type { MapInsets } from './map-view';

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
export const CAMERA_ANIMATION_MS = 400;
/** Also bounds the zoom that fits a track without extent. */
export const MAX_ZOOM = 19;
/** In line widths. */
export const DASH_PATTERN = [3, 2];

const CAMERA_MARGIN = 24;

export function toPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

/** A map that is panned across the antimeridian reports longitudes beyond ±180°. */
export function toCoordinates([lon = 0, lat = 0]: Position): Coordinates {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

export function getCameraPadding({
  top,
  bottom,
}: MapInsets): Record<'top' | 'right' | 'bottom' | 'left', number> {
  return {
    top: top + CAMERA_MARGIN,
    right: CAMERA_MARGIN,
    bottom: bottom + CAMERA_MARGIN,
    left: CAMERA_MARGIN,
  };
}
