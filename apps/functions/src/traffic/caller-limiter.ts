import { MINUTE_MS } from '@hoverbook/core/time';
import { LRUCache } from 'lru-cache';

/** Fifty phones that poll every 5 s behind one address, such as a class on the school's Wi-Fi. */
const MAX_REQUESTS_PER_MINUTE = 600;
/** Each cell costs feed requests, from a quota that all callers share. */
const MAX_CELLS_PER_MINUTE = 10;
const MAX_CALLER_COUNT = 10_000;

interface CallerWindow {
  startMs: number;
  requestCount: number;
  cellKeys: Set<string>;
}

export class CallerLimiter {
  private readonly windowByAddress = new LRUCache<string, CallerWindow>({ max: MAX_CALLER_COUNT });

  constructor(private readonly getNowMs: () => number) {}

  /** Counts the request and returns `true`, or returns `false` if it exceeds a limit. */
  admitRequest(callerAddress: string, cellKey: string): boolean {
    const callerWindow = this.getWindow(callerAddress);
    const { requestCount, cellKeys } = callerWindow;
    if (requestCount >= MAX_REQUESTS_PER_MINUTE) return false;
    if (!cellKeys.has(cellKey) && cellKeys.size >= MAX_CELLS_PER_MINUTE) return false;
    callerWindow.requestCount += 1;
    cellKeys.add(cellKey);
    return true;
  }

  private getWindow(callerAddress: string): CallerWindow {
    const nowMs = this.getNowMs();
    const currentWindow = this.windowByAddress.get(callerAddress);
    if (currentWindow && nowMs - currentWindow.startMs < MINUTE_MS) return currentWindow;
    const newWindow = { startMs: nowMs, requestCount: 0, cellKeys: new Set<string>() };
    this.windowByAddress.set(callerAddress, newWindow);
    return newWindow;
  }
}
