import type { Coordinates } from '@hoverbook/core/geodesy';
import type { Gps } from '../src/platform/gps';

/** Farmland near Cobeña, north-east of Madrid. */
export const FAKE_GPS_COORDINATES: Coordinates = { lat: 40.5712, lon: -3.531 };

export function createFakeGps(
  getNowMs: () => number,
  getCoordinates: () => Coordinates = () => FAKE_GPS_COORDINATES,
): Gps {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getLastKnownFix: async () => null,
    getCurrentFix: async () => ({ ...getCoordinates(), accuracyM: 5, timestampMs: getNowMs() }),
  };
}
