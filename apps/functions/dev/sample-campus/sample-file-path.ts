import path from 'node:path';
import type { SampleFileName } from './sample-course';

export function getSampleFilePath(fileName: SampleFileName): string {
  return path.join(__dirname, 'files', fileName);
}
