import { Asset } from 'expo-asset';
import type { SampleFileName } from '../../functions/dev/sample-campus/sample-course';
import type { SampleFileSource } from './fakeCampus';

const MODULE_ID_BY_FILE_NAME: Record<SampleFileName, number> = {
  'briefing-sheet.pdf': require('../../functions/dev/sample-campus/files/briefing-sheet.pdf'),
  'certificate.pdf': require('../../functions/dev/sample-campus/files/certificate.pdf'),
  'distance-limits.png': require('../../functions/dev/sample-campus/files/distance-limits.png'),
  'wind-and-turbulence.mp4': require('../../functions/dev/sample-campus/files/wind-and-turbulence.mp4'),
};

function getAssetUrl(fileName: SampleFileName): string {
  return Asset.fromModule(MODULE_ID_BY_FILE_NAME[fileName]).uri;
}

/** Metro serves the files over HTTP, as the campus does. */
export const bundledSampleFiles: SampleFileSource = {
  getUrl: async (fileName) => getAssetUrl(fileName),
  async readBytes(fileName) {
    const response = await fetch(getAssetUrl(fileName));
    return new Uint8Array(await response.arrayBuffer());
  },
};
