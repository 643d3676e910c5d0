import { linesOf, shirtName } from './formation';

const starters = [
  { name: 'Striker', grid: [3, 1] },
  { name: 'Right back', grid: [2, 2] },
  { name: 'Keeper', grid: [1, 1] },
  { name: 'Left back', grid: [2, 1] },
];

test('lines run from the keeper forwards, whatever order the players come in', () => {
  expect(linesOf({ starters }).map((line) => line.map(({ name }) => name))).toEqual([
    ['Keeper'],
    ['Left back', 'Right back'],
    ['Striker'],
  ]);
});

test('no formation is drawn with a player missing from it', () => {
  expect(linesOf({ starters: [...starters, { name: 'Unplaced', grid: null }] })).toBeNull();
});

test.each([
  ['Zico', 'Zico'],
  ['Ç. Öztürk', 'Öztürk'],
  ['J. J. Okocha', 'Okocha'],
  ['Marco van Basten', 'van Basten'],
])('%s wears %s', (name, shirt) => {
  expect(shirtName(name)).toBe(shirt);
});
