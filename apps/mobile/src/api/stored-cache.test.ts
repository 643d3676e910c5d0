import { serializeWithinBudget } from './stored-cache';

const query = (path, dataUpdatedAt, size, state = {}) => ({
  queryKey: [path, dataUpdatedAt],
  state: { dataUpdatedAt, data: 'x'.repeat(size), ...state },
});
const serialize = (queries) => serializeWithinBudget({ clientState: { queries } });

test('many busy days keep only the newest, and never push out an older analysis', () => {
  const days = [2, 3, 4, 5, 6, 7].map((time) => query('/matches', time, 300_000));

  const { queries } = JSON.parse(serialize([query('/analyses/:id', 1, 5000), ...days])).clientState;

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([
    ['/matches', 7],
    ['/matches', 6],
    ['/analyses/:id', 1],
  ]);
});

test("a failed refresh keeps its data and leaves out the request's token", () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };

  const stored = serialize([query('/me', 1, 3, { error, fetchFailureReason: error })]);

  expect(stored).toContain('xxx');
  expect(stored).not.toContain('secret');
});
