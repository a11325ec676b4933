import { comparable } from '../changes/uniqueKeys';
import type { ImportKind, ImportValues } from './calls';
import type { Columns } from './columns';
import {
  importFields,
  keyFields,
  type FieldName,
  type ImportField,
} from './importFields';
import type { Finding, ProblemCause, RemarkCause } from './problems';
import { readCell, type Conventions } from './readCell';
import { dayOrderIn, isUnclearDay } from './readDays';
import { decimalMarkIn, isUnclearNumber } from './readNumbers';
import { isFilled, type Cell, type TableRow } from './table';

interface ReadingChoices extends Conventions {
  kind: ImportKind;
  header: TableRow;
  columns: Columns;
  onlyForNew: FieldName[];
  moneyDigits: number;
}

export interface Reading {
  rows: { line: number; values: ImportValues }[];
  /** Fields that records which are here already do not take. */
  onlyForNew: FieldName[];
  problems: Finding<ProblemCause>[];
  remarks: Finding<RemarkCause>[];
  /** For what the file does not settle, a cell that shows the doubt. */
  questions: Partial<Record<keyof Conventions, string>>;
}

const WORDS = ['text', 'code', 'lifecycle'];
const NO_DATE = /^(?:-+|n\/?a|none|unknown)$/i;

/** A code belongs to one record, and stock that several rows share would be counted for each. */
const mayBeShared = ({ name, holds }: ImportField) =>
  holds !== 'code' && name !== 'onHand';

const cellFor = (
  { holds }: ImportField,
  { cells, shown }: TableRow,
  column: number,
) => (shown && WORDS.includes(holds) ? shown(column) : (cells[column] ?? ''));

/** What every telling cell agrees on, if there are any and they do. */
function agreed<Sign>(cells: Cell[], signIn: (cell: Cell) => Sign | null) {
  const signs = new Set(cells.map(signIn));
  signs.delete(null);
  return signs.size === 1 ? ([...signs][0] ?? null) : null;
}

/** The matched fields, each with the conventions that its column shows, or else the file, or else the user. */
function surveyColumns(body: TableRow[], choices: ReadingChoices) {
  const questions: Reading['questions'] = {};
  const matched = importFields[choices.kind].flatMap(field => {
    const column = choices.columns[field.name];
    if (column === undefined) return [];
    const distinct = (wanted: boolean) =>
      wanted ? [...new Set(body.map(row => row.cells[column] ?? ''))] : [];
    return {
      field,
      column,
      days: distinct(field.holds === 'day'),
      numbers: distinct(field.holds === 'money' || field.holds === 'quantity'),
    };
  });
  const fileMark = agreed(
    matched.flatMap(({ numbers }) => numbers),
    decimalMarkIn,
  );

  const columns = matched.map(({ field, column, days, numbers }) => {
    const dayOrder = agreed(days, dayOrderIn);
    const decimalMark = fileMark ?? agreed(numbers, decimalMarkIn);
    const unclearDay = !dayOrder && days.find(isUnclearDay);
    const unclearNumber = !decimalMark && numbers.find(isUnclearNumber);
    if (unclearDay) questions.dayOrder ??= String(unclearDay);
    if (unclearNumber) questions.decimalMark ??= String(unclearNumber);
    return {
      field,
      column,
      dayOrder: dayOrder ?? choices.dayOrder,
      decimalMark: decimalMark ?? choices.decimalMark,
    };
  });
  return { columns, questions };
}

/** Turns the rows under a header into values. A row with any problem is left out whole. */
export function readRows(rows: TableRow[], choices: ReadingChoices): Reading {
  const { kind, header, moneyDigits, onlyForNew } = choices;
  // Printed reports repeat their header on every page.
  const body = rows.filter(
    ({ line, cells }) =>
      line > header.line && cells.some((cell, at) => cell !== header.cells[at]),
  );
  const { columns, questions } = surveyColumns(body, choices);
  const reading: Reading = {
    rows: [],
    problems: [],
    remarks: [],
    questions,
    onlyForNew,
  };
  const firstLines = new Map<string, number>();

  for (const row of body) {
    const { line, cells } = row;
    const stray = cells.slice(header.cells.length).find(isFilled);
    if (stray !== undefined) {
      reading.problems.push({
        line,
        field: null,
        cause: 'extraCells',
        text: String(stray),
      });
      continue;
    }

    const values: ImportValues = {};
    const problems: Reading['problems'] = [];
    const remarks: Reading['remarks'] = [];
    for (const { field, column, ...conventions } of columns) {
      const merge = row.mergedInto?.(column);
      const top = merge && merge.line > header.line ? merge : row;
      const shown = cellFor(field, top, column);
      const cell = top === row || mayBeShared(field) ? shown : '';
      const at = { line, field: field.name, text: String(cell) };
      if (cell === '' && isFilled(shown))
        remarks.push({ ...at, cause: 'merged', figure: top.line });
      if (cell === '' || (field.holds === 'day' && NO_DATE.test(at.text)))
        continue;
      const read = readCell(cell, field, conventions, moneyDigits);
      if ('cause' in read) problems.push({ ...at, ...read });
      else {
        Object.assign(values, { [field.name]: read.value });
        if (read.roundedTo !== undefined)
          remarks.push({ ...at, cause: 'rounded', figure: read.roundedTo });
      }
    }

    const key = keyFields[kind];
    if (!values[key] && !problems.some(({ field }) => field === key))
      problems.unshift({ line, field: key, cause: 'required', text: '' });
    for (const field of [key, 'stickerCode'] as const) {
      const text = values[field];
      if (!text) continue;
      const identity = `${field}:${comparable(text)}`;
      const figure = firstLines.get(identity);
      if (figure)
        problems.push({ line, field, cause: 'repeated', text, figure });
      else firstLines.set(identity, line);
    }

    reading.problems.push(...problems);
    if (problems.length > 0) continue;
    reading.rows.push({ line, values });
    reading.remarks.push(...remarks);
  }
  return reading;
}
