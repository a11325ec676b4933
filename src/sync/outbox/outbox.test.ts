import { HOUR } from '@models/core/time';
import { workIn } from '@models/orders/heldWork';
import { memoryDevice } from '../../../test/kit/memoryDevice';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';

let plant, orderId;
beforeEach(async () => {
  plant = await memoryPlant();
  orderId = await plant.order('pending', { steps: ['Drain'] });
  await plant.planner.does('order.schedule', {
    orderId,
    assigneeId: plant.t1.id,
    scheduledStart: june(1, '08:00'),
  });
});

const order = () => plant.read('orders', orderId);
const moveDeadline = (by = plant.planner) =>
  by.does('order.deadline', {
    orderId,
    deadline: june(9),
    reason: 'Parts are late',
  });
const once = kind => {
  let due = true;
  return asked => asked === kind && due && !(due = false);
};

async function shiftOffline(options) {
  const phone = await memoryDevice(plant, plant.t1, options);
  const shift = [
    ['08:00', 'start'],
    ['08:40', 'pause'],
    ['09:10', 'resume'],
    ['09:30', 'tick'],
    ['10:00', 'close'],
  ];
  for (const [time, action] of shift) {
    plant.setClock(june(1, time));
    expect(
      await phone.submit(`order.${action}`, {
        orderId,
        reason: 'Break',
        stepId: 'step-1',
        done: true,
        notes: 'Fixed',
      }),
    ).toBe('queued');
  }
  await phone.restart();
  plant.setClock(june(1, '13:00'));
  return phone;
}

const closedAtTen = {
  status: 'closed',
  closedAt: june(1, '10:00'),
  laborHours: 1.5,
  laborCost: 6000,
};

test('a shift worked offline survives a restart and arrives with its own times', async () => {
  const phone = await shiftOffline();
  expect(phone.shows('orders', orderId)).toMatchObject(closedAtTen);
  await phone.sync();
  expect(await order()).toMatchObject({ ...closedAtTen, version: 7 });
  expect(plant.eventsOf(orderId).at(-1)).toMatchObject({
    at: june(1, '10:00'),
    recordedAt: june(1, '13:00'),
  });
  expect(await phone.storage.keys('outbox:')).toEqual([]);
});

test.each([-26 * HOUR, 3 * HOUR])(
  'a clock that is wrong by %d ms changes no time',
  async clockError => {
    await (await shiftOffline({ clockError })).sync();
    expect(await order()).toMatchObject({
      ...closedAtTen,
      startedAt: june(1, '08:00'),
    });
  },
);

test('a conflict holds its own chain only, and one Retry replays it', async () => {
  const otherId = await plant.order();
  const phone = await shiftOffline();
  await phone.submit('order.start', { orderId: otherId });
  await moveDeadline();
  await phone.sync();

  const [chain] = phone.queue().held;
  expect(chain).toHaveLength(5);
  expect(chain[0].held.refusal.code).toBe('common.conflict');
  expect(phone.shows('orders', orderId)).toMatchObject({
    status: 'scheduled',
    deadline: june(9),
  });
  expect(await plant.read('orders', otherId)).toMatchObject({
    status: 'inProgress',
  });
  expect(await phone.submit('order.start', { orderId })).toBe(
    'common.heldChanges',
  );

  await phone.outbox.retry(chain[0].id);
  await phone.sync();
  expect(await order()).toMatchObject({
    ...closedAtTen,
    version: 8,
    deadline: june(9),
  });
});

test('work on an order that was cancelled goes to the planner, and approval books its hours', async () => {
  const phone = await shiftOffline();
  await plant.planner.does('order.cancel', { orderId, reason: 'Not needed' });
  await phone.sync();

  const [chain] = phone.queue().held;
  await phone.submit('request.handBack', {
    ...workIn(chain, plant.t1.id, plant.now()),
    requestId: 'back',
    orderId,
    description: 'Fixed',
  });
  await phone.outbox.discard(chain.map(({ id }) => id));
  await phone.sync();
  expect(phone.store.getState().outbox).toEqual([]);
  expect(await order()).toMatchObject({ status: 'cancelled', laborHours: 0 });
  expect(await plant.read('requests', 'back')).toMatchObject({
    status: 'open',
    heldSteps: ['Drain'],
    followUpOf: { orderId },
  });

  await plant.planner.does('request.approve', {
    requestId: 'back',
    orderId: 'again',
  });
  expect(await plant.read('orders', 'again')).toMatchObject({
    laborHours: 1.5,
    laborCost: 6000,
  });
});

test('hours that the old order already counts are not handed back again', async () => {
  await plant.t1.does('order.start', { orderId });
  plant.setClock(june(1, '09:00'));
  await plant.planner.does('order.schedule', {
    orderId,
    assigneeId: plant.t2.id,
    scheduledStart: june(2),
    reason: 'No answer',
  });
  plant.setClock(june(1, '12:00'));
  const held = workIn(
    [{ id: 'a', name: 'order.close', input: {}, at: june(1, '10:30') }],
    plant.t1.id,
    plant.now(),
  );
  const handBack = {
    ...held,
    requestId: 'back',
    orderId,
    description: 'Fixed',
  };

  expect(await plant.storekeeper.tries('request.handBack', handBack)).toBe(
    'requests.neverAssigned',
  );
  await plant.t1.does('request.handBack', handBack);
  expect((await plant.read('requests', 'back')).heldLabor).toMatchObject([
    { start: june(1, '09:00'), end: june(1, '10:30') },
  ]);
});

