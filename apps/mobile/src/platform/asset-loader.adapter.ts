import { File } from 'expo-file-system';
import type { AssetLoader, AssetName } from './asset-loader';
import { getBundledAsset } from './bundled-assets';

async function getAssetFile(name: AssetName): Promise<File> {
  // A release build makes no request: Android copies the resource to the cache directory.
  const { localUri } = await getBundledAsset(name).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri);
}

export const assetLoader: AssetLoader = {
  readText: async (name) => (await getAssetFile(name)).text(),
  readBase64: async (name) => (await getAssetFile(name)).base64(),
};
