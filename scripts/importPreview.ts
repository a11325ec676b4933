// Prints what importing a file into an empty company would add, one JSON line per row.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findingPlace, findingWords, usualDefaults } from '@i18n/importWords';
import { refusalText } from '@i18n/translate';
import type { ImportRow } from '@models/exchange/calls';
import { encodings } from '@models/exchange/encodings';
import { keyFields } from '@models/exchange/importFields';
import { pathText } from '@models/exchange/placeIndex';
import { planImport } from '@models/exchange/planImport';
import { readRows } from '@models/exchange/readRows';
import { UNIT } from '@models/stock/quantities';
import { readSpreadsheet } from '@services/exchange/readSpreadsheet';

const USAGE =
  'Usage: npm run import:preview -- assets|stock FILE [--day-first|--month-first] [--decimal-comma|--decimal-point] [--encoding NAME]';
const MONEY_DIGITS = 2;
const defaults = usualDefaults();
const amount = (minorUnits = 0) => minorUnits / 10 ** MONEY_DIGITS;

const printed = {
  assets: ({ values, path: names }: ImportRow) => ({
    tag: values.tag,
    name: values.name,
    category: '',
    ...values,
    location: pathText(names),
    downtimeCostPerHour: amount(values.downtimeCostPerHour),
  }),
  stock: ({ values }: ImportRow) => ({
    ...values,
    unit: values.unit ?? defaults.unit,
    onHand: (values.onHand ?? 0) / UNIT,
    minLevel: (values.minLevel ?? 0) / UNIT,
    unitCost: amount(values.unitCost),
  }),
};

async function preview() {
  const flag = { type: 'boolean' } as const;
  const {
    positionals: [kind, name],
    values: flags,
  } = parseArgs({
    allowPositionals: true,
    options: {
      'day-first': flag,
      'month-first': flag,
      'decimal-comma': flag,
      'decimal-point': flag,
      encoding: { type: 'string' },
    },
  });
  if ((kind !== 'assets' && kind !== 'stock') || !name) throw new Error(USAGE);
  const encoding = encodings.find(known => known === flags.encoding);
  if (flags.encoding && !encoding)
    throw new Error(`--encoding takes one of ${encodings.join(', ')}.`);

  // npm runs scripts from the project's root, wherever the user is.
  const file = path.resolve(process.env.INIT_CWD ?? '.', name);
  const opened = await readSpreadsheet(
    kind,
    {
      name,
      size: (await stat(file)).size,
      read: () => readFile(file),
    },
    encoding,
  );
  if (!opened.ok) throw new Error(refusalText(opened.refusal));

  const { likeliest: sheet, spellings } = opened.value;
  if (spellings.length > 0 && !encoding)
    throw new Error(
      [
        'This file is not UTF-8, and does not name its encoding. Add the option whose spelling is right:',
        ...spellings.map(
          one => `  --encoding ${one.encoding.padEnd(14)}${one.sample}`,
        ),
      ].join('\n'),
    );
  for (const field of [keyFields[kind], 'name'] as const) {
    if (sheet.columns[field] === undefined)
      throw new Error(
        `Row ${sheet.header.line}: no column is named "${field}" or the like. Rename the one that holds it.`,
      );
  }
  const reading = readRows(sheet.rows, {
    ...sheet,
    kind,
    moneyDigits: MONEY_DIGITS,
    dayOrder: flags['day-first']
      ? 'dayFirst'
      : flags['month-first']
        ? 'monthFirst'
        : null,
    decimalMark: flags['decimal-comma']
      ? ','
      : flags['decimal-point']
        ? '.'
        : null,
  });
  const { fresh, problems, remarks } = planImport(
    reading,
    { kind, defaults },
    { records: [], departments: {}, locations: {}, mayAddPlaces: true },
  );

  for (const row of fresh) console.log(JSON.stringify(printed[kind](row)));
  for (const finding of [...problems, ...remarks]) {
    const words = findingWords(finding, sheet);
    console.error(`${findingPlace(words)}: ${words.cause}`);
  }
  if (problems.some(({ cause }) => cause === 'unclearDate'))
    console.error('Add --day-first or --month-first.');
  if (problems.some(({ cause }) => cause === 'unclearNumber'))
    console.error('Add --decimal-comma or --decimal-point.');
  if (fresh.length === 0) throw new Error('No row can be imported.');
}

preview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
