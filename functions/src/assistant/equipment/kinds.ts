import { phrasesIn } from '../language/lists';
import { tokensOf, typedTokens } from '../language/terms';
import { buildingMachines } from './building';
import { clinicalMachines } from './clinical';
import { vehicleParts, vehicles } from './fleet';
import type { KindNotes } from './kind';
import { plantMachines, plantParts } from './plant';

/** A kind's notes, as phrases of terms. */
export interface Kind {
  id: string;
  /** A machine in its own right, and not an assembly of one. */
  whole: boolean;
  names: Set<string>;
  called: Set<string>;
  signs: Set<string>;
  /** What may be its part when both are named together. */
  has: Set<string>;
  /** What is taken for its part even when named alone. */
  parts: Set<string>;
}

const ANY_MACHINE_HAS = `light, battery, motor, door, screen, switch, start, charge, hose, filter,
  blade, fan, belt, seat, panel, water, air, gas, electric, valve, drive, power, oil, line, arm, box,
  stick, bulb, led, glass, latch, gear, wheel, cool, tank, element, lid, steam, paper, lever`;
const SOME_MACHINES_HAVE = 'pump';

const phraseSet = (...lists: (string | undefined)[]) =>
  new Set(
    phrasesIn(lists.join(',')).map(phrase =>
      tokensOf(phrase)
        .map(({ term }) => term)
        .join(' '),
    ),
  );

const machines = {
  ...plantMachines,
  ...vehicles,
  ...buildingMachines,
  ...clinicalMachines,
};
const notes: Record<string, KindNotes> = {
  ...machines,
  ...plantParts,
  ...vehicleParts,
};

export const kinds: Kind[] = Object.entries(notes).map(
  ([id, { names, called, signs, has }]) => ({
    id,
    whole: id in machines,
    names: phraseSet(names),
    called: phraseSet(names, called),
    signs: phraseSet(signs),
    has: phraseSet(has, signs, ANY_MACHINE_HAS, SOME_MACHINES_HAVE),
    parts: phraseSet(has, signs, ANY_MACHINE_HAS),
  }),
);

export const equipmentWords = Object.values(notes)
  .flatMap(kind => typedTokens(Object.values(kind).join(' ')))
  .map(({ word }) => word);

const LONGEST_PHRASE = 3;

/** Every run of up to three terms, with where it starts and ends. */
export const phrasesOf = (terms: string[]) =>
  terms.flatMap((_, start) =>
    Array.from(
      { length: Math.min(LONGEST_PHRASE, terms.length - start) },
      (__, extra) => ({
        phrase: terms.slice(start, start + extra + 1).join(' '),
        start,
        end: start + extra + 1,
      }),
    ),
  );

const byName = new Map(
  kinds.flatMap(kind => [...kind.names].map(name => [name, kind] as const)),
);

/** What a name says that a thing is: a "boiler feed pump" is a pump, so the last and longest wins. */
export function kindNamed(terms: string[]) {
  const [found] = phrasesOf(terms)
    .filter(({ phrase }) => byName.has(phrase))
    .sort((a, b) => b.end - a.end || a.start - b.start);
  return found && byName.get(found.phrase);
}
