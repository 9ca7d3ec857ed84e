import type { IncomingMessage } from 'node:http';

/** Google's front end appends the caller's address. Earlier entries are the caller's own text. */
export function getCallerAddress(request: IncomingMessage): string {
  const forwardedAddresses = String(request.headers['x-forwarded-for'] ?? '').split(',');
  return forwardedAddresses.at(-1)?.trim() || (request.socket.remoteAddress ?? 'unknown');
}
