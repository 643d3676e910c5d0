import { LRUCache } from 'lru-cache';
import { createBatchLoader } from './batch-loader.ts';
import type { Changes, Topic } from './changes.ts';

/** How far behind the database a cached value can ever be. */
const MAX_LAG_MS = 1000;

/** The capacity of each per-user cache. */
export const MAX_CACHED_USERS = 100_000;

interface CacheOptions {
  max: number;
  /** The topics whose ids are this cache's keys: a change drops those entries. */
  keyedBy?: Topic | Topic[];
  /** Topics of which any change drops every entry. */
  clearedBy?: Topic[];
}

/** Returns the value kept for a key, or loads it once however many ask at the same time. */
export type Cache<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

export function createCache<Value>(
  changes: Changes,
  { max, keyedBy = [], clearedBy = [] }: CacheOptions,
): Cache<Value> {
  // A pending load is an entry too, so that a change also drops a load which began before it.
  const entries = new LRUCache<string, Promise<Value> | NonNullable<Value>>({ max });
  for (const topic of clearedBy) changes.on(topic, () => entries.clear());
  for (const topic of [keyedBy].flat()) {
    changes.on(topic, (ids) => {
      if (ids) for (const id of ids) entries.delete(id);
      else entries.clear();
    });
  }

  return async (key, load) => {
    await changes.caughtUp(MAX_LAG_MS);
    const cached = entries.get(key);
    if (cached) return cached;
    const loading = load();
    entries.set(key, loading);
    loading.then(
      (value) => {
        // Retaining the promises would cost 5 MB for each 100,000 entries.
        if (value && entries.peek(key) === loading) entries.set(key, value);
      },
      () => entries.delete(key),
    );
    return loading;
  };
}

/**
 * A cache whose misses in one turn of the event loop share one call of `loadBatch`, so that an
 * invalidation or a cold start does not cost a query per key. A key that is absent from the returned
 * map resolves to undefined.
 */
export function createBatchCache<Value>(
  changes: Changes,
  options: CacheOptions,
  loadBatch: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  const cache = createCache<Value | undefined>(changes, options);
  const loadValue = createBatchLoader(async (keys: readonly string[]) => {
    const values = await loadBatch([...keys]);
    return keys.map((key) => values.get(key));
  });
  return (key) => cache(key, () => loadValue(key));
}
