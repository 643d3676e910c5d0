import { emptyState, type RatingState } from '@fmp/model/ratings/state';
import type { Row, Transaction } from '../../db/database.ts';
import { RECENT_CHECKPOINTS } from './stretches.ts';

/** Earlier than any match. */
export const THE_BEGINNING = '1800-01-01';

/** Samples are rated apart, so that they cannot move a real club's figures. */
export type States = Record<'real' | 'sample', RatingState>;

/** Forgets all that was learned on or after a date, and gives the nearest point to resume from. */
export async function rewindTo(
  tx: Transaction,
  date: string,
): Promise<{ date: string; states: States }> {
  const { RatingCheckpoint } = tx.orm.public;
  await RatingCheckpoint.where((checkpoint) => checkpoint.date.gt(date)).deleteAndCount();
  const nearest = await RatingCheckpoint.orderBy((checkpoint) => checkpoint.date.desc()).first();
  return nearest
    ? { date: nearest.date, states: nearest.states as unknown as States }
    : { date: THE_BEGINNING, states: { real: emptyState(), sample: emptyState() } };
}

export async function saveCheckpoint(
  tx: Transaction,
  checkpoint: { date: string; permanent: boolean; states: States },
): Promise<void> {
  await tx.orm.public.RatingCheckpoint.createAndCount(
    [checkpoint as unknown as Row<'RatingCheckpoint'>],
    { onConflict: 'skip' },
  );
}

export async function pruneCheckpoints(tx: Transaction): Promise<void> {
  await tx.execute(
    tx.raw.sql`
      delete from "RatingCheckpoint"
      where not permanent and date in (
        select date from "RatingCheckpoint" order by date desc offset ${RECENT_CHECKPOINTS})`
      .affectedCount()
      .build(),
  );
}
