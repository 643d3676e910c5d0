import { shareMatchList } from './share-match-list';

function createList(minuteById) {
  const matches = Object.entries(minuteById).map(([id, minute]) => ({ id, minute }));
  return { leagues: [], matches };
}

test('an unchanged match keeps its identity when its index changes', () => {
  const previous = createList({ m_1: 90, m_2: 10 });

  expect(shareMatchList(previous, createList({ m_2: 10 })).matches[0]).toBe(previous.matches[1]);
});

test('a changed match takes its new values', () => {
  const next = createList({ m_1: 11 });

  expect(shareMatchList(createList({ m_1: 10 }), next)).toEqual(next);
});

test('an unchanged list keeps its identity', () => {
  const previous = createList({ m_1: 10 });

  expect(shareMatchList(previous, createList({ m_1: 10 })).matches).toBe(previous.matches);
});
