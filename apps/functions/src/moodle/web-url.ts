import type { Media } from '@hoverbook/core/lesson-block';
import { calculateHash } from '../hash';

export const WEB_PROTOCOLS = ['https:', 'http:'];

export function createMedia(sourceUrl: string): Media {
  return { id: calculateHash(sourceUrl), sourceUrl };
}

/** Returns the absolute form of `url`, or `null` if it is malformed or has another protocol. */
export function resolveUrl(
  url: string | undefined,
  baseUrl?: string,
  protocols: string[] = WEB_PROTOCOLS,
): string | null {
  if (!url || !URL.canParse(url, baseUrl)) return null;
  const { protocol, href } = new URL(url, baseUrl);
  return protocols.includes(protocol) ? href : null;
}
