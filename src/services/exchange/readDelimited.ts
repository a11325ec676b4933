import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { escapeRegExp, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { refuse } from '@models/changes/refusal';
import type { ImportKind } from '@models/exchange/calls';
import { findHeader, HEADER_WITHIN } from '@models/exchange/columns';
import { unguarded } from '@models/exchange/csv';
import type { Encoding } from '@models/exchange/encodings';
import { tidy } from '@models/exchange/table';
import { rowCollector, SPREADSHEET_ROWS } from './rowCollector';

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_CHARACTERS = 100_000;
/** Some exports pad their cells with zero bytes, but none has one in its first line. */
const NOT_TEXT = /^.*\0/;
/** What a code page gives for a byte that it has no letter for. */
const NO_LETTER = /[\x80-\x9f]/g;

/** The parser sees a quote only at a cell's very start. Cells that it does see are matched to skip their insides. */
function unpadded(text: string, delimiter: string) {
  const mark = escapeRegExp(delimiter);
  const quotedCell = new RegExp(
    `(^|${mark}) *((?:"[^"]*")+) *(?=${mark}|$)`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

/** The parser's own guess is misled by title rows and decimal commas, so the header decides. */
function fitOf(kind: ImportKind, sample: string, delimiter: string) {
  const rows = Papa.parse<string[]>(unpadded(sample, delimiter), {
    delimiter,
    skipEmptyLines: 'greedy',
  })
    .data.slice(0, 2 * HEADER_WITHIN)
    .map((cells, line) => ({ line, cells }));
  const header = findHeader(kind, rows);
  if (!header || header.filled < 2) return 0;
  const even = rows.filter(row => row.cells.length === header.row.cells.length);
  return header.matched + even.length / (rows.length + 1);
}

export function readDelimited(
  kind: ImportKind,
  bytes: Uint8Array,
  encoding?: Encoding,
) {
  const text = legacyHookDecode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(NO_LETTER, '\ufffd');
  if (NOT_TEXT.test(text)) refuse('exchange.unreadable');
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const delimiter = maxBy(DELIMITERS, one => fitOf(kind, sample, one)) ?? ',';
  const { rows, add } = rowCollector();
  let line = 0;
  Papa.parse<string[]>(unpadded(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (++line > SPREADSHEET_ROWS + 1) refuse('exchange.unreadable');
      // An open quote swallows the rows after it.
      if (errors.some(({ type }) => type === 'Quotes'))
        refuse('exchange.brokenQuotes', { values: { line } });
      add({ line, cells: data.map(cell => tidy(unguarded(cell))) });
    },
  });
  return [{ name: '', rows }];
}
