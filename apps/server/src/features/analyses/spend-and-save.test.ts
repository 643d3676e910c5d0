import { randomUUID } from 'node:crypto';
import { getAccount } from '@fmp/contract/account';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { lockRow } from '@fmp/dev/testing/cluster/row-lock';
import { waitUntil } from '@fmp/dev/testing/wait-until';
import { describe, expect, test } from 'vitest';
import { draftTyped } from './draft.ts';
import { spendAndSave } from './spend-and-save.ts';
import { toAnalysisRow } from './stored-analyses.ts';

const api = await backendForFile();

const INITIAL_STATE = { credits: 5, analysesUsed: 0, analysisCount: 0 };
const pastMatches = Array.from({ length: 3 }, () => ({ scored: 1, conceded: 1 }));
const request = {
  engine: 'stat',
  names: { home: 'Home', away: 'Away' },
  rows: { home: pastMatches, away: pastMatches },
};

async function readState(user) {
  const { credits, today } = await user.call(getAccount);
  const analyses = await api.db.orm.public.Analysis.select('id').where({ userId: user.id }).all();
  return { credits, analysesUsed: today.analysesUsed, analysisCount: analyses.length };
}

function submitAnalysis(
  user,
  { plan, id = randomUUID(), expiresAt = new Date(Date.now() + 60_000) },
) {
  const key = { id, userId: user.id, createdAt: api.clock.now() };
  const row = toAnalysisRow(key, request, draftTyped(request));
  return spendAndSave(api.db, { userId: user.id, timeZone: 'UTC', plan }, row, { expiresAt });
}

describe.each(['free', 'premium'])('on the %s plan', (plan) => {
  const signIn = () => api.signIn({ plan, credits: INITIAL_STATE.credits, timeZone: 'UTC' });

  test('a deadline that passes during the lock wait prevents the write', async () => {
    const user = await signIn();
    const lock = await lockRow(api.databaseUrl, 'User', user.id);
    const expiresAt = new Date(Date.now() + 1000);

    const outcome = submitAnalysis(user, { plan, expiresAt }).catch((error) => error);
    await waitUntil(() => new Date() > expiresAt);
    await lock.release();

    expect(await outcome).toMatchObject({ message: 'unavailable' });
    expect(await readState(user)).toEqual(INITIAL_STATE);
  });

  test('a duplicate id is not charged', async () => {
    const user = await signIn();
    const id = randomUUID();
    await submitAnalysis(user, { plan, id });
    const expectedState = await readState(user);

    await expect(submitAnalysis(user, { plan, id })).rejects.toThrow('key_reused');

    expect(await readState(user)).toEqual(expectedState);
  });
});

test("a new usage day takes the stored time zone, not the caller's cached one", async () => {
  const user = await api.signIn({ plan: 'premium', timeZone: 'Asia/Tokyo' });

  await submitAnalysis(user, { plan: 'premium' });

  expect(await api.db.orm.public.DailyUsage.where({ userId: user.id }).all()).toMatchObject([
    { timeZone: 'Asia/Tokyo', analysesUsed: 1 },
  ]);
});

test('concurrent spends do not deadlock while a foreign key check locks the user', async () => {
  const submitCount = 40;
  const user = await api.signIn({ credits: submitCount, timeZone: 'UTC' });

  await api.db.transaction(async (tx) => {
    const ticket = { id: randomUUID(), userId: user.id, issuedAt: api.clock.now() };
    await tx.orm.public.RewardTicket.create(ticket);
    await Promise.all(
      Array.from({ length: submitCount }, () => submitAnalysis(user, { plan: 'free' })),
    );
  });

  expect(await readState(user)).toMatchObject({ credits: 0, analysisCount: submitCount });
});
