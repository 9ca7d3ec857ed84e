import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TextAssets } from '../../apps/mobile/src/features/zones/zones.repository';

/** Gives the app's code the assets that a build wrote to `outputDirectory`. */
export function createDirectoryAssets(outputDirectory: string): TextAssets {
  return { readText: (name) => readFile(path.join(outputDirectory, path.basename(name)), 'utf8') };
}
