import pg from 'pg';
import { ExplainedError } from '../explained-error.ts';
import { type Changes, listenForChanges } from './changes.ts';
import { explainConnectionError } from './connection-error.ts';
import { createDatabase, type Database } from './database.ts';
import { Pool } from './pool.ts';

/** The API gives up on the database after this long, and answers 503. */
export const REQUEST_TIMEOUT_MS = 5000;
/** Jobs and operator commands may work through whole seasons. */
export const BATCH_TIMEOUT_MS = 10 * 60_000;

export const DEFAULT_POOL_SIZE = 10;

const UNDEFINED_TABLE = '42P01';

export interface Connection {
  db: Database;
  changes: Changes;
  /** See `Pool.resetConnections`. */
  resetPool: () => void;
  close(): Promise<void>;
}

/** Connects to a migrated database, or explains why it cannot. */
export async function connect(
  connectionString: string,
  timeoutMs: number,
  poolSize: number = DEFAULT_POOL_SIZE,
): Promise<Connection> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    // The only limit that notices a network gone silent.
    query_timeout: timeoutMs + 500,
    // Frees the locks of a process that was cut off in mid-transaction.
    idle_in_transaction_session_timeout: timeoutMs,
  };
  const pool = new Pool({ ...config, max: poolSize });

  try {
    await pool.query('select from "Setting" limit 0');
  } catch (error) {
    await pool.end();
    throw error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE
      ? new ExplainedError('The database has no tables yet. Run "npm run migrate" first.')
      : explainConnectionError(error);
  }

  const db = createDatabase(pool, timeoutMs);
  const resetPool = (): void => pool.resetConnections();
  const changes = listenForChanges(config, resetPool);
  return {
    db,
    changes,
    resetPool,
    async close() {
      await Promise.all([db.close(), changes.close()]);
      await pool.end();
    },
  };
}
