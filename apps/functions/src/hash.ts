import { createHash } from 'node:crypto';

const HASH_LENGTH = 32;

export function calculateHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, HASH_LENGTH);
}
