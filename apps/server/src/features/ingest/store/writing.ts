import type { Database, Transaction } from '../../../db/database.ts';
import { withLock } from '../../../db/lock.ts';

/** The database, or a transaction that the write is to be part of. */
export type Writable = Database | Transaction;

/** Runs in a transaction that is the only one writing leagues, teams and matches. */
export function asSoleWriter<Result>(
  db: Writable,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return withLock(db, 'ingest', work);
}

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const BATCH_SIZE = 5000;

/** Works through a long list one batch after another, and joins the results. */
export async function inBatches<Item, Result>(
  items: Iterable<Item>,
  work: (batch: Item[]) => PromiseLike<Result[]>,
): Promise<Result[]> {
  const all = [...items];
  const results: Result[] = [];
  for (let start = 0; start < all.length; start += BATCH_SIZE) {
    for (const result of await work(all.slice(start, start + BATCH_SIZE))) results.push(result);
  }
  return results;
}
