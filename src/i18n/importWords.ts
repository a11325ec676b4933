import type { Columns } from '@models/exchange/columns';
import type { Finding } from '@models/exchange/problems';
import type { TableRow } from '@models/exchange/table';
import { t } from './translate';

const LONGEST_QUOTE = 40;

export const usualDefaults = () => ({
  department: t('exchange.import.defaults.department'),
  location: t('exchange.import.defaults.location'),
  unit: t('exchange.import.defaults.unit'),
});

/** A finding's row, its column as the file names it, and its cause. */
export function findingWords(
  { line, field, cause, text, figure }: Finding,
  { header, columns }: { header: TableRow; columns: Columns },
) {
  return {
    line,
    column: field
      ? String(
          header.cells[columns[field] ?? -1] || t(`exchange.fields.${field}`),
        )
      : '',
    cause: t(`exchange.import.causes.${cause}`, {
      text:
        text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text,
      figure,
    }),
  };
}

export type WordedFinding = ReturnType<typeof findingWords>;

export const findingPlace = ({ line, column }: WordedFinding) =>
  t(column ? 'exchange.import.cell' : 'exchange.import.row', { line, column });
