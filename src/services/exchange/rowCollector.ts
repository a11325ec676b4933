import { refuse } from '@models/changes/refusal';
import { importLimits } from '@models/exchange/calls';
import { HEADER_WITHIN } from '@models/exchange/columns';
import { isFilled, type TableRow } from '@models/exchange/table';

export const SPREADSHEET_ROWS = 2 ** 20;

export const refuseManyRows = () =>
  refuse('exchange.tooManyRows', { values: { limit: importLimits.rows } });

/** Keeps the rows that hold something, and gives up as soon as there are far too many. */
export function rowCollector() {
  const rows: TableRow[] = [];
  return {
    rows,
    add(row: TableRow) {
      if (row.cells.some(isFilled)) rows.push(row);
      if (rows.length > importLimits.rows + HEADER_WITHIN) refuseManyRows();
    },
  };
}
