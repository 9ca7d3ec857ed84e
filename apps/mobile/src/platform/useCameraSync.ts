import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { MapCamera, MapInsets } from './map-view';

interface CameraSyncOptions {
  camera: MapCamera;
  insets: MapInsets;
  /** The map sets it on a pan or zoom gesture. */
  hasUserMovedRef: RefObject<boolean>;
  moveCamera: () => void;
}

/** Moves the map when `camera` changes by value, and when `insets` change before the user pans. */
export function useCameraSync({
  camera,
  insets,
  hasUserMovedRef,
  moveCamera,
}: CameraSyncOptions): void {
  const cameraKey = JSON.stringify(camera);
  const moveToTarget = useEffectEvent(moveCamera);

  useEffect(() => {
    hasUserMovedRef.current = false;
  }, [cameraKey, hasUserMovedRef]);

  useEffect(() => {
    if (!hasUserMovedRef.current) moveToTarget();
  }, [cameraKey, insets.top, insets.bottom, hasUserMovedRef]);
}
