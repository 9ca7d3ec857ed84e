import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from './photo-picker.adapter';

jest.mock('expo-image-picker');

it('returns at most maxCount photos when the system ignores the limit', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await photoPicker.pickPhotos(2)).toEqual(['a', 'b']);
});

it('returns no photos when the library is dismissed', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(2)).toEqual([]);
});

it('returns null when the camera is dismissed', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toBeNull();
});
