import { maxBy } from 'es-toolkit';
import { wordsOf } from '../core/words';
import { importLimits, type ImportKind } from './calls';
import { importFields, type FieldName } from './importFields';
import { isFilled, type Cell, type TableRow } from './table';

export type Columns = Partial<Record<FieldName, number>>;

export const HEADER_WITHIN = 40;

/** "Unit cost (€)" is "unitcost", and "Part #" is "partnumber". */
const headerKey = (cell: Cell) =>
  wordsOf(
    String(cell)
      .slice(0, 100)
      .replace(/\(.*?\)|\[.*?\]/g, '')
      .replace('#', ' number'),
  ).join('');

function matchColumns(kind: ImportKind, cells: Cell[]) {
  // A bare "#" counts the rows, and names nothing.
  const keys = cells
    .slice(0, importLimits.columns)
    .map(cell => (cell === '#' ? '' : headerKey(cell)));
  const columns: Columns = {};
  for (const { name, headers } of importFields[kind]) {
    const found = headers.find(header => keys.includes(header));
    if (found) columns[name] = keys.indexOf(found);
  }
  return columns;
}

/** The header is the early row that names the most fields or, failing that, the fullest. */
export const findHeader = (kind: ImportKind, rows: TableRow[]) =>
  maxBy(
    rows.slice(0, HEADER_WITHIN).map(row => {
      const columns = matchColumns(kind, row.cells);
      const filled = row.cells.filter(isFilled).length;
      // A lone "Equipment" is a title.
      const matched = filled > 1 ? Object.keys(columns).length : 0;
      return { row, columns, matched, filled };
    }),
    ({ matched, filled }) =>
      matched > 1
        ? importLimits.columns + matched
        : Math.min(filled, importLimits.columns),
  );
