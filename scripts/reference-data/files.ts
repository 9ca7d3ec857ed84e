import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function readFileIfPresent(filePath: string): Promise<Buffer | null> {
  return existsSync(filePath) ? readFile(filePath) : null;
}

/** A concurrent reader, such as Metro, sees the old content or the new, never a part. */
export async function writeFileAtomically(
  filePath: string,
  content: string | Uint8Array,
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}
