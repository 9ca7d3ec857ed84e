const CHUNK_SIZE_BYTES = 64 * 1024;
const LINE_FEED = 0x0a;

interface TextChunk {
  text: string;
  /** The fraction of the bytes decoded so far; 1 for the last chunk. */
  progress: number;
}

/** Decodes UTF-8 incrementally. Invalid bytes become U+FFFD and a byte-order mark is removed. */
export function* decodeTextChunks(bytes: Uint8Array): Generator<TextChunk, void, void> {
  const decoder = new TextDecoder();
  let endOffset = 0;
  while (endOffset < bytes.length) {
    const offset = endOffset;
    endOffset = Math.min(offset + CHUNK_SIZE_BYTES, bytes.length);
    // Keeps a CRLF pair in one chunk.
    if (bytes[endOffset] === LINE_FEED) endOffset += 1;
    const text = decoder.decode(bytes.subarray(offset, endOffset), { stream: true });
    yield { text, progress: endOffset / bytes.length };
  }
}
