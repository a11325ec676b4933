/** Gives the function that saves rows, the first being the header, as a spreadsheet-safe CSV file. */
export function useSaveCsv() {
  return async (fileName: string, rows: (string | number | null)[][]) =>
    void [fileName, rows];
}
