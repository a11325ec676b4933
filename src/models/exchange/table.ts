/** A number only where a workbook stores one; dates are YYYY-MM-DD. */
export type Cell = string | number;

export interface TableRow {
  line: number;
  cells: Cell[];
  /** In a workbook: a cell as its format shows it, such as P-0007 for 7. */
  shown?(column: number): Cell;
  /** In a workbook: the earlier row whose merged cell covers this one. */
  mergedInto?(column: number): TableRow | undefined;
}

/** A sheet without its empty rows. */
export interface Table {
  name: string;
  rows: TableRow[];
}

/** One line of text, without the invisible characters that exports and pasting leave. */
export const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\p{Cc}\u00a0\u202f]+/gu, ' ')
    .trim();

export const isFilled = (cell: Cell) => cell !== '';
