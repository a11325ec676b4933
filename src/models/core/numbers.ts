import { HOUR } from './time';

/** The cost of a stretch of time at an hourly rate, rounded half up to the minor unit. */
export const costOfTime = (milliseconds: number, hourlyRate: number) =>
  Math.round((milliseconds * hourlyRate) / HOUR);

export const sumOf = <Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
) => items.reduce((total, item) => total + valueOf(item), 0);

export type TypedNumber =
  { value: number } | { problem: 'notNumber' | 'ambiguous' | 'tooPrecise' };

const SPELLINGS = [
  /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/**
 * Reads a number as people type it ("1,5", "1.250,50", "$ 40") into whole units of
 * 10^-decimals. "1,250" has two readings and is refused rather than guessed.
 */
export function readTypedNumber(text: string, decimals: number): TypedNumber {
  const bare = text.replace(/[\s'’$€£¥₹]/g, '');
  const sign = bare.startsWith('-') ? -1 : 1;
  const digits = bare.replace(/^[-+]/, '');
  const readings = SPELLINGS.map(spelling => spelling.exec(digits))
    .filter(match => match !== null)
    .map(([, whole = '', fraction = '']) => ({
      whole: whole.replace(/\D/g, ''),
      fraction,
    }));
  if (!/\d/.test(digits) || readings.length === 0) {
    return { problem: 'notNumber' };
  }

  const exact = readings.filter(({ fraction }) => fraction.length <= decimals);
  const padded = readings.filter(({ fraction }) =>
    /^0*$/.test(fraction.slice(decimals)),
  );
  const [value, other] = new Set(
    (exact.length > 0 ? exact : padded).map(
      ({ whole, fraction }) =>
        sign *
        Number(whole + fraction.padEnd(decimals, '0').slice(0, decimals)),
    ),
  );
  if (value === undefined) return { problem: 'tooPrecise' };
  return other === undefined ? { value } : { problem: 'ambiguous' };
}
