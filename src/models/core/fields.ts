import { z } from 'zod';

export const limits = {
  name: 120,
  title: 200,
  text: 5000,
  steps: 100,
  laborEntries: 500,
  callsPerMinute: 600,
  nesting: 10,
  listLength: 1000,
  valuesPerCall: 100_000,
  changesPerCall: 25,
  changeCharacters: 200_000,
  money: 1e12,
} as const;

const YEAR_2200 = Date.UTC(2200, 0, 1);

/** Firestore reserves ids that start with two underscores. */
export const idField = z.string().regex(/^(?!__)[\w-]{1,200}$/);
export const instantField = z.number().int().min(0).max(YEAR_2200);
export const dayField = z.iso.date();
export const moneyField = z.number().int().min(0).max(limits.money);

/** Half an emoji, as cutting text to length can leave, has no UTF-8 form to be stored in. */
const text = z
  .string()
  .trim()
  .overwrite(typed => typed.replace(/[\ud800-\udfff]/gu, '\ufffd'));

export const requiredText = (max: number = limits.text) => text.min(1).max(max);
export const optionalText = (max: number = limits.text) =>
  text.max(max).default('');
export const optionalId = idField.nullable().default(null);
