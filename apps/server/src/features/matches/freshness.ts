import { Instant } from '@fmp/contract/primitives';
import * as v from 'valibot';
import { createCache } from '../../db/cache.ts';
import { setting } from '../../db/settings.ts';
import type { Services } from '../../services.ts';

const Freshness = v.object({ answeredAt: Instant, staleAfter: Instant });

/** The feed's jobs write this with each answer. An installation without a feed has none. */
export const feedFreshness = setting('feedFreshness', Freshness);

/** Gives the time of the feed's last answer while the next one is overdue, and otherwise null. */
export function createStaleSince({
  db,
  changes,
  clock,
}: Pick<Services, 'db' | 'changes' | 'clock'>): () => Promise<string | null> {
  const cached = createCache<v.InferOutput<typeof Freshness> | undefined>(changes, {
    max: 1,
    keyedBy: 'setting',
  });
  return async () => {
    const feed = await cached(feedFreshness.key, () => feedFreshness.read(db));
    return feed && Date.parse(feed.staleAfter) < clock.now().getTime() ? feed.answeredAt : null;
  };
}
