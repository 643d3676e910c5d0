import { randomUUID } from 'node:crypto';
import { getAccount } from '@fmp/contract/account';
import {
  createAnalysis,
  getAnalysis,
  getAnalysisInputs,
  listAnalyses,
} from '@fmp/contract/analyses';
import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { describe, expect, test } from 'vitest';
import { updateRatings } from '../ratings/update-ratings.ts';

const api = await backendForFile();

const history = Array.from({ length: 10 }, (_, week) => {
  const kickoffAt = new Date(Date.UTC(2026, 9, 3 + week * 7, 15));
  return [
    { home: 'Marés', away: `Rival ${week}`, kickoffAt, ft: [2, week % 3] },
    { home: `Host ${week}`, away: 'İncesu', kickoffAt, ft: [1, week % 4] },
  ];
}).flat();
const sides = { home: 'Marés', away: 'İncesu' };
const [matchId, playedId, cancelledId, newcomersId] = await storeMatches(api.services, [
  { ...sides, kickoffAt: '2027-01-09T18:00Z', odds: { result: [2, 3.5, 4] } },
  { ...sides, kickoffAt: '2026-10-14T18:00Z', ft: [3, 3] },
  { ...sides, kickoffAt: '2027-02-09T18:00Z', status: 'cancelled' },
  { home: 'New', away: 'Newer', kickoffAt: '2027-01-09T18:00Z' },
  ...history,
]);
await updateRatings(api.db);

const analyse = (user, body = { matchId }) =>
  user.call(createAnalysis, { body: { idempotencyKey: randomUUID(), ...body } });
const inputsOf = (user, id) => user.call(getAnalysisInputs, { params: { id } });
const creditsOf = async (user) => (await user.call(getAccount)).credits;
const rows = (count, scored = 1, conceded = 1) =>
  Array.from({ length: count }, () => ({ scored, conceded }));

