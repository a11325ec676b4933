import fc from 'fast-check';
import { memoryDevice } from '../../../test/kit/memoryDevice';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { stockroom } from '../../../test/kit/stockroom';
import { sumOf } from '../core/numbers';
import { MINUTE } from '../core/time';
import { MOST_ENTRIES_READ } from './hindsight';

let plant;
let store;
let orderId;
async function openStore(fields?) {
  plant = await memoryPlant();
  store = await stockroom(plant, fields);
  orderId = await plant.order();
  plant.setClock(june(1, '18:00'));
}
beforeEach(() => openStore());

/** Everything here arrives at 18:00, in the order written. */
const madeAt = time => ({ at: june(1, time) });
const issue = async (units, change?) =>
  store.issue(await store.request(orderId, units), units, change);

describe('what happened before a count and arrives after it', () => {
  test('an issue is charged to its order, and takes nothing more off the shelf', async () => {
    await store.count(0, madeAt('11:00'));
    expect(await issue(2, madeAt('10:00'))).toBe('applied');

    expect(await store.item()).toMatchObject({ onHand: 0, everIssued: true });
    expect(plant.all('consumptions')).toMatchObject([
      { orderId, qty: 2000, cost: 2000, at: june(1, '10:00') },
    ]);
    expect((await store.ledger()).slice(1)).toMatchObject([
      { kind: 'count', qty: -3000, balance: 0, counted: 0 },
      {
        kind: 'correction',
        qty: 2000,
        balance: 2000,
        laterCountAt: june(1, '11:00'),
      },
      { kind: 'issue', qty: -2000, balance: 0, recordedAt: june(1, '18:00') },
    ]);
    expect(await issue(1, madeAt('12:00'))).toBe('stock.overOnHand');
  });

  test('a return credits its order, and is not put on the shelf twice', async () => {
    const request = await store.request(orderId, 2);
    await store.issue(request, 2, madeAt('09:00'));
    await store.count(2, madeAt('11:00'));
    expect(await store.takeBack(request, 1, madeAt('10:00'))).toBe('applied');

    expect(await store.item()).toMatchObject({ onHand: 2000 });
    expect(plant.all('consumptions')).toMatchObject([
      { qty: 1000, cost: 1000 },
    ]);
  });

  test('an issue cannot take more than the books held, however many counts follow', async () => {
    await store.count(0, madeAt('11:00'));
    await store.count(0, madeAt('12:00'));
    expect(await issue(500, madeAt('10:00'))).toBe('stock.shortBeforeCount');
    expect(await issue(2, madeAt('10:30'))).toBe('applied');
    expect(await issue(2, madeAt('10:00'))).toBe('stock.shortBeforeCount');
    await store.receive(1, 1000, madeAt('09:00'));
    expect(await issue(2, madeAt('10:00'))).toBe('applied');
    expect(await store.item()).toMatchObject({ onHand: 0 });
  });

  test('a refused issue must be made again once a count has found the parts', async () => {
    const request = await store.request(orderId, 5);
    const send = () => store.issue(request, 5, madeAt('10:00'));
    expect(await send()).toBe('stock.overOnHand');
    await store.count(5, madeAt('11:00'));
    expect(await send()).toBe('stock.shortBeforeCount');
    expect(await store.issue(request, 5)).toBe('applied');
    expect((await store.ledger()).slice(2)).toMatchObject([
      { kind: 'issue', balance: 0, at: june(1, '18:00') },
    ]);
  });

  test('an issue that overtakes the receipt which covers it is not taken off twice', async () => {
    await issue(2, madeAt('09:30'));
    await store.count(9, madeAt('11:00'));
    const request = await store.request(orderId, 2);
    const send = () => store.issue(request, 2, madeAt('10:00'));
    expect(await send()).toBe('stock.shortBeforeCount');
    await store.receive(10, 1000, madeAt('09:00'));
    expect(await send()).toBe('applied');
    expect(await store.item()).toMatchObject({ onHand: 9000 });
  });

  test('a receipt whose goods are used up leaves the cost of newer stock alone', async () => {
    await store.count(13, madeAt('10:00'));
    await issue(13, madeAt('11:00'));
    await store.receive(5, 5000, madeAt('12:00'));
    await store.receive(10, 1000, madeAt('09:00'));
    expect(await store.item()).toMatchObject({ onHand: 5000, unitCost: 5000 });
  });

  test('a receipt in a long ledger is averaged with the stock, not with the price of one delivery', async () => {
    await openStore({ onHand: 9900_000, unitCost: 100 });
    await store.receive(100, 200, madeAt('09:00'));
    for (let made = 1; made < MOST_ENTRIES_READ; made++)
      await store.count(10_000, madeAt('11:00'));
    await store.receive(1, 100, madeAt('10:00'));
    expect(await store.item()).toMatchObject({ unitCost: 101 });
  });

  test.each([8, 2])(
    'a receipt of 5 at 12.00 adds nothing to a count of %d, and its price enters the average',
    async counted => {
      await store.count(counted, madeAt('11:00'));
      expect(await store.receive(5, 1200, madeAt('10:00'))).toBe('applied');

      const onHand = counted * 1000;
      expect(await store.item()).toMatchObject({ onHand, unitCost: 1125 });
      expect((await store.ledger()).slice(2)).toMatchObject([
        { kind: 'receipt', qty: 5000, unitCost: 1200 },
        { kind: 'correction', qty: -5000, unitCost: 1000, balance: onHand },
      ]);
    },
  );

  test('an earlier count is logged, and the later one stands', async () => {
    await store.count(8, madeAt('11:00'));
    expect(await store.count(2, madeAt('09:00'))).toBe('applied');
    expect((await store.ledger()).at(-1)).toMatchObject({
      qty: 0,
      counted: 2000,
      laterCountAt: june(1, '11:00'),
    });
    await store.receive(6, 1000, madeAt('10:00'));
    expect(await store.item()).toMatchObject({ onHand: 8000 });
  });

  test('an item that was counted empty and archived stays archived', async () => {
    await store.count(0, madeAt('11:00'));
    await plant.storekeeper.does('stock.archive', {
      itemId: store.itemId,
      archived: true,
    });
    await issue(3, madeAt('10:00'));
    expect(await store.item()).toMatchObject({ onHand: 0, archived: true });
  });

  test('the store’s device sends an issue once it has signal again', async () => {
    const partRequestId = await store.request(orderId, 2);
    const tablet = await memoryDevice(plant, plant.storekeeper);
    await tablet.submit('part.issue', { partRequestId, qty: 2000, seenSeq: 1 });
    plant.setClock(plant.now() + 5000);
    await store.count(1);

    await tablet.sync();
    expect(tablet.queue()).toEqual({ waiting: [], held: [] });
    expect(tablet.shows('stockItems', store.itemId).onHand).toBe(1000);
  });
});