test('taps as fast as they come, with sends between them, never conflict', async () => {
  const phone = await memoryDevice(plant, plant.t1);
  const taps = [
    ['start'],
    ['tick', true],
    ['tick', false],
    ['tick', true],
    ['pause'],
  ];
  await Promise.all(
    taps.flatMap(([action, done]) => [
      phone.submit(`order.${action}`, {
        orderId,
        stepId: 'step-1',
        done,
        reason: 'Break',
      }),
      phone.sync(),
    ]),
  );
  expect(await order()).toMatchObject({ status: 'paused', version: 7 });
});

test("a form conflicts with someone else's save, but not with its own device's", async () => {
  const desk = await memoryDevice(plant, plant.planner);
  const save = seen =>
    desk.submit(
      'order.deadline',
      { orderId, deadline: june(5), reason: 'Mine' },
      seen,
    );
  await moveDeadline(plant.planner2);
  await desk.hear();
  expect(await save(2)).toBe('common.conflict');

  await desk.submit('order.start', { orderId });
  await desk.sync();
  expect(await save(3)).toBe('queued');
  await desk.sync();
  expect(await order()).toMatchObject({ version: 5, deadline: june(5) });
});

test("a comment in a chain does not carry what follows it past someone else's edit", async () => {
  const phone = await memoryDevice(plant, plant.t1);
  await phone.submit('order.comment', { orderId, text: 'On my way' });
  await phone.submit('order.start', { orderId });
  await moveDeadline();
  await phone.sync();
  expect(phone.queue().held).toMatchObject([[{ name: 'order.start' }]]);
});

test('a lost reply neither doubles a change nor shows it twice', async () => {
  const phone = await memoryDevice(plant, plant.t1, {
    fault: once('lostReply'),
  });
  await phone.submit('order.comment', { orderId, text: 'On my way' });
  await phone.sync();
  await phone.hear();
  expect(phone.queue().waiting).toHaveLength(1);
  expect(phone.shows('orders', orderId).eventCount).toBe(4);
  await phone.sync();
  expect(phone.queue().waiting).toEqual([]);
  expect((await order()).eventCount).toBe(4);
});

test('a change that cannot be stored is refused, not shown as saved', async () => {
  const phone = await memoryDevice(plant, plant.t1, { fault: once('storage') });
  expect(await phone.submit('order.start', { orderId })).toBe(
    'common.notStored',
  );
  expect(phone.shows('orders', orderId).status).toBe('scheduled');
});

test('a lost network is retried for ever, and repeated server errors become "Not synced"', async () => {
  let trouble = 'lostRequest';
  const phone = await memoryDevice(plant, plant.t1, {
    fault: kind => kind === trouble,
  });
  await phone.submit('order.start', { orderId });
  for (let tries = 0; tries < 20; tries++) await phone.sync();
  expect(phone.queue().held).toEqual([]);

  trouble = 'serverError';
  for (let tries = 0; tries < 5; tries++) await phone.sync();
  expect(phone.queue().held).toMatchObject([
    [{ held: { refusal: { code: 'common.serverError' } } }],
  ]);
});

test('discarding the first of a chain leaves the rest held, to be retried', async () => {
  const desk = await memoryDevice(plant, plant.planner);
  await desk.submit('order.deadline', {
    orderId,
    deadline: june(5),
    reason: 'Mine',
  });
  await desk.submit('order.edit', { orderId, title: 'New title' });
  await moveDeadline(plant.planner2);
  await desk.sync();

  const [[deadline, edit]] = desk.queue().held;
  await desk.outbox.discard([deadline.id]);
  await desk.restart();
  expect(desk.queue()).toMatchObject({
    waiting: [],
    held: [[{ id: edit.id }]],
  });
  await desk.outbox.retry(edit.id);
  await desk.sync();
  expect(await order()).toMatchObject({
    title: 'New title',
    deadline: june(9),
  });
});

test("one user's queue is neither seen nor sent by the next user of the device", async () => {
  const { storage } = await shiftOffline();
  const second = await memoryDevice(plant, plant.t2, { storage });
  await second.sync();
  expect(second.store.getState().outbox).toEqual([]);
  expect((await order()).status).toBe('scheduled');

  await (await memoryDevice(plant, plant.t1, { storage })).sync();
  expect(plant.eventsOf(orderId).at(-1)).toMatchObject({
    kind: 'closed',
    userId: plant.t1.id,
  });
});

async function retried(device) {
  await device.sync();
  await device.outbox.retry(device.queue().held[0][0].id);
  await device.sync();
  return device.queue().held[0]?.[0].held.refusal.code;
}

