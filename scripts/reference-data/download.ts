import { createHash } from 'node:crypto';
import type { SourceFile } from './source';

const BYTES_PER_MB = 1_000_000;
const PROGRESS_INTERVAL_MS = 3000;

export interface DownloadOptions {
  /** The longest wait for the response headers or for the next chunk of the body. */
  idleTimeoutMs: number;
  totalTimeoutMs: number;
  reportProgress: (message: string) => void;
}

const formatSize = (byteCount: number): string => `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;

function verifyDigest(bytes: Uint8Array, expectedSha256: string): void {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== expectedSha256)
    throw new Error(`SHA-256 is ${sha256}, expected ${expectedSha256}`);
}

export async function downloadFile(
  file: SourceFile,
  options: DownloadOptions,
): Promise<Uint8Array> {
  const { idleTimeoutMs, totalTimeoutMs, reportProgress } = options;
  const controller = new AbortController();
  const startTimeout = (timeoutMs: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(new Error(`timeout after ${timeoutMs} ms`)), timeoutMs);
  const totalTimeout = startTimeout(totalTimeoutMs);
  let idleTimeout = startTimeout(idleTimeoutMs);

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const progressInterval = setInterval(() => {
    if (byteCount > 0) reportProgress(`downloading ${file.id}: ${formatSize(byteCount)}`);
  }, PROGRESS_INTERVAL_MS);

  try {
    const response = await fetch(file.downloadUrl, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      chunks.push(chunk.value);
      byteCount += chunk.value.length;
      clearTimeout(idleTimeout);
      idleTimeout = startTimeout(idleTimeoutMs);
    }
  } finally {
    clearTimeout(idleTimeout);
    clearTimeout(totalTimeout);
    clearInterval(progressInterval);
    // Releases the connection of a response whose body was not read.
    controller.abort();
  }

  const bytes = Buffer.concat(chunks);
  if (file.sha256) verifyDigest(bytes, file.sha256);
  reportProgress(`downloaded ${file.id}: ${formatSize(byteCount)}`);
  return bytes;
}
