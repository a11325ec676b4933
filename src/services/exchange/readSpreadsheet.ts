import { maxBy } from 'es-toolkit';
import {
  accepted,
  refuse,
  refused,
  Refused,
  type Result,
} from '@models/changes/refusal';
import { importLimits, type ImportKind } from '@models/exchange/calls';
import { findHeader, type Columns } from '@models/exchange/columns';
import type { Encoding, Spelling } from '@models/exchange/encodings';
import type { FieldName } from '@models/exchange/importFields';
import type { Table, TableRow } from '@models/exchange/table';
import type { IncomingFile } from './ports';
import { readDelimited } from './readDelimited';
import { readWorkbook } from './readWorkbook';
import { refuseManyRows } from './rowCollector';
import { spellingsOf } from './spellings';

export interface Worksheet extends Table {
  header: TableRow;
  /** The columns that were recognised by name. */
  columns: Columns;
  /** Fields whose column is too loose a match to change a record that is here already. */
  onlyForNew: FieldName[];
}

export interface Spreadsheet {
  name: string;
  sheets: Worksheet[];
  likeliest: Worksheet;
  /** If there are any, the sheets' letters are a guess until the user has chosen the `encoding`. */
  spellings: Spelling[];
  encoding?: Encoding;
}

async function contentOf(
  kind: ImportKind,
  bytes: Uint8Array,
  encoding?: Encoding,
) {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === '\xd0\xcf\x11\xe0') refuse('exchange.oldWorkbook');
  if (/^(?:%PDF|\x89PNG|\xff\xd8)/.test(signature))
    refuse('exchange.unreadable');
  if (signature === 'PK\x03\x04')
    return { tables: await readWorkbook(bytes), spellings: [] };
  const spellings = spellingsOf(bytes);
  return {
    tables: readDelimited(kind, bytes, encoding ?? spellings[0]?.encoding),
    spellings,
  };
}

/** Opens a CSV or XLSX file, and finds the header of each of its sheets. */
export async function readSpreadsheet(
  kind: ImportKind,
  file: IncomingFile,
  encoding?: Encoding,
): Promise<Result<Spreadsheet>> {
  try {
    const limit = importLimits.fileMegabytes;
    if (file.size > limit * 2 ** 20)
      refuse('exchange.fileTooLarge', { values: { limit } });

    const { tables, spellings } = await contentOf(
      kind,
      await file.read(),
      encoding,
    );
    const sheets = tables.flatMap(table => {
      const found = findHeader(kind, table.rows);
      if (!found) return [];
      const { row: header, columns, onlyForNew } = found;
      const count = table.rows.length - table.rows.indexOf(header) - 1;
      if (count > importLimits.rows) refuseManyRows();
      return count > 0 ? { ...table, header, columns, onlyForNew } : [];
    });
    const likeliest =
      maxBy(sheets, sheet => Object.keys(sheet.columns).length) ??
      refuse('exchange.noRows');
    return accepted({
      name: file.name,
      sheets,
      likeliest,
      spellings,
      encoding,
    });
  } catch (error) {
    return error instanceof Refused
      ? { ok: false, refusal: error.refusal }
      : refused('exchange.unreadable');
  }
}
