import { Count, Pair } from '@fmp/contract/primitives';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import * as v from 'valibot';
import type { Queries, Transaction } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST } from '../../db/prepared-query.ts';
import { setting } from '../../db/settings.ts';
import type { StoredFixture } from './fixtures.ts';

/** What the last update left: the model that made it, its number, and goals per match overall. */
export const ratingsSummary = setting(
  'ratings',
  v.object({ model: v.string(), revision: Count, averages: Pair }),
);

/** Stores what was known before each match. A row that would not change is not written. */
export async function saveRatings(
  tx: Transaction,
  rated: [StoredFixture, PreMatch][],
  revision: number,
): Promise<void> {
  const rows = rated.map(([{ id, date, home, away }, preMatch]) => ({
    matchId: id,
    date,
    homeTeamId: home,
    awayTeamId: away,
    preMatch,
    revision,
  }));
  await tx.execute(
    tx.raw.sql`
      insert into "MatchRating" as old
      select * from json_populate_recordset(null::"MatchRating", ${JSON.stringify(rows)}::json)
      on conflict ("matchId") do update
        set (date, "homeTeamId", "awayTeamId", "preMatch", revision) = (excluded.date,
          excluded."homeTeamId", excluded."awayTeamId", excluded."preMatch", excluded.revision)
        where (old.date, old."homeTeamId", old."awayTeamId", old."preMatch") <> (excluded.date,
          excluded."homeTeamId", excluded."awayTeamId", excluded."preMatch")`
      .affectedCount()
      .build(),
  );
}

const queryPreMatches = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST }, ({ matchIds }) =>
    q.raw.sql`
      select m.id, r."preMatch"
      from "Match" m join "MatchRating" r using (date, "homeTeamId", "awayTeamId")
      where r."matchId" = m.id and m.id = any(${matchIds})`
      .returnsRow({ id: 'pg/text@1', preMatch: 'pg/jsonb@1' })
      .build(),
  ),
);

/** By match id. A match has no entry between being stored or rescheduled and being rated. */
export async function readPreMatches(
  q: Queries,
  matchIds: string[],
): Promise<Map<string, PreMatch>> {
  const rows = await queryPreMatches(q, { matchIds });
  return new Map(rows.map(({ id, preMatch }) => [id, preMatch as unknown as PreMatch]));
}
