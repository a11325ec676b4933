import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { maxBy } from 'es-toolkit';

/** What the detector gives to valid UTF-8 with few accents. Plain English can score higher as a code page. */
const VALID_UNICODE = 80;
/** The Latin code pages score alike on tags and part names, so another must be well ahead of the commonest. */
const WESTERN_WEIGHT = 2;
const WESTERN = ['ASCII', 'ISO-8859-1', 'windows-1252'];

/** A file's text, and whether its code page had to be guessed. */
export function decodeText(bytes: Uint8Array) {
  const matches = analyse(bytes);
  const unicode = matches.find(
    ({ name, confidence }) =>
      name.startsWith('UTF') && confidence >= VALID_UNICODE,
  );
  const match =
    unicode ??
    maxBy(matches, ({ name, confidence }) =>
      WESTERN.includes(name) ? confidence * WESTERN_WEIGHT : confidence,
    );
  return {
    text: legacyHookDecode(bytes, match?.name),
    guessedLetters: !unicode,
  };
}
