import { cloneDeepWith } from 'es-toolkit';
import { limits } from '@models/core/fields';

const WORDS =
  ' of the Hochdruckreinigungsanlagenwartungsabteilung at the far end of the second floor, beside the old loading bay';

const lengths = {
  name: limits.name,
  title: limits.title,
  text: limits.title,
  category: limits.name,
  manufacturer: limits.name,
  serial: limits.name,
  cause: limits.title,
  description: 600,
  reason: limits.title,
  note: limits.title,
  notes: 600,
};

function stretched(text, length) {
  const [, words, fileEnding] = /^(.*?)(\.\w{3,4}|)$/s.exec(text);
  return words.padEnd(length - fileEnding.length, WORDS).trim() + fileEnding;
}

/** The same input with its names and titles as long as they may be, and a word too long for a line. */
export const wordy = input =>
  cloneDeepWith(input, (value, key) =>
    typeof value === 'string' && value && key in lengths
      ? stretched(value, lengths[key])
      : undefined,
  );
