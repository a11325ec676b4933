import { memoryPlant } from '../../../test/kit/staffedPlant';
import { stockroom } from '../../../test/kit/stockroom';
import { lowStockNotice } from './lowStock';
import { averageCost, lineCost } from './quantities';

let plant;
let store;
beforeEach(async () => {
  plant = await memoryPlant();
  store = await stockroom(plant);
});

const create = sku =>
  plant.storekeeper.tries('stock.create', {
    itemId: plant.id(`new ${sku}`),
    sku,
    name: 'Belt',
    unit: 'm',
  });

test('the opening quantity, a receipt and a count are ledger entries with a running balance', async () => {
  await store.receive(1.5, 1600);
  await store.count(4);
  expect(await store.ledger()).toMatchObject([
    { seq: 1, kind: 'count', qty: 3000, balance: 3000 },
    { seq: 2, kind: 'receipt', qty: 1500, balance: 4500, unitCost: 1600 },
    { seq: 3, kind: 'count', qty: -500, balance: 4000, userName: 'Sam Tate' },
  ]);
  expect(await store.item()).toMatchObject({ onHand: 4000, unitCost: 1200 });
});

test('an edit cannot set what is on hand, and a corrected cost is logged', async () => {
  expect(await store.edit({ onHand: 99_000 })).toBe('stock.nothingChanged');
  expect(await store.edit({ onHand: 99_000, unitCost: 100 })).toBe('applied');
  expect(await store.item()).toMatchObject({
    onHand: 3000,
    unitCost: 100,
    minLevel: 2000,
  });
  expect((await store.ledger()).at(-1)).toMatchObject({
    kind: 'revaluation',
    qty: 0,
    unitCost: 100,
  });
});

test('SKUs are unique whatever their case and outer spaces, and a changed one is free again', async () => {
  expect(await create(' sk-35 ')).toBe('stock.skuTaken');
  expect(await create('VB-1')).toBe('applied');
  expect(await store.edit({ sku: 'vb-1' })).toBe('stock.skuTaken');
  expect(await store.edit({ sku: 'sk-35' })).toBe('applied');
  expect(await create('SK-35')).toBe('stock.skuTaken');
  expect(await store.edit({ sku: 'SK-36' })).toBe('applied');
  expect(await create('SK-35')).toBe('applied');
});

test('a unit can change until the item is issued, and never under a waiting request', async () => {
  const orderId = await plant.order();
  const request = await store.request(orderId, 1);
  expect(await store.edit({ unit: 'box' })).toBe('applied');
  expect(await store.issue(request, 1)).toBe('stock.unitChanged');
  expect(await store.issue(await store.request(orderId, 1), 1)).toBe('applied');
  expect(await store.edit({ unit: 'pcs' })).toBe('stock.unitFixed');
});

test('only an empty item is archived, and stock that turns up restores it', async () => {
  const archive = () =>
    plant.storekeeper.tries('stock.archive', {
      itemId: store.itemId,
      archived: true,
    });
  expect(await archive()).toBe('stock.stillOnHand');
  await store.count(0);
  expect(await archive()).toBe('applied');
  await store.receive(1, 700);
  expect(await store.item()).toMatchObject({ archived: false, unitCost: 700 });
});

test.each([
  ['no quantity', 0, 1000, 'common.invalid'],
  ['a negative quantity', -1, 1000, 'common.invalid'],
  ['a negative cost', 1, -1, 'common.invalid'],
  ['a fraction of a cent', 1, 0.5, 'common.invalid'],
  ['more than an item can hold', 100_000_000, 1, 'stock.overLimit'],
  ['more than an item can be worth', 1000, 1e12, 'stock.overLimit'],
])('a receipt of %s is refused', async (_, units, unitCost, code) => {
  expect(await store.receive(units, unitCost)).toBe(code);
  expect(await store.ledger()).toHaveLength(1);
});

test('only those who manage stock change items, and only their own company’s', async () => {
  const input = {
    itemId: store.itemId,
    qty: 1,
    counted: 1,
    unitCost: 1,
    archived: false,
  };
  const rival = await memoryPlant({ transact: plant.transact });
  for (const name of [
    'stock.edit',
    'stock.receive',
    'stock.count',
    'stock.archive',
  ]) {
    for (const person of [
      plant.planner,
      plant.t1,
      plant.manager,
      plant.requester,
    ])
      expect(await person.tries(name, input)).toBe('common.notAllowed');
    expect(await rival.storekeeper.tries(name, input)).toBe('common.notFound');
  }
  expect(await plant.planner.tries('stock.create', input)).toBe(
    'common.notAllowed',
  );
});

test('an alert is due on each crossing below the minimum, whatever the cause, and not in between', async () => {
  const alerts = async change => {
    const before = await store.item();
    await change();
    return lowStockNotice(before, await store.item(), 0) !== null;
  };
  expect(await alerts(() => store.count(2))).toBe(false);
  expect(await alerts(() => store.count(1.999))).toBe(true);
  expect(await alerts(() => store.count(0))).toBe(false);
  expect(await alerts(() => store.receive(5, 1000))).toBe(false);
  expect(await alerts(() => store.edit({ minLevel: 6000 }))).toBe(true);
});

test('money is rounded half up, and stays exact past what a double can multiply', () => {
  expect([lineCost(500, 1), lineCost(499, 1), lineCost(1005, 100)]).toEqual([
    1, 0, 101,
  ]);
  expect(averageCost({ onHand: 1000, unitCost: 1 }, 1000, 2)).toBe(2);
  expect(averageCost({ onHand: 2, unitCost: 1 }, 1, 2)).toBe(1);
  expect(averageCost({ onHand: 1, unitCost: 1 }, 2, 2)).toBe(2);
  expect(lineCost(99_999_999_999, 1_000_501)).toBe(100_050_099_998_999);
});
