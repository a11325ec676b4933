import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
} from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { attempt, maxBy, sortBy, uniqBy } from 'es-toolkit';
import { encodings, type Spelling } from '@models/exchange/encodings';

/** Cut only at spaces and punctuation, which are no part of a letter in any of the encodings. */
const WORD = /[0-9@-\xff]+/g;
const NO_LETTER = /[\ufffd\x80-\x9f]/;
const EASY_LENGTH = 8;

/** For each byte outside ASCII, the first word that holds it. Those easiest to read come first. */
function tellingWords(bytes: Uint8Array) {
  const wordFor = new Map<string, string>();
  for (const [word] of isomorphicDecode(bytes).matchAll(WORD))
    for (const byte of word.match(/[\x80-\xff]/g) ?? [])
      if (!wordFor.has(byte)) wordFor.set(byte, word);
  return sortBy([...new Set(wordFor.values())].map(isomorphicEncode), [
    word => Math.abs(word.length - EASY_LENGTH),
  ]);
}

/**
 * The ways to read a file that is not Unicode, and so does not name its encoding. Each sample holds
 * the same few words: enough of them to tell every reading from the others.
 */
export function spellingsOf(bytes: Uint8Array): Spelling[] {
  const [notUtf8] = attempt(() => utf8toString(bytes));
  if (!notUtf8 || getBOMEncoding(bytes)) return [];

  const telling = tellingWords(bytes);
  const readings = encodings
    .map(encoding => ({
      encoding,
      words: telling.map(word => legacyHookDecode(word, encoding)),
    }))
    .filter(
      ({ encoding, words }) =>
        encoding === 'utf-8' || !NO_LETTER.test(words.join('')),
    );
  const toldBy = (positions: number[]) =>
    uniqBy(
      readings.map(({ encoding, words }) => ({
        encoding,
        sample: positions.map(at => words[at]).join(', '),
      })),
      ({ sample }) => sample,
    );

  const every = [...telling.keys()];
  let shown: number[] = [];
  do {
    const longer = every.map(at => [...shown, at]);
    shown = maxBy(longer, positions => toldBy(positions).length) ?? every;
  } while (toldBy(shown).length < toldBy(every).length);
  return toldBy(shown);
}
