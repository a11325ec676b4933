import { fileStamp } from '@server/orders/fileStamp';
import { emulatedPlant, eventually } from '../kit/emulatedPlant';

let plant;
beforeAll(async () => void (plant = await emulatedPlant()));

const told = async (orderId, kind) =>
  Object.fromEntries(
    (await plant.all('notifications'))
      .filter(row => row.orderId === orderId && row.kind === kind)
      .map(row => [row.id, row]),
  );
const byUser = async (orderId, kind) =>
  Object.fromEntries(
    Object.values(await told(orderId, kind)).map(row => [row.userId, row]),
  );

test('a pause whose trigger fires twice makes one event and one notification each', async () => {
  const orderId = await plant.order('paused');
  const order = await plant.read('orders', orderId);
  await Promise.all([fileStamp(order), fileStamp(order)]);

  expect(
    (await plant.eventsOf(orderId)).filter(event => event.kind === 'paused'),
  ).toHaveLength(1);
  expect(Object.keys(await told(orderId, 'paused'))).toHaveLength(3);
  expect(await byUser(orderId, 'paused')).toMatchObject({
    [plant.t1.id]: { read: true, topic: { kind: 'order' } },
    [plant.planner.id]: {
      read: false,
      text: `#${order.number} was paused`,
      detail: 'Waiting for parts',
    },
    [plant.requester.id]: {
      read: false,
      topic: { kind: 'request', id: order.requestId },
    },
  });
});

test('a planner who no longer plans is not told, and the approvers are', async () => {
  const orderId = await plant.order('paused');
  const order = await plant.read('orders', orderId);
  await fileStamp({ ...order, plannerId: plant.storekeeper.id });

  const rows = await byUser(orderId, 'paused');
  expect(rows[plant.storekeeper.id]).toBeUndefined();
  expect(rows[plant.planner2.id]).toMatchObject({ read: false });
});

test('ticks share one silent row, which an earlier tick arriving late does not overwrite', async () => {
  const orderId = await plant.order('inProgress', {
    steps: ['Drain', 'Refill'],
  });
  const stamps = [];
  for (const stepId of ['step-1', 'step-2']) {
    await plant.t1.does('order.tick', { orderId, stepId, done: true });
    stamps.unshift(await plant.read('orders', orderId));
  }
  for (const order of stamps) await fileStamp(order);

  expect(Object.keys(await told(orderId, 'checklist'))).toHaveLength(3);
  expect((await byUser(orderId, 'checklist'))[plant.planner.id]).toMatchObject({
    silent: true,
    text: expect.stringContaining('2 of 2'),
  });
});

test('a hand-over tells the replaced assignee and the new one', async () => {
  const orderId = await plant.order('inProgress');
  await plant.planner.does('order.schedule', {
    orderId,
    assigneeId: plant.t2.id,
    scheduledStart: Date.now(),
    reason: 'End of shift',
  });
  await eventually(async () =>
    expect(await byUser(orderId, 'moved')).toMatchObject({
      [plant.t1.id]: {
        text: expect.stringContaining('was given to Ana Mendes'),
      },
      [plant.t2.id]: { text: expect.stringContaining('was assigned to you') },
    }),
  );
});

test('a requester hears that there is a comment, but not what it says', async () => {
  const orderId = await plant.order();
  await plant.t1.does('order.comment', {
    orderId,
    text: 'Operator error again',
  });
  await eventually(async () =>
    expect(await byUser(orderId, 'commented')).toMatchObject({
      [plant.planner.id]: { detail: 'Operator error again' },
      [plant.requester.id]: { detail: 'Seal is leaking' },
    }),
  );
});

test('a new request goes to the approvers who cover its department, and a rejection to its author', async () => {
  const elsewhere = await plant.hire('Pia Holm', 'planner', {
    departmentIds: ['another-department'],
  });
  const requestId = await plant.request();
  await plant.planner.does('request.reject', {
    requestId,
    reason: 'No fault found',
  });

  await eventually(async () => {
    const rows = (await plant.all('notifications')).filter(
      row => row.topic.id === requestId,
    );
    const toldOf = kind =>
      rows
        .filter(row => row.kind === kind)
        .map(row => row.userId)
        .sort();
    expect(toldOf('requests.opened')).toEqual(
      [plant.admin.id, plant.planner.id, plant.planner2.id].sort(),
    );
    expect(toldOf('requests.opened')).not.toContain(elsewhere.id);
    expect(toldOf('requests.rejected')).toEqual([plant.requester.id]);
  });
});
