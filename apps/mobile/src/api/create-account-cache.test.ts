import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createAccountCache } from './create-account-cache';
import { deviceStorage } from './device-storage';

const busyDay = { text: 'x'.repeat(300_000) };

async function saveBusyDays(signedInUserId) {
  const { client, persistOptions } = createAccountCache('u_1', { userId: () => signedInUserId });
  for (const day of [1, 2, 3, 4])
    client.setQueryData(['/matches', day], busyDay, { updatedAt: day });
  await persistQueryClientSave({ queryClient: client, ...persistOptions });
  const cachedDays = client.getQueriesData({}).map(([[, day]]) => day);
  client.clear();
  return cachedDays;
}

afterEach(() => deviceStorage.clear());

test('queries over the storage budget are also removed from memory', async () => {
  expect(await saveBusyDays('u_1')).toEqual([3, 4]);
});

test('nothing is written after sign-out', async () => {
  await saveBusyDays(null);

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
