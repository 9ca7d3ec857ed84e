import path from 'node:path';
import { ZodError } from 'zod';
import { downloadFile, type DownloadOptions } from './download';
import { readFileIfPresent, writeFileAtomically } from './files';
import type { SourceFile } from './source';

export interface InputOptions {
  inputDirectory: string;
  /** Downloads a missing file into `inputDirectory`. With `null`, no request is made. */
  download: DownloadOptions | null;
}

export interface SourceFailure {
  sourceId: string;
  reason: string;
}

interface SourceLoader {
  /** Returns `null`, and adds to `failures`, if the file is unavailable or `parse` throws. */
  parseFile: <Content>(
    file: SourceFile,
    parse: (bytes: Uint8Array) => Content,
  ) => Promise<Content | null>;
  failures: SourceFailure[];
}

interface AcquiredFile {
  bytes: Uint8Array;
  isDownloaded: boolean;
}

function describeError(error: unknown): string {
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return `invalid ${issue?.path.join('.') || 'document'}: ${issue?.message}`;
  }
  return String(error)
    .replace(/^\w*Error: /, '')
    .replace(/\s+/g, ' ');
}

async function acquireFile(
  file: SourceFile,
  { inputDirectory, download }: InputOptions,
): Promise<AcquiredFile> {
  const bytes = await readFileIfPresent(path.join(inputDirectory, file.filePath));
  if (bytes) return { bytes, isDownloaded: false };
  if (!download) throw new Error(`not found in ${inputDirectory}`);
  return { bytes: await downloadFile(file, download), isDownloaded: true };
}

/**
 * Reads or downloads all `files` concurrently. Parsing starts only afterwards, because it blocks
 * the event loop for longer than a download's idle timeout.
 */
export async function createSourceLoader(
  files: readonly SourceFile[],
  options: InputOptions,
): Promise<SourceLoader> {
  const acquisitionByFile = new Map(files.map((file) => [file, acquireFile(file, options)]));
  await Promise.allSettled(acquisitionByFile.values());
  const failures: SourceFailure[] = [];

  return {
    failures,
    async parseFile(file, parse) {
      const acquisition = acquisitionByFile.get(file);
      if (!acquisition) throw new RangeError(`file "${file.id}" was not passed in files`);
      try {
        const { bytes, isDownloaded } = await acquisition;
        const content = parse(bytes);
        // Cached only once it parses: some servers send an error page with status 200.
        if (isDownloaded)
          await writeFileAtomically(path.join(options.inputDirectory, file.filePath), bytes);
        return content;
      } catch (error) {
        failures.push({ sourceId: file.id, reason: describeError(error) });
        return null;
      }
    },
  };
}
