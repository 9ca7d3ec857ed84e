const CHUNK_SIZE_BYTES = 64 * 1024;

interface TextChunk {
  text: string;
  /** The fraction of the bytes decoded so far; 1 for the last chunk. */
  progress: number;
}

/** Decodes UTF-8 incrementally. Invalid bytes become U+FFFD and a byte-order mark is removed. */
export function* decodeTextChunks(bytes: Uint8Array): Generator<TextChunk, void, void> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const endOffset = Math.min(offset + CHUNK_SIZE_BYTES, bytes.length);
    const text = decoder.decode(bytes.subarray(offset, endOffset), { stream: true });
    yield { text, progress: endOffset / bytes.length };
  }
}
