import { isFiller, isNumber, typedTokens, type Token } from '../language/terms';

const MOST_PIECES = 10;

/** "P-0101", "p101" and "p 101" share a key; "P-1010" and "P-10-1" do not. */
const keyOf = (pieces: Token[]) =>
  pieces
    .map(({ word, term }) => (isNumber(word) ? `(${term})` : word))
    .join('');
const seriesOf = (key: string) => key.replace(/\(\d+\)/g, '#');

/** "a 1" and "12" are more often words and amounts than tags. */
function couldBeTag(pieces: Token[]) {
  const [first, second] = pieces;
  if (!first) return false;
  if (!second) return first.word.length >= 3 && !isFiller(first);
  return second.glued || !isFiller(first) || second.word.length >= 2;
}

export interface TagMention<Asset> {
  start: number;
  end: number;
  /** False for a tag that is like the company's own but is not registered. */
  known: boolean;
  assets: Asset[];
}

/** Finds tags however they are spaced or punctuated. Digits must be exact. */
export function tagFinder<Asset extends { tag: string }>(assets: Asset[]) {
  const byKey = new Map<string, Asset[]>();
  for (const asset of assets) {
    const key = keyOf(typedTokens(asset.tag));
    for (const form of new Set([key, seriesOf(key)])) {
      if (!byKey.has(form)) byKey.set(form, []);
      byKey.get(form)?.push(asset);
    }
  }

  function mentionAt(tokens: Token[], start: number, known: boolean) {
    const last = Math.min(tokens.length, start + MOST_PIECES);
    for (let end = last; end > start; end--) {
      const pieces = tokens.slice(start, end);
      if (tokens[end]?.glued || !couldBeTag(pieces)) continue;
      const key = known ? keyOf(pieces) : seriesOf(keyOf(pieces));
      const found = known || /[a-z]/.test(key) ? byKey.get(key) : undefined;
      if (found) return { start, end, known, assets: found };
    }
    return undefined;
  }

  return (tokens: Token[]) => {
    const mentions: TagMention<Asset>[] = [];
    tokens.forEach(({ glued }, start) => {
      if (glued || start < (mentions.at(-1)?.end ?? 0)) return;
      const mention =
        mentionAt(tokens, start, true) ?? mentionAt(tokens, start, false);
      if (mention) mentions.push(mention);
    });
    return mentions;
  };
}
