import { createPublicKey, type KeyObject } from 'node:crypto';
import * as v from 'valibot';
import { ApiError } from '../http/api-error.ts';
import { OUTSIDE_TIMEOUT_MS, type Outside } from './outside.ts';

const KEYS_URL = 'https://www.gstatic.com/admob/reward/verifier-keys.json';
/** The longest that Google lets them be kept. */
const MAX_AGE_MS = 24 * 3_600_000;
/** Anybody can name an unknown key, so that alone fetches no more often than this. */
const COOLDOWN_MS = 30_000;

const KeyList = v.object({
  keys: v.pipe(v.array(v.object({ keyId: v.number(), pem: v.string() })), v.nonEmpty()),
});

/** Looks up AdMob's public keys by id. */
export function adMobKeys({
  fetch,
  clock,
}: Outside): (keyId: string) => Promise<KeyObject | undefined> {
  let known = new Map<string, KeyObject>();
  let fetchedAt = Number.NEGATIVE_INFINITY;
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    try {
      const response = await fetch(KEYS_URL, { signal: AbortSignal.timeout(OUTSIDE_TIMEOUT_MS) });
      const { keys } = v.parse(KeyList, await response.json());
      known = new Map(keys.map(({ keyId, pem }) => [String(keyId), createPublicKey(pem)]));
      fetchedAt = clock.now().getTime();
    } catch (cause) {
      throw new ApiError('unavailable', { cause });
    } finally {
      refreshing = undefined;
    }
  }

  return async (keyId) => {
    if (clock.now().getTime() - fetchedAt >= (known.has(keyId) ? MAX_AGE_MS : COOLDOWN_MS)) {
      refreshing ??= refresh();
      await refreshing;
    }
    return known.get(keyId);
  };
}
