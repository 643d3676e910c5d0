import { announce } from '../../db/changes.ts';
import { withLock } from '../../db/lock.ts';
import type { Services } from '../../services.ts';
import { publish } from './publish.ts';
import { settle } from './settle.ts';

/**
 * Publishes for upcoming matches and settles those that have changed. Under a clock that is not the
 * real one, give `leagueIds`, or real matches would be predicted after they were played.
 */
export function updatePredictions(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  leagueIds?: string[],
): Promise<void> {
  return withLock(db, 'predictions', async (tx) => {
    const now = clock.now();
    const changed = (await publish(tx, now, leagueIds)) + (await settle(tx, now));
    if (changed > 0) await announce(tx, 'predictions');
  });
}
