import { readTypedNumber } from '../core/numbers';
import type { CellReading } from './problems';
import type { Cell } from './table';

export type DecimalMark = '.' | ',';

const CURRENCY = /^(?:[A-Z]{1,2}\$|[A-Z]{3}|kr\.?)|(?:[A-Z]{3}|kr\.?|zł|Kč)$/;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;
/** Enough to drop the noise of binary fractions, and never mistaken for a thousands group. */
const PLAIN_DECIMALS = 7;

function spelling(cell: Cell) {
  if (typeof cell === 'number') return cell.toFixed(PLAIN_DECIMALS);
  const text = cell
    .replace(/[０-９．，]/g, wide => wide.normalize('NFKC'))
    .replace(CURRENCY, '')
    // "50¢" is not 50, so that sign stays and the cell is reported.
    .replace(/(?!¢)[\p{Sc}\s]/gu, '');
  // Accounting formats show zero as a dash.
  if (text === '-') return '0';
  return EXPONENT.test(text)
    ? Number(text.replace(',', '.')).toFixed(PLAIN_DECIMALS)
    : text;
}

function problemWith(text: string) {
  const reading = readTypedNumber(text, 3);
  return 'problem' in reading ? reading.problem : null;
}

/** "1,250" may be a thousand and more, or one and a quarter. */
export const isUnclearNumber = (cell: Cell) =>
  problemWith(spelling(cell)) === 'ambiguous';

/** The decimal mark that a cell gives away, if it does. */
export function decimalMarkIn(cell: Cell): DecimalMark | null {
  if (typeof cell === 'number') return null;
  const text = spelling(cell);
  const problem = problemWith(text);
  const marks = text.replace(/[^.,]/g, '');
  if (!marks || problem === 'ambiguous' || problem === 'notNumber') return null;
  // A mark that repeats is grouping thousands.
  return /(?:^|\.),$|\.\.$/.test(marks) ? ',' : '.';
}

/** Reads a cell into whole units of 10^-decimals, rounding half up. */
export function readNumber(
  cell: Cell,
  decimals: number,
  mark: DecimalMark | null,
): CellReading<number> {
  let text = spelling(cell);
  if (problemWith(text) === 'ambiguous') {
    if (!mark) return { cause: 'unclearNumber' };
    text = text.includes(mark) ? `${text}0` : text.replace(/[.,]/, '');
  }
  const exact = readTypedNumber(text, decimals);
  if ('value' in exact) return exact;

  const fine = readTypedNumber(
    text.replace(/([.,]\d{7})\d+$/, '$1'),
    PLAIN_DECIMALS,
  );
  if ('problem' in fine) return { cause: 'notNumber' };
  const value = Math.round(fine.value / 10 ** (PLAIN_DECIMALS - decimals));
  return { value, roundedTo: value / 10 ** decimals };
}
