import path from 'node:path';
import { HOUR_MS } from '@hoverbook/core/time';
import {
  type BuildStamp,
  calculateInputDigest,
  readBuildStamp,
  writeBuildStamp,
} from './build-stamp';
import { writeFileAtomically } from './files';
import type { Manifest } from './source';
import type { InputOptions, SourceFailure } from './source-loader';

/** Keeps a machine without a connection from waiting for timeouts on every command. */
const DOWNLOAD_RETRY_INTERVAL_MS = HOUR_MS;

export interface BuildOptions extends InputOptions {
  manifest: Manifest;
  outputDirectory: string;
  /** An unavailable source throws, before any asset is replaced. */
  isRelease: boolean;
  /** Builds even if the assets are current. */
  isForced: boolean;
  nowMs: number;
  log: (message: string) => void;
}

/** Returns one line, in which sources that failed for the same reason are grouped. */
function describeFailures(failures: readonly SourceFailure[]): string {
  const reasons = [...new Set(failures.map((failure) => failure.reason))];
  return reasons
    .map((reason) => {
      const sourceIds = failures
        .filter((failure) => failure.reason === reason)
        .map((failure) => failure.sourceId);
      return `${sourceIds.join(', ')} (${reason})`;
    })
    .join('; ');
}

async function isStampCurrent(stamp: BuildStamp, options: BuildOptions): Promise<boolean> {
  const isRetryDue =
    options.download !== null && options.nowMs - stamp.builtAtMs > DOWNLOAD_RETRY_INTERVAL_MS;
  if (stamp.failures.length > 0 && (options.isRelease || isRetryDue)) return false;
  return stamp.inputDigest === (await calculateInputDigest(options.manifest, options));
}

async function rebuildAssets(options: BuildOptions): Promise<BuildStamp> {
  const { manifest, outputDirectory } = options;
  // Imported on demand: loading the data packages takes longer than checking the stamp.
  const { generateAssets } = await import('./asset-generator');
  const { contentByFileName, failures } = await generateAssets(manifest, options);
  if (options.isRelease && failures.length > 0) {
    throw new Error(
      `a release build needs every source; unavailable: ${describeFailures(failures)}`,
    );
  }

  const byteCountByFileName: Record<string, number> = {};
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    const bytes = Buffer.from(JSON.stringify(content));
    await writeFileAtomically(path.join(outputDirectory, fileName), bytes);
    byteCountByFileName[fileName] = bytes.length;
  }
  const inputDigest = await calculateInputDigest(manifest, options);
  const stamp = { inputDigest, builtAtMs: options.nowMs, byteCountByFileName, failures };
  await writeBuildStamp(outputDirectory, stamp);
  return stamp;
}

/** Writes the assets to `outputDirectory`, unless they are current. */
export async function buildAssets(options: BuildOptions): Promise<void> {
  const stamp = options.isForced ? null : await readBuildStamp(options.outputDirectory);
  const { failures } =
    stamp && (await isStampCurrent(stamp, options)) ? stamp : await rebuildAssets(options);
  if (failures.length > 0) options.log(`continuing without ${describeFailures(failures)}`);
}
