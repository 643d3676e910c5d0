import { type AnalysisInputs, INPUT_LIMITS } from '@fmp/contract/analyses';
import type { Side } from '@fmp/contract/primitives';
import type { Queries } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST } from '../../db/prepared-query.ts';

const PREFILLED_ROW_COUNT = 5;

// Home and away matches are separate subqueries, so that each reads only the end of its own index.
const queryRecentMatches = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST }, ({ matchIds }) =>
    q.raw.sql`
      with played as not materialized (
        select * from "Match" where status = 'ft' and not forfeit and "ftHome" is not null
      )
      select m.id as "matchId", club.side, opponent.name as opponent, "atHome", scored, conceded
      from "Match" m,
        lateral (values ('home', m."homeTeamId"), ('away', m."awayTeamId")) club (side, id),
        lateral (
          (select "kickoffAt", "awayTeamId", true, "ftHome", "ftAway" from played
            where "homeTeamId" = club.id and date < m.date
            order by date desc limit ${PREFILLED_ROW_COUNT})
          union all
          (select "kickoffAt", "homeTeamId", false, "ftAway", "ftHome" from played
            where "awayTeamId" = club.id and date < m.date
            order by date desc limit ${PREFILLED_ROW_COUNT})
          order by "kickoffAt" desc limit ${PREFILLED_ROW_COUNT}
        ) recent ("kickoffAt", "opponentId", "atHome", scored, conceded)
        join "Team" opponent on opponent.id = recent."opponentId"
      where m.id = any(${matchIds})
      order by recent."kickoffAt" desc`
      .returnsRow({
        matchId: 'pg/text@1',
        side: 'pg/text@1',
        opponent: 'pg/text@1',
        atHome: 'pg/bool@1',
        scored: 'pg/int4@1',
        conceded: 'pg/int4@1',
      })
      .build(),
  ),
);

/**
 * Each side's latest results from before the match's date, newest first, by match id.
 * A match whose sides have no results has no entry.
 */
export async function readRecentMatches(
  q: Queries,
  matchIds: string[],
): Promise<Map<string, AnalysisInputs['rows']>> {
  const rowsByMatch = new Map<string, AnalysisInputs['rows']>();
  for (const result of await queryRecentMatches(q, { matchIds })) {
    const rows = rowsByMatch.get(result.matchId) ?? { home: [], away: [] };
    rows[result.side as Side].push({
      opponent: result.opponent,
      atHome: result.atHome,
      // The form would reject a larger value.
      scored: Math.min(result.scored, INPUT_LIMITS.maxGoals),
      conceded: Math.min(result.conceded, INPUT_LIMITS.maxGoals),
    });
    rowsByMatch.set(result.matchId, rows);
  }
  return rowsByMatch;
}
