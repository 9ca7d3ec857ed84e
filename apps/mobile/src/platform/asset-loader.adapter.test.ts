import { File, Paths } from 'expo-file-system';
import { assetLoader } from './asset-loader.adapter';
import { getBundledAsset } from './bundled-assets';

// `require.context` exists only in Metro.
jest.mock('./bundled-assets', () => ({ getBundledAsset: jest.fn() }));

it.each([
  ['readText', '[]'],
  ['readBase64', 'W10='],
] as const)('%s reads the local copy of an asset', async (functionName, expectedContent) => {
  const file = new File(Paths.cache, 'towns.bin');
  file.write('[]');
  jest
    .mocked(getBundledAsset)
    .mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });

  expect(await assetLoader[functionName]('reference-data/towns.bin')).toBe(expectedContent);
});
