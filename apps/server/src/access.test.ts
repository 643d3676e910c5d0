import { randomUUID } from 'node:crypto';
import { createAnalysis } from '@fmp/contract/analyses';
import { signOut } from '@fmp/contract/auth';
import { MARKETS } from '@fmp/contract/markets';
import { unlocks } from '@fmp/contract/plans';
import { takeRewardTicket } from '@fmp/contract/rewards';
import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { rowsMentioning } from '@fmp/dev/testing/rows-mentioning';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { dealingsWith } from '@fmp/dev/testing/subscribers';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { allJobs } from './jobs.ts';
import { allRoutes } from './routes.ts';

const api = await backendForFile();
const { buy, befall } = dealingsWith(api.play, api);
const ODDS = [2.17, 3.41, 3.79];
const [upcoming, live] = await storeMatches(api.services, [
  { home: 'A', away: 'B', kickoffAt: '2027-01-09T18:00Z', odds: { result: ODDS } },
  {
    home: 'C',
    away: 'D',
    kickoffAt: '2027-01-09T15:00Z',
    status: 'live',
    minute: 10,
    nowHome: 0,
    nowAway: 0,
  },
]);
for (const job of allJobs(api.services)) await job.run();

const nameOf = ({ method, path }) => `${method} ${path}`;
const served = allRoutes(api.services).map(({ endpoint }) => endpoint);
const namesWith = (access) =>
  served
    .filter((one) => one.access === access)
    .map(nameOf)
    .sort();

/** A request to each private endpoint, about somebody's belongings. Deletion ends the session. */
function requestsAbout({ analysis, ticket, receipt }) {
  const date = '2027-01-09';
  const match = { params: { id: upcoming } };
  const league = { params: { id: idOf('l', 'Test League') } };
  const vipLine = { market: 'homeGoals', line: '1.5' };
  return {
    'get /me': {},
    'patch /me': { body: { locale: 'en' } },
    'get /me/leagues': {},
    'put /me/leagues/:id': { ...league, body: { starred: false } },
    'get /leagues': {},
    'get /leagues/:id': league,
    'get /matches': { query: { date } },
    'get /matches/:id': { params: { id: live } },
    'get /matches/:id/inputs': match,
    'post /matches/:id/info': match,
    'post /matches/:id/insights': match,
    'get /tracked': {},
    'put /tracked/:id': match,
    'delete /tracked/:id': match,
    'get /analyses': {},
    'get /analyses/:id': { params: { id: analysis?.id } },
    'post /analyses': {
      body: { idempotencyKey: 'shared-key', matchId: upcoming, engine: 'compare' },
    },
    'get /scorecard': { query: { ...vipLine, date } },
    'get /history': { query: { ...vipLine, from: date, to: date } },
    'get /filter': { query: { ...vipLine, outcome: 'over' } },
    'get /rewards/offer': {},
    'post /rewards/tickets': {},
    'get /rewards/tickets/:id': { params: { id: ticket?.id } },
    'get /entitlements': {},
    'post /entitlements/verify': { body: receipt },
    'post /me/deletion': { body: { confirmed: true } },
  };
}

const send = (client, name, parts) =>
  client.send(
    served.find((one) => nameOf(one) === name),
    parts,
  );

async function walk(client, belongings, headers) {
  const replies = {};
  for (const [name, parts] of Object.entries(requestsAbout(belongings))) {
    const reply = await send(client, name, { ...parts, headers });
    replies[name] = { status: reply.status, body: await reply.text() };
  }
  return replies;
}

async function vipWithBelongings() {
  const user = await api.signIn();
  const ticket = await user.call(takeRewardTicket);
  const receipt = await api.play.receipt(await buy(user, { tier: 'vip' }));
  const requests = requestsAbout({});
  const analysis = await user.call(createAnalysis, requests['post /analyses']);
  await send(user, 'put /tracked/:id', requests['put /tracked/:id']);
  await send(user, 'put /me/leagues/:id', {
    ...requests['get /leagues/:id'],
    body: { starred: true },
  });
  return { user, analysis, ticket, receipt };
}

const failing = (replies, isRight) =>
  Object.entries(replies).filter(([, reply]) => !isRight(reply));
const decimalsIn = (text) => text.match(/\d+\.\d+/g) ?? [];

test('the walk has a request for every private endpoint of the contract', () => {
  const modules = import.meta.glob(['../../../packages/contract/src/*.ts', '!**/*.test.ts'], {
    eager: true,
  });
  const declared = Object.values(modules)
    .flatMap(Object.values)
    .filter((value) => value.access);

  expect(new Set(served)).toEqual(new Set(declared));
  expect(Object.keys(requestsAbout({})).sort()).toEqual(namesWith('user'));
});

