import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type CsvRows = readonly (readonly (string | number | null)[])[];

/** Text that already starts with apostrophes gets one more, so that taking one off restores it. */
const RUNS_AS_FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
/** Where lists are separated by semicolons, Excel ignores our quotes and starts a cell at each of these. */
const INNER_FORMULA = /([;\r\n])(?=['" \t]*[=+\-@＝＋－＠])/g;
const INNER_GUARD = new RegExp(`${INNER_FORMULA.source}'`, 'g');

const guardedInside = (cell: CsvRows[number][number]) =>
  typeof cell === 'string' ? cell.replace(INNER_FORMULA, "$1'") : cell;

/** Excel needs the byte-order mark to read accents, and runs no text that follows an apostrophe. */
export const csvBytes = (rows: CsvRows) =>
  strToU8(
    `${Papa.BYTE_ORDER_MARK}${Papa.unparse(
      rows.map(row => row.map(guardedInside)),
      {
        escapeFormulae: RUNS_AS_FORMULA,
        quotes: (cell: unknown) =>
          typeof cell === 'string' && /[;\t]/.test(cell),
      },
    )}\r\n`,
  );

/** Takes off the apostrophes that `csvBytes` put on. */
export const unguarded = (text: string) =>
  (text.startsWith("'") && RUNS_AS_FORMULA.test(text)
    ? text.slice(1)
    : text
  ).replace(INNER_GUARD, '$1');
