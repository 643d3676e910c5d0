import type { FeedContext } from './context.ts';
import { type FollowedLeague, followedLeagues, knownMatches } from './followed.ts';
import { readMatches } from './readings.ts';
import { refresh, refreshMatches } from './refresh.ts';
import { seasonKey } from './syncs.ts';
import { DAY, HOUR } from './timing.ts';

/** Enough for the ratings to have settled by the current one. */
export const PAST_SEASONS = 3;

async function readSeason(
  context: FeedContext,
  league: FollowedLeague,
  season: number,
): Promise<void> {
  const { db, clock, feed } = context;
  const listed = await readMatches(context, () =>
    feed.fixtures({ league: league.key, season, cup: league.cup }),
  );
  if (listed.length === 0) return;

  const keys = new Set(listed.map(({ key }) => key));
  const stored = await knownMatches(
    context,
    db.orm.public.Match.where({ leagueId: league.id, season }),
  );
  const since = clock.now().getTime() - DAY;
  const vanished = stored.filter(({ key }) => !keys.has(key)).map(({ key }) => ({ key, since }));
  await refreshMatches(context, 'details', vanished);
}

/** Reads the current seasons every few hours, and each earlier one once. */
export async function refreshFixtures(context: FeedContext): Promise<void> {
  const seasons = (await followedLeagues(context)).flatMap((league) =>
    league.seasons.map(({ year }) => ({
      key: seasonKey(league.key, year),
      league,
      year,
      age: league.current.year - year,
    })),
  );
  const read = ({ league, year }: (typeof seasons)[number]) => readSeason(context, league, year);

  const since = context.clock.now().getTime() - 3 * HOUR;
  const current = seasons.filter(({ age }) => age === 0).map((season) => ({ ...season, since }));
  await refresh(context, 'fixtures', current, read);

  const past = seasons.filter(({ age }) => age > 0 && age <= PAST_SEASONS);
  await refresh(
    context,
    'past-seasons',
    past.map((season) => ({ ...season, since: 0 })),
    read,
  );
}
