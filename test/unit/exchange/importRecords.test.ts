import fc from 'fast-check';
import { formatFor } from '@i18n/format';
import { t } from '@i18n/translate';
import { refused } from '@models/changes/refusal';
import { csvBytes } from '@models/exchange/csv';
import { sendImport } from '@models/exchange/sendImport';
import { newId } from '@services/device/ids';
import {
  assetTable,
  stockTable,
  templateTable,
} from '@viewmodels/exchange/exportTables';
import { assetRegister } from '../../kit/assetRegister';
import {
  holdingsOf,
  importerFor,
  openContent,
  reviewOf,
} from '../../kit/importing';
import { memoryPlant } from '../../kit/staffedPlant';

const format = formatFor({ timeZone: 'UTC', currency: 'USD' }, 0);
const named = (plant, collection, name) =>
  plant.all(collection).find(record => record.name === name);

async function importInto(
  plant,
  kind,
  content,
  { as = plant.admin, ...choices } = {},
) {
  const review = await reviewOf(kind, content, {
    holdings: holdingsOf(plant, kind),
    ...choices,
  });
  const { progress } = await sendImport(review.batch, {
    send: importerFor(plant, as),
  });
  return { review, ...progress };
}

test('a unit in another case or with a full stop is the same unit', async () => {
  const plant = await memoryPlant();
  await importInto(plant, 'stock', 'SKU,Name,Unit\nA,Seal,pcs');
  const { review } = await importInto(
    plant,
    'stock',
    'SKU,Name,Unit\nA,Seal,PCS\nB,Bolt,Pcs.\nC,Oil,L\nD,Glycol,l',
  );
  expect(review.same).toBe(1);
  expect(review.values.map(({ unit }) => unit)).toEqual(['pcs', 'L', 'L']);
});

test('new assets get their places, a first log entry and a code each', async () => {
  const plant = await memoryPlant();
  const { created, review } = await importInto(
    plant,
    'assets',
    'Tag,Name,Department,Location\nA,Fan,icu,BAY 3\nB,Lift,Stores,Block A > Room 1\nC,Hoist,STORES.,Block A > Room 2\nD,Van,,',
  );

  expect(created).toBe(4);
  expect([...review.newPlaces.department.values()]).toEqual([
    'Stores',
    'General',
  ]);
  expect(
    plant
      .all('departments')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['General', 'ICU', 'Stores']);
  expect(plant.all('locations')).toHaveLength(
    1 + review.newPlaces.location.size,
  );
  expect(named(plant, 'locations', 'Room 2').parentId).toBe(
    named(plant, 'locations', 'Block A').id,
  );
  expect(named(plant, 'assets', 'Fan')).toMatchObject({
    departmentId: plant.departmentId,
    locationId: plant.locationId,
  });
  expect(
    plant.all('transfers').find(entry => entry.assetTag === 'D'),
  ).toMatchObject({
    seq: 1,
    kind: 'registered',
    toDeptName: 'General',
    toLocationName: 'Main site',
    userId: plant.admin.id,
  });
  const coded = [...plant.all('assets'), ...plant.all('locations')];
  expect(new Set(coded.flatMap(({ id, qrCode }) => [id, qrCode])).size).toBe(
    2 * coded.length,
  );
});

test('carrying on after a lost answer adds nothing twice', async () => {
  const plant = await memoryPlant();
  const { batch } = await reviewOf('assets', assetRegister(450));
  const send = importerFor(plant);
  const cutOff = await sendImport(batch, {
    async send(part) {
      const answer = await send(part);
      return part.rows[0] === batch.rows[0]
        ? answer
        : refused('common.timeout');
    },
  });
  expect(cutOff).toMatchObject({
    progress: { sent: 200 },
    refusal: { code: 'common.timeout' },
  });

  const { progress } = await sendImport(batch, { send, from: cutOff.progress });
  expect(progress).toEqual({
    sent: 450,
    created: 250,
    updated: 0,
    unchanged: 200,
    refused: [],
  });
  expect(
    ['assets', 'transfers', 'departments', 'locations'].map(
      kind => plant.all(kind).length,
    ),
  ).toEqual([451, 451, 6, 34]);
});

