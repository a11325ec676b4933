import { memoryDevice } from '../../../test/kit/memoryDevice';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { stockroom } from '../../../test/kit/stockroom';
import { REQUESTS_PER_ORDER } from './requesting';

let plant;
let store;
beforeEach(async () => {
  plant = await memoryPlant();
  store = await stockroom(plant);
});

const asking = orderId => ({
  partRequestId: plant.id('part'),
  orderId,
  itemId: store.itemId,
  qty: 1000,
});
const noticesOf = kind =>
  plant.all('notices').filter(notice => notice.kind === `stock.${kind}`);

describe('the part rows of the state table', () => {
  test.each(['pending', 'scheduled', 'inProgress', 'paused'])(
    'a %s order takes a request, an issue and a return, keeping its state and version',
    async status => {
      const orderId = await plant.order(status);
      const { version } = await plant.read('orders', orderId);
      for (const [person, name] of [
        [plant.planner, 'part.request'],
        [plant.storekeeper, 'part.issue'],
        [plant.storekeeper, 'part.return'],
      ]) {
        expect(await person.tries(name, asking(orderId), { version: 0 })).toBe(
          'applied',
        );
        expect(await plant.read('orders', orderId)).toMatchObject({
          status,
          version,
        });
      }
      expect(plant.eventsOf(orderId).slice(-2)).toMatchObject([
        { kind: 'partUsed' },
        { kind: 'partReturned' },
      ]);
    },
  );

  test.each([
    ['closed', 'order.close'],
    ['cancelled', 'order.cancel'],
  ])(
    'a %s order rejects what waited, and takes no request, issue or return',
    async (status, ending) => {
      const orderId = await plant.order('inProgress');
      const issued = await store.request(orderId, 1);
      const requested = await store.request(orderId, 1);
      const approved = await store.request(orderId, 1);
      await store.issue(issued, 1);
      await plant.storekeeper.does('part.approve', { partRequestId: approved });
      await plant.planner.does(ending, {
        orderId,
        notes: 'Done',
        reason: 'Not needed',
      });

      expect(plant.all('partRequests').map(request => request.status)).toEqual([
        'issued',
        'rejected',
        'rejected',
      ]);
      expect(await plant.t1.tries('part.request', asking(orderId))).toBe(
        `orders.${status}`,
      );
      expect(await store.issue(requested, 1)).toBe('stock.orderEnded');
      expect(await store.issue(approved, 1)).toBe('stock.orderEnded');
      expect(await store.takeBack(issued, 1)).toBe('stock.orderEnded');
      expect(await store.item()).toMatchObject({ onHand: 2000 });
    },
  );

  test('only the worker requests, and only the store answers', async () => {
    const input = { ...asking(await plant.order()), reason: 'Wrong part' };
    expect(await plant.t2.tries('part.request', input)).toBe(
      'orders.notAssignee',
    );
    for (const person of [plant.storekeeper, plant.manager, plant.requester])
      expect(await person.tries('part.request', input)).toBe(
        'common.notAllowed',
      );
    await plant.t1.does('part.request', input);
    for (const name of [
      'part.approve',
      'part.reject',
      'part.issue',
      'part.return',
    ]) {
      for (const person of [plant.t1, plant.planner, plant.manager])
        expect(await person.tries(name, input)).toBe('common.notAllowed');
    }
  });
});

test('of 5 requested with 3 on hand, 5 are refused and 2 are issued once, at the cost of that day', async () => {
  const orderId = await plant.order('inProgress');
  const request = await store.request(orderId, 5);
  expect(await store.issue(request, 5)).toBe('stock.overOnHand');
  expect(await store.issue(request, 2, { id: 'once' })).toBe('applied');
  expect(await store.issue(request, 2, { id: 'once' })).toBe('applied');
  expect(await store.issue(request, 1)).toBe('stock.issued');
  expect(await store.item()).toMatchObject({ onHand: 1000 });

  await store.receive(9, 1200);
  expect(await store.item()).toMatchObject({ onHand: 10_000, unitCost: 1180 });
  expect(plant.all('consumptions')).toMatchObject([
    {
      orderId,
      assetId: plant.assetId,
      departmentId: plant.departmentId,
      qty: 2000,
      cost: 2000,
    },
  ]);
  expect(await plant.read('orders', orderId)).toMatchObject({
    waitingPartIds: [],
    parts: [{ itemName: 'Seal kit', qty: 2000, cost: 2000 }],
  });
});

test('an issue is more than 0 and no more than was requested', async () => {
  const request = await store.request(await plant.order(), 2);
  expect(await store.issue(request, 0)).toBe('common.invalid');
  expect(await store.issue(request, -1)).toBe('common.invalid');
  expect(await store.issue(request, 2.001)).toBe('stock.overRequested');
});

