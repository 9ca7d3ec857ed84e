import type { Coordinates } from '@hoverbook/core/geodesy';
import { SECOND_MS } from '@hoverbook/core/time';
import type { Aircraft } from '@hoverbook/core/traffic';
import { METRES_PER_NAUTICAL_MILE } from '@hoverbook/core/units';
import axios from 'axios';
import { findFeedTimeMs, parseReadsbResponse } from './readsb.schema';

const DEFAULT_TIMEOUT_MS = 5000;
const MAX_FEED_AGE_S = 60;
const MAX_RESPONSE_BYTES = 2_000_000;

export interface FeedSettings {
  urlTemplate: string;
  contact: string;
  timeoutMs?: number;
}

export class FeedStatusError extends Error {
  constructor(
    readonly status: number,
    readonly retryAfterMs: number = 0,
  ) {
    super(`The traffic feed responded with status ${status}`);
  }
}

export async function fetchFeedAircraft(
  { urlTemplate, contact, timeoutMs = DEFAULT_TIMEOUT_MS }: FeedSettings,
  center: Coordinates,
  radiusM: number,
  nowMs: number,
): Promise<Aircraft[]> {
  const url = urlTemplate
    .replace('{lat}', String(center.lat))
    .replace('{lon}', String(center.lon))
    .replace('{radius}', String(Math.ceil(radiusM / METRES_PER_NAUTICAL_MILE)));
  const response = await axios.get<unknown>(url, {
    // adsb.lol responds with 403 to a generic User-Agent.
    headers: { 'User-Agent': `Hoverbook/1.0 (+${contact})` },
    signal: AbortSignal.timeout(timeoutMs),
    maxContentLength: MAX_RESPONSE_BYTES,
    validateStatus: null,
  });
  if (response.status !== 200) {
    const retryAfterS = Number(response.headers['retry-after']) || 0;
    throw new FeedStatusError(response.status, retryAfterS * SECOND_MS);
  }

  // A stalled or cached feed keeps responding with status 200.
  const feedAgeS = Math.max(0, nowMs - (findFeedTimeMs(response.data) ?? nowMs)) / SECOND_MS;
  if (feedAgeS > MAX_FEED_AGE_S) throw new Error(`The traffic feed's data is ${feedAgeS} s old`);
  return parseReadsbResponse(response.data).map((aircraft) => ({
    ...aircraft,
    positionAgeS: aircraft.positionAgeS + feedAgeS,
  }));
}
