import { searchableText, searchFor } from '../core/words';
import type { Asset, Lifecycle, Transfer } from './records';

/** Sorts as people do: P-9 before P-10. Plain keys are many times quicker than a collator on a phone. */
export const naturalKey = (text: string) =>
  text.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

export const sortedBy = <Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
) =>
  items
    .map(item => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

export const byTag = (assets: readonly Asset[]) =>
  sortedBy(assets, asset => naturalKey(asset.tag));

const searchTexts = new WeakMap<Asset, string>();

/** Worked out once for each version of a record. */
export function searchTextOf(asset: Asset) {
  let text = searchTexts.get(asset);
  if (text === undefined) {
    const { tag, name, category, manufacturer, serial } = asset;
    text = searchableText(tag, name, category, manufacturer, serial);
    searchTexts.set(asset, text);
  }
  return text;
}

export type AssetView = Lifecycle | 'inService';

interface Sieve {
  typed: string;
  view: AssetView;
  departmentIds: readonly string[];
  locationIds: ReadonlySet<string> | null;
}

/** A search also finds retired assets, and puts first those whose tag begins with it. */
export function siftAssets(
  assets: readonly Asset[],
  { typed, view, departmentIds, locationIds }: Sieve,
) {
  const inScope = assets.filter(
    ({ lifecycle, departmentId, locationId }) =>
      (view === 'inService'
        ? typed !== '' || lifecycle !== 'retired'
        : lifecycle === view) &&
      (departmentIds.length === 0 || departmentIds.includes(departmentId)) &&
      (!locationIds || locationIds.has(locationId)),
  );
  if (typed === '') return inScope;

  const wanted = searchFor(typed);
  const tagStart = searchableText(typed);
  const tagged: Asset[] = [];
  const others: Asset[] = [];
  for (const asset of inScope) {
    const text = searchTextOf(asset);
    if (wanted(text)) (text.startsWith(tagStart) ? tagged : others).push(asset);
  }
  return tagged.concat(others);
}

export function commonestFirst(values: readonly string[]) {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([value]) => value);
}

/** Where these assets have been before, then the user's own departments, then where others went. */
export function likelyDepartments<Choice extends { value: string }>(
  choices: readonly Choice[],
  clues: { assets: Asset[]; log: Transfer[]; ownIds: string[] },
) {
  const picked = new Set(clues.assets.map(({ id }) => id));
  const transfers = clues.log.filter(({ kind }) => kind === 'transferred');
  const theirs = transfers.filter(({ assetId }) => picked.has(assetId));
  const likely = [
    ...commonestFirst(theirs.flatMap(entry => entry.deptIds)),
    ...clues.ownIds,
    ...commonestFirst(transfers.map(entry => entry.toDeptId)),
    ...choices.map(({ value }) => value),
  ];
  return [...choices].sort(
    (a, b) => likely.indexOf(a.value) - likely.indexOf(b.value),
  );
}
