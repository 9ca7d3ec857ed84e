import type { Coordinates } from '@hoverbook/core/geodesy';
import type { PermissionState } from './permission-state';

export interface GpsFix extends Coordinates {
  accuracyM: number | null;
  timestampMs: number;
}

export interface Gps {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Returns the system's cached fix, which can be of any age. */
  getLastKnownFix: () => Promise<GpsFix | null>;
  /** Rejects if location services are off or no fix arrives within `timeoutMs`. */
  getCurrentFix: (timeoutMs: number) => Promise<GpsFix>;
}
