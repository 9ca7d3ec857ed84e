import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';
import { getCallerAddress } from '../caller-address';
import { CallerLimiter } from './caller-limiter';
import { findGridCell } from './grid.rules';
import { type FeedSettings, fetchFeedAircraft } from './readsb.client';
import { TrafficCache } from './traffic-cache';

const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);
const positionSchema = z.object({
  lat: decimalSchema.pipe(z.number().min(-90).max(90)),
  lon: decimalSchema.pipe(z.number().min(-180).max(180)),
});

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(body));
}

/** Handles `GET ?lat=&lon=`. The cache and the limits are in the memory of one instance. */
export function createTrafficHandler(
  getFeedSettings: () => FeedSettings,
  getNowMs: () => number,
): (request: IncomingMessage, response: ServerResponse) => Promise<void> {
  const limiter = new CallerLimiter(getNowMs);
  const cache = new TrafficCache(
    (center, radiusM) => fetchFeedAircraft(getFeedSettings(), center, radiusM, getNowMs()),
    getNowMs,
  );

  return async (request, response) => {
    if (request.method !== 'GET') {
      return sendJson(response, 405, { error: `Method ${request.method} is not allowed` });
    }
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const position = positionSchema.safeParse(Object.fromEntries(query));
    if (!position.success) {
      return sendJson(response, 400, { error: z.prettifyError(position.error) });
    }
    if (!limiter.admitRequest(getCallerAddress(request), findGridCell(position.data).key)) {
      return sendJson(response, 429, { error: 'The caller exceeded its request limit' });
    }

    try {
      sendJson(response, 200, { aircraft: await cache.getAircraft(position.data) });
    } catch {
      sendJson(response, 503, { error: 'The traffic feed is unavailable' });
    }
  };
}
