import type { ServerResponse } from 'node:http';

/** Sends the part of `bytes` that `rangeHeader` selects. A browser needs this to seek in a video. */
export function sendByteRange(response: ServerResponse, bytes: Uint8Array, rangeHeader = ''): void {
  const range = /^bytes=(\d+)-(\d+)?$/.exec(rangeHeader);
  response.setHeader('Accept-Ranges', 'bytes');
  if (!range) {
    response.end(bytes);
    return;
  }
  const firstIndex = Number(range[1]);
  const lastIndex = Math.min(Number(range[2] ?? Infinity), bytes.length - 1);
  response.statusCode = 206;
  response.setHeader('Content-Range', `bytes ${firstIndex}-${lastIndex}/${bytes.length}`);
  response.end(bytes.subarray(firstIndex, lastIndex + 1));
}
