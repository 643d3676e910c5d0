import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getEntitlements } from '@fmp/contract/entitlements';
import { getRewardOffer } from '@fmp/contract/rewards';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { expect, test } from 'vitest';

const api = await backendForFile();

async function operator(line) {
  const args = ['--import', 'tsx', `${import.meta.dirname}/main.ts`, ...line.split(' ')];
  const env = { DATABASE_URL: api.databaseUrl };
  return (await promisify(execFile)(process.execPath, args, { env })).stdout.trim();
}

test('a Happy Hour that is added reaches users until it is removed', {
  timeout: 180_000,
}, async () => {
  api.clock.set('2090-03-14T16:30Z');
  const user = await api.signIn();

  await operator('happy-hour add 2090-03-14T19:00+03:00 --minutes 90 --credits 3');
  expect(await operator('happy-hour')).toBe(
    '1: 2090-03-14 16:00 to 2090-03-14 17:30 UTC, 3 credits a video',
  );
  expect((await user.call(getRewardOffer)).happyHour).toMatchObject({ creditsPerVideo: 3 });

  await operator('happy-hour remove 1');
  await api.services.changes.caughtUp();
  expect((await user.call(getRewardOffer)).happyHour).toBeNull();
});

test.each([
  ['happy-hour add 2090-03-14T19:00', 'not a time with an offset'],
  ['happy-hour add 2020-03-14T19:00Z', 'already over'],
  ['happy-hour add now --credits 1', 'from 2 to 100'],
  ['happy-hour remove 99', 'no window 99'],
])('"%s" is refused with its reason', async (line, reason) => {
  await expect(operator(line)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(reason),
  });
});

test('switching the trial off stops its offer', async () => {
  const user = await api.signIn();
  expect(await operator('trial')).toBe('The trial offer is on.');

  await operator('trial off');

  expect((await user.call(getEntitlements)).trialOffered).toBe(false);
});
