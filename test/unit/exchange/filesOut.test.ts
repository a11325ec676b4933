import fc from 'fast-check';
import Papa from 'papaparse';
import { formatFor } from '@i18n/format';
import { csvBytes, unguarded } from '@models/exchange/csv';
import { labelPapers, labelSlot, perSheet } from '@models/exchange/labelPapers';
import { newId } from '@services/device/ids';
import { labelPdf } from '@services/exchange/labelPdf';
import { reportPdf } from '@services/exchange/reportPdf';
import { orderTable } from '@viewmodels/exchange/exportTables';
import { orderReport } from '@viewmodels/exchange/orderReport';
import { memberIn } from '../../kit/importing';
import { printedPages, testFonts } from '../../kit/printedPages';
import { june, memoryPlant } from '../../kit/staffedPlant';

const NAMES = [
  'Câmara fria',
  'Pompe à chaleur réversible de la salle d’opération, côté cour, avec échangeur à plaques',
  'Sprężarka śrubowa Łódź',
  'Насос охлаждения',
  'Hochdruckreinigungsgeräteanschlussverteilerkasten',
];

const labelsFor = count =>
  Array.from({ length: count }, (_, index) => ({
    code: `Zq7Lm2Xc9RtB4vKp${1000 + index}`,
    heading:
      index % 9 === 8
        ? `NORTH-PLANT/LINE-2/CONVEYOR-DRIVE-${index}`
        : `P-${index}`,
    detail: NAMES[index % NAMES.length],
  }));

const print = (labels, paper, used = 0) =>
  labelPdf(
    {
      title: 'QR labels',
      companyName: 'Northfield Works',
      labels,
      paper,
      used,
    },
    testFonts(),
  );

describe('labels', () => {
  test('65 labels with long names all decode, and keep to the sheet’s grid down to the last row', async () => {
    const labels = labelsFor(65);
    const pages = await printedPages(
      await print(labels, labelPapers.L7651),
      [0],
    );
    expect(pages).toHaveLength(1);
    const [page] = pages;

    // Avery's own measures for L7651, not worked out by the code under test.
    const cells = labels.map((_, at) => ({
      left: 4.7 + (at % 5) * 40.6,
      top: 10.7 + Math.floor(at / 5) * 21.2,
      width: 38.1,
      height: 21.2,
    }));
    const scans = cells.map(page.scan);
    expect(scans.map(scan => scan?.code)).toEqual(
      labels.map(({ code }) => code),
    );
    const inset = scans[0].left - cells[0].left;
    cells.forEach(({ left, top, height }, at) => {
      expect(Math.abs(scans[at].middle - top - height / 2)).toBeLessThan(1);
      expect(Math.abs(scans[at].left - left - inset)).toBeLessThan(1);
    });
    const edges = cells
      .slice(0, 5)
      .flatMap(({ left, width }) => [left + 1, left + width - 1]);
    expect(edges.filter(page.inkedAt)).toEqual([]);
    for (const name of [
      'Câmara fria',
      'Sprężarka śrubowa Łódź',
      'Насос охлаждения',
    ])
      expect(page.text).toContain(name);
  });

  test.each(Object.entries(labelPapers))(
    'a partly used %s sheet is finished before the next is begun',
    async (_, paper) => {
      const labels = labelsFor(2);
      const last = perSheet(paper) - 1;
      const [first, second] = await printedPages(
        await print(labels, paper, last),
        [0, 1],
      );
      const area = position => ({ ...paper, ...labelSlot(paper, position) });

      expect(first.scan(area(0))).toBeNull();
      expect(first.scan(area(last)).code).toBe(labels[0].code);
      expect(second.scan(area(0)).code).toBe(labels[1].code);
    },
  );

  // Millimetres to the last label's corner, worked out from the gLabels templates.
  test.each([
    ['L7165', 106.3, 216.2],
    ['L7163', 106.4, 243.8],
    ['L7160', 139.6, 244.1],
    ['L7651', 167.1, 265.3],
    ['5163', 110.5, 215.9],
    ['5160', 145.3, 241.3],
  ])(
    'the last label of %s is within 1 mm of its published place',
    (name, left, top) => {
      const paper = labelPapers[name];
      const slot = labelSlot(paper, perSheet(paper) - 1);
      expect(Math.hypot(slot.left - left, slot.top - top)).toBeLessThan(1);
    },
  );

  test('a name in a script that the font lacks still gives a label with its tag', async () => {
    const [page] = await printedPages(
      await print(
        [{ code: newId(), heading: 'P-1', detail: 'पंप 泵 🔧' }],
        labelPapers.L7160,
      ),
    );
    expect(page.text).toContain('P-1');
  });
});

