import { countBy, memoize } from 'es-toolkit';
import { wordsOf } from '@models/core/words';
import {
  faultTerms,
  hollowTerms,
  isFiller,
  isNumber,
  isSide,
  tokensOf,
  workTerms,
  type Token,
} from '../language/terms';

/** Keeps a word seen once or twice from counting as proof. */
const DOUBT = 2;
const USUAL_FROM = 3;

const isTelling = (token: Token, next: Token | undefined) =>
  !next?.glued &&
  !isFiller(token) &&
  token.term.length > 1 &&
  !isNumber(token.term) &&
  !isSide(token.term) &&
  ![faultTerms, workTerms, hollowTerms].some(set => set.has(token.term));

/** The words, and pairs of words, that could tell one asset's repairs from another's. */
export const tellingKeys = (tokens: Token[]) =>
  tokens.flatMap((token, at) => {
    const next = tokens[at + 1];
    if (!isTelling(token, next)) return [];
    const paired = next && isTelling(next, tokens[at + 2]);
    return [
      { key: token.term, at },
      ...(paired ? [{ key: `${token.term} ${next.term}`, at }] : []),
    ];
  });

/** Learns this company's own words for each asset from the titles of its repairs. */
export function pastWording(repairs: { assetId: string; title: string }[]) {
  const uses = new Map<string, string[]>();
  const keysOf = memoize(
    (title: string) =>
      new Set(tellingKeys(tokensOf(title)).map(({ key }) => key)),
  );
  const seen = new Map<string, number>();
  for (const { assetId, title } of repairs) {
    for (const key of keysOf(title)) {
      if (!uses.has(key)) uses.set(key, []);
      uses.get(key)?.push(assetId);
    }
    for (const word of wordsOf(title))
      seen.set(word, (seen.get(word) ?? 0) + 1);
  }
  return {
    usualWords: [...seen.keys()].filter(
      word => (seen.get(word) ?? 0) >= USUAL_FROM,
    ),
    /** Each asset's share of the repairs that used a key. */
    sharesOf(key: string) {
      const ids = uses.get(key) ?? [];
      return Object.entries(countBy(ids, id => id)).map(
        ([id, count]) => [id, count / (ids.length + DOUBT)] as const,
      );
    },
  };
}
