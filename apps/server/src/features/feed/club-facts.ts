import type { PlayerRating, SquadPlayer, Stadium, Transfer } from '@fmp/contract/club-facts';
import type { Queries } from '../../db/database.ts';
import { keysOfIds } from '../ingest/store/keys.ts';
import type { FeedContext } from './context.ts';
import { type FollowedLeague, followedLeagues } from './followed.ts';
import { refresh } from './refresh.ts';
import { resolveTeams } from './stored-teams.ts';
import { seasonKey } from './syncs.ts';
import { DAY } from './timing.ts';

interface Facts {
  stadium: Stadium;
  squad: SquadPlayer[];
  ratings: PlayerRating[];
  transfers: Transfer[];
}

async function store<Name extends keyof Facts>(
  q: Queries,
  teamId: string,
  name: Name,
  value: Facts[Name],
): Promise<void> {
  if (Array.isArray(value) && value.length === 0) return;
  const update: Partial<Facts> = { [name]: value };
  await q.orm.public.ClubFacts.select('teamId').upsert({ create: { teamId, ...update }, update });
}

interface Club {
  id: string;
  key: string;
  season: number;
}

/** The clubs with a match in the last or the next month, which spares a cup's early losers. */
async function activeClubs(
  { db, clock, feed }: FeedContext,
  leagues: FollowedLeague[],
): Promise<Club[]> {
  const now = clock.now().getTime();
  const matches = await db.orm.public.Match.select('leagueId', 'homeTeamId', 'awayTeamId')
    .where((match) => match.leagueId.in(leagues.map(({ id }) => id)))
    .where((match) => match.kickoffAt.gte(new Date(now - 30 * DAY)))
    .where((match) => match.kickoffAt.lte(new Date(now + 30 * DAY)))
    .all();
  const seasons = new Map<string, number>();
  // Cups come first, so that a club's league has the last word on which season it is in.
  for (const { id, current } of leagues.toSorted((a, b) => Number(b.cup) - Number(a.cup))) {
    for (const { homeTeamId, awayTeamId } of matches.filter(({ leagueId }) => leagueId === id)) {
      seasons.set(homeTeamId, current.year).set(awayTeamId, current.year);
    }
  }
  const keys = await keysOfIds(db, feed.source, 'team', seasons.keys());
  return [...seasons].flatMap(([id, season]) => {
    const key = keys.get(id);
    return key ? [{ id, key, season }] : [];
  });
}

export async function refreshClubs(context: FeedContext): Promise<void> {
  const { db, clock, feed } = context;
  const now = clock.now().getTime();
  const leagues = await followedLeagues(context);

  const seasons = leagues.map(({ key, current: { year } }) => ({
    key: seasonKey(key, year),
    since: now - 7 * DAY,
    league: key,
    season: year,
  }));
  await refresh(context, 'stadiums', seasons, async (season) => {
    const stadiums = await resolveTeams(context, await feed.stadiums(season));
    for (const { team, ...stadium } of stadiums) await store(db, team.id, 'stadium', stadium);
  });

  const clubs = await activeClubs(
    context,
    leagues.filter(({ current }) => current.covers.includes('players')),
  );
  const every = (days: number) => clubs.map((club) => ({ ...club, since: now - days * DAY }));
  await refresh(context, 'squads', every(7), async ({ id, key }) =>
    store(db, id, 'squad', await feed.squad(key)),
  );
  await refresh(context, 'player-ratings', every(4), async ({ id, key, season }) =>
    store(db, id, 'ratings', await feed.playerRatings(key, season)),
  );
  await refresh(context, 'transfers', every(4), async ({ id, key }) =>
    store(db, id, 'transfers', await feed.transfers(key)),
  );
}
