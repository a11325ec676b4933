import { sumOf } from '@models/core/numbers';
import { kinds, phrasesOf, type Kind } from '../equipment/kinds';
import {
  commonParts,
  isNumber,
  isSide,
  vagueTerms,
  type Token,
} from '../language/terms';
import type { Naming, Register } from '../register/register';
import { emphasisOf, isCleared } from './emphasis';

/** Points, on a scale where a whole name, said plainly, earns about four. */
const POINTS = {
  vagueWord: 0.6,
  commonPart: 1,
  lastWord: 0.6,
  wholeName: 2,
  wordOrder: 0.8,
  otherName: 3.2,
  makeInName: 2,
  machine: 0.6,
  category: 1,
  sign: 2.4,
  mark: 1.6,
};
/** In "forklift brakes", the brakes are the forklift's and not an asset of that name. */
const AS_PART = 0.35;

export interface Fit {
  points: number;
  /** The positions of the words that it accounts for. */
  explains: Set<number>;
  /** Those of them that are words of its own name. */
  named: number[];
  /** The message gives another side or number than its name does. */
  clashes: boolean;
}

/** Prepares a message, and gives the function that says how well it fits a name. */
export function nameFitter(tokens: Token[], register: Register) {
  const terms = tokens.map(({ term }) => term);
  const emphasis = emphasisOf(tokens);
  const cleared = tokens.map((_, at) => isCleared(tokens, at));
  const phrases = phrasesOf(terms);
  const spansOf = (list: Set<string>) =>
    phrases
      .filter(({ phrase }) => list.has(phrase))
      .sort((a, b) => a.end - a.start - (b.end - b.start));
  const machines = kinds
    .filter(kind => kind.whole)
    .flatMap(kind =>
      spansOf(kind.called)
        .filter(({ start }) => emphasis[start] === 1)
        .map(span => ({ kind, ...span })),
    );

  function weightAt(at: number, { kind, readings }: Naming) {
    const isPart = machines.some(
      machine =>
        machine.kind !== kind &&
        !readings.flat().includes(machine.phrase) &&
        machine.kind.has.has(terms[at] ?? ''),
    );
    return (emphasis[at] ?? 0) * (isPart ? AS_PART : 1);
  }

  const worth = (term: string) =>
    vagueTerms.has(term)
      ? POINTS.vagueWord
      : commonParts.has(term)
        ? POINTS.commonPart
        : 1 + (register.namesUsing.get(term)?.size ?? 1) ** -0.5;

  function byReading(reading: string[], naming: Naming) {
    const found = reading.flatMap((term, place) => {
      const [at] = [...terms.keys()]
        .filter(index => terms[index] === term)
        .sort((a, b) => weightAt(b, naming) - weightAt(a, naming));
      return at === undefined ? [] : [{ term, place, at }];
    });
    const whole = Math.max(1.2, sumOf(reading, worth));
    const points = sumOf(found, ({ term, place, at }) => {
      const last =
        place === reading.length - 1 && worth(term) > POINTS.commonPart;
      const inOrder = place > 0 && terms[at - 1] === reading[place - 1];
      return (
        weightAt(at, naming) *
        (worth(term) * (1 + POINTS.wholeName / whole) +
          (last ? POINTS.lastWord : 0) +
          (inOrder ? POINTS.wordOrder : 0))
      );
    });
    return { points, positions: found.map(({ at }) => at) };
  }

  const signWorth = (phrase: string) =>
    POINTS.sign /
    [...register.kinds].filter(kind => kind.signs.has(phrase)).length ** 0.5 /
    (register.namesUsing.has(phrase) ? 2 : 1);

  function addKind(fit: Fit, kind: Kind, naming: Naming) {
    const counted = new Set<string>();
    const add = (span: (typeof phrases)[number], points: number) => {
      const positions = [...terms.keys()].slice(span.start, span.end);
      const fresh = positions.filter(at => !fit.explains.has(at));
      if (counted.has(span.phrase)) return;
      counted.add(span.phrase);
      fit.points +=
        (points * sumOf(fresh, at => weightAt(at, naming))) / positions.length;
      fresh.forEach(at => fit.explains.add(at));
    };
    const called = spansOf(kind.called);
    // "The Transit" says that it is a van, and also which van.
    const make = called.find(({ start }) => fit.named.includes(start));
    const noun = called.find(({ phrase }) => kind.names.has(phrase));
    if (noun && kind.whole)
      fit.points += POINTS.machine * weightAt(noun.start, naming);
    if (make && !noun && make.end === make.start + 1)
      fit.points += POINTS.makeInName * weightAt(make.start, naming);
    for (const span of called) add(span, POINTS.otherName);
    for (const span of spansOf(kind.signs)) add(span, signWorth(span.phrase));
  }

  /** A side counts wherever it stands; a number or letter only next to the name. */
  function addMarks(fit: Fit, marks: string[]) {
    const follows = (at: number) =>
      fit.explains.has(at - 1) ||
      (/^(?:no|number)$/.test(terms[at - 1] ?? '') &&
        (fit.explains.has(at - 2) || fit.explains.has(at + 1)));
    const sorts: [(term: string) => boolean, (at: number) => boolean][] = [
      [isSide, () => true],
      [isNumber, follows],
      [term => /^[a-z]$/.test(term), follows],
    ];
    for (const [isSort, counts] of sorts) {
      const said = [...terms.keys()].filter(
        at => isSort(terms[at] ?? '') && counts(at) && !cleared[at],
      );
      if (said.length === 0 || !marks.some(isSort)) continue;
      const match = said.find(at => marks.includes(terms[at] ?? ''));
      const points = Math.min(POINTS.mark, fit.points / 2);
      fit.clashes ||= match === undefined;
      // A side says which twin, and little about which kind of thing.
      if (match === undefined) fit.points -= points;
      else fit.points += isSort === isSide ? points / 4 : points;
      if (match !== undefined) fit.explains.add(match);
    }
  }

  function fitOf(naming: Naming): Fit {
    const [best] = naming.readings
      .map(reading => byReading(reading, naming))
      .sort((a, b) => b.points - a.points);
    const said = new Set(best?.positions.map(at => terms[at]));
    const fit = {
      points: best?.points ?? 0,
      explains: new Set([...terms.keys()].filter(at => said.has(terms[at]))),
      named: best?.positions ?? [],
      clashes: false,
    };
    if (naming.kind) addKind(fit, naming.kind, naming);
    for (const term of naming.category) {
      const at = terms.indexOf(term);
      if (at < 0 || fit.explains.has(at)) continue;
      fit.points += POINTS.category * weightAt(at, naming);
      fit.explains.add(at);
    }
    return fit;
  }

  return { fitOf, addMarks, weightAt, machines };
}
