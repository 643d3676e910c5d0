import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAccount } from '@fmp/contract/account';
import { createAnalysis, listAnalyses } from '@fmp/contract/analyses';
import { signInWithGoogle, signOut } from '@fmp/contract/auth';
import { requestDeletion } from '@fmp/contract/deletion';
import { verifyPurchase } from '@fmp/contract/entitlements';
import { getHealth, getReadiness } from '@fmp/contract/health';
import { getMatch } from '@fmp/contract/match-detail';
import { listMatches } from '@fmp/contract/matches';
import { WELCOME_CREDITS } from '@fmp/contract/plans';
import { getRewardOffer, verifyReward } from '@fmp/contract/rewards';
import { listTracked, trackMatch } from '@fmp/contract/tracking';
import { MAX_PROPAGATION_MS, startCluster } from '@fmp/dev/testing/cluster/cluster';
import { signUp } from '@fmp/dev/testing/cluster/cluster-user';
import { lockRow } from '@fmp/dev/testing/cluster/row-lock';
import { startTraffic } from '@fmp/dev/testing/cluster/traffic';
import { POLL_OPTIONS, waitUntil } from '@fmp/dev/testing/wait-until';
import { afterAll, describe, expect, inject, onTestFinished, test } from 'vitest';

// The tests share one cluster under continuous traffic. The last suite audits that traffic.
const cluster = await startCluster(inject('templateUrl'));
afterAll(() => cluster.stop());
const { apis, workers, proxy, external, liveMatch, databaseUrl } = cluster;
const { db } = cluster.services;
const traffic = startTraffic(cluster);
const viewer = await signUp(cluster);
await viewer.call(trackMatch, { params: { id: liveMatch.id } });

/** The distinct home scores that both API processes serve on all three cached endpoints. */
async function fetchServedScores() {
  const lists = [
    ...(await viewer.callEachApi(listMatches, { query: { date: liveMatch.date } })),
    ...(await viewer.callEachApi(listTracked)),
  ];
  const details = await viewer.callEachApi(getMatch, { params: { id: liveMatch.id } });
  const matches = [...lists.map((list) => list.matches[0]), ...details.map(({ match }) => match)];
  return [...new Set(matches.map(({ score }) => score.now[0]))];
}

describe('every API process applies within 2 s', () => {
  test('a goal', async () => {
    await fetchServedScores();

    const expectedScore = liveMatch.scoreGoal();
    await liveMatch.waitUntilStored();
    await sleep(MAX_PROPAGATION_MS);

    expect(await fetchServedScores()).toEqual([expectedScore]);
  });

  test.concurrent('a plan change', async () => {
    const user = await signUp(cluster);
    await user.callEachApi(getRewardOffer);

    const saleId = await external.googlePlay.sell({ tier: 'vip', userId: user.id });
    await user.call(verifyPurchase, { body: await external.googlePlay.receipt(saleId) });
    await sleep(MAX_PROPAGATION_MS);

    const offers = await user.callEachApi(getRewardOffer);
    expect(offers.map(({ hasVideos }) => hasVideos)).toEqual([false, false]);
  });

  test.concurrent.each([
    ['a sign-out', (user) => user.call(signOut, { body: user.tokens })],
    ['a deletion', (user) => user.call(requestDeletion, { body: { confirmed: true } })],
  ])('%s', async (_, endSession) => {
    const user = await signUp(cluster);
    await user.callEachApi(listTracked);

    await endSession(user);
    await sleep(MAX_PROPAGATION_MS);

    expect(await user.fetchStatuses(listTracked)).toEqual([401, 401]);
  });
});

describe.each(['cut', 'stall', 'blackhole'])('a database network fault: %s', (fault) => {
  afterAll(() => proxy.restore());

  test('gives 503 from cached and uncached endpoints and readiness, but not liveness', async () => {
    proxy[fault]();
    await sleep(MAX_PROPAGATION_MS);

    const statuses = await Promise.all(
      [listTracked, listAnalyses, getReadiness, getHealth].map((endpoint) =>
        viewer.fetchStatuses(endpoint),
      ),
    );

    expect(statuses.flat()).toEqual([503, 503, 503, 503, 503, 503, 200, 200]);
  });

  test('ends without a restart of any process', async () => {
    const expectedScore = liveMatch.scoreGoal();

    proxy.restore();
    await liveMatch.waitUntilStored();

    await expect.poll(fetchServedScores, POLL_OPTIONS).toEqual([expectedScore]);
    expect([...apis, ...workers].filter((server) => !server.isRunning())).toEqual([]);
  });
});

