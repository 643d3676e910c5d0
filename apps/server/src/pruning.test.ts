import { getAccount, updateAccount } from '@fmp/contract/account';
import { createAnalysis } from '@fmp/contract/analyses';
import { takeRewardTicket } from '@fmp/contract/rewards';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { adapterForTest } from '@fmp/dev/testing/feed-for-test';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from 'vitest';
import { allJobs } from './jobs.ts';

const api = await backendForFile();
const tables = api.db.orm.public;

async function runJobs(feed) {
  for (const job of allJobs(api.services, feed)) await job.run();
}

const countRows = (names) =>
  Promise.all(names.map(async (name) => (await tables[name].all()).length));

test('usage, tickets, sessions and live readings are pruned, but not pressure, predictions or analyses', async () => {
  const { feed } = await adapterForTest(api.clock);
  const [matchId] = await storeMatches(api.services, [
    { home: 'A', away: 'B', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  await runJobs(feed);
  await (await api.signIn()).call(takeRewardTicket);
  await (await api.signIn({ plan: 'vip' })).call(createAnalysis, {
    body: { matchId, idempotencyKey: 'never-pruned' },
  });
  await tables.LiveReading.create({ matchId, minute: 1, statistics: {}, takenAt: api.clock.now() });
  await tables.MatchFacts.create({ matchId, pressure: [0.5] });
  const prunedTables = ['DailyUsage', 'RewardTicket', 'Session', 'LiveReading'];
  const permanentTables = ['MatchFacts', 'PublishedPrediction', 'Analysis'];
  await runJobs(feed);
  const initialCounts = await countRows(permanentTables);
  expect([...initialCounts, ...(await countRows(prunedTables))]).not.toContain(0);

  api.clock.advance({ years: 10 });
  await runJobs(feed);

  expect(await countRows(prunedTables)).toEqual([0, 0, 0, 0]);
  expect(await countRows(permanentTables)).toEqual(initialCounts);
  expect((await tables.MatchFacts.first({ matchId })).pressure).toEqual([0.5]);
});

test('a session that is used every 89 days is not pruned', async () => {
  const user = await api.signIn();
  for (let visit = 0; visit < 3; visit++) {
    api.clock.advance({ days: 89 });
    await runJobs();
    expect((await user.call(getAccount)).id).toBe(user.id);
  }
});

test.each([
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
])('pruning never moves the reset of a user who moved from %s to %s', async (from, timeZone) => {
  const user = await api.signIn({ timeZone: from });
  await user.call(updateAccount, { body: { timeZone } });

  for (let day = 0; day < 9; day++) {
    api.clock.advance({ days: 1 });
    const { today } = await user.call(getAccount);
    await runJobs();
    expect((await user.call(getAccount)).today).toEqual(today);
  }
  expect(await tables.DailyUsage.where({ userId: user.id }).all()).toEqual([]);
});
