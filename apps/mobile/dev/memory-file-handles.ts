import type { PickedFile } from '../src/platform/document-picker';
import type { FileContent, FileReadHandle, FileWriteHandle } from '../src/platform/file-store';

export function toBytes(content: FileContent): Uint8Array<ArrayBuffer> {
  return new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

export function concatenateChunks(chunks: readonly ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryReadHandle(bytes: Uint8Array): FileReadHandle {
  return {
    sizeBytes: bytes.length,
    read: async (offset, length) => toBytes(bytes.subarray(offset, offset + length)),
    close: () => undefined,
  };
}

export function createMemoryWriteHandle(
  commitBytes: (bytes: Uint8Array<ArrayBuffer>) => unknown,
): FileWriteHandle {
  let chunks: Uint8Array[] = [];
  return {
    write(chunk) {
      chunks.push(toBytes(chunk));
    },
    async close() {
      await commitBytes(concatenateChunks(chunks));
    },
    abort() {
      chunks = [];
    },
  };
}

export function createMemoryPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    openReadHandle: async () => createMemoryReadHandle(bytes),
  };
}
