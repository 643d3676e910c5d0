import { forecast } from '@fmp/model/forecast/forecast';
import { priceMarkets } from '@fmp/model/markets/price';
import type { FinalScore } from '@fmp/model/markets/views';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import { MODEL_VERSION } from '@fmp/model/version';
import type { Database, Row, Transaction } from '../../db/database.ts';
import { withLock } from '../../db/lock.ts';
import { ratingsSummary } from '../ratings/stored-ratings.ts';
import { countEstimate, mergeTallies, type Tallies } from './tallies.ts';
import { trackRecord } from './track-record.ts';

const WORLDS = ['real', 'sample'] as const;
type WorldTallies = Record<(typeof WORLDS)[number], Tallies>;

interface PlayedMatch {
  sample: boolean;
  preMatch: PreMatch;
  score: FinalScore;
}

/** The months in which a result or a rating has come, changed or gone since they were counted. */
async function readChangedMonths(tx: Transaction): Promise<Omit<Row<'MonthTally'>, 'tallies'>[]> {
  return tx.query(
    tx.raw.sql`
      select to_char(month, 'YYYY-MM-DD') as month, coalesce(current.fingerprint, '') as fingerprint
      from (
        select date_trunc('month', m.date::timestamp)::date as month,
          concat(${MODEL_VERSION}::text, ' ', sum(hashtextextended(m.id, m.revision + r.revision))) as fingerprint
        from "Match" m join "MatchRating" r on r."matchId" = m.id
        where m.status = 'ft' group by 1
      ) current full join "MonthTally" counted using (month)
      where coalesce(current.fingerprint, '') is distinct from counted.fingerprint`
      .returnsRow({ month: 'pg/text@1', fingerprint: 'pg/text@1' })
      .build(),
  );
}

async function countMonth(tx: Transaction, month: string): Promise<WorldTallies> {
  const rows = await tx.query(
    tx.raw.sql`
      select jsonb_build_object('sample', l.sample, 'preMatch', r."preMatch", 'score', jsonb_build_object(
        'ft', array["ftHome", "ftAway"],
        'ht', case when "htHome" is not null then array["htHome", "htAway"] end)) as played
      from "Match" m
      join "League" l on l.id = m."leagueId"
      join "MatchRating" r on r."matchId" = m.id
      where m.date >= ${month}::date and m.date < (${month}::date + interval '1 month')::date
        and m.status = 'ft' and "ftHome" is not null and not m.forfeit`
      .returnsRow({ played: 'pg/jsonb@1' })
      .build(),
  );
  const tallies: WorldTallies = { real: {}, sample: {} };
  for (const { played } of rows) {
    const { sample, preMatch, score } = played as unknown as PlayedMatch;
    for (const estimate of priceMarkets(forecast(preMatch).distribution)) {
      countEstimate(sample ? tallies.sample : tallies.real, estimate, score);
    }
  }
  return tallies;
}

/** Counts how the walk-forward estimates of all finished matches fared. Run it after the ratings. */
export function updateTrackRecord(db: Database): Promise<void> {
  return withLock(db, 'trackRecord', async (tx) => {
    const revision = (await ratingsSummary.read(tx))?.revision ?? 0;
    const totals = (await trackRecord.read(tx)) ?? { revision: 0, real: {}, sample: {} };
    if (totals.revision === revision) return;

    const { MonthTally } = tx.orm.public;
    for (const { month, fingerprint } of await readChangedMonths(tx)) {
      const [counted] = await MonthTally.where({ month }).deleteAll();
      const before = counted?.tallies as WorldTallies | undefined;
      const tallies = await countMonth(tx, month);
      await MonthTally.createAndCount([{ month, fingerprint, tallies }]);
      for (const world of WORLDS) {
        mergeTallies(totals[world], before?.[world] ?? {}, -1);
        mergeTallies(totals[world], tallies[world], 1);
      }
    }
    await trackRecord.write(tx, { ...totals, revision });
  });
}
