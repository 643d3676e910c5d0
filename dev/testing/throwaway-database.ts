import { randomBytes } from 'node:crypto';
import { migrate } from '../migrate.ts';
import { createDatabase, databaseName, localDatabaseUrl, runSql, siblingUrl } from '../postgres.ts';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new database on the server of DATABASE_URL, or the local one: migrated, or a template's copy. */
export async function throwawayDatabase(templateUrl?: string): Promise<ThrowawayDatabase> {
  const name = `match_probability_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(process.env.DATABASE_URL || localDatabaseUrl(name), name);
  await createDatabase(url, templateUrl && databaseName(templateUrl));
  if (!templateUrl) await migrate(url);
  return {
    url,
    async drop() {
      await runSql(siblingUrl(url, 'postgres'), `drop database ${name} with (force)`);
    },
  };
}
