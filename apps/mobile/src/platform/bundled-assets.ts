import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import type { AssetName } from './asset-loader';

const FONT_MODULE_BY_NAME: Partial<Record<AssetName, number>> = {
  'fonts/Inter_400Regular.ttf': Inter_400Regular,
  'fonts/Inter_600SemiBold.ttf': Inter_600SemiBold,
  'fonts/Inter_700Bold.ttf': Inter_700Bold,
};

const requireReferenceData = require.context(
  '../../assets/reference-data',
  false,
  /\.(bin|geojson)$/,
);

/** Throws if the bundle has no asset called `name`. */
export function getBundledAsset(name: AssetName): Asset {
  return Asset.fromModule(
    FONT_MODULE_BY_NAME[name] ??
      requireReferenceData<number>(name.replace('reference-data/', './')),
  );
}
