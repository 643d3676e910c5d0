import type { FeedContext } from './context.ts';
import { PAST_SEASONS } from './fixtures.ts';
import { type FollowedMatch, followedLeagues, knownMatches, matchesBetween } from './followed.ts';
import { refreshMatches } from './refresh.ts';
import { DAY, HOUR, lastCheckpoint, MINUTE, startOf } from './timing.ts';

const RECENT = 14 * DAY;
/** Results get corrected, so a finished match is read again this many hours after kick-off. */
const REREADS = [2.25, 3, 4, 6, 12, 24, 48];

/** The moment since which a match's details must have been read, if any are expected. */
function wantedSince(
  { status, kickoff, timeKnown, covers }: FollowedMatch,
  now: number,
): number | undefined {
  switch (status) {
    case 'live':
    case 'ht':
      return startOf(covers.includes('statistics') ? MINUTE : 10 * MINUTE, now);
    case 'ft':
      return Math.max(kickoff, lastCheckpoint(kickoff, REREADS, now));
    case 'scheduled':
      if (now > kickoff)
        return startOf(timeKnown && now - kickoff < 6 * HOUR ? 10 * MINUTE : HOUR, now);
      return timeKnown && covers.includes('lineups') ? startOf(5 * MINUTE, now) : undefined;
    default:
      return undefined;
  }
}

/** Line-ups before kick-off, statistics in play, and late or corrected results afterwards. */
export async function refreshDetails(context: FeedContext): Promise<void> {
  const now = context.clock.now().getTime();
  const matches = await matchesBetween(context, await followedLeagues(context), [
    now - RECENT,
    now + HOUR,
  ]);
  const wants = matches.reverse().flatMap((match) => {
    const since = wantedSince(match, now);
    return since === undefined ? [] : [{ key: match.key, since }];
  });
  await refreshMatches(context, 'details', wants);
}

/** A season's list has no shots or xG, which the ratings learn from. Each match is asked for once. */
export async function refreshPastDetails(context: FeedContext): Promise<void> {
  const { db, clock } = context;
  const before = new Date(clock.now().getTime() - RECENT);
  for (const { id, seasons, current } of await followedLeagues(context)) {
    const years = seasons
      .filter(
        ({ year, covers }) => year >= current.year - PAST_SEASONS && covers.includes('statistics'),
      )
      .map(({ year }) => year);
    const lacking = await knownMatches(
      context,
      db.orm.public.Match.where({ leagueId: id, status: 'ft' })
        .where((match) => match.season.in(years))
        .where((match) => match.kickoffAt.lt(before))
        .where((match) => match.xgHome.isNull()),
    );
    await refreshMatches(
      context,
      'past-details',
      lacking.reverse().map(({ key }) => ({ key, since: 0 })),
    );
  }
}
