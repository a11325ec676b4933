export const wordsIn = (list: string) => list.split(/\s+/).filter(Boolean);

/** Splits at commas, except the one in a pattern's `{0,3}`. */
export const phrasesIn = (list: string) =>
  list
    .split(/,(?!\d*\})/)
    .map(phrase => phrase.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

/**
 * A pattern for any of the comma-separated cues, in text made by `plain`. In a cue, `~` is any
 * word ending and ` .. ` is up to four other words of the same clause.
 */
export const anyOf = (cues: string, flags = '') =>
  new RegExp(
    `\\b(?:${phrasesIn(cues)
      .join('|')
      .replaceAll('~', '[a-z]*')
      .replaceAll(' .. ', '(?: \\w+){0,4} ')})\\b`,
    flags,
  );

export const either = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(({ source }) => source).join('|'));
