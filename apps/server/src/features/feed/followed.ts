import type { Queries, Row } from '../../db/database.ts';
import type { Coverage, FeedLeague } from '../../ports/feed.ts';
import { idsOfKeys, keysOfIds } from '../ingest/store/keys.ts';
import type { StoreContext } from './context.ts';

type Season = FeedLeague['seasons'][number];

export interface FollowedLeague extends FeedLeague {
  /** The stored league's. */
  id: string;
  current: Season;
}

export function currentSeason({ seasons }: Pick<FeedLeague, 'seasons'>): Season | undefined {
  return seasons.findLast(({ current }) => current) ?? seasons.at(-1);
}

export async function followedLeagues({ db, feed }: StoreContext): Promise<FollowedLeague[]> {
  const rows = await db.orm.public.FollowedLeague.where({ source: feed.source.name })
    .orderBy((league) => league.key.asc())
    .all();
  const ids = await idsOfKeys(
    db,
    feed.source,
    'league',
    rows.map(({ key }) => key),
  );
  return rows.flatMap((row) => {
    const seasons = row.seasons as Season[];
    const [id, current] = [ids.get(row.key), currentSeason({ seasons })];
    return id && current ? [{ ...row, id, seasons, current }] : [];
  });
}

/** A stored match that the feed can be asked about. */
export interface KnownMatch
  extends Pick<Row<'Match'>, 'id' | 'leagueId' | 'season' | 'status' | 'timeKnown'> {
  key: string;
  kickoff: number;
}

/** Those of the given matches that came from this feed, by kick-off. */
export async function knownMatches(
  { db, feed }: StoreContext,
  matches: Pick<Queries['orm']['public']['Match'], 'select'>,
): Promise<KnownMatch[]> {
  const rows = await matches
    .select('id', 'leagueId', 'season', 'status', 'kickoffAt', 'timeKnown')
    .orderBy((match) => match.kickoffAt.asc())
    .all();
  const keys = await keysOfIds(
    db,
    feed.source,
    'match',
    rows.map(({ id }) => id),
  );
  return rows.flatMap(({ kickoffAt, ...row }) => {
    const key = keys.get(row.id);
    return key ? [{ ...row, key, kickoff: kickoffAt.getTime() }] : [];
  });
}

export interface FollowedMatch extends KnownMatch {
  covers: Coverage[];
}

/** These leagues' matches that kick off between two moments. */
export async function matchesBetween(
  context: StoreContext,
  leagues: FollowedLeague[],
  [from, to]: [number, number],
): Promise<FollowedMatch[]> {
  const seasons = new Map(leagues.map((league) => [league.id, league.seasons]));
  const matches = await knownMatches(
    context,
    context.db.orm.public.Match.where((match) => match.leagueId.in([...seasons.keys()]))
      .where((match) => match.kickoffAt.gte(new Date(from)))
      .where((match) => match.kickoffAt.lte(new Date(to))),
  );
  return matches.map((match) => ({
    ...match,
    covers: seasons.get(match.leagueId)?.find(({ year }) => year === match.season)?.covers ?? [],
  }));
}
