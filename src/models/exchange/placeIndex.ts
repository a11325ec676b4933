import { mapValues, memoize } from 'es-toolkit';
import { lineOf } from '../assets/locationTree';
import { LOCATION_LEVELS } from '../assets/nesting';
import type { Department, Location } from '../assets/records';
import { comparable } from '../changes/uniqueKeys';
import { placeNameRule } from './importFields';
import type { CellReading } from './problems';
import { tidy } from './table';

type Locations = Readonly<Record<string, Location>>;

export const pathText = (names: readonly string[]) => names.join(' > ');

export const namesIn = (text: string) =>
  text
    .split(/[>›]/)
    .map(name => name.trim())
    .filter(Boolean);

export const placeKey = (text: string) =>
  comparable(pathText(namesIn(tidy(text))));

/** "Utilities." and "UTILITIES" are one department. */
const looseKey = (name: string) =>
  placeKey(name.normalize('NFKC')).replace(/[.\s]/g, '');

export const namesDownTo = (locations: Locations, id: string) =>
  lineOf(locations, id).map(place => place.name);

/** The ways to name a location: alone, or after any number of those around it. */
export const spellingsOf = (names: string[]) =>
  names.map((_, from) => placeKey(pathText(names.slice(from))));

export const isFromTheTop = (text: string) => /^\s*[>›]\s/.test(text);

/** Each location's path. One that is also the end of another's starts with ">", or it could be read as that one. */
export function exactPaths(locations: Locations) {
  const paths = mapValues(locations, ({ id }) => namesDownTo(locations, id));
  const endings = new Set(
    Object.values(paths).flatMap(path => spellingsOf(path).slice(1)),
  );
  return mapValues(paths, path => {
    const text = pathText(path);
    return endings.has(placeKey(text)) ? `> ${text}` : text;
  });
}

export interface FoundPlace {
  path: string[];
  /** The places on that path that do not exist yet. */
  missing: string[];
}

/** Finds departments and locations by the names that a file gives them. */
export function placeIndex(
  departments: readonly Department[],
  locations: Locations,
) {
  const departmentsBy = (keyOf: (name: string) => string) =>
    new Map(
      departments.map(department => [keyOf(department.name), department]),
    );
  const [byName, byLooseName] = [
    departmentsBy(placeKey),
    departmentsBy(looseKey),
  ];
  const firstSpelling = memoize((name: string) => name, {
    getCacheKey: looseKey,
  });
  const byPath = new Map<string, { path: string[]; archived: boolean }>();
  const byEnding = new Map<string, string[] | 'several'>();
  function enter(path: string[], archived: boolean) {
    const [whole = '', ...endings] = spellingsOf(path);
    byPath.set(whole, { path, archived });
    for (const ending of archived ? [] : endings)
      byEnding.set(ending, byEnding.has(ending) ? 'several' : path);
  }
  for (const { id, archived } of Object.values(locations))
    enter(namesDownTo(locations, id), archived);
  const locationAt = (path: string[]) => byPath.get(placeKey(pathText(path)));

  return {
    /** From now on, a location that the import adds is found like one that exists. */
    addLocation({ path, missing }: FoundPlace) {
      missing.forEach((_, up) => {
        const added = path.slice(0, path.length - up);
        if (!locationAt(added)) enter(added, false);
      });
    },

    department(text: string): CellReading<FoundPlace> {
      const known =
        byName.get(placeKey(text)) ?? byLooseName.get(looseKey(text));
      if (known?.archived) return { cause: 'archivedPlace' };
      const name = known?.name ?? firstSpelling(text);
      return { value: { path: [name], missing: known ? [] : [name] } };
    },

    location(text: string): CellReading<FoundPlace> {
      const whole = isFromTheTop(text) || byPath.has(placeKey(text));
      const inner = !whole && byEnding.get(placeKey(text));
      if (inner === 'several') return { cause: 'unclearPlace' };
      const names = inner || namesIn(text);
      if (names.length === 0 || names.length > LOCATION_LEVELS)
        return { cause: 'badPath' };

      let found: FoundPlace = { path: [], missing: [] };
      for (const name of names) {
        if (!placeNameRule.safeParse(name).success) return { cause: 'badPath' };
        const path = [...found.path, name];
        const known = locationAt(path);
        if (known?.archived) return { cause: 'archivedPlace' };
        found = known
          ? { path: known.path, missing: [] }
          : { path, missing: [...found.missing, pathText(path)] };
      }
      return { value: found };
    },
  };
}
