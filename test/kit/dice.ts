import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

/** Seeded chance, so that generated data is the same each time. */
export function dice(seed: number) {
  const source = xoroshiro128plus(seed);
  const between = (least: number, most: number) =>
    uniformInt(source, least, most);
  return {
    between,
    chance: (probability: number) => between(0, 999_999) < probability * 1e6,
    oneOf: <Item>(items: readonly Item[]) =>
      items[between(0, items.length - 1)] as Item,
  };
}