test('of 5 issued, 2 returned raise the stock by 2 and the order pays for 3, at the issue’s cost', async () => {
  await store.count(5);
  const orderId = await plant.order();
  const request = await store.request(orderId, 5);
  await store.issue(request, 5);
  plant.setClock(june(2));
  await store.receive(2, 3000);

  expect(await store.takeBack(request, 2)).toBe('applied');
  expect(await store.item()).toMatchObject({ onHand: 4000, unitCost: 2000 });
  expect(plant.all('consumptions')).toMatchObject([
    { qty: 3000, cost: 3000, at: june(1, '08:00') },
  ]);
  expect((await plant.read('orders', orderId)).parts).toMatchObject([
    { qty: 3000, cost: 3000 },
  ]);

  expect(await store.takeBack(request, 3.001)).toBe('stock.overIssued');
  await store.takeBack(request, 3);
  expect(plant.all('consumptions')).toMatchObject([{ qty: 0, cost: 0 }]);
  expect((await plant.read('orders', orderId)).parts).toEqual([]);
});

test('the store hears of a request, and the technician of each answer, after a hand-over too', async () => {
  const { t1, t2, planner, storekeeper } = plant;
  const orderId = await plant.order();
  await store.issue(await store.request(orderId, 1), 1);
  expect(noticesOf('requested')).toMatchObject([
    { to: { permission: 'part.issue' } },
  ]);
  // The order's own notification tells its assignee.
  expect(noticesOf('issued')).toEqual([]);

  const kept = await store.request(orderId, 1);
  const wrong = await store.request(orderId, 1);
  await storekeeper.does('part.approve', { partRequestId: kept });
  await planner.does('order.schedule', {
    orderId,
    assigneeId: t2.id,
    scheduledStart: june(2),
  });
  await storekeeper.does('part.reject', {
    partRequestId: wrong,
    reason: 'Wrong part',
  });
  await store.issue(kept, 1);
  expect(noticesOf('approved')).toMatchObject([{ to: { userIds: [t1.id] } }]);
  expect(noticesOf('rejected')).toMatchObject([
    { to: { userIds: [t1.id, t2.id] }, values: { reason: 'Wrong part' } },
  ]);
  expect(noticesOf('issued')).toMatchObject([{ to: { userIds: [t1.id] } }]);
});

test('a rejection needs a reason, only its author withdraws a request, and neither can then be issued', async () => {
  const orderId = await plant.order();
  const rejected = { partRequestId: await store.request(orderId, 1) };
  const withdrawn = { partRequestId: await store.request(orderId, 1) };
  expect(
    await plant.storekeeper.tries('part.reject', { ...rejected, reason: ' ' }),
  ).toBe('common.invalid');
  expect(await plant.planner.tries('part.withdraw', withdrawn)).toBe(
    'stock.notAuthor',
  );

  await plant.storekeeper.does('part.reject', {
    ...rejected,
    reason: 'Wrong part',
  });
  await plant.t1.does('part.withdraw', withdrawn);
  expect(await store.issue(rejected.partRequestId, 1)).toBe('stock.rejected');
  expect(await store.issue(withdrawn.partRequestId, 1)).toBe('stock.withdrawn');
  expect(await plant.read('orders', orderId)).toMatchObject({
    waitingPartIds: [],
  });
});

test('a request’s id cannot be reused, and an order takes only so many', async () => {
  const orderId = await plant.order();
  await plant.t1.does('part.request', asking(await plant.order()));
  expect(await plant.t1.tries('part.request', asking(orderId))).toBe(
    'common.idTaken',
  );
  for (let made = 0; made < REQUESTS_PER_ORDER; made++)
    await store.request(orderId, 1);
  expect(await plant.t1.tries('part.request', asking(orderId))).toBe(
    'stock.tooManyRequests',
  );
});

test('a request made offline shows at once, and does not break the order’s chain of changes', async () => {
  const input = { ...asking(await plant.order()), reason: 'Waiting for parts' };
  const phone = await memoryDevice(plant, plant.t1);
  for (const name of ['order.start', 'part.request', 'order.pause'])
    await phone.submit(name, input);
  expect(phone.shows('partRequests', input.partRequestId)).toMatchObject({
    status: 'requested',
  });

  await phone.sync();
  expect(await plant.read('orders', input.orderId)).toMatchObject({
    status: 'paused',
    waitingPartIds: [input.partRequestId],
  });
});

test('the store’s device, with no orders, refuses too much at once and shows no issue until the server agrees', async () => {
  const orderId = await plant.order();
  const partRequestId = await store.request(orderId, 5);
  const counter = await memoryDevice(plant, plant.storekeeper);
  expect(counter.shows('orders', orderId)).toBeUndefined();

  expect(await counter.submit('part.issue', { partRequestId, qty: 5000 })).toBe(
    'stock.overOnHand',
  );
  expect(await counter.submit('part.issue', { partRequestId, qty: 2000 })).toBe(
    'queued',
  );
  expect(counter.shows('stockItems', store.itemId).onHand).toBe(3000);
  await counter.sync();
  expect(counter.shows('stockItems', store.itemId).onHand).toBe(1000);
});
