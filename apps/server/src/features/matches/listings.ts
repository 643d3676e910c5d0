import type { League, Match, MatchList } from '@fmp/contract/matches';
import { createBatchCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST } from '../../db/prepared-query.ts';
import type { Services } from '../../services.ts';
import { MATCH_VIEW_COLUMNS, toLeague, toMatch } from './match-view.ts';

const MAX_CACHED_MATCHES = 20_000;

export interface Listing {
  match: Match;
  league: League;
}

const queryListings = definePreparedQuery((q) =>
  q.prepare({ ids: TEXT_LIST }, ({ ids }) =>
    q.orm.public.Match.select(...MATCH_VIEW_COLUMNS)
      .include('home')
      .include('away')
      .include('league')
      .where((match) => match.id.in(ids))
      .orderBy([(match) => match.kickoffAt.asc(), (match) => match.id.asc()])
      .prepared.all(),
  ),
);

/** Every column of the matches, with their teams and league. */
export const queryMatchRows = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST }, ({ matchIds }) =>
    q.orm.public.Match.include('home')
      .include('away')
      .include('league')
      .where((match) => match.id.in(matchIds))
      .prepared.all(),
  ),
);

/** The stored matches among `ids`, by id. The map is ordered by kick-off and then by id. */
export async function readListings(q: Queries, ids: string[]): Promise<Map<string, Listing>> {
  const rows = await queryListings(q, { ids });
  return new Map(
    rows.map((row) => [row.id, { match: toMatch(row), league: toLeague(row.league) }]),
  );
}

/** Returns the listings of `matchIds` in the same order, omitting unknown ids. */
export type ListingReader = (matchIds: string[]) => Promise<Listing[]>;

/** Each match is cached separately, so a live update reloads only the matches that it changed. */
export function createListingReader({
  db,
  changes,
}: Pick<Services, 'db' | 'changes'>): ListingReader {
  const getListing = createBatchCache(
    changes,
    { max: MAX_CACHED_MATCHES, keyedBy: 'match' },
    (ids) => readListings(db, ids),
  );
  return async (matchIds) => {
    const listings = await Promise.all(matchIds.map(getListing));
    return listings.filter((listing) => listing !== undefined);
  };
}

export function compareKickoffs(a: Listing, b: Listing): number {
  return Date.parse(a.match.kickoffAt) - Date.parse(b.match.kickoffAt);
}

export function collectLeagues(listings: Listing[]): League[] {
  return [...new Map(listings.map(({ league }) => [league.id, league])).values()];
}

export function toMatchList(listings: Listing[], staleSince: string | null): MatchList {
  return {
    leagues: collectLeagues(listings),
    matches: listings.map(({ match }) => match),
    staleSince,
  };
}
