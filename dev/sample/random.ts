import { hash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

const SEED = 3;

/** Each subject has a stream of its own, so the order in which things are asked for changes nothing. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(...subject: (string | number)[]) {
    const digest = hash('sha256', [SEED, ...subject].join('/'), 'buffer');
    this.generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => digest.readInt32LE(at)));
  }

  between(min: number, max: number): number {
    return min + (max - min) * uniformFloat32(this.generator);
  }

  /** Both ends included. */
  integer(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  chance(probability: number): boolean {
    return uniformFloat32(this.generator) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return cyclic(items, this.integer(0, items.length - 1));
  }

  pickWeighted<Item>(items: readonly Item[], weight: (item: Item) => number): Item {
    let left = this.between(
      0,
      items.reduce((total, item) => total + weight(item), 0),
    );
    const index = items.findIndex((item) => {
      left -= weight(item);
      return left < 0;
    });
    return cyclic(items, index);
  }

  /** An item whose handicap is 1 above another's always comes after it. */
  shuffle<Item>(items: readonly Item[], handicap?: (item: Item) => number): Item[] {
    return items
      .map((item) => ({ item, order: this.between(0, 1) + (handicap?.(item) ?? 0) }))
      .sort((a, b) => a.order - b.order)
      .map(({ item }) => item);
  }
}

/** The item at an index that wraps around in both directions. */
export function cyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('Nothing to choose from');
  return item;
}
