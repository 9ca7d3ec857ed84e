import type { PermissionState } from './permission-state';

/** Returns temporary URIs. The system photo picker needs no permission. */
export interface PhotoPicker {
  getCameraPermission: () => Promise<PermissionState>;
  requestCameraPermission: () => Promise<PermissionState>;
  /** Requires the camera permission. Resolves to `null` if the user cancels. */
  takePhoto: () => Promise<string | null>;
  /** Resolves to at most `maxCount` URIs, and to an empty array if the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}
