import { isNumber, termsOf, type Token } from '../language/terms';
import type { Register } from '../register/register';

const ANY_PLACE = new Set(
  termsOf(`room house bay hall shop store area floor building line main level site services staff
    machine cold emergency ground loading`),
);

type Places = Register['locations'];

function mentionsOf(places: Places, terms: string[], register: Register) {
  const text = ` ${terms.join(' ')} `;
  const isOwnWord = (term: string) =>
    term.length > 2 &&
    !isNumber(term) &&
    !ANY_PLACE.has(term) &&
    !register.namesUsing.has(term);
  const named = places.filter(
    place =>
      place.terms.length > 0 && text.includes(` ${place.terms.join(' ')} `),
  );
  const used = new Set(named.flatMap(place => place.terms));
  const hinted = places.filter(place =>
    place.terms.some(
      term => terms.includes(term) && isOwnWord(term) && !used.has(term),
    ),
  );
  const ids = (found: Places) => new Set(found.map(({ id }) => id));
  return { named: ids(named), hinted: ids(hinted) };
}

/** The locations and departments that a message names in full, or by one word ("the dock"). */
export function placesIn(tokens: Token[], register: Register) {
  const terms = tokens.map(({ term }) => term);
  return {
    ...mentionsOf(register.locations, terms, register),
    departments: mentionsOf(register.departments, terms, register).named,
  };
}
