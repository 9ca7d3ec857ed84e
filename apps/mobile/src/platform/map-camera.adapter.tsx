import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ComponentRef, type ReactNode, type RefObject, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CAMERA_ANIMATION_MS, getCameraPadding, MAX_ZOOM, toPosition } from './map-geometry';
import type { MapCamera, MapInsets } from './map-view';
import { useCameraSync } from './useCameraSync';

interface MapboxCameraProps {
  camera: MapCamera;
  insets: MapInsets;
  hasUserMovedRef: RefObject<boolean>;
}

function toCameraStop(camera: MapCamera, insets: MapInsets): CameraStop {
  const { top, right, bottom, left } = getCameraPadding(insets);
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  if ('center' in camera) {
    return { padding, centerCoordinate: toPosition(camera.center), zoomLevel: camera.zoom };
  }
  const { northEast, southWest } = camera.bounds;
  return { padding, bounds: { ne: toPosition(northEast), sw: toPosition(southWest) } };
}

export function MapboxCamera({ camera, insets, hasUserMovedRef }: MapboxCameraProps): ReactNode {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialStop] = useState(() => toCameraStop(camera, insets));
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useCameraSync({
    camera,
    insets,
    hasUserMovedRef,
    moveCamera: () =>
      cameraRef.current?.setCamera({
        ...toCameraStop(camera, insets),
        animationMode: 'easeTo',
        animationDuration,
      }),
  });

  return <Camera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={MAX_ZOOM} />;
}
