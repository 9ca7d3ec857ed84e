import { warn } from 'firebase-functions/logger';

/** Logs only the name and message of `error`: its other properties can hold a request. */
export function logFailure(operation: string, error: unknown): void {
  warn(`${operation} failed: ${String(error)}`);
}
