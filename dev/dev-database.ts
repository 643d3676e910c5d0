import { BATCH_TIMEOUT_MS, connect } from '@fmp/server/db/connection';
import { claimDatabase } from '@fmp/server/db/purpose';
import { migrate } from './migrate.ts';
import { createDatabaseIfMissing, runSql } from './postgres.ts';

async function claimForDevelopment(url: string): Promise<void> {
  const connection = await connect(url, BATCH_TIMEOUT_MS);
  await claimDatabase(connection.db, 'development').finally(() => connection.close());
}

/** Creates and migrates the database as needed, and keeps all that it holds. */
export async function prepareDevDatabase(url: string): Promise<void> {
  await createDatabaseIfMissing(url);
  // One that has tables is checked first, so that a production database is never migrated here.
  const [hasTables] = await runSql(url, `select from pg_tables where tablename = 'Setting'`);
  if (hasTables) await claimForDevelopment(url);
  await migrate(url);
  await claimForDevelopment(url);
}