test('a path that starts at the top does not name an inner location', async () => {
  const plant = await memoryPlant();
  const remarksFor = async place =>
    (await importInto(plant, 'assets', `Tag,Name,Location\nF-1,Fan,${place}`))
      .review.remarks;
  await remarksFor('Yard > Store');
  expect(await remarksFor('Store')).toEqual([]);
  expect(await remarksFor('> Store')).toEqual([
    expect.stringContaining('The asset stays where it is'),
  ]);
});

test('an update changes the details that the file gives, and never where an asset is', async () => {
  const plant = await memoryPlant();
  const before = await plant.read('assets', plant.assetId);
  const file =
    'Tag,Name,Category,Department,Location,Status\np-7,Syringe pump,,Ward B,Room 12,Retired';

  expect(await importInto(plant, 'assets', file)).toMatchObject({
    unchanged: 1,
  });
  expect(await plant.read('assets', plant.assetId)).toEqual(before);

  const { updated, review } = await importInto(plant, 'assets', file, {
    update: true,
  });
  expect(updated).toBe(1);
  expect(review.remarks).toEqual([
    'Row 2, Department: The asset stays where it is. To put it in “Ward B”, transfer or move it.',
    expect.stringContaining('Row 2, Location: The asset stays'),
    expect.stringContaining('Row 2, Status: The asset keeps its status'),
  ]);
  expect(await plant.read('assets', plant.assetId)).toEqual({
    ...before,
    name: 'Syringe pump',
    rev: before.rev + 1,
  });
  expect([...plant.all('transfers'), ...plant.all('departments')]).toHaveLength(
    2,
  );
});

test('quantities go through the ledger, and a repeat books nothing', async () => {
  const plant = await memoryPlant();
  const options = { as: plant.storekeeper, update: true };
  await importInto(plant, 'stock', 'SKU,Name,Qty,Cost\nS-1,Seal,5,10', options);
  const { review } = await importInto(
    plant,
    'stock',
    'SKU,Qty\ns-1,3.5',
    options,
  );
  await importerFor(plant)(review.batch);

  expect(plant.all('stockItems')).toMatchObject([
    { sku: 'S-1', name: 'Seal', unit: 'pcs', onHand: 3500, unitCost: 1000 },
  ]);
  expect(plant.all('stockMoves')).toMatchObject([
    { qty: 5000 },
    { kind: 'count', qty: -1500, balance: 3500 },
  ]);
});

test('the review counts the records on which each field would change', async () => {
  const plant = await memoryPlant();
  await importInto(plant, 'stock', 'SKU,Name,Qty\nA,Seal,3\nB,Belt,1');
  const { review } = await importInto(
    plant,
    'stock',
    'SKU,Name,Qty\nA,Seal,5\nB,V-belt,2\nC,Oil,1',
  );
  expect(review.changing).toEqual({ name: 1, onHand: 2 });
});

test('the advice on bad stock rows warns against updating from the same file', () => {
  expect(t('exchange.import.problemsHint', { context: 'stock' })).toContain(
    'Update unticked',
  );
});

test('a model column names new assets, and renames others only when it is chosen', async () => {
  const plant = await memoryPlant();
  const { name } = await plant.read('assets', plant.assetId);
  const file = 'Tag,Model,Serial\nP-7,X200,S1\nP-8,X300,S2';

  await importInto(plant, 'assets', file, { update: true });
  expect(named(plant, 'assets', name)).toMatchObject({ serial: 'S1' });
  expect(named(plant, 'assets', 'X300').tag).toBe('P-8');

  await importInto(plant, 'assets', file, { update: true, onlyForNew: [] });
  expect(named(plant, 'assets', 'X200').tag).toBe('P-7');
});

