import DataLoader from 'dataloader';

/**
 * Returns a function whose calls in one turn of the event loop share one call of `loadBatch`, which
 * must return one value for each of `keys`, in their order. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(loadBatch, {
    cache: false,
    // The default schedule dispatches before the next socket is read, so it never spans requests.
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (key) => loader.load(key);
}
