import { deserializeCache, selectWithinBudget, serializeCache } from './stored-cache';

function createQuery(path, dataUpdatedAt, data, state = {}) {
  return {
    queryKey: [path, dataUpdatedAt],
    queryHash: `${path} ${dataUpdatedAt}`,
    state: { dataUpdatedAt, data, ...state },
  };
}

const createPayload = (length) => ({ text: 'x'.repeat(length) });
const getHashes = (queries) => queries.map(({ queryHash }) => queryHash);
const restoreQueries = (queries) =>
  deserializeCache(serializeCache(1, queries)).clientState.queries;

test('an endpoint over its budget keeps its newest queries', () => {
  const days = [1, 2, 3, 4].map((time) => createQuery('/matches', time, createPayload(300_000)));

  expect(getHashes(selectWithinBudget(days))).toEqual(['/matches 4', '/matches 3']);
});

test('a full cache keeps an old analysis before newer match data', () => {
  const queries = [
    createQuery('/analyses/:id', 1, createPayload(20_000)),
    createQuery('/filter', 2, createPayload(745_000)),
    createQuery('/matches', 3, createPayload(745_000)),
  ];

  expect(getHashes(selectWithinBudget(queries))).toEqual(['/analyses/:id 1', '/matches 3']);
});

test("a failed request's access token is not stored", () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };
  const query = createQuery('/me', 1, createPayload(3), { error, fetchFailureReason: error });

  expect(serializeCache(1, [query])).not.toContain('secret');
});

test('only the entries that match their schema are restored', () => {
  const data = { leagues: [], matches: [], staleSince: null };
  const queries = [
    createQuery('/matches', 1, data),
    createQuery('/matches', 2, { ...data, matches: [{ id: 'm_1' }] }),
    createQuery('/removed-endpoint', 3, data),
  ];

  expect(restoreQueries(queries)).toMatchObject([{ queryHash: '/matches 1', state: { data } }]);
});
