import { memoize, once } from 'es-toolkit';
import MiniSearch from 'minisearch';
import type { DraftSite } from '@models/assistant/records';
import { wordsOf } from '@models/core/words';
import { equipmentWords, kindNamed, type Kind } from '../equipment/kinds';
import * as commonWords from '../language/commonWords';
import { sameMeaning } from '../language/spellings';
import {
  hollowTerms,
  isFiller,
  isNumber,
  isSide,
  termsOf,
  tokensOf,
} from '../language/terms';
import { speller } from '../language/typos';
import type { AssetEntry, Entries, PlaceEntry } from './entries';
import { pastWording } from './pastWording';
import { repairFinder } from './repairFinder';
import { tagFinder } from './tags';

/** What a name and category say. Many assets share one. */
export interface Naming {
  /** The ways to read it: "Hydraulic hoses & lines" has two. */
  readings: string[][];
  /** What tells it from its twins: a side, a number or a letter. */
  marks: string[];
  category: string[];
  kind: Kind | undefined;
}

export interface Profile extends AssetEntry {
  naming: Naming;
  /** Its location, then the places that contain it. */
  within: string[];
}

const isMark = (term: string) =>
  isSide(term) || isNumber(term) || term.length === 1;
const coreOf = (text: string) =>
  termsOf(text).filter(term => !isMark(term) && !hollowTerms.has(term));

function namingOf(name: string, categoryName: string): Naming {
  const [first = [], ...others] = name
    .split(/&| and |(?<=\w\w)\/(?=\w\w)/i)
    .map(part => [...new Set(coreOf(part))])
    .filter(terms => terms.length > 0);
  const category = coreOf(categoryName);
  return {
    readings: [
      first,
      ...others.map(terms =>
        terms.length === 1 ? [...first.slice(0, -1), ...terms] : terms,
      ),
    ],
    marks: tokensOf(name)
      .map(({ term }) => term)
      .filter(isMark),
    category,
    kind: kindNamed(first) ?? kindNamed(category),
  };
}

function placesAround(locations: Entries['locations'], locationId: string) {
  const ids = new Set<string>();
  let id: string | null | undefined = locationId;
  for (; id && !ids.has(id); id = locations.get(id)?.parentId) ids.add(id);
  return [...ids];
}

const withTerms = (places: Map<string, PlaceEntry>) =>
  [...places.values()].map(place => ({
    ...place,
    terms: tokensOf(place.name)
      .filter(token => token.word.length === 1 || !isFiller(token))
      .map(({ term }) => term),
  }));

/** A company's entries, made ready to search. */
export function registerOf(entries: Entries) {
  const namings = new Map<string, Naming>();
  const around = memoize((id: string) => placesAround(entries.locations, id));
  const assets = [...entries.assets.values()].map((asset): Profile => {
    const key = `${asset.name}\n${asset.category}`;
    const naming = namings.get(key) ?? namingOf(asset.name, asset.category);
    namings.set(key, naming);
    return { ...asset, naming, within: around(asset.locationId) };
  });
  const byId = new Map(assets.map(asset => [asset.id, asset]));

  const namesUsing = new Map<string, Set<string>>();
  for (const { readings } of namings.values()) {
    for (const term of readings.flat()) {
      const names = namesUsing.get(term) ?? new Set();
      namesUsing.set(term, names.add(readings.join()));
    }
  }

  const past = pastWording(
    [...entries.repairs.values()].flatMap(({ assetId, title }) =>
      assetId && byId.has(assetId) ? { assetId, title } : [],
    ),
  );
  const locations = withTerms(entries.locations);
  const placeName = (id: string | null) =>
    entries.locations.get(id ?? '')?.name ?? null;

  return {
    assets,
    byId,
    namesUsing,
    past,
    locations,
    departments: withTerms(entries.departments),
    kinds: new Set(assets.flatMap(({ naming }) => naming.kind ?? [])),
    findTags: tagFinder(assets),
    repairsWith: repairFinder(entries),
    mend: speller([
      ...equipmentWords,
      ...past.usualWords,
      ...wordsOf(
        [
          ...namings.keys(),
          ...locations.map(({ name }) => name),
          ...Object.values(commonWords),
          sameMeaning,
        ].join(' '),
      ),
    ]),
    placeName,
    siteOf: (
      asset: AssetEntry | null | undefined,
      locationId: string | null = null,
    ): DraftSite => ({
      assetId: asset?.id ?? null,
      assetTag: asset?.tag ?? null,
      assetName: asset?.name ?? null,
      locationId: asset?.locationId ?? locationId,
      locationName: placeName(asset?.locationId ?? locationId),
    }),
    items: once(() => {
      const search = new MiniSearch({
        fields: ['sku', 'name'],
        tokenize: termsOf,
        searchOptions: {
          fuzzy: term => (isNumber(term) || term.length < 6 ? false : 1),
        },
      });
      search.addAll([...entries.items.values()]);
      return search;
    }),
  };
}

export type Register = ReturnType<typeof registerOf>;
