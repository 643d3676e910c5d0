import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chanceOfAtLeast } from './finding.ts';

function byEveryOutcome(count, [first, ...rest]) {
  if (first === undefined) return count <= 0 ? 1 : 0;
  return first * byEveryOutcome(count - 1, rest) + (1 - first) * byEveryOutcome(count, rest);
}

test('eight heads or more in ten tosses come 56 times in 1,024', () => {
  expect(chanceOfAtLeast(8, Array(10).fill(0.5))).toBeCloseTo(56 / 1024, 12);
});

test('unequal chances agree with a count of every outcome', () => {
  const chances = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 8 });
  fc.assert(
    fc.property(fc.nat(9), chances, (count, each) => {
      expect(chanceOfAtLeast(count, each)).toBeCloseTo(byEveryOutcome(count, each), 12);
    }),
    { seed: 1 },
  );
});
