import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hoverbook/core/time';
import type { Aircraft } from '@hoverbook/core/traffic';
import { LRUCache } from 'lru-cache';
import { logFailure } from '../log-failure';
import { CELL_QUERY_RADIUS_M, findGridCell, type GridCell, RESPONSE_RADIUS_M } from './grid.rules';
import { FeedStatusError } from './readsb.client';

const CACHE_TTL_MS = 5 * SECOND_MS;
const MAX_CELL_COUNT = 500;
const INITIAL_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;
/** Status 401 or 403 needs new settings or the operator's approval, so a retry does not help. */
const ACCESS_DENIED_BACKOFF_MS = HOUR_MS;

type FeedFetcher = (center: Coordinates, radiusM: number) => Promise<Aircraft[]>;

interface CellEntry {
  requestedAtMs: number;
  aircraft: Promise<Aircraft[]>;
}

/** Shares one feed request per grid cell and period, with its result or its failure. */
export class TrafficCache {
  private readonly entryByCellKey = new LRUCache<string, CellEntry>({ max: MAX_CELL_COUNT });
  private backoffEndMs = 0;
  private nextBackoffMs = INITIAL_BACKOFF_MS;

  constructor(
    private readonly fetchFeed: FeedFetcher,
    private readonly getNowMs: () => number,
  ) {}

  /** Rejects while the feed is unavailable. It never returns an expired entry. */
  async getAircraft(position: Coordinates): Promise<Aircraft[]> {
    const entry = this.getEntry(findGridCell(position));
    const cellAircraft = await entry.aircraft;
    const entryAgeS = (this.getNowMs() - entry.requestedAtMs) / SECOND_MS;
    return cellAircraft
      .filter((aircraft) => calculateDistanceM(position, aircraft) <= RESPONSE_RADIUS_M)
      .map((aircraft) => ({ ...aircraft, positionAgeS: aircraft.positionAgeS + entryAgeS }));
  }

  private getEntry(cell: GridCell): CellEntry {
    const nowMs = this.getNowMs();
    const cachedEntry = this.entryByCellKey.get(cell.key);
    if (cachedEntry && nowMs - cachedEntry.requestedAtMs < CACHE_TTL_MS) return cachedEntry;
    if (nowMs < this.backoffEndMs) {
      throw new Error(`The traffic feed is in backoff for ${this.backoffEndMs - nowMs} ms`);
    }

    const entry = { requestedAtMs: nowMs, aircraft: this.fetchCell(cell) };
    this.entryByCellKey.set(cell.key, entry);
    return entry;
  }

  private async fetchCell(cell: GridCell): Promise<Aircraft[]> {
    try {
      const aircraft = await this.fetchFeed(cell.center, CELL_QUERY_RADIUS_M);
      this.nextBackoffMs = INITIAL_BACKOFF_MS;
      return aircraft;
    } catch (error) {
      logFailure('Traffic feed request', error);
      if (error instanceof FeedStatusError) this.startBackoff(error);
      throw error;
    }
  }

  /** The backoff covers all cells, because they share the feed's quota. */
  private startBackoff({ status, retryAfterMs }: FeedStatusError): void {
    const nowMs = this.getNowMs();
    if (nowMs < this.backoffEndMs) return;
    if (status === 401 || status === 403) {
      this.backoffEndMs = nowMs + ACCESS_DENIED_BACKOFF_MS;
    } else if (status === 429 || status >= 500) {
      this.backoffEndMs = nowMs + Math.max(this.nextBackoffMs, retryAfterMs);
      this.nextBackoffMs = Math.min(2 * this.nextBackoffMs, MAX_BACKOFF_MS);
    }
  }
}