describe('a bare location name beside a path in the same file', () => {
  const review = (...rows) =>
    reviewOf('assets', ['Tag,Name,Location', ...rows].join('\n'));
  const [full, bare] = ['A,Fan,Block A > Room 12', 'B,Lift,room 12'];

  test.each([
    [full, bare],
    [bare, full],
  ])('is the same room: %s, then %s', async (first, second) => {
    const path = ['Block A', 'Room 12'];
    const { fresh, newPlaces } = await review(first, second);
    expect(fresh).toMatchObject([
      { line: 2, path },
      { line: 3, path },
    ]);
    expect(newPlaces.location.size).toBe(2);
  });

  test('is reported where two rooms have it', async () => {
    expect(
      (await review(full, bare, 'C,Bed,Block B > Room 12')).problems,
    ).toEqual([expect.stringContaining('Row 3, Location: Several locations')]);
  });

  test('takes nothing from a row that is left out', async () => {
    expect((await review('A,,Block A > Room 12', bare)).fresh).toMatchObject([
      { path: ['room 12'] },
    ]);
  });
});

test('a row that the server refuses leaves nothing behind and stops no other', async () => {
  const plant = await memoryPlant();
  await plant.admin.does('asset.sticker', {
    assetId: plant.assetId,
    code: 'OLD-1',
  });
  const { batch } = await reviewOf(
    'assets',
    'Tag,Name,Department,Sticker\nA,Fan,Roof,OLD-1\nB,Lift,ICU,OLD-2',
  );

  expect((await importerFor(plant)(batch)).value).toMatchObject({
    created: 1,
    refused: [{ line: 2, refusal: { code: 'assets.stickerTaken' } }],
  });
  expect(plant.all('assets').map(({ tag }) => tag)).toEqual(['P-7', 'B']);
  expect(plant.all('departments')).toHaveLength(1);
});

test('the review names what the company’s own records rule out', async () => {
  const plant = await memoryPlant();
  await importInto(
    plant,
    'assets',
    'Tag,Name,Location,Sticker\nA,Fan,East > Roof,OLD-1\nB,Fan,West > Roof,\nC,Fan,West > Attic,',
  );
  await plant.admin.does('location.archive', {
    locationId: plant.locationId,
    archived: true,
  });
  const { fresh, problems } = await reviewOf(
    'assets',
    'Tag,Name,Location,Sticker\nD,Fan,Roof,\nE,Fan,attic,\nF,Fan,Bay 3,\nG,Fan,Cellar,\nH,Fan,West,old-1',
    { holdings: { ...holdingsOf(plant, 'assets'), mayAddPlaces: false } },
  );
  expect(fresh).toMatchObject([{ path: ['West', 'Attic'] }]);
  expect(problems).toEqual([
    expect.stringContaining(
      'Row 2, Location: Several locations are called “Roof”',
    ),
    expect.stringContaining('Row 4, Location: “Bay 3” is archived'),
    expect.stringContaining('Row 5, Location: “Cellar” does not exist'),
    'Row 6, Sticker: “old-1” is already on another asset.',
  ]);
});

test('an import can do no more than its user’s profile', async () => {
  const plant = await memoryPlant();
  const { batch } = await reviewOf(
    'assets',
    'Tag,Name,Department,Location\nA,Fan,ICU,Bay 3\nB,Lift,Stores,Bay 3',
  );

  await expect(importerFor(plant, plant.storekeeper)(batch)).rejects.toThrow(
    'common.notAllowed',
  );
  expect((await importerFor(plant, plant.planner)(batch)).value).toMatchObject({
    created: 1,
    refused: [{ line: 3, refusal: { code: 'exchange.mayNotAddPlace' } }],
  });
});

