import { announce } from '../../db/changes.ts';
import { ExplainedError } from '../../explained-error.ts';
import type { Feed, FeedLeague } from '../../ports/feed.ts';
import { saveLeagues } from '../ingest/store/names.ts';
import { feedFreshness } from '../matches/freshness.ts';
import { spend } from './budget.ts';
import type { FeedContext, StoreContext } from './context.ts';
import { currentSeason, followedLeagues } from './followed.ts';
import { refresh } from './refresh.ts';
import { HOUR } from './timing.ts';

/** Adds leagues, by the feed's keys, to those that the jobs keep up to date. */
export async function followLeagues(
  services: Omit<FeedContext, 'feed'>,
  feed: Feed,
  keys: string[],
): Promise<FeedLeague[]> {
  const { db } = services;
  const offered = await spend({ ...services, feed }, () => feed.leagues());
  const leagues = [...new Set(keys)].map((key) => {
    const league = offered.find((candidate) => candidate.key === key);
    const season = league && currentSeason(league)?.year;
    if (league && season) return { ...league, season };
    throw new ExplainedError(`The feed has no league "${key}". Look its id up with "feed find".`);
  });
  await saveLeagues(db, feed.source, leagues);
  for (const { key, name, country, cup, seasons } of leagues) {
    const update = { name, country, cup, seasons };
    await db.orm.public.FollowedLeague.upsert({
      create: { source: feed.source.name, key, ...update },
      update,
    });
  }
  return leagues;
}

/** Stops updating these leagues. All that is stored of them stays. */
export async function unfollowLeagues(context: StoreContext, keys: string[]): Promise<void> {
  const followed = (await followedLeagues(context)).map(({ key }) => key);
  const unknown = keys.find((key) => !followed.includes(key));
  if (unknown !== undefined) {
    throw new ExplainedError(`League "${unknown}" is not followed. "status" lists those that are.`);
  }
  await context.db.transaction(async (tx) => {
    await tx.orm.public.FollowedLeague.where({ source: context.feed.source.name })
      .where((league) => league.key.in(keys))
      .deleteAndCount();
    if (followed.some((key) => !keys.includes(key))) return;
    // With nothing to ask for, no answer can be overdue.
    await tx.orm.public.Setting.where({ key: feedFreshness.key }).deleteAndCount();
    await announce(tx, 'setting', [feedFreshness.key]);
  });
}

/** Learns of new seasons, and of changes in what each league covers. */
export async function refreshLeagues(context: FeedContext): Promise<void> {
  const { db, clock, feed } = context;
  const followed = new Set((await followedLeagues(context)).map(({ key }) => key));
  if (followed.size === 0) return;
  await refresh(
    context,
    'leagues',
    [{ key: 'all', since: clock.now().getTime() - 6 * HOUR }],
    async () => {
      for (const { key, name, country, cup, seasons } of await feed.leagues()) {
        if (!followed.has(key) || seasons.length === 0) continue;
        await db.orm.public.FollowedLeague.where({ source: feed.source.name, key }).updateAndCount({
          name,
          country,
          cup,
          seasons,
        });
      }
    },
  );
}
