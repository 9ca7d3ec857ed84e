import path from 'node:path';
import type { BuildOptions } from './asset-builder';
import { MANIFEST } from './manifest';

const CACHE_DIRECTORY = path.join(__dirname, '../../.cache/reference-data');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/reference-data');

const IDLE_TIMEOUT_MS = 15_000;
const TOTAL_TIMEOUT_MS = 600_000;

/** Writes to stderr, so that a command that builds first keeps stdout for its own output. */
function log(message: string): void {
  console.error(`Reference data: ${message}`);
}

export function createBuildOptions(
  environment: Record<string, string | undefined>,
  flags: { release?: boolean; force?: boolean } = {},
): BuildOptions {
  const { REFERENCE_DATA_DIR: dataDirectory, EAS_BUILD_PROFILE: easProfile } = environment;
  return {
    manifest: MANIFEST,
    inputDirectory: dataDirectory ? path.resolve(dataDirectory) : CACHE_DIRECTORY,
    download: dataDirectory
      ? null
      : { idleTimeoutMs: IDLE_TIMEOUT_MS, totalTimeoutMs: TOTAL_TIMEOUT_MS, reportProgress: log },
    outputDirectory: OUTPUT_DIRECTORY,
    isRelease: flags.release === true || (Boolean(easProfile) && easProfile !== 'development'),
    isForced: flags.force === true,
    nowMs: Date.now(),
    log,
  };
}
