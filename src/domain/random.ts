import type { Bounds } from './bounds';

/** Uniform in [0, 1). Rules are handed one and never make their own. */
export type Random = () => number;

export const randomInteger = ({ min, max }: Bounds, random: Random): number =>
  min + Math.floor(random() * (max - min + 1));

export function pickOne<Item>(items: readonly Item[], random: Random): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('There is nothing to pick from');
  return item;
}

export const shuffled = <Item>(items: readonly Item[], random: Random): Item[] =>
  items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
