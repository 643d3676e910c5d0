import { announce } from '../../db/changes.ts';
import type { Row, Transaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';

export type UserServices = Pick<Services, 'db' | 'changes' | 'clock'>;

/** A transaction that holds one user's lock. Every quota is checked and counted inside one. */
export interface LockedUser {
  tx: Transaction;
  user: Row<'User'>;
  now: Date;
}

export function withUserLock<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  id: string,
  work: (locked: LockedUser) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    // `spendAndSave` takes the same locks in the same order.
    await tx.execute(
      tx.raw.sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.affectedCount().build(),
    );
    const user = await tx.orm.public.User.where({ id }).forNoKeyUpdate().first();
    if (!user) throw new ApiError('unauthorized');
    return work({ tx, user, now: clock.now() });
  });
}

/** For work on what processes keep in memory of a user: sessions, zone, plan and tracked matches. */
export async function changeUser<Result>(
  services: UserServices,
  id: string,
  work: (locked: LockedUser) => Promise<Result>,
): Promise<Result> {
  const result = await withUserLock(services, id, async (locked) => {
    await announce(locked.tx, 'user', [id]);
    return work(locked);
  });
  await services.changes.caughtUp();
  return result;
}
