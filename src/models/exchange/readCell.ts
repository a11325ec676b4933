import { QUANTITY_DECIMALS } from '../stock/quantities';
import type { ImportField } from './importFields';
import type { CellReading } from './problems';
import { readDay, type DayOrder } from './readDays';
import { readNumber, type DecimalMark } from './readNumbers';
import type { Cell } from './table';

export interface Conventions {
  dayOrder: DayOrder | null;
  decimalMark: DecimalMark | null;
}

const RETIRED = /^(?:retired|disposed|scrapped|decommissioned|sold|archived)$/i;
/** How a spreadsheet saves a long barcode once it has lost its last digits. */
const SHORTENED = /^\d(?:[.,]\d+)?E\+\d{2,3}$/i;
const FORMULA_ERROR =
  /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!)$/;

function readValue(
  cell: Cell,
  { holds }: ImportField,
  { dayOrder, decimalMark }: Conventions,
  moneyDigits: number,
): CellReading<Cell> {
  const text = String(cell);
  switch (holds) {
    case 'day':
      return readDay(cell, dayOrder);
    case 'money':
      return readNumber(cell, moneyDigits, decimalMark);
    case 'quantity':
      // In "2 DOZ" the letters are no currency to pass over.
      return /\p{L}{2}/u.test(text)
        ? { cause: 'notNumber' }
        : readNumber(cell, QUANTITY_DECIMALS, decimalMark);
  }
  if (FORMULA_ERROR.test(text)) return { cause: 'formulaError' };
  if (text.includes('\ufffd')) return { cause: 'lostLetters' };
  if (holds === 'lifecycle')
    return { value: RETIRED.test(text) ? 'retired' : 'active' };
  return holds === 'code' && SHORTENED.test(text)
    ? { cause: 'shortened' }
    : { value: text };
}

/** Reads a cell that is not blank, and holds it to the rule of the field that it fills. */
export function readCell(
  cell: Cell,
  field: ImportField,
  conventions: Conventions,
  moneyDigits: number,
): CellReading<Cell> {
  const reading = readValue(cell, field, conventions, moneyDigits);
  if ('cause' in reading) return reading;
  const [issue] = field.rule?.safeParse(reading.value).error?.issues ?? [];
  if (!issue) return reading;
  if (typeof reading.value === 'number')
    return { cause: reading.value < 0 ? 'negative' : 'tooBig' };
  return issue.code === 'too_big'
    ? { cause: 'tooLong', figure: Number(issue.maximum) }
    : { cause: 'required' };
}