describe('an analysis that is blocked in mid-transaction', () => {
  async function startBlockedAnalysis() {
    const user = await signUp(cluster);
    const lock = await lockRow(databaseUrl, 'User', user.id);
    const request = { body: { matchId: liveMatch.id, idempotencyKey: randomUUID() } };
    const outcome = user
      .connectTo(apis[0])
      .send(createAnalysis, request)
      .catch((error) => error);
    await lock.waitForBlockedProcess();
    return { user, lock, request, outcome };
  }

  async function expectRetryToChargeOnce(user, request) {
    const { id } = await user.call(createAnalysis, request);
    expect((await user.call(listAnalyses)).analyses).toMatchObject([{ id }]);
    expect((await user.call(getAccount)).credits).toBe(WELCOME_CREDITS - 1);
  }

  test('times out with 503, and its retry is charged once', async () => {
    const { user, lock, request, outcome } = await startBlockedAnalysis();

    expect((await outcome).status).toBe(503);
    await lock.release();

    await expectRetryToChargeOnce(user, request);
  });

  test('is charged once when retried after SIGKILL of its process', async () => {
    const { user, lock, request } = await startBlockedAnalysis();
    onTestFinished(() => apis[0].start());

    await apis[0].stop('SIGKILL');
    await lock.release();

    await expectRetryToChargeOnce(user, request);
  });

  test('completes before its process exits on SIGTERM', async () => {
    const { lock, outcome } = await startBlockedAnalysis();
    onTestFinished(() => apis[0].start());

    const exitCode = apis[0].stop('SIGTERM');
    await waitUntil(() => apis[0].isPortClosed());
    await lock.release();

    expect((await outcome).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('a job that is blocked in mid-transaction', () => {
  async function startBlockedJob() {
    const lock = await lockRow(databaseUrl, 'Match', liveMatch.id);
    const expectedScore = liveMatch.scoreGoal();
    await liveMatch.requestPoll();
    const name = await lock.waitForBlockedProcess();
    return { lock, expectedScore, worker: workers.find((worker) => worker.name === name) };
  }

  test('is completed by the other worker after SIGKILL of its own', async () => {
    const { lock, expectedScore, worker } = await startBlockedJob();
    onTestFinished(() => worker.start());

    await worker.stop('SIGKILL');
    await lock.release();
    await liveMatch.waitUntilStored();

    await expect.poll(fetchServedScores, POLL_OPTIONS).toEqual([expectedScore]);
  });

  test('is retried after the database is cut, and its worker survives', async () => {
    const { lock, worker } = await startBlockedJob();

    proxy.cut();
    await lock.release();
    await sleep(1000);
    proxy.restore();
    await liveMatch.waitUntilStored();

    expect(worker.isRunning()).toBe(true);
  });
});

const FAULTS = [
  ['hangs', () => {}],
  ['returns HTML', (_request, response) => response.send('<html>Maintenance</html>')],
  ['returns null', (_request, response) => response.json(null)],
  ['returns an empty object', (_request, response) => response.json({})],
];

async function sendRotatedSignIn() {
  const idToken = await external.rotated.google.sign({ sub: randomUUID() });
  const body = { idToken, adult: true, locale: 'en', timeZone: 'UTC' };
  return viewer.connectTo(apis[1]).send(signInWithGoogle, { body });
}

function sendRotatedCallback() {
  const query = external.rotated.adMob.callback({ userId: viewer.id, ticketId: randomUUID() });
  return fetch(`${apis[1].getUrl()}${verifyReward.path}?${query}`);
}

async function sendReceipt(store) {
  const user = await signUp(cluster);
  const body = await store.receipt(await store.sell({ tier: 'vip', userId: user.id }));
  return user.connectTo(apis[1]).send(verifyPurchase, { body });
}

describe.concurrent.each([
  ['googleKeys', sendRotatedSignIn],
  ['adMobKeys', sendRotatedCallback],
  ['googlePlay', () => sendReceipt(external.googlePlay)],
  ['appStore', () => sendReceipt(external.appStore)],
])('a request that needs %s', (service, sendRequest) => {
  const fetchStatus = async () => (await sendRequest()).status;

  test.sequential.for(FAULTS)('gets 503 while it %s', async ([, fault], { expect }) => {
    external.injectFault(service, fault);

    // Polled, because an unknown key triggers no fetch within 30 s of a successful one.
    await expect.poll(fetchStatus, POLL_OPTIONS).toBe(503);
  });

  test.sequential('succeeds once it recovers', async ({ expect }) => {
    external.restore(service);

    await expect.poll(fetchStatus, POLL_OPTIONS).toBe(200);
  });
});

describe.concurrent('the live score', () => {
  const liveSync = db.orm.public.FeedSync.where({ kind: 'live' });

  test.sequential.each(FAULTS)('is still served while the feed %s', async (_, fault) => {
    const expectedScores = await fetchServedScores();
    external.injectFault('feed', fault);
    await liveSync.updateAndCount({ error: null });

    await waitUntil(async () => {
      if ((await liveSync.first()).error) return true;
      await liveMatch.requestPoll();
    });

    expect(await fetchServedScores()).toEqual(expectedScores);
  });

  test.sequential('is updated once the feed recovers', async ({ expect }) => {
    const expectedScore = liveMatch.scoreGoal();

    external.restore('feed');
    await liveMatch.waitUntilStored();

    await expect.poll(fetchServedScores, POLL_OPTIONS).toEqual([expectedScore]);
  });
});

describe('after all faults', () => {
  const { Analysis, DailyUsage, RewardGrant, User } = db.orm.public;
  const readIds = async (table, userId) =>
    (await table.select('id').where({ userId }).all()).map(({ id }) => id).sort();

  test('the traffic has had no failure but 503 and lost connections', async () => {
    const { users, errors } = await traffic.stop();

    expect(errors).toEqual([]);
    expect(users).not.toEqual([]);
  });

  test('every acknowledged analysis and reward exists once, and no other', async () => {
    for (const { userId, analysisIds, rewardIds } of (await traffic.stop()).users) {
      expect(await readIds(Analysis, userId)).toEqual(analysisIds.toSorted());
      expect(await readIds(RewardGrant, userId)).toEqual(rewardIds.toSorted());
    }
  });

  test('every balance adds up', async () => {
    for (const { userId, analysisIds, rewardIds } of (await traffic.stop()).users) {
      const days = await DailyUsage.where({ userId }).all();
      const allowanceUsed = days.reduce((sum, day) => sum + day.analysesUsed, 0);
      const creditsSpent = analysisIds.length - allowanceUsed;

      const { credits } = await User.first({ id: userId });
      expect(credits).toBe(WELCOME_CREDITS + rewardIds.length - creditsSpent);
    }
  });
});
