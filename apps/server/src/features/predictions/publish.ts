import { rounded } from '@fmp/contract/estimates';
import { forecast } from '@fmp/model/forecast/forecast';
import { predict } from '@fmp/model/markets/predict';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import { MODEL_VERSION } from '@fmp/model/version';
import type { Row, Transaction } from '../../db/database.ts';

/** Every result moves the forecasts that follow it, so those further off are not worth writing. */
const DAYS_AHEAD = 7;

type Draft = Pick<Row<'Publication'>, 'matchId' | 'date'> & { preMatch: PreMatch };

/** The upcoming matches that have no publication yet, or one from an older rating. */
async function readDrafts(tx: Transaction, now: string, leagueIds?: string[]): Promise<Draft[]> {
  const rows = await tx.query(
    tx.raw.sql`
      select to_jsonb(draft) as draft from (
        select "matchId", date, m."homeTeamId", m."awayTeamId", m."kickoffAt", l.sample, r."preMatch",
          ${now}::timestamptz as "publishedAt", ${MODEL_VERSION}::text as "modelVersion",
          r.revision as "ratingRevision", m.revision as "matchRevision"
        from "Match" m
        join "League" l on l.id = m."leagueId"
        join "MatchRating" r using (date, "homeTeamId", "awayTeamId")
        left join "Publication" p using ("matchId", date)
        where r."matchId" = m.id and m.status = 'scheduled'
          and (${!leagueIds} or ${JSON.stringify(leagueIds ?? [])}::jsonb ? l.id)
          and m."kickoffAt" > ${now}::timestamptz
          and m."kickoffAt" <= ${now}::timestamptz + make_interval(days => ${DAYS_AHEAD})
          and (p."ratingRevision", p."modelVersion") is distinct from (r.revision, ${MODEL_VERSION})
      ) draft`
      .returnsRow({ draft: 'pg/jsonb@1' })
      .build(),
  );
  return rows.map(({ draft }) => draft as unknown as Draft);
}

export function predictionsOf({ matchId, date, preMatch }: Draft): Row<'PublishedPrediction'>[] {
  return predict(forecast(preMatch).distribution).map((prediction) => ({
    matchId,
    date,
    market: prediction.market,
    line: prediction.line ?? 0,
    outcome: prediction.outcome,
    probability: rounded(prediction.probability),
    chances: prediction.chances.map(rounded),
    settled: 'pending',
    winners: [],
  }));
}

/** Brings the predictions of matches that have not kicked off up to date. Returns how many. */
export async function publish(tx: Transaction, now: Date, leagueIds?: string[]): Promise<number> {
  const drafts = await readDrafts(tx, now.toISOString(), leagueIds);
  if (drafts.length === 0) return 0;
  const publications = JSON.stringify(drafts);
  const predictions = JSON.stringify(drafts.flatMap(predictionsOf));
  const { sql } = tx.raw;
  for (const statement of [
    sql`delete from "Publication" where ("matchId", date) in (
      select "matchId", date from json_populate_recordset(null::"Publication", ${publications}::json))`,
    sql`insert into "Publication"
      select * from json_populate_recordset(null::"Publication", ${publications}::json)`,
    sql`insert into "PublishedPrediction"
      select * from json_populate_recordset(null::"PublishedPrediction", ${predictions}::json)`,
  ]) {
    await tx.execute(statement.affectedCount().build());
  }
  return drafts.length;
}
