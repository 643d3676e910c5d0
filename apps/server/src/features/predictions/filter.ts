import { rounded } from '@fmp/contract/estimates';
import type { RankedMatch } from '@fmp/contract/filter';
import { MARKETS, type MarketId, type Outcome } from '@fmp/contract/markets';
import { forecast } from '@fmp/model/forecast/forecast';
import { priceMarket } from '@fmp/model/markets/price';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import type { Queries } from '../../db/database.ts';
import type { DayBounds } from '../../time/local-day.ts';
import { viewMatches } from '../matches/match-view.ts';

interface Question {
  market: MarketId;
  line?: number;
  outcome: Outcome;
}

async function readPreMatches(
  q: Queries,
  { start, end }: DayBounds,
): Promise<Map<string, PreMatch>> {
  const rows = await q.query(
    q.raw.sql`
      select m.id, r."preMatch"
      from "Match" m join "MatchRating" r using (date, "homeTeamId", "awayTeamId")
      where r."matchId" = m.id and m.status not in ('postponed', 'cancelled')
        and m."kickoffAt" >= ${start.toISOString()}::timestamptz
        and m."kickoffAt" < ${end.toISOString()}::timestamptz`
      .returnsRow({ id: 'pg/text@1', preMatch: 'pg/jsonb@1' })
      .build(),
  );
  return new Map(rows.map(({ id, preMatch }) => [id, preMatch as unknown as PreMatch]));
}

/** Priced from the ratings as an analysis is, so it also has matches that were never published. */
export async function rankMatches(
  q: Queries,
  { market, line, outcome }: Question,
  day: DayBounds,
): Promise<RankedMatch[]> {
  const preMatches = await readPreMatches(q, day);
  const matches = await viewMatches(
    q.orm.public.Match.where((row) => row.id.in([...preMatches.keys()])),
  );
  const place = (MARKETS[market].outcomes as readonly Outcome[]).indexOf(outcome);
  // The sort is stable, which leaves equal chances by kick-off and then by id.
  return matches
    .map((match) => {
      const { distribution } = forecast(preMatches.get(match.id) as PreMatch);
      const { chances } = priceMarket(distribution, market, line ?? null);
      return { ...match, probability: rounded(chances[place] ?? 0) };
    })
    .sort((a, b) => b.probability - a.probability);
}
