import { ImageManipulator } from 'expo-image-manipulator';
import { imageScaler } from './image-scaler.adapter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn(async ({ base64 }) => ({
    uri: 'file:///a.jpg',
    base64: base64 ? 'AAAA' : undefined,
  }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

it.each([
  [4000, 3000, { width: 2000, height: 1500 }],
  [3000, 4000, { width: 1500, height: 2000 }],
  [800, 600, { width: 800, height: 600 }],
])('fits %d × %d into 2,000 pixels', async (width, height, expectedSize) => {
  const { context } = mockImage(width, height);

  await imageScaler.downscaleToFile('file:///photo.heic', 2000);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('encodes a JPEG data URI', async () => {
  mockImage(800, 600);

  expect(await imageScaler.downscaleToDataUri('file:///photo.heic', 400)).toBe(
    'data:image/jpeg;base64,AAAA',
  );
});

it('releases native memory when encoding fails', async () => {
  const { image, context } = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(imageScaler.downscaleToFile('file:///photo.heic', 400)).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
