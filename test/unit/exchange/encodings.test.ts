import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { openContent, reviewOf } from '../../kit/importing';

const stockOf = names =>
  ['SKU;Name;Qty', ...names.map((name, at) => `A-${at};${name};4`)].join(
    '\r\n',
  );
const encoded = (encoding, text) =>
  (/^(shift_jis|gbk|big5|euc-kr)$/.test(encoding)
    ? createMultibyteEncoder
    : createSinglebyteEncoder)(encoding)(text);
const spellingsIn = async file =>
  (await openContent('stock', file)).value.spellings;

test.each([
  ['windows-1252', ['Vedação', 'Pompe à eau']],
  ['windows-1252', ['½ inch', 'Ø 35 mm']],
  ['windows-1250', ['Čerpadlo', 'Těsnění hřídele']],
  ['windows-1250', ['Zawór', 'Łożysko', 'Wąż']],
  ['windows-1250', ['Tömítés', 'Szűrő']],
  ['iso-8859-2', ['Zawór', 'Łożysko', 'Wąż']],
  ['windows-1254', ['Kompresör', 'Dişli yağı']],
  ['windows-1257', ['Sūknis', 'Guolių tepalas']],
  ['windows-1251', ['Насос', 'Болт M8х20']],
  ['windows-1253', ['Αντλία νερού']],
  ['windows-1255', ['משאבה']],
  ['macintosh', ['Kühler', 'Clé à choc']],
  ['shift_jis', ['ポンプ', '表示灯']],
  ['gbk', ['PLC控制器', '轴承']],
  ['big5', ['軸承', '馬達']],
  ['euc-kr', ['베어링']],
])(
  'in %s, %j has one right spelling on offer, and it gives what a clean file does',
  async (encoding, names) => {
    const clean = stockOf(names);
    const file = encoded(encoding, clean);
    const right = (await spellingsIn(file)).filter(({ sample }) =>
      sample.split(', ').every(word => clean.includes(word)),
    );
    expect(right).toHaveLength(1);

    const { values } = await reviewOf('stock', file, right[0]);
    expect(values.map(({ name }) => name)).toEqual(names);
  },
);

test('the one word that tells two encodings apart is found at the end of a long file', async () => {
  const names = [...Array(3000).fill('Kompresör'), 'Dişli'];
  const spellings = await spellingsIn(encoded('windows-1254', stockOf(names)));
  expect(spellings).toEqual(
    expect.arrayContaining([
      { encoding: 'windows-1252', sample: expect.stringContaining('Diþli') },
      { encoding: 'windows-1254', sample: expect.stringContaining('Dişli') },
    ]),
  );
});

test('a stray piece of UTF-8 spoils its own row, and hides no spelling', async () => {
  const file = Buffer.concat([
    encoded('windows-1252', stockOf(['Válvula señal', 'Tubo 2'])),
    Buffer.from('\r\nA-2;Codo 2”;4'),
  ]);
  const [first] = await spellingsIn(file);
  expect(first).toEqual({
    encoding: 'windows-1252',
    sample: expect.stringContaining('señal'),
  });
  expect(await reviewOf('stock', file, first)).toMatchObject({
    values: [{ name: 'Válvula señal' }, { name: 'Tubo 2' }],
    problems: [expect.stringMatching(/^Row 4, Name: .* is damaged/)],
  });
});

test('currency signs in a code page are read once it is chosen', async () => {
  const file = encoded('windows-1252', 'SKU;Name;Cost (€)\nA;Seal;1.250,50 €');
  expect(
    (await reviewOf('stock', file, { encoding: 'windows-1252' })).values,
  ).toMatchObject([{ unitCost: 125_050 }]);
});

test.each([
  ['plain English', stockOf(['Bearing'])],
  ['UTF-8', stockOf(['Łożysko'])],
  ['UTF-16', Buffer.from(`\ufeff${stockOf(['Łożysko'])}`, 'utf16le')],
])('%s raises no question', async (_, file) => {
  expect(await spellingsIn(file)).toEqual([]);
});

test('a letter that an earlier program lost is reported, and not saved', async () => {
  expect(
    await reviewOf('stock', stockOf(['Veda\ufffdo', 'Łożysko'])),
  ).toMatchObject({
    values: [{ name: 'Łożysko' }],
    problems: [
      'Row 2, Name: A letter of “Veda\ufffdo” is damaged. Type it again.',
    ],
  });
});

test('UTF-16 with no byte-order mark is refused, and not read with gaps', async () => {
  const file = Buffer.from(stockOf(['Bearing']), 'utf16le');
  expect((await openContent('stock', file)).refusal.code).toBe(
    'exchange.unreadable',
  );
});
