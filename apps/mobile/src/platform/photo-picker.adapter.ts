import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { toPermissionState } from './permission-state';
import type { PhotoPicker } from './photo-picker';

export const photoPicker: PhotoPicker = {
  getCameraPermission: async () => toPermissionState(await getCameraPermissionsAsync()),
  requestCameraPermission: async () => toPermissionState(await requestCameraPermissionsAsync()),
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's fallback picker ignores `selectionLimit`.
    return assets?.slice(0, maxCount).map((asset) => asset.uri) ?? [];
  },
};