/** Closed on 1 June after 1.5 h by Ravi at 40.00, with two seals at 10.00. */
async function closedOrder(notes) {
  const plant = await memoryPlant();
  const orderId = await plant.order('inProgress', {
    title: 'Vedação is leaking',
    steps: ['Isolate the pump', 'Fit the new seal'],
  });
  const [itemId, partRequestId] = [newId(), newId()];
  await plant.storekeeper.does('stock.create', {
    itemId,
    sku: 'S-1',
    name: 'Seal kit',
    unit: 'pcs',
    onHand: 3000,
    unitCost: 1000,
  });
  await plant.t1.does('part.request', {
    partRequestId,
    orderId,
    itemId,
    qty: 2000,
  });
  await plant.storekeeper.does('part.issue', { partRequestId, qty: 2000 });
  for (const { id: stepId } of (await plant.read('orders', orderId)).checklist)
    await plant.t1.does('order.tick', { orderId, stepId, done: true });
  plant.setClock(june(1, '09:30'));
  await plant.t1.does('order.close', { orderId, notes });
  return {
    order: await plant.read('orders', orderId),
    events: plant.eventsOf(orderId),
    printing: {
      member: await memberIn(plant, plant.planner),
      now: plant.now(),
      unsynced: false,
    },
  };
}

describe('an order’s report', () => {
  const textOf = async report =>
    (await printedPages(await reportPdf(report, 'a4', testFonts()))).map(
      ({ text }) => text,
    );

  test('holds its checklist, times, parts, notes, history and a place to sign', async () => {
    const { order, events, printing } = await closedOrder('Seal replaced');
    const text = (await textOf(orderReport(order, events, printing))).join(' ');
    for (const words of [
      'Service order #1',
      'Vedação is leaking',
      'Checklist Isolate the pump Fit the new seal',
      'Ravi Kumar 1 Jun 2027, 08:00 – 09:30 1 h 30 $60.00',
      'Seal kit 2 pcs $20.00',
      '$80.00',
      'Notes Seal replaced',
      'Lena Brandt Approved',
      'Name, signature and date',
    ])
      expect(text).toContain(words);
    expect(text).not.toMatch(/today|lacks part/);
  });

  test('carries long notes over the page, and says when its history is incomplete', async () => {
    const lines = Array.from(
      { length: 150 },
      (_, index) => `Reading ${index} fine.`,
    );
    const { order, events, printing } = await closedOrder(lines.join('\n'));
    const pages = await textOf(
      orderReport(order, events.slice(0, 2), printing),
    );

    expect(pages.length).toBeGreaterThan(2);
    expect(pages.join(' ').match(/Reading \d+ fine\./g)).toEqual(lines);
    expect(pages.at(-1)).toContain('This copy lacks part of the history');
  });
});

describe('CSV files', () => {
  const textOf = rows => Buffer.from(csvBytes(rows)).toString();

  test('no text can run as a formula, and numbers stay numbers', () => {
    const cells = [
      '=1+1',
      '+1',
      '-1',
      '@SUM(A1)',
      '\t=1',
      ' =1',
      '=A1\nB1',
      '＝1',
    ];
    const [row] = Papa.parse(textOf([[...cells, -1.5, 'A-1', null]]), {
      delimiter: ',',
    }).data;
    expect(row).toEqual([...cells.map(cell => `'${cell}`), '-1.5', 'A-1', '']);
  });

  test('nor can any where the spreadsheet splits at semicolons', () => {
    const pieces = textOf([
      ['P-1', 'a;=1+1;b', 'Checked\n@SUM(A1)', 'a; "+1'],
    ]).split(/[;\n]/);
    expect(pieces.filter(piece => /^[" ]*[=+@]/.test(piece))).toEqual([]);
  });

  test('any guarded text reads back as it was', () => {
    const text = fc.string({
      unit: fc.constantFrom(...`a=-';" \t\n`),
      minLength: 1,
    });
    fc.assert(
      fc.property(text, cell => {
        const [[read]] = Papa.parse(textOf([[cell]]), {
          delimiter: ',',
          newline: '\r\n',
        }).data;
        expect(unguarded(read)).toBe(cell);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('Excel is told that the text is UTF-8', () => {
    expect(textOf([['Name'], ['Câmara, "B"']])).toBe(
      '\ufeffName\r\n"Câmara, ""B"""\r\n',
    );
  });

  test('orders carry their labor and parts, in the company’s time zone', async () => {
    const { order, printing } = await closedOrder('Seal replaced');
    const format = formatFor(printing.member.company, printing.now);
    const lines = layout =>
      Papa.parse(textOf(orderTable([order], layout, format)), {
        header: true,
        skipEmptyLines: true,
      }).data;

    expect(lines('orders')).toMatchObject([
      {
        Order: '1',
        Ended: '2027-06-01 09:30',
        'Labor hours': '1.5',
        'Labor and parts (USD)': '80.00',
        Labor: 'Ravi Kumar 1 h 30',
        Parts: '2 pcs Seal kit',
      },
    ]);
    expect(lines('labor')).toMatchObject([
      {
        Order: '1',
        Person: 'Ravi Kumar',
        'Hourly rate (USD)': '40.00',
        'Cost (USD)': '60.00',
      },
    ]);
    expect(lines('parts')).toMatchObject([
      { Order: '1', Part: 'Seal kit', Quantity: '2', 'Cost (USD)': '20.00' },
    ]);
  });
});
