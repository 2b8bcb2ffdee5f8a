import { createHash, timingSafeEqual } from 'node:crypto';

/** For random keys and tokens, which are too long to guess. A password needs the sealer's fingerprint. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function matchesHash(text: string, hash: string | null): boolean {
  const actual = sha256(text);
  return hash?.length === actual.length && timingSafeEqual(Buffer.from(actual), Buffer.from(hash));
}
