import type { Coordinates } from '@hoverbook/core/geodesy';
import type { Feature, FeatureCollection, LineString } from 'geojson';
import type { ReactElement } from 'react';

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/**
 * The map moves when a value changes, and otherwise stays where the user panned it. Increment
 * `revision` to return to an unchanged target.
 */
export type MapCamera = ({ center: Coordinates; zoom: number } | { bounds: MapBounds }) & {
  revision?: number;
};

/** Points of the map that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: MapBounds;
}

interface BaseLayer {
  id: string;
  /** Sent to the map again only when its identity changes: memoize it. */
  data: Feature | FeatureCollection;
  color: string;
}

interface FillLayer extends BaseLayer {
  kind: 'fill';
  fillOpacity: number;
  outlineWidth: number;
  isDashed?: boolean;
}

interface LineLayer extends BaseLayer {
  kind: 'line';
  width: number;
  isDashed?: boolean;
}

interface ProgressLineLayer extends BaseLayer {
  kind: 'progress-line';
  data: Feature<LineString>;
  width: number;
  /** The fraction of the line's length, from 0 to 1, that is drawn in `progressColor`. */
  progress: number;
  progressColor: string;
}

export type MapLayer = FillLayer | LineLayer | ProgressLineLayer;

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** The point of `view` that lies on `coordinates`, as fractions of its size. Default: centre. */
  anchor?: { x: number; y: number };
  /** Receives no touches. */
  view: ReactElement;
}

/** A north-up map that fills its parent and follows the app's colour scheme. */
export interface MapViewProps {
  accessibilityLabel: string;
  camera: MapCamera;
  /** The camera target, the logo and the attribution stay inside these insets. */
  insets?: MapInsets;
  /** Drawn in order, the first at the bottom. */
  layers?: readonly MapLayer[];
  markers?: readonly MapMarker[];
  /** Default: `true`. */
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Names the screen-reader action that calls `onLongPress` with the map's centre. */
  longPressLabel?: string;
  /** Called when the map comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}
