import { LRUCache } from 'lru-cache';
import { ApiError } from './api-error.ts';

const WINDOW_MS = 60_000;
/** Beyond this, the key that has been idle longest starts a new window. */
const MAX_KEYS = 100_000;

/** Requests per minute. Each process counts in memory, so that a poll needs no query. */
export interface RateLimits {
  perUser: number;
  /** For anonymous requests. A mobile carrier's NAT puts thousands of phones on one IP address. */
  perAddress: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = { perUser: 600, perAddress: 3000 };

interface RateLimiter {
  /** Counts one request against `key`, and rejects with `rate_limited` above the limit. */
  consume(key: string): Promise<unknown>;
}

/** Counts in a bounded cache. A timer per key would take 45 MB for 100,000 users. */
export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  const counts = new LRUCache<string, number>({ max: MAX_KEYS, ttl: WINDOW_MS, noUpdateTTL: true });
  return {
    async consume(key) {
      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      if (count <= requestsPerMinute) return;
      const retryAfterSeconds = Math.max(1, Math.ceil(counts.getRemainingTTL(key) / 1000));
      throw new ApiError('rate_limited', { retryAfterSeconds });
    },
  };
}
