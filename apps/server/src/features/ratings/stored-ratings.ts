import { Count, Pair } from '@fmp/contract/primitives';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import * as v from 'valibot';
import type { Queries, Row, Transaction } from '../../db/database.ts';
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

/** Undefined for the moments between a fixture being stored or changed, and being rated. */
export async function readPreMatch(
  q: Queries,
  {
    id,
    date,
    homeTeamId,
    awayTeamId,
  }: Pick<Row<'Match'>, 'id' | 'date' | 'homeTeamId' | 'awayTeamId'>,
): Promise<PreMatch | undefined> {
  const rating = await q.orm.public.MatchRating.select('preMatch')
    .where({ matchId: id, date, homeTeamId, awayTeamId })
    .first();
  return rating?.preMatch as PreMatch | undefined;
}
