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
const EASY_LENGTH = 8;

const isUtf8 = (bytes: Uint8Array) => !attempt(() => utf8toString(bytes))[0];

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
  if (getBOMEncoding(bytes) || isUtf8(bytes)) return [];

  const readingsOf = (words: Uint8Array[]) =>
    uniqBy(
      encodings.map(encoding => ({
        encoding,
        sample: words.map(word => legacyHookDecode(word, encoding)).join(', '),
      })),
      ({ sample }) => sample,
    );
  const telling = tellingWords(bytes);
  let shown: Uint8Array[] = [];
  // A word pasted in as UTF-8 is garbled in every code page, so it is the last resort.
  for (const pool of [telling.filter(word => !isUtf8(word)), telling]) {
    const distinct = readingsOf(pool).length;
    while (readingsOf(shown).length < distinct) {
      const longer = pool.map(word => [...shown, word]);
      shown = maxBy(longer, words => readingsOf(words).length) ?? pool;
    }
  }
  return readingsOf(shown);
}
