import { readFileSync } from 'node:fs';
import { SAMPLE_CAMPUS_URL } from '../../functions/dev/sample-campus/sample-course';
import { getSampleFilePath } from '../../functions/dev/sample-campus/sample-file-path';
import type { SampleFileSource } from '../dev/fakeCampus';

export const diskSampleFiles: SampleFileSource = {
  getUrl: async (fileName) => `${SAMPLE_CAMPUS_URL}/tokenpluginfile.php/access-key/${fileName}`,
  readBytes: async (fileName) => new Uint8Array(readFileSync(getSampleFilePath(fileName))),
};
