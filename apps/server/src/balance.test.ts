import { randomUUID } from 'node:crypto';
import { getAccount, updateAccount } from '@fmp/contract/account';
import { createAnalysis } from '@fmp/contract/analyses';
import { PLAN_IDS, PLANS, WELCOME_CREDITS } from '@fmp/contract/plans';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { dealingsWith } from '@fmp/dev/testing/subscribers';
import { TEST_NOW } from '@fmp/dev/testing/test-clock';
import { sendCallback, watchVideo } from '@fmp/dev/testing/videos';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateRatings } from './features/ratings/update-ratings.ts';

const api = await backendForFile();
const { buy, befall } = dealingsWith(api.play, api);
const [matchId] = await storeMatches(api.services, [
  { home: 'A', away: 'B', kickoffAt: '2027-03-01T18:00Z' },
]);
await updateRatings(api.db);
const happyHour = await api.db.orm.public.HappyHour.create({
  startsAt: new Date('2027-01-10T12:00Z'),
  endsAt: new Date('2027-01-11T12:00Z'),
  creditsPerVideo: 3,
});

const DAY_MS = 86_400_000;
const ZONES = ['Etc/GMT+12', 'America/Sao_Paulo', 'UTC', 'Asia/Kolkata', 'Pacific/Kiritimati'];
const sometimes = (...values) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.constantFrom(...values));

/** The clock moves, and then all the rest happens at once. */
const Step = fc.record({
  clock: fc.constantFrom(0, 0, 0, 1, 7, 13, -1, -9, 'midnight'),
  videos: fc.constantFrom(0, 0, 1, 4, 12),
  analyses: fc.constantFrom(0, 1, 2, 5, 14),
  retries: fc.array(fc.nat(), { maxLength: 3 }),
  zone: sometimes(...ZONES),
  plan: sometimes(...PLAN_IDS),
});

const times = (count, act) => Array.from({ length: count }, act);
const refusalsMet = new Set();

/** One user's requests, with what the replies told them that they got. */
async function newcomer() {
  const user = await api.signIn();
  const told = { analyses: new Map(), rewards: [] };
  const sent = [];
  let saleId;

  function refused(error) {
    expect(['no_credits', 'daily_limit', 'video_limit', 'videos_not_offered']).toContain(
      error.code,
    );
    refusalsMet.add(error.code);
  }
  function sendRepeatable(request) {
    sent.push(request);
    return request();
  }
  function analyse() {
    const body = { idempotencyKey: randomUUID(), matchId };
    const note = ({ id }) => told.analyses.set(body.idempotencyKey, id);
    return sendRepeatable(() => user.call(createAnalysis, { body }).then(note, refused));
  }
  async function confirm(callback) {
    const { granted } = await (await sendCallback(api, callback)).json();
    if (granted !== 0) told.rewards.push({ callback, granted });
  }
  function watch() {
    const watched = watchVideo(api, user);
    return sendRepeatable(() => watched.then(confirm, refused));
  }
  async function moveTo(plan) {
    if (saleId) await befall(saleId, 'lapse');
    if (plan !== 'free')
      saleId = await buy(user, { tier: PLANS[plan].tier, withTrial: plan === 'trial' });
  }
  function act({ videos, analyses, retries, zone, plan }) {
    return Promise.all([
      plan && moveTo(plan),
      zone && user.call(updateAccount, { body: { timeZone: zone } }),
      ...times(videos, watch),
      ...times(analyses, analyse),
      ...retries.map((pick) => sent[pick % sent.length]?.()),
    ]);
  }
  return { user, told, act };
}

async function live(steps) {
  api.clock.set(TEST_NOW);
  const { user, told, act } = await newcomer();
  const usedByDay = new Map();
  let credits = WELCOME_CREDITS;

  for (const step of steps) {
    if (step.clock === 'midnight') api.clock.set((await user.call(getAccount)).today.resetsAt);
    else api.clock.advance({ hours: step.clock });
    const before = await user.call(getAccount);
    const { resetsAt } = before.today;
    const used = usedByDay.get(resetsAt) ?? { analysesUsed: 0, videosWatched: 0 };
    const earlier = { analyses: told.analyses.size, rewards: told.rewards.length };

    await act(step);

    const after = await user.call(getAccount);
    const made = told.analyses.size - earlier.analyses;
    const paidVideos = told.rewards.length - earlier.rewards;
    const left = ({ plan }) => Math.max(0, PLANS[plan].dailyAnalyses - used.analysesUsed);
    const fromAllowance = after.today.analysesUsed - used.analysesUsed;
    if (step.plan) {
      // Each request may have met the old plan or the new one.
      expect(fromAllowance).toBeLessThanOrEqual(
        Math.min(made, Math.max(left(before), left(after))),
      );
    } else {
      const videosLeft = PLANS[before.plan].dailyVideos - used.videosWatched;
      expect(fromAllowance).toBe(Math.min(made, left(before)));
      expect(made).toBeGreaterThanOrEqual(Math.min(step.analyses, left(before) + credits));
      expect(paidVideos).toBeGreaterThanOrEqual(Math.min(step.videos, videosLeft));
    }

    const isHappyHour = happyHour.startsAt <= api.clock.now() && api.clock.now() < happyHour.endsAt;
    credits += paidVideos * (isHappyHour ? 3 : 1) - (made - fromAllowance);
    const videosWatched = used.videosWatched + paidVideos;
    expect(after).toMatchObject({ credits, today: { resetsAt, videosWatched } });
    expect(videosWatched).toBeLessThanOrEqual(PLANS.free.dailyVideos);
    if (fromAllowance + paidVideos > 0) usedByDay.set(resetsAt, after.today);
  }

  const dayEnds = [...usedByDay.keys()].map(Date.parse);
  for (const [index, end] of dayEnds.slice(1).entries()) {
    expect(end - dayEnds[index]).toBeGreaterThanOrEqual(DAY_MS);
  }
  expect(new Set(told.rewards.map(({ callback }) => callback)).size).toBe(told.rewards.length);
  const stored = await api.db.orm.public.Analysis.select('id').where({ userId: user.id }).all();
  expect(new Set(stored.map(({ id }) => id))).toEqual(new Set(told.analyses.values()));
}

test('credits equal grants minus spends, no cap is passed and no extra day is won', {
  timeout: 300_000,
}, async () => {
  const lives = fc.array(Step, { minLength: 25, maxLength: 25 });

  await fc.assert(fc.asyncProperty(lives, live), { seed: 7, numRuns: 6, endOnFailure: true });

  expect(refusalsMet.size).toBe(4);
});
