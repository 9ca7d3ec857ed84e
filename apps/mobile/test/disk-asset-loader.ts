import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetLoader, AssetName } from '../src/platform/asset-loader';

function resolveAssetPath(name: AssetName): string {
  const fontStyle = /^fonts\/Inter_(\w+)\.ttf$/.exec(name)?.[1];
  if (!fontStyle) return path.join(__dirname, '../assets', name);
  const packagePath = require.resolve('@expo-google-fonts/inter/package.json');
  return path.join(path.dirname(packagePath), fontStyle, path.basename(name));
}

/** Reads the app's bundled assets on Node. */
export const diskAssetLoader: AssetLoader = {
  readText: async (name) => readFileSync(resolveAssetPath(name), 'utf8'),
  readBase64: async (name) => readFileSync(resolveAssetPath(name), 'base64'),
};
