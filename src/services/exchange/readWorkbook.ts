import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { refuse } from '@models/changes/refusal';
import { importLimits } from '@models/exchange/calls';
import { unguarded } from '@models/exchange/csv';
import { tidy, type Cell, type Table } from '@models/exchange/table';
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
    columns = Math.max(
      columns,
      [...letters].reduce(
        (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
        0,
      ),
    );
  }
  if (rows * columns > MOST_CELLS) refuseHuge();
}

/** For each cell style, how many digits a format such as 00000 pads to. */
function paddings(styles: string) {
  const formatOf = (tag: string) => /numFmtId="(\d+)"/.exec(tag)?.[1];
  const widths = new Map(
    styles
      .match(/<numFmt [^<>]*>/g)
      ?.map(tag => [formatOf(tag), /formatCode="(0+)"/.exec(tag)?.[1]?.length]),
  );
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g);
  return cellStyles?.map(tag => widths.get(formatOf(tag))) ?? [];
}

/** The reader ignores number formats and drops error cells, so 00123 and #N/A are spelled out for it. */
const asShown = (sheet: string, widths: (number | undefined)[]) =>
  sheet
    .replace(/ t="e"/g, ' t="str"')
    .replace(
      /(<c [^<>]*?\bs="(\d+)"[^<>]*><v>)(\d+)(?=<)/g,
      (_, start: string, style: string, digits: string) =>
        start + digits.padStart(Math.min(widths[Number(style)] ?? 0, 40), '0'),
    );

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#';
  // An export that was saved again as a workbook keeps its apostrophes.
  return tidy(unguarded(String(value ?? '')));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  const parts = unpack(bytes);
  const widths = paddings(
    strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()),
  );
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    const cells = xml.split(/<\/?(?:\w+:)?sheetData/)[1];
    if (cells === undefined) continue;
    checkExtent(cells);
    parts[name] = strToU8(asShown(xml, widths));
  }

  // The reader would inflate large parts in a worker, which a phone lacks, so it gets them stored.
  const sheets = await readExcelFile(zipSync(parts, { level: 0 }), {
    parseNumber: text =>
      /^(?:0\d+|\d{16,})$/.test(text) ? text : Number(text),
  });
  return sheets.map(({ sheet, data }) => {
    const { rows, add } = rowCollector();
    data.forEach((values, index) => add(index + 1, values.map(cellOf)));
    return { name: sheet, rows };
  });
}
