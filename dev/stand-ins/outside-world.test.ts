import { expect, test } from 'vitest';
import { backendForFile } from '../testing/backend-for-file.ts';
import { checkRenewals, dealingsWith, planOf } from '../testing/subscribers.ts';
import { createOutsideWorld } from './outside-world.ts';

const api = await backendForFile();

test('a purchase outlasts a restart, and renews by itself', async () => {
  const user = await api.signIn();
  await dealingsWith(api.play, api).buy(user, { tier: 'premium', withTrial: true });

  const restarted = await createOutsideWorld(api.services);
  api.clock.advance({ days: 40 });
  await checkRenewals(restarted);

  expect(await planOf(user)).toBe('premium');
});
