import { scoreChanges } from './score-changes';

const [reds, blues] = [{ id: 't_1' }, { id: 't_2' }];
const match = (now, home = reds, away = blues) => ({ id: 'm_1', home, away, score: { now } });
const between = (before, after) =>
  scoreChanges(before, after).map(({ kind, side }) => `${kind} ${side}`);

test.each([
  ['kick-off', undefined, [0, 0], []],
  ['a goal in the first poll of a match', undefined, [0, 1], ['goal away']],
  ['a goal at each end', [0, 0], [1, 1], ['goal home', 'goal away']],
  ['a goal given to the other side', [1, 0], [0, 1], ['correction home', 'goal away']],
  ['an abandoned match', [2, 0], undefined, []],
])('reads %s', (_, before, after, changes) => {
  expect(between([match(before)], [match(after)])).toEqual(changes);
});

test('a newly tracked match brings no news', () => {
  expect(between([], [match([3, 0])])).toEqual([]);
});

test('swapping home and away scores no goal', () => {
  expect(between([match([1, 0])], [match([0, 1], blues, reds)])).toEqual([]);
});
