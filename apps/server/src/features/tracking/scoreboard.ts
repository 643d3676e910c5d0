import type { League, Match } from '@fmp/contract/matches';
import { createCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { DAY } from '../feed/timing.ts';
import { viewMatches, withLeagues } from '../matches/match-view.ts';

const MATCHES_KEPT = 20_000;

export interface Listing {
  match: Match;
  league: League;
  kickoff: number;
}

async function listingsOf(q: Queries, matches: Match[]): Promise<Map<string, Listing>> {
  const { leagues } = await withLeagues(q, matches);
  return new Map(
    matches.flatMap((match) => {
      const league = leagues.find(({ id }) => id === match.league);
      return league ? [[match.id, { match, league, kickoff: Date.parse(match.kickoffAt) }]] : [];
    }),
  );
}

/** Gives matches by id. Each stays the very same object until it changes. */
export function createScoreboard({
  db,
  changes,
  clock,
}: Pick<Services, 'db' | 'changes' | 'clock'>): (ids: string[]) => Promise<Listing[]> {
  const byId = createCache<Listing | undefined>(changes, { max: MATCHES_KEPT, keyedBy: 'match' });
  const inPlay = createCache<Map<string, Listing>>(changes, { max: 1, clearedBy: ['match'] });
  const { Match } = db.orm.public;

  async function loadInPlay(): Promise<Map<string, Listing>> {
    const recent = Match.where((match) => match.kickoffAt.gte(new Date(+clock.now() - DAY)));
    return listingsOf(
      db,
      await viewMatches(recent.where((match) => match.status.in(['live', 'ht']))),
    );
  }

  // Matches in play all change together, minute by minute, so one query reloads them all.
  async function load(id: string): Promise<Listing | undefined> {
    const playing = (await inPlay('all', loadInPlay)).get(id);
    return playing ?? (await listingsOf(db, await viewMatches(Match.where({ id })))).get(id);
  }

  return async (ids) => {
    const listings = await Promise.all(ids.map((id) => byId(id, () => load(id))));
    return listings.filter((listing) => listing !== undefined);
  };
}