describe('a count that arrives after later movements', () => {
  test('keeps them', async () => {
    await issue(1, madeAt('09:00'));
    await store.receive(5, 1000, madeAt('11:00'));
    await issue(3, madeAt('12:00'));
    expect(await store.count(1.5, madeAt('10:00'))).toBe('applied');
    expect((await store.ledger()).at(-1)).toMatchObject({
      counted: 1500,
      qty: -500,
      balance: 3500,
    });
  });

  test('is refused while more has left than it found, and stands once the missing receipt is in', async () => {
    await issue(3, madeAt('12:00'));
    expect(await store.count(1, madeAt('10:00'))).toBe('stock.movedSinceCount');
    await store.receive(4, 1000, madeAt('11:00'));
    expect(await store.count(1, madeAt('10:00'))).toBe('applied');
    expect(await store.item()).toMatchObject({ onHand: 2000 });
  });

  test('is refused past the most entries that it may read', async () => {
    for (let made = 0; made < MOST_ENTRIES_READ; made++)
      await store.receive(1, 1000);
    expect(await store.count(1, madeAt('10:00'))).toBe('stock.countTooOld');
  });
});

test('what a device had already seen came first, even if its clock is slow', async () => {
  const { itemId } = store;
  const slow = seconds => ({ at: plant.now() - seconds * 1000 });
  await store.receive(5, 1000);
  await plant.storekeeper.does(
    'stock.count',
    { itemId, counted: 7000, seenSeq: 2 },
    slow(10),
  );
  await plant.storekeeper.does(
    'stock.receive',
    { itemId, qty: 1000, unitCost: 1000, seenSeq: 3 },
    slow(25),
  );
  expect((await store.ledger()).slice(2)).toMatchObject([
    { balance: 7000, ...slow(10) },
    { balance: 8000, ...slow(25) },
  ]);
});

test('in whatever order a day’s changes arrive, on hand ends as the shelf does', async () => {
  const happening = fc.record({
    kind: fc.constantFrom('receive', 'issue', 'takeBack', 'count'),
    units: fc.integer({ min: 1, max: 5 }),
    arrival: fc.nat(),
  });
  const property = fc.asyncProperty(
    fc.array(happening, { minLength: 4, maxLength: 10 }),
    async happenings => {
      await openStore({ onHand: 200_000 });
      const lent = await store.request(orderId, 50);
      await store.issue(lent, 50, madeAt('09:00'));

      let shelf = 150;
      let used = 50;
      const day = happenings.map(({ kind, units, arrival }, index) => {
        const change = { at: june(1, '10:00') + index * MINUTE };
        // A count finds that some have gone missing.
        shelf += kind === 'issue' || kind === 'count' ? -units : units;
        used += { issue: units, takeBack: -units }[kind] ?? 0;
        const found = shelf;
        const send = {
          receive: () => store.receive(units, 1000, change),
          issue: () => issue(units, change),
          takeBack: () => store.takeBack(lent, units, change),
          count: () => store.count(found, change),
        }[kind];
        return { arrival, send };
      });
      for (const { send } of day.sort((a, b) => a.arrival - b.arrival))
        expect(await send()).toBe('applied');

      expect((await store.item()).onHand).toBe(shelf * 1000);
      expect(sumOf(await store.ledger(), move => move.qty)).toBe(shelf * 1000);
      expect(sumOf(plant.all('consumptions'), line => line.cost)).toBe(
        used * 1000,
      );
    },
  );
  await fc.assert(property, { seed: 35, numRuns: 100 });
}, 60_000);
