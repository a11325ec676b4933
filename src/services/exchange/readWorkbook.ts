import { escape, isNil, mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { refuse } from '@models/changes/refusal';
import { importLimits } from '@models/exchange/calls';
import { unguarded } from '@models/exchange/csv';
import { tidy, type Cell, type Table } from '@models/exchange/table';
import { columnNumber } from './cellAddress';
import { formatsIn, shownAs } from './cellFormats';
import { mergesIn, withMerges } from './mergedCells';
import { rowCollector, SPREADSHEET_ROWS } from './rowCollector';

/** The reader fills the whole rectangle up to the last used cell. */
const MOST_CELLS = importLimits.rows * importLimits.columns;

const refuseHuge = () =>
  refuse('exchange.unpacksTooLarge', {
    values: { limit: importLimits.unpackedMegabytes },
  });

/** No part is unpacked beyond the size that it declares, so the sum can be checked first. */
function unpack(bytes: Uint8Array) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize, size }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      total += Math.max(originalSize, size);
      return total <= importLimits.unpackedMegabytes * 2 ** 20 || refuseHuge();
    },
  });
}

function checkExtent(sheet: string) {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', digits, empty] of sheet.matchAll(
    /\sr\s*=\s*["']([A-Z]*)([^"']*)["'][^<>]*?(\/?)>/g,
  )) {
    if (!(Number(digits) <= SPREADSHEET_ROWS)) refuseHuge();
    if (!letters || empty) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (rows * columns > MOST_CELLS) refuseHuge();
}

/** The reader would drop a cell such as #N/A, and so pass it off as blank. */
const errorsAsText = (sheet: string) => sheet.replace(/ t="e"/g, ' t="str"');

/** The reader gives no styles, so it is handed a copy whose cells hold the number of theirs. */
const stylesAsValues = (sheet: string) =>
  sheet
    .split(/(?=<\/?(?:\w+:)?c[\s/>])/)
    .map(piece => {
      const [tag, prefix] = /^<((?:\w+:)?)c\b[^<>]*>/.exec(piece) ?? [];
      if (!tag || tag.endsWith('/>')) return piece;
      const style = /\ss=["'](\d+)/.exec(tag)?.[1] ?? 0;
      return `${tag.replace(/\s[st]=["']\w*["']/g, '')}<${prefix}v>${style}</${prefix}v>`;
    })
    .join('');

/** Nor does it say which part holds a sheet, so it is handed a copy whose only cell does. */
const nameAsValue = (_sheet: string, part: string) =>
  `<worksheet><sheetData><row r="1"><c r="A1" t="str"><v>${escape(part)}</v></c></row></sheetData></worksheet>`;

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#';
  // An export that was saved again as a workbook keeps its apostrophes.
  return tidy(unguarded(String(value ?? '')));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  const parts = mapValues(unpack(bytes), part => strFromU8(part));
  const cellsIn = (xml: string) => xml.split(/<\/?(?:\w+:)?sheetData/)[1];
  for (const xml of Object.values(parts)) checkExtent(cellsIn(xml) ?? '');

  // The reader would inflate large parts in a worker, which a phone lacks, so it gets them stored.
  const readWith = (rewrite: (sheet: string, part: string) => string) =>
    readExcelFile(
      zipSync(
        mapValues(parts, (xml, part) =>
          strToU8(cellsIn(xml) ? rewrite(xml, String(part)) : xml),
        ),
        { level: 0 },
      ),
      { parseNumber: text => (/^\d{16,}$/.test(text) ? BigInt : Number)(text) },
    );
  const formats = formatsIn(parts['xl/styles.xml'] ?? '');
  const sheets = await readWith(errorsAsText);
  const styled = formats.some(Boolean) ? await readWith(stylesAsValues) : [];
  const merges = mapValues(parts, mergesIn);
  const anyMerged = Object.values(merges).some(({ length }) => length > 0);
  const named = anyMerged ? await readWith(nameAsValue) : [];

  // A chart on its own tab has no data, whatever the reader's types say.
  return sheets.map(({ sheet, data = [] }, position) => {
    const { rows, add } = rowCollector();
    data.forEach((values, index) => {
      const styles = styled[position]?.data[index];
      add({
        line: index + 1,
        cells: values.map(cellOf),
        shown(column) {
          const [code, value] = [
            formats[Number(styles?.[column])],
            values[column],
          ];
          return cellOf(code && !isNil(value) ? shownAs(code, value) : value);
        },
      });
    });
    const merged = merges[String(named[position]?.data?.[0]?.[0])];
    return { name: sheet, rows: merged ? withMerges(rows, merged) : rows };
  });
}
