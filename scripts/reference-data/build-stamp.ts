/** The stamp records the inputs and outputs of the last build, so that a current one is skipped. */
import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readFileIfPresent, writeFileAtomically } from './files';
import { listSourceFiles, type Manifest } from './source';
import type { InputOptions, SourceFailure } from './source-loader';

const STAMP_FILE_NAME = 'build-stamp.json';
const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Besides the lock file and this directory, the files whose content determines the assets. */
const APP_MODULE_PATHS = [
  'glossary/legal-acts.ts',
  'glossary/rule-text.ts',
  'glossary/terms',
  'zones/area-distance.rules.ts',
  'zones/bounding-box.ts',
  'zones/geometry-codec.ts',
  'zones/zone-index.ts',
  'zones/zone.ts',
].map((modulePath) => path.join(ROOT_DIRECTORY, 'apps/mobile/src/features', modulePath));

export interface BuildStamp {
  inputDigest: string;
  builtAtMs: number;
  byteCountByFileName: Record<string, number>;
  failures: SourceFailure[];
}

function listCodeFiles(entryPath: string): string[] {
  if (/\btest(\.ts)?$/.test(entryPath)) return [];
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath)
    .sort()
    .flatMap((name) => listCodeFiles(path.join(entryPath, name)));
}

export async function calculateInputDigest(
  manifest: Manifest,
  options: InputOptions,
): Promise<string> {
  const filePaths = [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...[__dirname, ...APP_MODULE_PATHS].flatMap(listCodeFiles),
    ...listSourceFiles(manifest).map((file) => path.join(options.inputDirectory, file.filePath)),
  ];
  const hash = createHash('sha256').update(options.download ? 'download' : 'directory');
  for (const bytes of await Promise.all(filePaths.map(readFileIfPresent))) {
    hash.update(`\n${bytes?.length ?? 'missing'}\n`).update(bytes ?? '');
  }
  return hash.digest('hex');
}

/** Returns `null` if the stamp is missing or unreadable, or if an asset was removed or truncated. */
export async function readBuildStamp(outputDirectory: string): Promise<BuildStamp | null> {
  try {
    const stamp: BuildStamp = JSON.parse(
      await readFile(path.join(outputDirectory, STAMP_FILE_NAME), 'utf8'),
    );
    const hasAllAssets = Object.entries(stamp.byteCountByFileName).every(
      ([fileName, byteCount]) => statSync(path.join(outputDirectory, fileName)).size === byteCount,
    );
    return hasAllAssets ? stamp : null;
  } catch {
    return null;
  }
}

export function writeBuildStamp(outputDirectory: string, stamp: BuildStamp): Promise<void> {
  return writeFileAtomically(path.join(outputDirectory, STAMP_FILE_NAME), JSON.stringify(stamp));
}
