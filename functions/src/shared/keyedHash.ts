import { createHmac } from 'node:crypto';

/** Returns the HMAC-SHA256 of `parts` in hex. Without `hashSecret`, a phone or a code cannot be found by enumeration. */
export function computeKeyedHash(hashSecret: string, parts: readonly string[]): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex');
}
