import type { CsvRows } from '@models/exchange/csv';
import { saveAs } from './saveAs';

/** Gives the function that saves rows, the first being the header, as a spreadsheet-safe CSV file. */
export function useSaveCsv() {
  return (fileName: string, rows: CsvRows) =>
    saveAs(fileName, 'csv', async () =>
      (await import('@models/exchange/csv')).csvBytes(rows),
    );
}
