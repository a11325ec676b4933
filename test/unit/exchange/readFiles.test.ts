import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import { importLimits } from '@models/exchange/calls';
import { readSpreadsheet } from '@services/exchange/readSpreadsheet';
import { openContent, reviewOf } from '../../kit/importing';

async function workbook(...sheets) {
  const blob = await writeExcelFile(
    sheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` })),
  ).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

async function alteredWorkbook(data, alter) {
  const parts = unzipSync(await workbook(data));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(alter(strFromU8(parts[name]))) });
}

const refusalOf = async content =>
  (await openContent('stock', content)).refusal?.code;
const dates = (cells, choices) =>
  reviewOf(
    'assets',
    [
      'Tag;Name;Install date',
      ...cells.map((cell, at) => `T${at};Pump;${cell}`),
    ].join('\n'),
    choices,
  );
const costs = (cells, choices) =>
  reviewOf(
    'stock',
    ['SKU;Name;Cost', ...cells.map((cell, at) => `S${at};Seal;${cell}`)].join(
      '\n',
    ),
    choices,
  );

describe('files as people save them', () => {
  const plain =
    'SKU,Name,Quantity,Cost\n0042,"Vedação, 35 mm",12.5,1250.50\nB-1,Bearing,1200,4';
  const german =
    'sku;NAME;qty;Cost (€)\r\n0042;Vedação, 35 mm;12,5;1.250,50 €\r\nB-1;Bearing;1.200;4,00 €\r\n';

  test.each([
    ['plain', plain],
    ['with a byte-order mark', `\ufeff${plain}`],
    ['with semicolons, decimal commas and currency signs', german],
    [
      'as UTF-16 with tabs',
      Buffer.from(`\ufeff${german.replaceAll(';', '\t')}`, 'utf16le'),
    ],
    [
      'with a title and empty rows',
      `sep=;\nStock, north store\n\n${german.replace('\r\nB', '\n;;;\rB')};;;\n`,
    ],
    ['with spaces after the commas', plain.replace(/,(?! )/g, ', ')],
    ['with accents as separate marks', plain.normalize('NFD')],
    [
      'with the header repeated',
      plain.replace('\nB-1', '\nSKU,Name,Quantity,Cost\nB-1'),
    ],
  ])('%s', async (_, content) => {
    expect(await reviewOf('stock', content)).toMatchObject({
      problems: [],
      values: [
        {
          sku: '0042',
          name: 'Vedação, 35 mm',
          onHand: 12_500,
          unitCost: 125_050,
        },
        { sku: 'B-1', name: 'Bearing', onHand: 1_200_000, unitCost: 400 },
      ],
    });
  });

  test('one accent in a long English file is still read as UTF-8', async () => {
    const rows = Array.from(
      { length: 500 },
      (_, at) =>
        `P-${at},the pump for the cooling of the water in the station and the testing of the line`,
    );
    const { values, remarks } = await reviewOf(
      'assets',
      ['Tag,Name', 'C-1,Café oven', ...rows].join('\n'),
    );
    expect(values[0].name).toBe('Café oven');
    expect(remarks).toEqual([]);
  });

  test('an export that was saved again as a workbook loses its apostrophes', async () => {
    const file = await workbook([
      ['Tag', 'Name'],
      ["'=A1+K2", "'-80 freezer"],
    ]);
    expect((await reviewOf('assets', file)).values).toMatchObject([
      { tag: '=A1+K2', name: '-80 freezer' },
    ]);
  });

  test('a failed formula becomes no tag and no department', async () => {
    expect(
      await reviewOf('assets', 'Tag,Name,Dept\n#REF!,Pump,ICU\nP-2,Fan,#N/A'),
    ).toMatchObject({
      values: [],
      problems: [
        expect.stringContaining('Row 2, Tag: “#REF!”'),
        expect.stringContaining('Row 3, Dept: “#N/A”'),
      ],
    });
  });

  test('a workbook gives the sheet that holds the table, with its dates and its zeros as shown', async () => {
    const file = await workbook(
      [['Read me'], ['Kept by facilities']],
      [
        ['Asset register'],
        [],
        ['Asset Tag', 'Item Name', 'Install date', 'Downtime cost'],
        [
          '007',
          'Pump',
          { value: new Date(Date.UTC(2021, 2, 4)), format: 'dd/mm/yyyy' },
          0.1 + 0.2,
        ],
        [{ value: 123, format: '00000' }, 'Fan', null, 1.25],
      ],
    );
    expect((await reviewOf('assets', file)).fresh).toMatchObject([
      {
        line: 4,
        values: {
          tag: '007',
          installDate: '2021-03-04',
          downtimeCostPerHour: 30,
        },
      },
      { line: 5, values: { tag: '00123', downtimeCostPerHour: 125 } },
    ]);
  });

  test.each([
    [7, '"P-"0000', 'P-0007'],
    [12345, '00-000', '12-345'],
    [12345, '00\\.000', '12.345'],
    [42, '"R&D <"0">"', 'R&D <42>'],
    [1.1, '0.00', '1.10'],
    [0.5, '# ?/?', '1/2'],
    [3, '[<10]"A"0;"B"00', 'A3'],
    [4006381333931, '0', '4006381333931'],
    [4006381333931, '[$-409]General', '4006381333931'],
    [4006381333931, 'General_)', '4006381333931'],
    [4006381333931, 'General;-General;', '4006381333931'],
    [4006381333931, '"General "General', 'General 4006381333931'],
    [4006381333931, '0.00E+00', '4006381333931'],
    [1234567890123450, '0000-0000-0000-0000', '1234-5678-9012-3450'],
    [new Date(Date.UTC(2021, 2, 1)), 'mmm-yy', 'Mar-21'],
  ])('%s in the format %s is the text %s', async (value, format, shown) => {
    const cell = { value, format };
    const file = await workbook([
      ['SKU', 'Name', 'Shelf'],
      [cell, 'Seal', cell],
    ]);
    expect((await reviewOf('stock', file)).values).toMatchObject([
      { sku: shown, shelf: shown },
    ]);
  });

  test('a figure keeps its value whatever its format shows, and a blank stays blank', async () => {
    const file = await workbook([
      ['SKU', 'Name', 'Shelf', 'Qty', 'Cost'],
      [
        'A',
        'Seal',
        { value: null, type: Number, format: '"B"00' },
        { value: 12.5, format: '0" pcs"' },
        { value: 1250.5, format: '#,##0,"k"' },
      ],
    ]);
    expect((await reviewOf('stock', file)).values).toEqual([
      { sku: 'A', name: 'Seal', onHand: 12_500, unitCost: 125_050 },
    ]);
  });

  test('a formula’s result takes its format too', async () => {
    const file = await alteredWorkbook(
      [
        ['SKU', 'Name'],
        [{ value: 8, format: '"P-"0000' }, 'Seal'],
      ],
      xml => xml.replace('<v>8</v>', '<f>7+1</f><v>8</v>'),
    );
    expect((await reviewOf('stock', file)).values).toMatchObject([
      { sku: 'P-0008' },
    ]);
  });

  test('an error in a workbook cell is reported, and not taken for a blank', async () => {
    const file = await alteredWorkbook(
      [
        ['SKU', 'Name', 'Cost'],
        ['A', 'Seal', 77],
      ],
      xml =>
        xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#N/A</v></c>'),
    );
    expect((await reviewOf('stock', file)).problems).toEqual([
      'Row 2, Cost: “#N/A” is not a number.',
    ]);
  });
});

test.each([
  [
    'assets',
    'Barcode,Item Name,Asset Type,Location Name,Serial Number,Purchase Cost',
    { tag: 0, name: 1, category: 2, location: 3, serial: 4 },
  ],
  ['assets', '#,ID,Barcode,ASSET_TAG,Description,Name', { tag: 3, name: 5 }],
  [
    'stock',
    'Item Number,Item Name,QTY,Minimum Quantity,Purchase Cost',
    { sku: 0, name: 1, onHand: 2, minLevel: 3, unitCost: 4 },
  ],
  [
    'stock',
    'Name,Identifier Code,Available Count,Min Count,Cost',
    { sku: 1, name: 0, onHand: 2, minLevel: 3, unitCost: 4 },
  ],
  [
    'stock',
    'Part #,Description,UoM,Quantity',
    { sku: 0, name: 1, unit: 2, onHand: 3 },
  ],
  [
    'stock',
    'SKU,Qty (min),Qty (max),Qty,Cost (total),Cost (unit)',
    { sku: 0, minLevel: 1, onHand: 3, unitCost: 5 },
  ],
  [
    'stock',
    'SKU,Stock (min),Stock (pcs),Price (USD)',
    { sku: 0, minLevel: 1, onHand: 2, unitCost: 3 },
  ],
])('%s columns named %s match unaided', async (kind, header, columns) => {
  expect(
    (await openContent(kind, `${header}\n1,2,3,4`)).value.likeliest.columns,
  ).toEqual(columns);
});

describe('merged cells', () => {
  const merged = (data, ...ranges) =>
    alteredWorkbook(data, xml =>
      xml.replace(
        '</sheetData>',
        `</sheetData><mergeCells>${ranges.map(ref => `<mergeCell ref="${ref}"/>`).join('')}</mergeCells>`,
      ),
    );

  test('a value goes for every row that it spans, as it is shown', async () => {
    const file = await merged(
      [
        ['Tag', 'Name', 'Department', 'Location'],
        ['A', 'Pump', 'ICU', { value: 7, format: '"Room "0' }],
        ['B', 'Fan'],
        ['C', 'Lift', null, 'Roof'],
        ['D', 'Van'],
      ],
      'C2:C4',
      'D2:D3',
      'D4:D40',
    );
    expect((await reviewOf('assets', file)).values).toMatchObject([
      { department: 'ICU', location: 'Room 7' },
      { department: 'ICU', location: 'Room 7' },
      { department: 'ICU', location: 'Roof' },
      { department: 'General', location: 'Roof' },
    ]);
  });

  test('a quantity counts once, and a record two rows high is one record', async () => {
    const file = await merged(
      [
        ['SKU', 'Name', 'Qty', 'Cost'],
        ['A', 'Seal', 5, 2],
        [],
        ['B', 'Belt', 5],
      ],
      'A2:A3',
      'B2:B3',
      'C2:C4',
      'D2:D4',
    );
    const { values, problems, remarks } = await reviewOf('stock', file);
    expect(values).toEqual([
      { sku: 'A', name: 'Seal', onHand: 5000, unitCost: 200 },
      { sku: 'B', name: 'Belt', unitCost: 200 },
    ]);
    expect(problems).toEqual([]);
    expect(remarks).toEqual([
      'Row 4, Qty: This merged cell counts only for row 2.',
    ]);
  });

  test('a merge of the whole sheet adds no rows', async () => {
    const file = await merged(
      [
        ['Name', 'SKU'],
        [null, 'A'],
        ['Belt', 'B'],
      ],
      'A1:XFD1048576',
    );
    expect((await reviewOf('stock', file)).values).toEqual([
      { sku: 'B', name: 'Belt' },
    ]);
  });
});

test('a chart on its own tab is passed over', async () => {
  const parts = unzipSync(
    await workbook(
      [['Chart']],
      [
        ['SKU', 'Name'],
        [{ value: 7, format: '000' }, 'Seal'],
      ],
    ),
  );
  const name = 'xl/_rels/workbook.xml.rels';
  const links = strFromU8(parts[name]).replace(
    'relationships/worksheet',
    'relationships/chartsheet',
  );
  const file = zipSync({
    ...parts,
    [name]: strToU8(links),
    'xl/worksheets/sheet1.xml': strToU8('<chartsheet/>'),
  });
  expect((await reviewOf('stock', file)).values).toEqual([
    { sku: '007', name: 'Seal' },
  ]);
});

test.each(['2E+12', '2,5E+12', '2e+12', '2.00E+012'])(
  '%s is a code that was cut short',
  async code => {
    expect(
      (await reviewOf('stock', `SKU;Name\n${code};Seal\n2E12;Belt`)).problems,
    ).toEqual([expect.stringContaining('Row 2, SKU: The spreadsheet has cut')]);
  },
);

test.each([
  ['"Tag", "Name", "Department"\n"P-1", "Pump", "ICU"', 'Pump'],
  ['"Tag", "Name", "Department"\n"P-1", "Pump\nbig", "ICU"', 'Pump big'],
  ['Tag;Name;Department\n "P-1";   "Pump; big" ;"ICU" ', 'Pump; big'],
  ['Tag | Name | Department\n"P-1" | "2"" pump" | "ICU"', '2" pump'],
  ['Tag,Name,Department\nP-1,"Pump, ""A"", big",ICU', 'Pump, "A", big'],
  ['Tag, Name, Department\nP-1, "Big" pump, ICU', '"Big" pump'],
])('spaces around quoted cells are passed over in %j', async (file, name) => {
  expect((await reviewOf('assets', file)).values).toEqual([
    { tag: 'P-1', name, department: 'ICU' },
  ]);
});

describe('dates', () => {
  test.each([
    '2005-09-23',
    '2005/9/23',
    '20050923',
    '23/09/2005',
    '9/23/05',
    '23.09.05',
    '23 Sep 2005',
    '23-SEP-05',
    'September 23, 2005',
    'Fri, 23rd Sept. 2005',
    '2005-09-23T00:00:00Z',
    '9/23/2005 12:00:00 AM',
    '38618',
  ])('%s is read', async cell => {
    expect((await dates([cell])).values).toMatchObject([
      { installDate: '2005-09-23' },
    ]);
  });

  test('a short year from 50 on is in the last century', async () => {
    const { values } = await dates([
      '1/31/65',
      '31-Jan-50',
      '1/31/27',
      '1/31/2065',
    ]);
    expect(values.map(row => row.installDate)).toEqual([
      '1965-01-31',
      '1950-01-31',
      '2027-01-31',
      '2065-01-31',
    ]);
  });

  test('one telling date settles the order for its column', async () => {
    const { values, questions } = await dates(['03/04/2021', '25/04/2021']);
    expect(values[0].installDate).toBe('2021-04-03');
    expect(questions).toEqual({});
  });

  test('where day and month cannot be told apart, the user is asked', async () => {
    expect(await dates(['03/04/2021'])).toMatchObject({
      values: [],
      questions: { dayOrder: '03/04/2021' },
    });
    expect(
      (await dates(['03/04/2021'], { dayOrder: 'monthFirst' })).values,
    ).toMatchObject([{ installDate: '2021-03-04' }]);
  });
});

describe('numbers', () => {
  test.each([
    '1250.5',
    '$1,250.50',
    'R$ 1.250,50',
    '1\u202f250,5 EUR',
    "CHF 1'250.50",
    '1.2505E+03',
  ])('%s is read', async cell => {
    expect((await costs([cell])).values).toMatchObject([{ unitCost: 125_050 }]);
  });

  test('a third decimal is rounded with a remark, and never taken for thousands', async () => {
    expect(await costs(['4.355', '4.35'])).toMatchObject({
      values: [{ unitCost: 436 }, { unitCost: 435 }],
      remarks: ['Row 2, Cost: “4.355” is rounded to 4.36.'],
    });
  });

  test('cents are reported, and not taken as dollars', async () => {
    expect((await costs(['50¢'])).problems).toEqual([
      'Row 2, Cost: “50¢” is not a number.',
    ]);
  });

  test('a quantity with a unit beside it is reported, and not taken as pieces', async () => {
    expect(
      (await reviewOf('stock', 'SKU,Name,Qty\nA,Bolt,2 DOZ')).problems,
    ).toEqual(['Row 2, Qty: “2 DOZ” is not a number.']);
  });

  test('where nothing shows the decimal mark, the user is asked', async () => {
    expect(await costs(['1,250', '40'])).toMatchObject({
      values: [{ unitCost: 4000 }],
      questions: { decimalMark: '1,250' },
    });
    expect((await costs(['1,250'], { decimalMark: '.' })).values).toMatchObject(
      [{ unitCost: 125_000 }],
    );
    expect((await costs(['1,250'], { decimalMark: ',' })).values).toMatchObject(
      [{ unitCost: 125 }],
    );
  });
});

test('each bad row is named with its column and cause, and the others are kept', async () => {
  const { values, problems } = await reviewOf(
    'assets',
    [
      'Asset Tag,Name,Installed,Downtime cost',
      'P-1,Pump,,',
      ',Fan,,',
      ' p-1 ,Second pump,,',
      'P-2,,,',
      'P-3,Mixer,31/02/2020,lots',
      'P-4,Lift,,-5',
      '4.00638E+12,Scale,,',
      'P-5,Motor, drive,,3',
    ].join('\n'),
  );
  expect(values).toMatchObject([{ tag: 'P-1' }]);
  expect(problems).toEqual([
    'Row 3, Asset Tag: This is required, and it is blank.',
    'Row 4, Asset Tag: “p-1” is also in row 2.',
    'Row 5, Name: This is required, and it is blank.',
    'Row 6, Installed: “31/02/2020” is not a date. Write it like 2024-01-31.',
    'Row 6, Downtime cost: “lots” is not a number.',
    'Row 7, Downtime cost: “-5” is below zero.',
    expect.stringContaining(
      'Row 8, Asset Tag: The spreadsheet has cut this code',
    ),
    expect.stringContaining('Row 9: It has more cells than the header'),
  ]);
});

describe('files that are refused', () => {
  test.each([
    ['nothing in it', '', 'exchange.noRows'],
    ['only a header', 'SKU,Name\n', 'exchange.noRows'],
    [
      'an open quote',
      'SKU,Name\nA,"Seal\nB,Bearing\n',
      'exchange.brokenQuotes',
    ],
    [
      'the old Excel format',
      [0xd0, 0xcf, 0x11, 0xe0, 0xa1],
      'exchange.oldWorkbook',
    ],
    ['half a workbook', 'PK\x03\x04half', 'exchange.unreadable'],
    [
      'too many rows',
      `SKU,Name\n${'A,B\n'.repeat(importLimits.rows + 1)}`,
      'exchange.tooManyRows',
    ],
  ])('one with %s', async (_, content, code) => {
    expect(await refusalOf(content)).toBe(code);
  });

  test('one past the size limit, without reading it', async () => {
    const read = jest.fn();
    const size = importLimits.fileMegabytes * 2 ** 20 + 1;
    expect(
      (await readSpreadsheet('stock', { name: 'big', size, read })).refusal
        .code,
    ).toBe('exchange.fileTooLarge');
    expect(read).not.toHaveBeenCalled();
  });

  test('a small workbook that unpacks to something huge', async () => {
    const part = new Uint8Array(importLimits.unpackedMegabytes * 2 ** 20 + 1);
    expect(
      await refusalOf(zipSync({ 'xl/sharedStrings.xml': part }, { level: 1 })),
    ).toBe('exchange.unpacksTooLarge');
  });

  test('a small workbook with a value in its very last cell', async () => {
    const file = await alteredWorkbook([['SKU', 'Name']], xml =>
      xml.replace(
        '</sheetData>',
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
      ),
    );
    expect(await refusalOf(file)).toBe('exchange.unpacksTooLarge');
  });
});
