import type { MatchDetail } from '@fmp/contract/match-detail';
import type { Lineups, MatchEvent, Pressure, Statistics } from '@fmp/contract/match-facts';
import type { Queries } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST } from '../../db/prepared-query.ts';
import { queryMatchRows } from '../matches/listings.ts';
import { pair, toLeague, toMatch } from '../matches/match-view.ts';

const queryFacts = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST }, ({ matchIds }) =>
    q.orm.public.MatchFacts.select('matchId', 'lineups', 'statistics', 'pressure')
      .where((facts) => facts.matchId.in(matchIds))
      .prepared.all(),
  ),
);

const queryEvents = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST }, ({ matchIds }) =>
    q.orm.public.MatchEvent.where((event) => event.matchId.in(matchIds))
      .orderBy((event) => event.position.asc())
      .prepared.all(),
  ),
);

/** The details of the stored matches among `matchIds`, as a user without an analysis sees them. */
export async function readPublicDetails(q: Queries, matchIds: string[]): Promise<MatchDetail[]> {
  const [matchRows, factRows, eventRows] = await Promise.all([
    queryMatchRows(q, { matchIds }),
    queryFacts(q, { matchIds }),
    queryEvents(q, { matchIds }),
  ]);
  return matchRows.map((row) => {
    const facts = factRows.find(({ matchId }) => matchId === row.id);
    return {
      match: toMatch(row),
      league: toLeague(row.league),
      events: eventRows
        .filter(({ matchId }) => matchId === row.id)
        .map(({ matchId: _matchId, position: _position, ...event }) => event as MatchEvent),
      lineups: (facts?.lineups ?? { home: null, away: null }) as Lineups,
      // A match from a file has only the figures in its own row.
      statistics: {
        xg: pair(row.xgHome, row.xgAway),
        shots: pair(row.shotsHome, row.shotsAway),
        shotsOnTarget: pair(row.onTargetHome, row.onTargetAway),
        redCards: pair(row.redCardsHome, row.redCardsAway),
        ...(facts?.statistics as Statistics | null),
      },
      pressure: (facts?.pressure ?? []) as Pressure,
      analysisId: null,
      chances: null,
      staleSince: null,
    };
  });
}
