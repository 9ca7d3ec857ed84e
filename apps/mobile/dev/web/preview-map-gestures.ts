import type { Coordinates } from '@hoverbook/core/geodesy';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { toCoordinates } from '../../src/platform/map-geometry';
import { MAP_LONG_PRESS_EVENT } from './automation-protocol';

const LONG_PRESS_MS = 500;

type PressListener = (coordinates: Coordinates) => void;

/** A long press is a held pointer or a right click. Returns the function that stops listening. */
export function listenForPresses(
  map: MapLibreMap,
  onPress: PressListener,
  onLongPress: PressListener,
): () => void {
  let holdTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;
  const cancelHold = (): void => clearTimeout(holdTimeoutId);

  function emitLongPress({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    if (!hasLongPressed) onLongPress(toCoordinates(lngLat.toArray()));
    hasLongPressed = true;
  }

  function startHold(event: MapMouseEvent | MapTouchEvent): void {
    cancelHold();
    hasLongPressed = false;
    holdTimeoutId = setTimeout(() => emitLongPress(event), LONG_PRESS_MS);
  }

  function handleAutomatedLongPress(event: Event): void {
    if (event instanceof CustomEvent && map.getCanvas().checkVisibility())
      onLongPress(event.detail);
  }

  map.on('mousedown', startHold);
  map.on('touchstart', startHold);
  map.on('contextmenu', emitLongPress);
  for (const name of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'zoomstart'])
    map.on(name, cancelHold);
  map.on('click', ({ lngLat }) => {
    if (!hasLongPressed) onPress(toCoordinates(lngLat.toArray()));
  });
  window.addEventListener(MAP_LONG_PRESS_EVENT, handleAutomatedLongPress);

  return () => {
    cancelHold();
    window.removeEventListener(MAP_LONG_PRESS_EVENT, handleAutomatedLongPress);
  };
}
