import type { Odds } from '@fmp/contract/odds';
import type { Fixture, MatchResult } from '@fmp/model/ratings/fixture';
import type { Queries, Row } from '../../db/database.ts';
import { selectMatches } from '../../db/select-matches.ts';
import { pair } from '../matches/match-view.ts';
import type { Stretch } from './stretches.ts';

export interface StoredFixture extends Fixture {
  id: string;
}

function resultOf(row: Row<'Match'>): MatchResult | undefined {
  const goals = pair(row.ftHome, row.ftAway);
  if (!goals || row.status !== 'ft' || row.forfeit) return undefined;
  return {
    goals,
    halfTime: pair(row.htHome, row.htAway),
    shots: pair(row.shotsHome, row.shotsAway),
    shotsOnTarget: pair(row.onTargetHome, row.onTargetAway),
    xg: pair(row.xgHome, row.xgAway),
    redCards: pair(row.redCardsHome, row.redCardsAway),
    odds: (row.odds as Odds | null) ?? undefined,
  };
}

/** The stored matches of some dates as the model reads them, in date order. */
export async function readFixtures(q: Queries, { first, last }: Stretch): Promise<StoredFixture[]> {
  const isInStretch = q.raw.sql`date between ${first}::date and ${last}::date`;
  const rows = await selectMatches(q, isInStretch.returns('pg/bool@1'));
  return rows.map((row) => ({
    id: row.id,
    league: row.leagueId,
    home: row.homeTeamId,
    away: row.awayTeamId,
    date: row.date,
    neutral: row.neutral,
    result: resultOf(row),
  }));
}
