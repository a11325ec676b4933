import { maxBy } from 'es-toolkit';
import { wordsOf } from '../core/words';
import { importLimits, type ImportKind } from './calls';
import { importFields, MODEL_HEADERS, type FieldName } from './importFields';
import { isFilled, type Cell, type TableRow } from './table';

export type Columns = Partial<Record<FieldName, number>>;

export const HEADER_WITHIN = 40;

const BRACKETED = /\(.*?\)|\[.*?\]/g;

const keyOf = (text: string) => wordsOf(text).join('');

/** "Part #" is "partnumber". "Qty (min)" is in full "qtymin" or "minqty", and bare "qty". */
function headerKeys(cell: Cell) {
  // A lone "#" counts the rows, and names nothing.
  const text =
    cell === '#' ? '' : String(cell).slice(0, 100).replace('#', ' number');
  const bare = keyOf(text.replace(BRACKETED, ''));
  const aside = keyOf(text.match(BRACKETED)?.join(' ') ?? '');
  return { bare, full: [bare + aside, aside + bare] };
}

/** Brackets are passed over, as in "Cost (USD)", only where a name means nothing with them. */
function matchColumns(kind: ImportKind, cells: Cell[]) {
  const fields = importFields[kind];
  const keys = cells.slice(0, importLimits.columns).map(headerKeys);
  const inFull = keys.map(({ full }) =>
    full.find(key => fields.some(({ headers }) => headers.includes(key))),
  );
  const names = keys.map(({ bare }, at) => inFull[at] ?? bare);
  const columns: Columns = {};
  const onlyForNew: FieldName[] = [];
  for (const { name, headers } of fields) {
    const found = headers.find(header => names.includes(header));
    if (!found) continue;
    columns[name] = (inFull.includes(found) ? inFull : names).indexOf(found);
    if (MODEL_HEADERS.includes(found)) onlyForNew.push(name);
  }
  return { columns, onlyForNew };
}

/** The header is the early row that names the most fields or, failing that, the fullest. */
export const findHeader = (kind: ImportKind, rows: TableRow[]) =>
  maxBy(
    rows.slice(0, HEADER_WITHIN).map(row => {
      const { columns, onlyForNew } = matchColumns(kind, row.cells);
      const filled = row.cells.filter(isFilled).length;
      // A lone "Equipment" is a title.
      const matched = filled > 1 ? Object.keys(columns).length : 0;
      return { row, columns, onlyForNew, matched, filled };
    }),
    ({ matched, filled }) =>
      matched > 1
        ? importLimits.columns + matched
        : Math.min(filled, importLimits.columns),
  );
