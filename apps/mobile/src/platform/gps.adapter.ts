import { applyTimeout } from '@hoverbook/core/timeout';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Gps, GpsFix } from './gps';
import { toPermissionState } from './permission-state';

function toGpsFix({ coords, timestamp }: LocationObject): GpsFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}

export const gps: Gps = {
  getPermission: async () => toPermissionState(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestForegroundPermissionsAsync()),
  async getLastKnownFix() {
    const location = await getLastKnownPositionAsync();
    return location && toGpsFix(location);
  },
  async getCurrentFix(timeoutMs) {
    // The position is polled, so Android's settings dialog would reappear on every request.
    const options = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };
    return toGpsFix(await applyTimeout(getCurrentPositionAsync(options), timeoutMs));
  },
};
