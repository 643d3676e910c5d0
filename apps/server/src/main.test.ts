import { spawnSync } from 'node:child_process';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { expect, test } from 'vitest';
import { claimDatabase } from './db/purpose.ts';

const served = await backendForFile();
const withSamples = await backendForFile();

const secrets = { TOKEN_SECRET: 'a'.repeat(32), GOOGLE_CLIENT_IDS: 'web,ios' };

function refusal(env) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `${import.meta.dirname}/main.ts`],
    {
      env,
      encoding: 'utf8',
      timeout: 50_000,
    },
  );
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toHaveLength(1);
  return stderr;
}

test('names every missing setting at once', () => {
  expect(refusal({})).toMatch(
    /DATABASE_URL is not set; TOKEN_SECRET is not set; GOOGLE_CLIENT_IDS is not set/,
  );
});

test('says what to do about a database that cannot be used', () => {
  const DATABASE_URL = served.databaseUrl.replace('_test_', '_absent_');

  expect(refusal({ ...secrets, DATABASE_URL })).toMatch(
    /Cannot use PostgreSQL .* set DATABASE_URL/,
  );
});

test('says what to do about a taken port, and keeps its database from samples', async () => {
  const PORT = new URL(served.url).port;

  expect(refusal({ ...secrets, DATABASE_URL: served.databaseUrl, PORT })).toContain(
    `Port ${PORT} is taken`,
  );
  await expect(claimDatabase(served.db, 'development')).rejects.toThrow('"npm start" has served');
});

test('refuses a database that holds samples', async () => {
  await claimDatabase(withSamples.db, 'development');

  expect(refusal({ ...secrets, DATABASE_URL: withSamples.databaseUrl })).toContain('holds samples');
});
