import { getAccount } from '@fmp/contract/account';
import { getRewardOffer, getRewardTicket, takeRewardTicket } from '@fmp/contract/rewards';
import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { sendCallback, watchVideo } from '@fmp/dev/testing/videos';
import { beforeAll, describe, expect, test } from 'vitest';
import { addHappyHour } from './happy-hours.ts';
import { rewardJobs } from './jobs.ts';

const api = await backendForFile();

const viewer = (options) => api.signIn({ credits: 0, ...options });
const confirm = (query) => sendCallback(api, query);
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

async function standing(user) {
  const { credits, today } = await user.call(getAccount);
  return { credits, videos: today.videosWatched };
}

describe('a video', () => {
  test('pays nothing and uses no slot until it is confirmed', async () => {
    const user = await viewer();
    const { id } = await user.call(takeRewardTicket);
    const poll = () => user.call(getRewardTicket, { params: { id } });
    expect(await poll()).toEqual({ id, credits: null });
    expect(await standing(user)).toEqual({ credits: 0, videos: 0 });

    await confirm(api.ads.callback({ userId: user.id, ticketId: id }));

    expect(await poll()).toEqual({ id, credits: 1 });
    expect(await standing(user)).toEqual({ credits: 1, videos: 1 });
  });

  test('confirmed five times at once pays once, with five success replies', async () => {
    const user = await viewer();
    const callback = await watchVideo(api, user);

    const replies = await times(5, () => confirm(callback));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(await standing(user)).toEqual({ credits: 1, videos: 1 });
  });

  test('pays once for each transaction, and once for each ticket', async () => {
    const user = await viewer();
    const ids = { userId: user.id, ticketId: (await user.call(takeRewardTicket)).id };

    await confirm(api.ads.callback(ids, { transaction_id: 'first' }));
    await confirm(api.ads.callback(ids, { transaction_id: 'second' }));
    await confirm(await watchVideo(api, user, { transaction_id: 'first' }));

    expect(await standing(user)).toEqual({ credits: 1, videos: 1 });
  });

  test("on another publisher's ad unit, or with another user's ticket, pays nobody", async () => {
    const [user, other] = await times(2, () => viewer());

    for (const fields of [{ ad_unit: '999' }, { user_id: other.id }]) {
      expect((await confirm(await watchVideo(api, user, fields))).status).toBe(200);
    }

    expect(await standing(user)).toEqual({ credits: 0, videos: 0 });
    expect(await standing(other)).toEqual({ credits: 0, videos: 0 });
  });

  test('pays when confirmed days late and after an upgrade, until its ticket is a week old', async () => {
    const user = await viewer();
    const [late, tooLate] = await times(2, () => watchVideo(api, user));
    const [prune] = rewardJobs(api.services);
    await grantPlan(api.services, user.id, 'vip');

    api.clock.advance({ days: 7 });
    await prune.run();
    await confirm(late);
    api.clock.advance({ seconds: 1 });
    await prune.run();
    await confirm(tooLate);

    expect((await standing(user)).credits).toBe(1);
  });
});

test('ten videos a day pay, however many are confirmed at once, until local midnight', async () => {
  const user = await viewer({ timeZone: 'Europe/Istanbul' });
  const callbacks = await times(13, () => watchVideo(api, user));

  const replies = await Promise.all(callbacks.map(confirm));

  expect(replies.every(({ ok }) => ok)).toBe(true);
  expect(await standing(user)).toEqual({ credits: 10, videos: 10 });
  api.clock.set('2027-01-09T20:59:59Z');
  await expect(user.call(takeRewardTicket)).rejects.toMatchObject({ code: 'video_limit' });
  api.clock.set('2027-01-09T21:00:00Z');
  await confirm(await watchVideo(api, user));
  expect(await standing(user)).toEqual({ credits: 11, videos: 1 });
});

describe('Happy Hour', () => {
  const at = (time) => new Date(`2027-01-09T${time}Z`);
  beforeAll(async () => {
    await addHappyHour(api.db, { startsAt: at('16:00'), endsAt: at('17:00'), creditsPerVideo: 3 });
    await addHappyHour(api.db, { startsAt: at('16:20'), endsAt: at('16:40'), creditsPerVideo: 5 });
  });

  test.each([
    ['15:59:59.999', 1],
    ['16:00', 3],
    ['16:30', 5],
    ['16:59:59.999', 3],
    ['17:00', 1],
  ])('a video first confirmed at %s pays %i, and counts as one', async (time, credits) => {
    const user = await viewer();
    const callback = await watchVideo(api, user);

    api.clock.set(at(time));
    await confirm(callback);

    expect(await standing(user)).toEqual({ credits, videos: 1 });
    expect((await user.call(getRewardOffer)).happyHour?.creditsPerVideo ?? 1).toBe(credits);
  });

  test.each(['trial', 'premium', 'vip'])(
    'is not for a %s user, who gets no videos',
    async (plan) => {
      api.clock.set(at('16:30'));
      const user = await viewer({ plan });

      expect(await user.call(getRewardOffer)).toEqual({ hasVideos: false, happyHour: null });
      await expect(user.call(takeRewardTicket)).rejects.toMatchObject({
        code: 'videos_not_offered',
      });
    },
  );
});
