/** Lower case without accents, so "Câmara" is found by "camara". */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const wordsOf = (text: string) =>
  fold(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** The form of a record's text that `searchFor` looks through. "p101" finds "P-101". */
export const searchableText = (...texts: (string | number | null)[]) =>
  texts.map(text => wordsOf(String(text ?? '')).join('')).join(' ');

/** A test that passes searchable text holding every typed word. */
export function searchFor(typed: string) {
  const words = typed.split(/\s+/).map(word => wordsOf(word).join(''));
  return (searchable: string) => words.every(word => searchable.includes(word));
}
