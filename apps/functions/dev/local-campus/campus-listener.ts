import type { RequestListener, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

export interface CampusRequest {
  baseUrl: string;
  path: string;
  /** The query and the form fields, with names such as `courseids[0]`. */
  fields: Record<string, string | undefined>;
}

export type CampusResponse =
  | { json: unknown }
  | { bytes: Uint8Array; contentType: string }
  | { status: number; headers?: Record<string, string> };

export type CampusResponder = (request: CampusRequest) => CampusResponse | Promise<CampusResponse>;

function sendBytes(response: ServerResponse, bytes: Uint8Array, rangeHeader: string): void {
  const range = /^bytes=(\d+)-(\d+)?$/.exec(rangeHeader);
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

/** Serves `createResponse` over HTTP, with range requests, and with CORS for the browser preview. */
export function createCampusListener(createResponse: CampusResponder): RequestListener {
  return async (request, response) => {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    const form = new URLSearchParams(await text(request));
    const fields = Object.fromEntries([...url.searchParams, ...form]);
    const result = await createResponse({ baseUrl: url.origin, path: url.pathname, fields });

    response.setHeader('Access-Control-Allow-Origin', '*');
    if ('json' in result) {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(result.json));
    } else if ('bytes' in result) {
      response.setHeader('Content-Type', result.contentType).setHeader('Accept-Ranges', 'bytes');
      sendBytes(response, result.bytes, request.headers.range ?? '');
    } else {
      response.writeHead(result.status, result.headers).end();
    }
  };
}
