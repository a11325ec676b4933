import fc from 'fast-check';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { stockroom } from '../../../test/kit/stockroom';
import { sumOf } from '../core/numbers';

const kinds = [
  'receive',
  'count',
  'request',
  'issue',
  'return',
  'reject',
  'cancel',
];
const weights = [2, 1, 5, 6, 4, 1, 1];
const step = fc.record({
  kind: fc.oneof(
    ...kinds.map((kind, index) => ({
      arbitrary: fc.constant(kind),
      weight: weights[index],
    })),
  ),
  pick: fc.nat(50),
  units: fc.integer({ min: 1, max: 3000 }).map(qty => qty / 1000),
  cost: fc.nat(5000),
});

const totals = lines => [
  sumOf(lines, line => line.qty),
  sumOf(lines, line => line.cost),
];

async function expectBalancedBooks(plant, store) {
  const ledger = await store.ledger();
  let balance = 0;
  ledger.forEach((move, index) => {
    balance += move.qty;
    expect(balance).toBeGreaterThanOrEqual(0);
    expect(move).toMatchObject({ seq: index + 1, balance });
  });
  expect((await store.item()).onHand).toBe(balance);

  const ofItem = ({ itemId }) => itemId === store.itemId;
  const used = plant.all('consumptions').filter(ofItem);
  for (const { id, qty, cost, unitCost } of used) {
    const moves = ledger.filter(move => move.partRequestId === id);
    expect(qty + sumOf(moves, move => move.qty)).toBe(0);
    expect(cost).toBe(Math.round((qty * unitCost) / 1000));
  }
  for (const order of plant.all('orders')) {
    expect(totals(order.parts.filter(ofItem))).toEqual(
      totals(used.filter(({ orderId }) => orderId === order.id)),
    );
    expect(order.waitingPartIds).toEqual(
      plant
        .all('partRequests')
        .filter(
          ({ orderId, status }) =>
            orderId === order.id && status === 'requested',
        )
        .map(({ id }) => id),
    );
  }
}

test('whatever is done, on hand equals the ledger, is never negative, and orders pay for what they kept', async () => {
  const applied = new Set();
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 40 }),
    async steps => {
      const plant = await memoryPlant();
      const stores = [
        await stockroom(plant),
        await stockroom(plant, { sku: 'OIL', unit: 'L', unitCost: 333 }),
      ];
      const orders = [
        await plant.order(),
        await plant.order(),
        await plant.order(),
      ];

      for (const [index, { kind, pick, units, cost }] of steps.entries()) {
        const store = stores[pick % stores.length];
        const orderId = orders[pick % orders.length];
        const candidates = plant
          .all('partRequests')
          .filter(
            ({ status }) => (status === 'issued') === (kind === 'return'),
          );
        const partRequestId =
          candidates[pick % candidates.length]?.id ?? 'none';
        const outcome = await {
          receive: () => store.receive(units, cost),
          count: () => store.count(units),
          request: () =>
            plant.t1.tries('part.request', {
              partRequestId: `part-${index}`,
              orderId,
              itemId: store.itemId,
              qty: 2500,
            }),
          issue: () => store.issue(partRequestId, units),
          return: () => store.takeBack(partRequestId, units / 2),
          reject: () =>
            plant.storekeeper.tries('part.reject', {
              partRequestId,
              reason: 'No',
            }),
          cancel: () =>
            plant.planner.tries('order.cancel', { orderId, reason: 'No' }),
        }[kind]();
        if (outcome === 'applied') applied.add(kind);
      }
      for (const store of stores) await expectBalancedBooks(plant, store);
    },
  );
  await fc.assert(property, { seed: 35, numRuns: 60 });
  expect(applied).toEqual(new Set(kinds));
}, 60_000);
