import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pressureBetween } from './pressure.ts';

const at = (minute, statistics, added) => ({ minute, added, statistics });

test('an early first reading counts from kick-off, and a late one covers nothing', () => {
  expect(pressureBetween(undefined, at(2, { shots: [1, 0] }))).toEqual([
    { minute: 1, value: 0.1 },
    { minute: 2, value: 0.1 },
  ]);
  expect(pressureBetween(undefined, at(6, { shots: [1, 0] }))).toEqual([]);
});

test('neither a correction nor a figure that starts late is pressure', () => {
  const corrected = at(61, { shots: [4, 2], xg: [1.9, 0.1] });

  expect(pressureBetween(at(60, { shots: [5, 2] }), corrected)).toEqual([{ minute: 61, value: 0 }]);
});

test('added time is averaged into its minute', () => {
  expect(pressureBetween(at(44, { shots: [0, 0] }), at(45, { shots: [0, 4] }, 3))).toEqual([
    { minute: 45, value: -0.2 },
  ]);
});

test('cards and fouls alone make no chart', () => {
  expect(pressureBetween(at(10, { fouls: [1, 1] }), at(11, { fouls: [2, 1] }))).toEqual([]);
});

test('stays between -1 and 1, and favours neither side', () => {
  const pair = fc.tuple(fc.nat(50), fc.nat(50));
  const totals = fc.record({ xg: pair, shots: pair, corners: pair, passes: pair });
  const mirrored = (statistics) =>
    Object.fromEntries(Object.entries(statistics).map(([name, [a, b]]) => [name, [b, a]]));

  fc.assert(
    fc.property(totals, totals, (from, to) => {
      const [{ value }] = pressureBetween(at(10, from), at(11, to));
      const [other] = pressureBetween(at(10, mirrored(from)), at(11, mirrored(to)));
      expect(Math.abs(value)).toBeLessThanOrEqual(1);
      expect(value + other.value).toBe(0);
    }),
    { seed: 1 },
  );
});
