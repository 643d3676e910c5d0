import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

const SEED = 1;

export interface Random {
  between(min: number, max: number): number;
  /** Both ends included. */
  integer(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[], weight?: (item: Item) => number): Item;
  shuffle<Item>(items: readonly Item[]): Item[];
}

/** Each subject has a stream of its own, so the order in which things are asked for changes nothing. */
export function randomFor(...subject: (string | number)[]): Random {
  const hash = createHash('sha256')
    .update([SEED, ...subject].join('/'))
    .digest();
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => hash.readInt32LE(at)));
  const next = (): number => uniformFloat32(generator);
  return {
    between: (min, max) => min + (max - min) * next(),
    integer: (min, max) => uniformInt(generator, min, max),
    chance: (probability) => next() < probability,
    pick(items, weight = () => 1) {
      let left = next() * items.reduce((total, item) => total + weight(item), 0);
      return cyclic(
        items,
        items.findIndex((item) => {
          left -= weight(item);
          return left < 0;
        }),
      );
    },
    shuffle: (items) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}

/** The item at an index that wraps around in both directions. */
export function cyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('Nothing to choose from');
  return item;
}
