import { resolve } from 'node:path';
import contract from '@fmp/server/contract.json' with { type: 'json' };
import { ExplainedError } from '@fmp/server/explained-error';

const SERVER_DIRECTORY = resolve(import.meta.dirname, '../apps/server');

/** Does the work of `npm run migrate` in this process, which saves the seconds of starting Prisma's CLI. */
export async function migrate(url: string): Promise<void> {
  // Loading it takes a second, and test files copy a database that is already migrated.
  const { createPostgresControlClient } = await import('@prisma/orm-postgres/control');
  const client = createPostgresControlClient({ connection: url });
  try {
    const result = await client.migrate({
      contract,
      migrationsDir: resolve(SERVER_DIRECTORY, 'migrations'),
      invocation: { cwd: SERVER_DIRECTORY, configPath: undefined, dbGiven: false },
    });
    result.assertOk();
  } catch (cause) {
    throw new ExplainedError(
      'The migrations failed. Run "npm run migrate" on this database to see why.',
      { cause },
    );
  } finally {
    await client.close();
  }
}
