import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error.ts';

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

export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60, keyPrefix: '' });
  return {
    consume: (key) =>
      limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
      }),
  };
}