async function atOnce(count, submit) {
  const tally = {};
  for (const { reason } of await Promise.allSettled(
    Array.from({ length: count }, () => submit()),
  )) {
    const outcome = reason?.code ?? 'made';
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

describe('paying', () => {
  test('100 simultaneous submits against 10 credits make exactly 10 analyses', async () => {
    const user = await api.signIn({ credits: 10 });

    expect(await atOnce(100, () => analyse(user))).toEqual({ made: 10, no_credits: 90 });
    expect((await user.call(listAnalyses)).analyses).toHaveLength(10);
    expect(await api.db.orm.public.User.first({ id: user.id })).toMatchObject({
      credits: 0,
      firstFreeUsed: true,
    });
  });

  test('a retried submit spends once, even when it took the last credit', async () => {
    const user = await api.signIn();
    const submit = () => analyse(user, { matchId, idempotencyKey: 'one-submit' });

    const replies = [...(await Promise.all([submit(), submit(), submit()])), await submit()];

    for (const reply of replies) expect(reply).toEqual(replies[0]);
    expect(await creditsOf(user)).toBe(0);
  });

  test("a key cannot be reused for other inputs, and is no other user's", async () => {
    const [user, other] = await Promise.all([api.signIn({ credits: 2 }), api.signIn()]);
    const idempotencyKey = 'shared-key';
    const { id } = await analyse(user, { matchId, idempotencyKey });

    await expect(analyse(user, { matchId: playedId, idempotencyKey })).rejects.toMatchObject({
      code: 'key_reused',
    });
    await expect(other.call(getAnalysis, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    expect((await analyse(other, { matchId, idempotencyKey })).id).not.toBe(id);
    expect(await creditsOf(user)).toBe(1);
  });

  test.each([
    ['trial', 25],
    ['premium', 50],
    ['vip', 100],
  ])(
    '%s has %i a day, then its credits, and starts afresh at local midnight',
    async (plan, allowance) => {
      const user = await api.signIn({ plan, timeZone: 'Europe/Istanbul' });
      for (let used = 0; used < allowance; used += 25)
        expect(await atOnce(25, () => analyse(user))).toEqual({ made: 25 });
      expect(await creditsOf(user)).toBe(1);

      api.clock.set('2027-01-09T20:59:59Z');
      expect(await atOnce(2, () => analyse(user))).toEqual({ made: 1, daily_limit: 1 });
      api.clock.advance({ seconds: 1 });
      await analyse(user);
      expect((await user.call(getAccount)).today.analysesUsed).toBe(1);
    },
  );

  test.each([
    [{ matchId: cancelledId }, { code: 'match_cancelled' }],
    [{ matchId: 'm_none' }, { code: 'not_found' }],
    [{ matchId, engine: 'compare' }, { code: 'vip_required' }],
    [{ matchId, basis: 'older' }, { code: 'inputs_outdated' }],
    [{}, { field: 'body.matchId' }],
    [{ names: sides, rows: { home: rows(3), away: rows(2) } }, { field: 'body.rows.away' }],
    [
      { names: sides, rows: { home: rows(3, 21), away: rows(3) } },
      { field: 'body.rows.home.0.scored' },
    ],
    [{ matchId: newcomersId, rows: { home: rows(1), away: [] } }, { field: 'body.rows.home' }],
  ])('a refusal costs nothing (%#)', async (body, refusal) => {
    const user = await api.signIn();

    await expect(analyse(user, body)).rejects.toMatchObject(refusal);
    expect(await creditsOf(user)).toBe(1);
  });
});

describe('the Statistical engine', () => {
  test('is prefilled from earlier dates only, newest first', async () => {
    const { rows: prefilled, odds } = await inputsOf(await api.signIn(), playedId);

    expect(prefilled.away).toEqual([
      { opponent: 'Host 1', atHome: false, scored: 1, conceded: 1 },
      { opponent: 'Host 0', atHome: false, scored: 0, conceded: 1 },
    ]);
    expect(odds).toEqual({});
  });

  test("gives its own forecast for untouched rows, and explains an edit's effect", async () => {
    const user = await api.signIn({ credits: 3 });
    const { rows: prefilled, basis } = await inputsOf(user, matchId);
    const plain = await analyse(user);
    const untouched = await analyse(user, { matchId, rows: prefilled, basis });
    prefilled.home[0].scored += 1;
    const edited = await analyse(user, { matchId, rows: prefilled, basis });

    expect(untouched).toMatchObject({ source: 'provider', forecasts: plain.forecasts });
    const [{ result, explanation }] = edited.forecasts;
    expect(edited.source).toBe('manual');
    expect(explanation).toMatchObject({ awayTeam: plain.forecasts[0].result, edits: result });
    expect(result[0] - explanation.awayTeam[0]).toBeGreaterThan(0.005);
  });

  test('says when it has too little history', async () => {
    const user = await api.signIn({ credits: 2 });

    expect((await analyse(user)).forecasts[0].thinHistory).toEqual([]);
    expect((await analyse(user, { matchId: newcomersId })).forecasts[0].thinHistory).toEqual([
      'home',
      'away',
    ]);
  });

  test('takes a match typed in whole, however lopsided', async () => {
    const { forecasts, ...analysis } = await analyse(await api.signIn(), {
      names: { home: ' Bizim Takım ', away: '<b>Them</b>' },
      rows: { home: rows(3, 0, 4), away: rows(3, 20, 0) },
    });

    expect(analysis).toMatchObject({
      matchId: null,
      homeName: 'Bizim Takım',
      awayName: '<b>Them</b>',
    });
    const [home, draw, away] = forecasts[0].result;
    expect(home + draw + away).toBeCloseTo(1, 4);
    expect(away).toBeGreaterThan(0.8);
  });
});

describe('the Odds engine', () => {
  test('shows the stored odds without their margin, beside the other engine for one unit', async () => {
    const user = await api.signIn({ plan: 'vip' });
    const { forecasts, source } = await analyse(user, { matchId, engine: 'compare' });

    expect(source).toBe('provider');
    expect(forecasts).toMatchObject([
      { engine: 'stat' },
      { engine: 'odds', result: [0.48276, 0.27586, 0.24138] },
    ]);
    expect((await user.call(getAccount)).today.analysesUsed).toBe(1);
  });

  test.each([
    [undefined, 'odds_required'],
    [{ home: 2, draw: 3 }, 'odds_incomplete'],
    [{ home: 2, draw: 3.5, away: 4, over: 1.9 }, 'odds_incomplete'],
    [{ home: 9, draw: 9, away: 9 }, 'odds_implausible'],
  ])('refuses %o as %s', async (odds, code) => {
    const user = await api.signIn({ plan: 'vip' });

    await expect(
      analyse(user, { matchId: newcomersId, engine: 'odds', odds }),
    ).rejects.toMatchObject({ code });
  });
});

describe('reopening', () => {
  test('sends only the markets of the plan that the reader has now', async () => {
    const user = await api.signIn();
    const { id } = await analyse(user);
    async function reopen() {
      const { forecasts, lockedMarkets } = await user.call(getAnalysis, { params: { id } });
      const sent = new Set(forecasts[0].markets.map(({ market }) => market));
      expect(lockedMarkets.filter((market) => sent.has(market))).toEqual([]);
      return [sent.size, lockedMarkets.length];
    }

    expect(await reopen()).toEqual([10, 6]);
    await grantPlan(api.services, user.id, 'premium');
    expect(await reopen()).toEqual([13, 3]);
    await grantPlan(api.services, user.id, 'vip');
    expect(await reopen()).toEqual([16, 0]);
  });

  test("withholds the Odds engine's numbers once VIP has ended", async () => {
    const user = await api.signIn({ plan: 'vip' });
    const { id } = await analyse(user, { matchId, engine: 'odds' });
    api.clock.advance({ days: 40 });

    expect((await user.call(getAnalysis, { params: { id } })).forecasts).toEqual([]);
    expect((await user.call(listAnalyses)).analyses[0]).not.toHaveProperty('result');
  });

  test('lists every analysis once, newest first, across pages', async () => {
    const user = await api.signIn({ plan: 'premium' });
    await atOnce(34, () => analyse(user));
    api.clock.advance({ minutes: 1 });
    const newest = await analyse(user);

    const first = await user.call(listAnalyses);
    const second = await user.call(listAnalyses, { query: { after: first.next } });

    expect(first.analyses[0]).toMatchObject({ id: newest.id, result: newest.forecasts[0].result });
    expect(new Set([...first.analyses, ...second.analyses].map(({ id }) => id)).size).toBe(35);
    expect(second).toMatchObject({ next: null, analyses: { length: 5 } });
  });
});

test('a match without stored ratings is refused with match_not_rated', async () => {
  const user = await api.signIn();
  const [unratedMatchId] = await storeMatches(api.services, [
    { ...sides, kickoffAt: '2027-03-09T18:00Z' },
  ]);

  await expect(analyse(user, { matchId: unratedMatchId })).rejects.toMatchObject({
    code: 'match_not_rated',
  });
});
