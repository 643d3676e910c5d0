import pg from 'pg';
import { onTestFinished } from 'vitest';
import { waitUntil } from '../wait-until.ts';

const FIND_BLOCKED_PROCESS = `
  select application_name as name from pg_stat_activity
  where pg_backend_pid() = any(pg_blocking_pids(pid))`;

/** Pauses a request or a job in mid-transaction, at the statement that needs the row. */
interface RowLock {
  /** Resolves to the name of the first process that waits for the lock. */
  waitForBlockedProcess(): Promise<string | undefined>;
  release(): Promise<void>;
}

/** Locks the row of `table` with this `id`, at most until the current test finishes. */
export async function lockRow(databaseUrl: string, table: string, id: string): Promise<RowLock> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(`select from ${pg.escapeIdentifier(table)} where id = $1 for no key update`, [
    id,
  ]);

  return {
    waitForBlockedProcess: () =>
      waitUntil(async () => {
        // Within a transaction, PostgreSQL caches pg_stat_activity.
        await client.query('select pg_stat_clear_snapshot()');
        const { rows } = await client.query<{ name: string }>(FIND_BLOCKED_PROCESS);
        return rows[0]?.name;
      }),
    release: () => client.end(),
  };
}
