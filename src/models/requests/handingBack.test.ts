import { memoryDevice } from '../../../test/kit/memoryDevice';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { workIn } from '../orders/heldWork';
import { laborTotals } from '../orders/labor';

// The technician starts at 08:00 with a signal, and then loses it.
let plant, phone, orderId, clock;
beforeEach(async () => {
  plant = await memoryPlant();
  orderId = await plant.order('inProgress');
  phone = await memoryDevice(plant, plant.t1);
  [clock] = (await plant.read('orders', orderId)).labor;
});

async function offline(time, name, input) {
  plant.setClock(june(1, time));
  await phone.submit(name, { orderId, notes: 'Done', ...input });
}

function cancel(time) {
  plant.setClock(june(1, time));
  return plant.planner.does('order.cancel', { orderId, reason: 'Not needed' });
}

/** Reconnects and sends to the planner. Gives the hours on the old order and on the request. */
async function handBack(time) {
  plant.setClock(june(1, time));
  await phone.sync();
  const [chain] = phone.queue().held;
  await plant.t1.does('request.handBack', {
    ...workIn(chain, plant.t1.id, chain[0].held.at),
    requestId: 'back',
    orderId,
    description: 'Fixed',
  });
  return [
    (await plant.read('orders', orderId)).laborHours,
    laborTotals((await plant.read('requests', 'back')).heldLabor).laborHours,
  ];
}

const earlier = () => ({
  id: 'forgotten',
  userId: plant.t1.id,
  start: june(1, '07:00'),
  end: june(1, '08:00'),
});

test('a clock that is still running counts until the refusal', async () => {
  await cancel('08:30');
  await offline('09:00', 'order.labor', { labor: [earlier()] });
  expect(await handBack('12:00')).toEqual([0.5, 4.5]);
});

test('a clock that nobody stopped takes nothing from the old order', async () => {
  await plant.planner.does('order.edit', { orderId, title: 'Renamed' });
  await offline('09:00', 'order.labor', { labor: [earlier()] });
  await phone.sync();
  await cancel('15:00');
  expect(await handBack('16:00')).toEqual([7, 1]);
});

test.each(['order.labor', 'order.close'])(
  '%s on a paused order books no clock',
  async name => {
    plant.setClock(june(1, '08:15'));
    await plant.t1.does('order.pause', { orderId, reason: 'Break' });
    await phone.hear();
    await cancel('08:30');
    await offline('09:00', name, { labor: [earlier()] });
    expect(await handBack('12:00')).toEqual([0.25, 1]);
  },
);

test('hours added on the close sheet come on top of the clock', async () => {
  await cancel('08:30');
  await offline('12:00', 'order.close', { labor: [earlier()] });
  expect(await handBack('13:00')).toEqual([0.5, 4.5]);
});

test('a clock corrected on the close sheet corrects the old order', async () => {
  const labor = [{ ...clock, start: june(1, '08:30'), end: june(1, '10:00') }];
  await offline('12:00', 'order.close', { labor });
  await cancel('15:00');
  expect(await handBack('16:00')).toEqual([1.5, 0]);
});

test('a clock removed on the close sheet leaves the old order', async () => {
  const labor = [{ ...clock, removed: true }, earlier()];
  await offline('12:00', 'order.close', { labor });
  await cancel('15:00');
  expect(await handBack('16:00')).toEqual([0, 1]);
});

test.each([
  ['another person', () => ({ userId: plant.t2.id }), 4],
  ['another time', () => ({ ...earlier(), id: clock.id }), 1],
])('hours moved to %s count once', async (_where, change, hours) => {
  const labor = [{ ...clock, ...change() }];
  const running = labor[0].end === null;
  if (running) await offline('09:00', 'order.labor', { labor });
  await offline('12:00', 'order.close', running ? {} : { labor });
  await cancel('15:00');
  expect(await handBack('16:00')).toEqual([0, hours]);
  expect((await plant.read('requests', 'back')).heldLabor).toMatchObject([
    { userId: labor[0].userId },
  ]);
});

test('the yes to “Running again?” ends the stop when it was given', async () => {
  await plant.planner.does('downtime.start', {
    assetId: plant.assetId,
    downtimeId: 'stop',
    cause: 'Seized',
  });
  await cancel('08:30');
  await offline('10:00', 'order.close', { runningAgain: true });
  await handBack('12:00');
  expect((await plant.read('downtimes', 'stop')).end).toBe(june(1, '10:00'));
});
