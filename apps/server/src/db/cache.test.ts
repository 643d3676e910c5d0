import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { expect, test, vi } from 'vitest';
import { createBatchCache } from './cache.ts';
import { announce } from './changes.ts';

const { db, changes } = (await backendForFile()).services;

async function createCacheUnderTest() {
  await changes.caughtUp();
  const loadBatch = vi.fn(async (keys) => new Map(keys.map((key) => [key, key.toUpperCase()])));
  const getValue = createBatchCache(changes, { max: 10, keyedBy: 'match' }, loadBatch);
  return { loadBatch, getValue };
}

async function invalidateKey(key) {
  await announce(db, 'match', [key]);
  await changes.caughtUp();
}

test('concurrent misses share one batch', async () => {
  const { loadBatch, getValue } = await createCacheUnderTest();

  expect(await Promise.all(['a', 'b', 'a'].map(getValue))).toEqual(['A', 'B', 'A']);
  expect(loadBatch).toHaveBeenCalledExactlyOnceWith(['a', 'b']);
});

test('a key that the batch omits resolves to undefined', async () => {
  const { loadBatch, getValue } = await createCacheUnderTest();
  loadBatch.mockResolvedValueOnce(new Map([['b', 'B']]));

  expect(await Promise.all(['a', 'b'].map(getValue))).toEqual([undefined, 'B']);
});

test('an invalidation reloads only its own key', async () => {
  const { loadBatch, getValue } = await createCacheUnderTest();
  await Promise.all(['a', 'b'].map(getValue));

  await invalidateKey('b');
  await Promise.all(['a', 'b'].map(getValue));

  expect(loadBatch).toHaveBeenLastCalledWith(['b']);
});

test('a value that is invalidated while it loads is not cached', async () => {
  const { loadBatch, getValue } = await createCacheUnderTest();
  loadBatch.mockImplementationOnce(async () => {
    await invalidateKey('a');
    return new Map([['a', 'stale']]);
  });
  await getValue('a');

  expect(await getValue('a')).toBe('A');
});

test('a failed batch is not cached', async () => {
  const { loadBatch, getValue } = await createCacheUnderTest();
  loadBatch.mockRejectedValueOnce(new Error('connection lost'));
  await expect(getValue('a')).rejects.toThrow('connection lost');

  expect(await getValue('a')).toBe('A');
});
