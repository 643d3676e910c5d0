import { overallAverages } from '@fmp/model/ratings/state';
import { walkForward } from '@fmp/model/ratings/walk-forward';
import { MODEL_VERSION } from '@fmp/model/version';
import { all } from '@prisma/orm-postgres/orm-client';
import { announce } from '../../db/changes.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { withLock } from '../../db/lock.ts';
import {
  pruneCheckpoints,
  rewindTo,
  type States,
  saveCheckpoint,
  THE_BEGINNING,
} from './checkpoints.ts';
import { readFixtures } from './fixtures.ts';
import { ratingsSummary, saveRatings } from './stored-ratings.ts';
import { stretchesOf } from './stretches.ts';

async function replay(tx: Transaction, changedFrom: string, revision: number): Promise<States> {
  const { date, states } = await rewindTo(tx, changedFrom);
  const days = await tx.query(
    tx.raw.sql`
      select to_char(date, 'YYYY-MM-DD') as date, bool_or(status = 'ft') as "hasResults"
      from "Match" where date >= ${date}::date group by 1 order by 1`
      .returnsRow({ date: 'pg/text@1', hasResults: 'pg/bool@1' })
      .build(),
  );
  const sampleLeagues = await tx.orm.public.League.select('id').where({ sample: true }).all();
  const samples = new Set(sampleLeagues.map(({ id }) => id));

  for (const stretch of stretchesOf(days)) {
    const { first, checkpoint } = stretch;
    if (checkpoint)
      await saveCheckpoint(tx, { date: first, permanent: checkpoint === 'permanent', states });
    const fixtures = await readFixtures(tx, stretch);
    const real = fixtures.filter(({ league }) => !samples.has(league));
    const sample = fixtures.filter(({ league }) => samples.has(league));
    await saveRatings(
      tx,
      [...walkForward(states.real, real), ...walkForward(states.sample, sample)],
      revision,
    );
  }
  await pruneCheckpoints(tx);
  return states;
}

/** Catches up with every change to the matches, ending exactly where a clean replay would. */
export function updateRatings(db: Database): Promise<void> {
  return withLock(db, 'ratings', async (tx) => {
    const summary = await ratingsSummary.read(tx);
    const changes = await tx.orm.public.RatingChange.where(all()).deleteAll();
    const [changedFrom] =
      summary?.model === MODEL_VERSION ? changes.map(({ date }) => date).sort() : [THE_BEGINNING];
    if (!changedFrom) return;

    const revision = (summary?.revision ?? 0) + 1;
    const { real } = await replay(tx, changedFrom, revision);
    await ratingsSummary.write(tx, {
      model: MODEL_VERSION,
      revision,
      averages: overallAverages(real),
    });
    await announce(tx, 'ratings');
  });
}
