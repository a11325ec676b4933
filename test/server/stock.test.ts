import { lowStockNotice } from '@models/stock/lowStock';
import { deliver } from '@server/notifications/deliver';
import { emulatedPlant, eventually } from '../kit/emulatedPlant';
import { stockroom } from '../kit/stockroom';

let plant;
beforeAll(async () => void (plant = await emulatedPlant()));

const toldOf = async (topicId, person) =>
  (await plant.all('notifications'))
    .filter(row => row.topic.id === topicId && row.userId === person.id)
    .sort((a, b) => a.at - b.at);

test('racing issues never take stock below zero', async () => {
  const store = await stockroom(plant, { sku: 'RACE', onHand: 5000 });
  const requests = [];
  for (let racer = 0; racer < 4; racer++)
    requests.push(await store.request(await plant.order(), 2));

  const outcomes = await Promise.all(
    requests.map(request => store.issue(request, 2)),
  );

  expect(outcomes.sort()).toEqual([
    'applied',
    'applied',
    'stock.overOnHand',
    'stock.overOnHand',
  ]);
  expect((await store.ledger()).map(move => move.balance)).toEqual([
    5000, 3000, 1000,
  ]);
  expect(await store.item()).toMatchObject({ onHand: 1000 });
  expect(
    (await plant.all('consumptions')).filter(
      ({ itemId }) => itemId === store.itemId,
    ),
  ).toHaveLength(2);
}, 120_000);

test('a request that two people issue at once is issued once', async () => {
  const store = await stockroom(plant, { sku: 'TWICE' });
  const request = await store.request(await plant.order(), 1);
  const outcomes = await Promise.all([
    store.issue(request, 1),
    store.issue(request, 1),
  ]);
  expect(outcomes.sort()).toEqual(['applied', 'stock.issued']);
  expect(await store.item()).toMatchObject({ onHand: 2000 });
});

test('storekeepers are told once each time an item falls below its minimum', async () => {
  const store = await stockroom(plant, { sku: 'LOW' });
  const before = await store.item();
  await store.issue(await store.request(await plant.order(), 5), 2);
  const crossing = lowStockNotice(before, await store.item(), Date.now());
  await store.count(0.5);
  await store.receive(9.5, 1200);
  await store.edit({ minLevel: 12_000 });

  const alerts = [
    {
      text: 'Low stock: Seal kit',
      detail: '1 pcs left, minimum 2',
      read: false,
    },
    { detail: '10 pcs left, minimum 12' },
  ];
  await eventually(async () =>
    expect(await toldOf(store.itemId, plant.storekeeper)).toMatchObject(alerts),
  );
  await deliver(crossing);
  expect(await toldOf(store.itemId, plant.storekeeper)).toHaveLength(2);
  expect(await toldOf(store.itemId, plant.t1)).toEqual([]);
});

test('the store is told of a request, and the technician of its approval and issue', async () => {
  const store = await stockroom(plant, { sku: 'TOLD' });
  const orderId = await plant.order();
  const { number } = await plant.read('orders', orderId);
  const partRequestId = await store.request(orderId, 1.5);
  await plant.storekeeper.does('part.approve', { partRequestId });
  await store.issue(partRequestId, 1);

  await eventually(async () => {
    expect(await toldOf(partRequestId, plant.storekeeper)).toMatchObject([
      {
        text: `Ravi Kumar needs a part for #${number}`,
        detail: '1.5 pcs · Seal kit',
      },
    ]);
    expect(await toldOf(partRequestId, plant.t1)).toMatchObject([
      { text: `Part approved for #${number}` },
    ]);
    expect((await toldOf(orderId, plant.t1)).at(-1)).toMatchObject({
      kind: 'partUsed',
      read: false,
    });
  });
});
