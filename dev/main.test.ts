import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getAccount } from '@fmp/contract/account';
import { signInWithGoogle } from '@fmp/contract/auth';
import { isInPlay, listMatches } from '@fmp/contract/matches';
import { claimDatabase } from '@fmp/server/db/purpose';
import { expect, inject, onTestFinished, test } from 'vitest';
import { runSql } from './postgres.ts';
import { backendForFile } from './testing/backend-for-file.ts';
import { createClient } from './testing/client.ts';
import { throwawayDatabase } from './testing/throwaway-database.ts';

const served = await backendForFile();

/** Runs the dev entry until its output matches `readyPattern` or it exits. */
async function startDev(settings, readyPattern = /^App: .*\n/m) {
  const child = spawn(process.execPath, ['--import', 'tsx', `${import.meta.dirname}/main.ts`], {
    env: { ...process.env, API_FOOTBALL_KEY: '', PORT: '0', APP_PORT: '0', ...settings },
  });
  const ended = once(child, 'close');
  const stop = () => (child.kill('SIGINT'), ended);
  onTestFinished(stop);

  let output = '';
  await new Promise((resolve) => {
    child.on('close', resolve);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (readyPattern.test(output)) resolve();
      });
    }
  });
  const address = (name) => new RegExp(`^${name}: (.*)$`, 'm').exec(output)?.[1];
  return { output, stop, api: address('API'), app: address('App'), exitCode: child.exitCode };
}

test('creates its database, has samples in play, and loses nothing on a second start', async () => {
  const database = await throwawayDatabase(inject('templateUrl'));
  await database.drop();
  onTestFinished(() => database.drop());

  const first = await startDev({ DATABASE_URL: database.url });
  expect(first.output).toMatch(/^App: http/m);
  const idToken = await (
    await fetch(new URL('dev/id-token/new', first.app), { method: 'POST' })
  ).text();
  const tokens = await createClient(first.api).call(signInWithGoogle, {
    body: { idToken, adult: true, locale: 'it', timeZone: 'UTC' },
  });
  expect(await first.stop()).toEqual([0, null]);

  const second = await startDev({ DATABASE_URL: database.url });
  const user = createClient(second.api, async () => tokens.accessToken);
  const { leagues, matches } = await user.call(listMatches, {
    query: { date: new Date().toISOString().slice(0, 10) },
  });

  expect(await user.call(getAccount)).toMatchObject({
    id: tokens.userId,
    locale: 'it',
    credits: 1,
  });
  expect(leagues.every((league) => league.sample)).toBe(true);
  expect(matches.some(isInPlay)).toBe(true);
}, 300_000);

test('stops loading the samples when it is interrupted', async () => {
  const database = await throwawayDatabase(inject('templateUrl'));
  onTestFinished(() => database.drop());
  const dev = await startDev({ DATABASE_URL: database.url }, /^Loading/m);

  await dev.stop();

  expect(await runSql(database.url, 'select from "Match" where "kickoffAt" > now()')).toEqual([]);
});

test('refuses a database that production has served', async () => {
  await claimDatabase(served.db, 'production');

  expect(await startDev({ DATABASE_URL: served.databaseUrl })).toMatchObject({
    exitCode: 1,
    output: expect.stringMatching(/^"npm start" has served this database.*\n$/),
  });
});

test('says which setting moves a taken port', async () => {
  const { port } = new URL(served.url);

  expect(await startDev({ DATABASE_URL: served.databaseUrl, APP_PORT: port })).toMatchObject({
    exitCode: 1,
    output: `Port ${port} is taken. Stop what is using it, or set APP_PORT to another.\n`,
  });
});