test('an endpoint is public only if it checks a proof of its own, or tells nothing', () => {
  const isMeantToBe =
    /^post \/(auth\/|entitlements\/notifications\/|delete-account$)|^get \/(rewards\/verify|healthz|readyz)$/;

  expect(namesWith('public').filter((name) => !isMeantToBe.test(name))).toEqual([]);
});

test("every request of the walk succeeds for its owner, but for a VIP's video", async () => {
  const owner = await vipWithBelongings();

  const refused = failing(await walk(owner.user, owner), ({ status }) => status < 300);

  expect(refused).toMatchObject([['post /rewards/tickets', { status: 403 }]]);
});

test.each([
  ['no token', () => ''],
  ['a refresh token', (tokens) => tokens.refreshToken],
  ['an unsigned token', (tokens) => new UnsecuredJWT(decodeJwt(tokens.accessToken)).encode()],
  [
    "another server's token",
    (tokens) =>
      new SignJWT(decodeJwt(tokens.accessToken))
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.from(randomUUID())),
  ],
  [
    'an expired token',
    ({ accessToken }) => {
      api.clock.advance({ minutes: 15 });
      return accessToken;
    },
  ],
  [
    'a signed-out token',
    async ({ accessToken, refreshToken }) => {
      await api.anonymous.call(signOut, { body: { refreshToken } });
      return accessToken;
    },
  ],
])('no private endpoint answers to %s', async (_, tokenFrom) => {
  const owner = await vipWithBelongings();
  const token = await tokenFrom(owner.user.tokens);

  const replies = await walk(api.anonymous, owner, token && { authorization: `Bearer ${token}` });

  expect(failing(replies, ({ status }) => status === 401)).toEqual([]);
});

test("nothing that one user does shows in another's replies, or can be changed by them", async () => {
  const owner = await vipWithBelongings();
  await owner.user.call(createAnalysis, { body: { idempotencyKey: randomUUID(), matchId: live } });
  // Whatever the server keeps in memory for the owner must not reach the stranger either.
  for (const [name, parts] of Object.entries(requestsAbout(owner))) {
    if (name.startsWith('get')) await send(owner.user, name, parts);
  }
  const before = await rowsMentioning(api.databaseUrl, owner.user.id);

  const replies = await walk(await api.signIn({ plan: 'vip' }), owner);

  const json = (name) => JSON.parse(replies[name].body);
  const ids = new RegExp([owner.user.id, owner.analysis.id, owner.ticket.id].join('|'));
  expect(failing(replies, ({ body }) => !ids.test(body))).toEqual([]);
  expect(replies).toMatchObject({
    'get /analyses/:id': { status: 404 },
    'get /rewards/tickets/:id': { status: 404 },
    'post /entitlements/verify': { status: 409 },
  });
  expect(json('get /analyses').analyses).toEqual([]);
  expect(json('get /tracked').matches).toEqual([]);
  expect(replies['get /me/leagues'].body).not.toContain(idOf('l', 'Test League'));
  expect(json('get /matches/:id')).toMatchObject({ analysisId: null, chances: null });
  expect(await rowsMentioning(api.databaseUrl, owner.user.id)).toEqual(before);
});

test.each(['free', 'trial', 'premium'])(
  'a VIP who has dropped to %s is sent no number above that tier',
  async (plan) => {
    const owner = await vipWithBelongings();
    const [stat, odds] = owner.analysis.forecasts;
    const open = {
      ...stat,
      markets: stat.markets.filter(({ market }) => unlocks(plan, MARKETS[market].tier)),
    };
    const allowed = new Set(decimalsIn(JSON.stringify(open)));
    const locked = new Set(
      decimalsIn(JSON.stringify([stat, odds, ODDS])).filter((figure) => !allowed.has(figure)),
    );
    await send(owner.user, 'get /filter', requestsAbout(owner)['get /filter']);
    await befall(owner.receipt.token, 'lapse');
    if (plan !== 'free') await grantPlan(api.services, owner.user.id, plan);

    const replies = await walk(owner.user, owner);

    expect(locked.size).toBeGreaterThan(100);
    expect(
      failing(replies, ({ body }) => !decimalsIn(body).some((figure) => locked.has(figure))),
    ).toEqual([]);
    expect(replies).toMatchObject({
      'get /analyses/:id': { status: 200 },
      'get /filter': { status: 403 },
    });
  },
);

test('a Free user who has analysed nothing is sent no chance at all', async () => {
  const replies = await walk(await api.signIn(), await vipWithBelongings());

  expect(failing(replies, ({ body }) => !/[:,[]0\.\d/.test(body))).toEqual([]);
});
