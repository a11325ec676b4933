import { anyOf } from '../language/lists';
import type { Token } from '../language/terms';

const ending = (cues: string) => new RegExp(`${anyOf(cues).source}$`);

const CLEARED =
  anyOf(`(?:is|are|was|its|works|working|runs|running|seems|looks) (?:fine|ok|okay|good|alright|fixed),
  nothing wrong with`);
const DENIED =
  /^(?:no |its |it is |sorry |i mean )*(?:not|isnt)(?: the| on| in)?/;
const RULED_OUT = ending(
  `not the(?: \\w+)?, instead of(?: the)?, rather than(?: the)?`,
);
const BYSTANDER = ending(
  `(?:near|beside|behind|next to|opposite|under|above|by|outside|front of|close to)(?: the)?(?: \\w+)?`,
);
const AS_VERB = ending('wont, cant, doesnt, not, didnt, cannot, will, please');
const PLACE_NOUN = /^(?:room|house|bay|hall|shop|store|area|park)$/;

const clauseAround = (tokens: Token[], at: number, end = tokens.length) =>
  tokens
    .slice(0, end)
    .filter(({ clause }) => clause === tokens[at]?.clause)
    .map(({ word }) => word)
    .join(' ');

/** Whether the thing named here is said not to be the trouble: "P-101 is fine", "not the van". */
export function isCleared(tokens: Token[], at: number) {
  const before = clauseAround(tokens, at, at);
  const others = tokens.some(({ clause }) => clause !== tokens[at]?.clause);
  return (
    RULED_OUT.test(before) || (others && CLEARED.test(clauseAround(tokens, at)))
  );
}

export function isTagCleared(tokens: Token[], at: number) {
  const before = clauseAround(tokens, at, at);
  return (
    isCleared(tokens, at) ||
    /\bnot$/.test(before) ||
    DENIED.exec(before)?.[0] === before
  );
}

/** How likely each word is to name the faulty thing, from where it stands in its sentence. */
export const emphasisOf = (tokens: Token[]) =>
  tokens.map((_, at): number => {
    const before = clauseAround(tokens, at, at);
    if (PLACE_NOUN.test(tokens[at + 1]?.word ?? '')) return 0.2;
    if (isCleared(tokens, at)) return 0.4;
    if (AS_VERB.test(before) || BYSTANDER.test(before)) return 0.6;
    return 1;
  });
