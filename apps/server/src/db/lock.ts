import type { Database, Transaction } from './database.ts';

/** A transaction that waits its turn: across all processes, one of each name runs at a time. */
export function withLock<Result>(
  db: Database | Transaction,
  name: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(
      tx.raw.sql`select pg_advisory_xact_lock(hashtext(${name}))`.affectedCount().build(),
    );
    return work(tx);
  });
}