test.each(['assets', 'stock'])(
  'every column of the %s template is recognised',
  async kind => {
    const [header] = templateTable(kind);
    const { value } = await openContent(kind, csvBytes([header, ['A']]));
    expect(Object.values(value.likeliest.columns)).toEqual(
      header.map((_, at) => at),
    );
  },
);

describe('an export imports back unchanged', () => {
  const text = fc
    .string({
      unit: fc.constantFrom(...'=+-@\'",; 0aÉ泵'),
      minLength: 1,
      maxLength: 8,
    })
    .filter(value => value.trim() !== '');
  const several = (key, fields) =>
    fc.uniqueArray(fc.record({ [key]: text, name: text, ...fields }), {
      minLength: 1,
      maxLength: 5,
      selector: record => record[key].trim().toLowerCase(),
    });
  const runs = { seed: 8, numRuns: 25 };

  async function expectRoundTrip(plant, kind, exportOf) {
    const file = csvBytes(exportOf(plant));
    const home = await reviewOf(kind, file, {
      holdings: holdingsOf(plant, kind),
    });
    expect([
      home.batch.rows,
      home.problems,
      home.remarks,
      home.questions,
    ]).toEqual([[], [], [], {}]);

    const elsewhere = await memoryPlant();
    await importInto(elsewhere, kind, file);
    const withoutCodes = rows => rows.map(row => row.slice(0, 11));
    expect(withoutCodes(exportOf(elsewhere))).toEqual(
      withoutCodes(exportOf(plant)),
    );
  }

  const assetsOf = plant =>
    assetTable(plant.all('assets'), holdingsOf(plant, 'assets'), format);

  test('for assets', () =>
    fc.assert(
      fc.asyncProperty(
        several('tag', {
          serial: text,
          installDate: fc.constantFrom(null, '2021-03-04'),
          downtimeCostPerHour: fc.nat(),
          retired: fc.boolean(),
        }),
        text,
        async (assets, room) => {
          const plant = await memoryPlant();
          const { admin, departmentId } = plant;
          const locationId = newId();
          await admin.does('location.create', {
            locationId,
            name: room,
            parentId: plant.locationId,
          });
          for (const { retired, ...fields } of assets) {
            const assetId = newId();
            await admin.does('asset.create', {
              ...fields,
              assetId,
              departmentId,
              locationId,
            });
            if (retired)
              await admin.does('asset.retire', { assetId, reason: 'Worn out' });
          }
          await expectRoundTrip(plant, 'assets', assetsOf);
        },
      ),
      runs,
    ));

  test('for locations that share names across levels', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.array(fc.constantFrom('Store', 'Yard'), {
            minLength: 1,
            maxLength: 3,
          }),
          { minLength: 2, maxLength: 5 },
        ),
        async paths => {
          const plant = await memoryPlant();
          const { admin, departmentId, id } = plant;
          const made = new Set();
          for (const [index, path] of paths.entries()) {
            let parentId = null;
            for (const name of path) {
              const locationId = `${parentId ?? id('top')}-${name}`;
              if (!made.has(locationId))
                await admin.does('location.create', {
                  locationId,
                  name,
                  parentId,
                });
              made.add((parentId = locationId));
            }
            await admin.does('asset.create', {
              assetId: newId(),
              tag: `A-${index}`,
              name: 'Fan',
              departmentId,
              locationId: parentId,
            });
          }
          await expectRoundTrip(plant, 'assets', assetsOf);
        },
      ),
      runs,
    ));

  test('for stock', () =>
    fc.assert(
      fc.asyncProperty(
        several('sku', {
          unit: text,
          onHand: fc.nat(999_999),
          minLevel: fc.nat(9999),
          unitCost: fc.nat(999_999),
        }),
        async items => {
          const plant = await memoryPlant();
          for (const item of items)
            await plant.admin.does('stock.create', {
              ...item,
              itemId: newId(),
            });
          await expectRoundTrip(plant, 'stock', from =>
            stockTable(from.all('stockItems'), format),
          );
        },
      ),
      runs,
    ));
});