test('being rescheduled meanwhile does not eat the hours of an offline shift', async () => {
  const phone = await shiftOffline();
  await plant.planner.does('order.unschedule', { orderId });
  await plant.planner.does('order.schedule', {
    orderId,
    assigneeId: plant.t1.id,
    scheduledStart: june(2),
  });
  await retried(phone);
  expect(await order()).toMatchObject(closedAtTen);
});

test('a cancel that arrives late keeps the hours worked until it arrives', async () => {
  const desk = await memoryDevice(plant, plant.planner);
  await desk.submit('order.cancel', { orderId, reason: 'Not needed' });
  plant.setClock(june(1, '09:00'));
  await plant.t1.does('order.start', { orderId });
  plant.setClock(june(1, '12:00'));
  await retried(desk);
  expect(await order()).toMatchObject({ status: 'cancelled', laborHours: 3 });
});

test('a close that is refused for a new step goes through once that step is ticked', async () => {
  const phone = await shiftOffline();
  await plant.planner.does('order.edit', {
    orderId,
    steps: [
      { id: 'step-1', text: 'Drain' },
      { id: 'new', text: 'Refill' },
    ],
  });
  expect(await retried(phone)).toBe('orders.stepsLeft');
  expect(
    await phone.submit('order.tick', { orderId, stepId: 'new', done: true }),
  ).toBe('queued');
  await retried(phone);
  expect(await order()).toMatchObject(closedAtTen);
});

test('a tick does not vouch for a step that has been reworded', async () => {
  await plant.t1.does('order.start', { orderId });
  await plant.planner.does('order.edit', {
    orderId,
    steps: [{ id: 'step-1', text: 'Replace seal' }],
  });
  expect(
    await plant.t1.tries('order.tick', {
      orderId,
      stepId: 'step-1',
      done: true,
      seenText: 'Drain',
    }),
  ).toBe('orders.stepRemoved');
});

test('a form still meets its conflict when another change to the order is waiting', async () => {
  const desk = await memoryDevice(plant, plant.planner);
  await moveDeadline(plant.planner2);
  await desk.hear();
  await desk.submit('order.comment', { orderId, text: 'Looking' });
  expect(
    await desk.submit(
      'order.deadline',
      { orderId, deadline: june(5), reason: 'Mine' },
      2,
    ),
  ).toBe('common.conflict');
});

test('retrying a refusal does not overwrite what others have changed since', async () => {
  const desk = await memoryDevice(plant, plant.planner);
  const setActive = active =>
    plant.decide(draft => draft.patch('colleagues', plant.t2.id, { active }));
  await desk.submit('order.schedule', {
    orderId,
    assigneeId: plant.t2.id,
    scheduledStart: june(2),
  });
  await setActive(false);
  await desk.sync();
  await setActive(true);
  await plant.planner2.does('order.unschedule', { orderId });
  await desk.hear();
  expect(await retried(desk)).toBe('common.conflict');
});

test('a handed-back pause cuts short the clock that the server left running', async () => {
  await plant.t1.does('order.start', { orderId });
  plant.setClock(june(1, '16:00'));
  await plant.planner.does('order.cancel', { orderId, reason: 'Not needed' });
  const held = workIn(
    [{ id: 'a', name: 'order.pause', input: {}, at: june(1, '08:30') }],
    plant.t1.id,
    plant.now(),
  );
  await plant.t1.does('request.handBack', {
    ...held,
    requestId: 'back',
    orderId,
    description: 'Paused',
  });
  expect([
    (await order()).laborHours,
    (await plant.read('requests', 'back')).heldLabor,
  ]).toEqual([0.5, []]);
});

test('handed-back hours keep both sides of what the order already counts', async () => {
  const phone = await shiftOffline();
  await plant.planner.does(
    'order.start',
    { orderId },
    { at: june(1, '09:55') },
  );
  await plant.planner.does(
    'order.pause',
    { orderId, reason: 'Told by radio' },
    { at: june(1, '09:56') },
  );
  await plant.planner.does('order.cancel', { orderId, reason: 'Done already' });
  const held = workIn(phone.queue().waiting, plant.t1.id, plant.now());
  await plant.t1.does('request.handBack', {
    ...held,
    requestId: 'back',
    orderId,
    description: 'Fixed',
  });
  expect(
    (await plant.read('requests', 'back')).heldLabor.map(
      ({ start, end }) => (end - start) / 60_000,
    ),
  ).toEqual([40, 45, 4]);
});

test("a requester's follow-up shows at once, and is linked once it is sent", async () => {
  const phone = await memoryDevice(plant, plant.requester);
  await phone.submit('request.create', {
    requestId: 'again',
    title: 'Still leaks',
    priority: 'high',
    assetId: plant.assetId,
    followUpOrderId: orderId,
  });
  expect(phone.shows('requests', 'again').title).toBe('Still leaks');
  await phone.sync();
  expect(phone.shows('requests', 'again').followUpOf).toEqual({
    orderId,
    number: 1,
  });
});
