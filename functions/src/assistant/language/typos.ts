import { distance } from 'fastest-levenshtein';
import { wordsIn } from './lists';
import { stem, type Token } from './terms';

const SHORTEST_MENDED = 4;

const sorted = (word: string) => [...word].sort().join('');
const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');

/** Short words have many real neighbours, so only their commonest slips are mended. */
function isSlip(typed: string, word: string, edits: number) {
  if (undoubled(typed) === undoubled(word)) return true;
  if (edits === 2 && sorted(typed) === sorted(word)) return true;
  if (edits === 1) return word.length >= 6;
  return edits === 2 && Math.min(typed.length, word.length) >= 8;
}

const slipsOf = (word: string) => [
  undoubled(word),
  ...[...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = before + after.charAt(0) + letter + after.slice(1);
    return at > 0 && word.length >= 7 ? [swapped, before + after] : swapped;
  }),
];

/** Mends only swapped and dropped letters, as a changed one would turn "stocked" into "shocked". */
export function slipMender(words: string) {
  const meant = new Map(
    wordsIn(words).flatMap(word => slipsOf(word).map(slip => [slip, word])),
  );
  return (text: string) =>
    text.replace(/[a-z]+/g, word => meant.get(word) ?? word);
}

/** Mends misspelt words against a vocabulary. Digits, and letters joined to them, are never changed. */
export function speller(vocabulary: Iterable<string>) {
  const stems = new Set<string>();
  const byInitial = new Map<string, string[]>();
  for (const word of new Set(vocabulary)) {
    stems.add(stem(word));
    if (word.length < SHORTEST_MENDED || /\d/.test(word)) continue;
    const initial = word.charAt(0);
    if (!byInitial.has(initial)) byInitial.set(initial, []);
    byInitial.get(initial)?.push(word);
  }

  function nearest(typed: string) {
    let best = { word: typed, edits: Infinity };
    for (const word of byInitial.get(typed.charAt(0)) ?? []) {
      if (Math.abs(word.length - typed.length) > 2) continue;
      const edits = distance(typed, word);
      if (edits < best.edits && isSlip(typed, word, edits))
        best = { word, edits };
    }
    return best.word;
  }

  return (tokens: Token[]) =>
    tokens.map((token, at) => {
      const asTyped =
        token.word.length < SHORTEST_MENDED ||
        /\d/.test(token.word) ||
        token.glued ||
        tokens[at + 1]?.glued ||
        stems.has(token.term);
      const word = asTyped ? token.word : nearest(token.word);
      return word === token.word ? token : { ...token, word, term: stem(word) };
    });
}
