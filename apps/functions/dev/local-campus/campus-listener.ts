import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { sendByteRange } from '../range-response';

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
      response.setHeader('Content-Type', result.contentType);
      sendByteRange(response, result.bytes, request.headers.range);
    } else {
      response.writeHead(result.status, result.headers).end();
    }
  };
}
