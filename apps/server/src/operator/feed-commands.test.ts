import { execFile } from 'node:child_process';
import { leagueRow } from '@fmp/dev/testing/api-football-rows';
import { refusal } from '@fmp/dev/testing/api-football-server';
import { feedForTest } from '@fmp/dev/testing/feed-for-test';
import { expect, test } from 'vitest';

async function terminal() {
  const t = await feedForTest();
  t.provider.answers.leagues = () => [
    leagueRow({ name: 'Premier League' }),
    leagueRow({ id: 203, name: 'Süper Lig' }),
  ];
  const settings = {
    DATABASE_URL: t.databaseUrl,
    API_FOOTBALL_KEY: t.provider.key,
    API_FOOTBALL_URL: t.provider.url,
  };
  const operator = (line, env) =>
    new Promise((resolve) => {
      const args = ['--import', 'tsx', `${import.meta.dirname}/main.ts`, ...line.split(' ')];
      execFile(process.execPath, args, { env: { ...settings, ...env } }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
    });
  return { ...t, operator };
}

test('finds a league, follows it, syncs it and reports on it', { timeout: 180_000 }, async () => {
  const { operator, provider, show, match } = await terminal();
  provider.answers.standings = () => refusal({ plan: 'Not on this plan' });

  const found = await operator('feed find england super');
  expect(found.stdout).toMatch(/203 +Süper Lig +England +2026 +scores, events/);
  expect(found.stdout).not.toContain('Premier');
  expect((await operator('feed follow 39')).stdout).toContain('Premier League');

  for (const fulltime of [
    [1, 0],
    [1, 1],
  ]) {
    show({ kickoff: '2026-09-01T15:00:00Z', status: 'FT', fulltime });
    expect((await operator('feed sync')).code).toBe(0);
    expect((await match()).score.ft).toEqual(fulltime);
  }

  const { stdout } = await operator('status', { API_FOOTBALL_KEY: '' });
  expect(stdout).toMatch(/fixtures +\d+ \w+ ago/);
  expect(stdout).toMatch(/tables +never +1 failing: .*Not on this plan/);
  expect(stdout).toMatch(/Requests left today: 7\d{3} of 7500/);
  expect(stdout).toContain('No worker has run yet');
});

test('says in one line what is wrong, and changes nothing', { timeout: 180_000 }, async () => {
  const { operator, db } = await terminal();

  for (const [line, env, message] of [
    ['feed follow 39 99999', {}, 'no league "99999"'],
    ['feed follow 39', { API_FOOTBALL_KEY: '' }, 'API_FOOTBALL_KEY is not set'],
    ['feed follow 39', { API_FOOTBALL_KEY: 'wrong' }, 'Wrong key'],
    ['feed unfollow 39', {}, 'is not followed'],
    ['feed sync', {}, 'No league is followed'],
  ]) {
    const { code, stderr } = await operator(line, env);
    expect(code).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
  }
  expect(await db.orm.public.FollowedLeague.all()).toEqual([]);
});
