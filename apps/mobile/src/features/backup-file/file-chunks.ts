import type { FileReadHandle } from '../../platform/file-store';

const CHUNK_SIZE_BYTES = 256 * 1024;

/** Reports a fraction from 0 to 1. The operation awaits it, and stops if it rejects. */
export type ReportProgress = (fraction: number) => void | Promise<void>;

export type ChunkConsumer = (chunk: Uint8Array) => void | Promise<void>;

/** Reads one chunk at a time, so that memory does not depend on the size of the file. */
export async function readChunks(
  handle: FileReadHandle,
  consumeChunk: ChunkConsumer,
  startOffset = 0,
  endOffset = handle.sizeBytes,
): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    await consumeChunk(await handle.read(offset, Math.min(CHUNK_SIZE_BYTES, endOffset - offset)));
  }
}
