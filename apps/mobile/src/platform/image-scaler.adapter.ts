import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';
import { calculateScaledSize, type ImageScaler } from './image-scaler';

const JPEG_QUALITY = 0.8;

async function downscaleImage(
  uri: string,
  maxEdgePx: number,
  base64: boolean,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let originalImage: ImageRef | undefined;
  let scaledImage: ImageRef | undefined;
  try {
    originalImage = await context.renderAsync();
    scaledImage = await context.resize(calculateScaledSize(originalImage, maxEdgePx)).renderAsync();
    return await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    scaledImage?.release();
    originalImage?.release();
    context.release();
  }
}

export const imageScaler: ImageScaler = {
  downscaleToFile: async (uri, maxEdgePx) => (await downscaleImage(uri, maxEdgePx, false)).uri,
  downscaleToDataUri: async (uri, maxEdgePx) =>
    `data:image/jpeg;base64,${(await downscaleImage(uri, maxEdgePx, true)).base64}`,
};
