import { randomUUID } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { compareAndSet } from './compareAndSet';
import { computeKeyedHash } from './keyedHash';
import { getNextSaoPauloMidnight } from './saoPauloTime';

export interface RateLimit {
  /** The limit's name, then what it counts by: `['ordersByPhone', accountId, phone]`. Only a keyed hash is stored. */
  key: readonly string[];
  maxCount: number;
  /** A `day` ends at midnight in São Paulo. */
  window: { type: 'sliding'; durationMs: number } | { type: 'day' };
}

export type RateLimitResult = { isAllowed: true; entryId: string } | { isAllowed: false; retryAfterSeconds: number };

type RateLimitDependencies = Pick<Dependencies, 'firestore' | 'clock' | 'settings'>;

interface RateLimitDocument {
  entries: { entryId: string; expiresAtMs: number }[];
  /** The TTL field. Deletion can lag by a day, so each entry's expiry is checked in code. */
  expiresAt: Timestamp;
}

/**
 * Counts one request against `rateLimit`, exactly under concurrency.
 * An `entryId` that is already counted is allowed again without being counted twice.
 */
export function consumeRateLimit(
  dependencies: RateLimitDependencies,
  rateLimit: RateLimit,
  entryId: string = randomUUID(),
): Promise<RateLimitResult> {
  return compareAndSet<RateLimitDocument, RateLimitResult>(getReference(dependencies, rateLimit), (document) => {
    const now = dependencies.clock.now();
    const entries = (document?.entries ?? []).filter((entry) => entry.expiresAtMs > now);
    if (entries.some((entry) => entry.entryId === entryId)) return { result: { isAllowed: true, entryId } };
    if (entries.length >= rateLimit.maxCount) {
      const firstExpiryMs = Math.min(...entries.map((entry) => entry.expiresAtMs));
      return { result: { isAllowed: false, retryAfterSeconds: Math.ceil((firstExpiryMs - now) / 1000) } };
    }

    const { window } = rateLimit;
    const expiresAtMs = window.type === 'sliding' ? now + window.durationMs : getNextSaoPauloMidnight(now);
    return {
      fields: { entries: [...entries, { entryId, expiresAtMs }], expiresAt: Timestamp.fromMillis(expiresAtMs) },
      result: { isAllowed: true, entryId },
    };
  });
}

/** Stops counting `entryId`, for a request that failed. */
export function releaseRateLimit(
  dependencies: RateLimitDependencies,
  rateLimit: RateLimit,
  entryId: string,
): Promise<void> {
  return compareAndSet<RateLimitDocument, void>(getReference(dependencies, rateLimit), (document) => ({
    fields: document && { ...document, entries: document.entries.filter((entry) => entry.entryId !== entryId) },
    result: undefined,
  }));
}

function getReference({ firestore, settings }: RateLimitDependencies, { key }: RateLimit): DocumentReference {
  return firestore.collection('rateLimits').doc(computeKeyedHash(settings.hashSecret, key));
}
