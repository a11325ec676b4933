import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { contested } from './heldWork';
import { orderSieve } from './listing';
import { searchKeyFor } from './search';
import { closedLate, isOverdue } from './states';

let plant;
beforeEach(async () => void (plant = await memoryPlant()));

test('closing needs every step ticked and real notes', async () => {
  const orderId = await plant.order('inProgress', {
    steps: ['Drain', 'Fit', 'Test'],
  });
  const tick = stepId =>
    plant.t1.does('order.tick', { orderId, stepId, done: true });
  await tick('step-1');
  await tick('step-2');
  const { version } = await plant.read('orders', orderId);

  expect(
    (await plant.t1.send('order.close', { orderId, notes: 'Done' })).refusal,
  ).toEqual({ code: 'orders.stepsLeft', values: { count: 1, steps: 'Test' } });
  await tick('step-3');
  expect(await plant.t1.tries('order.close', { orderId, notes: '  ' })).toBe(
    'common.invalid',
  );
  await plant.t1.does('order.close', { orderId, notes: ' Done ' });
  expect(await plant.read('orders', orderId)).toMatchObject({
    status: 'closed',
    notes: 'Done',
    version: version + 2,
  });
});

test('the reason for a pause still shows after other changes', async () => {
  const orderId = await plant.order('paused');
  await plant.t1.does('order.comment', { orderId, text: 'Rang the supplier' });
  await plant.planner.does('order.deadline', {
    orderId,
    deadline: june(9),
    reason: 'Late delivery',
  });
  expect((await plant.read('orders', orderId)).reason).toBe(
    'Waiting for parts',
  );
});

test("a hand-over keeps the start, and costs each person's hours at their own rate", async () => {
  const orderId = await plant.order('inProgress');
  plant.setClock(june(1, '09:30'));
  const handOver = {
    orderId,
    assigneeId: plant.t2.id,
    scheduledStart: june(1, '14:00'),
  };
  expect(await plant.planner.tries('order.schedule', handOver)).toBe(
    'orders.handOverReason',
  );
  await plant.planner.does('order.schedule', {
    ...handOver,
    reason: 'End of shift',
  });

  plant.setClock(june(1, '14:00'));
  expect(await plant.t1.tries('order.resume', { orderId })).toBe(
    'orders.notAssignee',
  );
  await plant.t2.does('order.resume', { orderId });
  plant.setClock(june(1, '14:45'));
  await plant.t2.does('order.close', { orderId, notes: 'Done' });
  expect(await plant.read('orders', orderId)).toMatchObject({
    laborHours: 2.25,
    laborCost: 10500,
    startedAt: june(1, '08:00'),
  });
});

test("moving a closed order's deadline is logged, and it still counts as late", async () => {
  const orderId = await plant.order('inProgress', { deadline: june(3) });
  plant.setClock(june(4));
  await plant.t1.does('order.close', { orderId, notes: 'Done' });
  await plant.planner.does('order.deadline', {
    orderId,
    deadline: june(5),
    reason: 'Agreed later',
  });

  const order = await plant.read('orders', orderId);
  expect(plant.eventsOf(orderId).at(-1).data).toEqual({
    from: june(3),
    to: june(5),
  });
  expect([closedLate(order), isOverdue(order, june(9))]).toEqual([true, false]);
  expect(
    await plant.planner.tries('order.cancel', { orderId, reason: 'Why not' }),
  ).toBe('orders.closed');
});

test("a clock left running is corrected, and a colleague's hours added, as the order closes", async () => {
  const orderId = await plant.order('inProgress');
  plant.setClock(june(2, '08:00'));
  const [running] = (await plant.read('orders', orderId)).labor;
  const labor = [
    { ...running, end: june(1, '10:00') },
    {
      id: 'help',
      userId: plant.t2.id,
      start: june(1, '09:00'),
      end: june(1, '09:30'),
    },
  ];
  await plant.t1.does('order.close', { orderId, notes: 'Done', labor });
  expect(await plant.read('orders', orderId)).toMatchObject({
    laborHours: 2.5,
    laborCost: 11000,
  });
  expect(
    plant
      .eventsOf(orderId)
      .slice(-3)
      .map(event => event.kind),
  ).toEqual(['labor', 'labor', 'closed']);
});

test.each([
  ['09:00', '08:30', 'orders.laborBackwards'],
  ['11:00', '13:00', 'orders.laborInFuture'],
  ['07:00', '08:01', 'orders.laborOverlaps'],
  ['07:00', '08:00', 'applied'],
])(
  'hours from %s to %s, beside a clock running since 08:00, give %s',
  async (start, end, outcome) => {
    const orderId = await plant.order('inProgress');
    plant.setClock(june(1, '12:00'));
    const labor = [
      {
        id: 'more',
        userId: plant.t1.id,
        start: june(1, start),
        end: june(1, end),
      },
    ];
    expect(await plant.t1.tries('order.labor', { orderId, labor })).toBe(
      outcome,
    );
  },
);

test('a change is never dated before the change of state that came before it', async () => {
  const orderId = await plant.order('inProgress');
  await plant.t1.does(
    'order.pause',
    { orderId, reason: 'Break' },
    { at: june(1, '06:00') },
  );
  expect(await plant.read('orders', orderId)).toMatchObject({
    laborHours: 0,
    statusChangedAt: june(1, '08:00'),
  });
});

test('editing the steps keeps the ticks of those that were not reworded', async () => {
  const orderId = await plant.order('inProgress', { steps: ['Drain', 'Fit'] });
  for (const stepId of ['step-1', 'step-2'])
    await plant.t1.does('order.tick', { orderId, stepId, done: true });
  await plant.planner.does('order.edit', {
    orderId,
    steps: [
      { id: 'new', text: 'Lock out' },
      { id: 'step-1', text: 'Drain' },
      { id: 'step-2', text: 'Fit and torque' },
    ],
  });
  expect(
    (await plant.read('orders', orderId)).checklist.map(step => step.done),
  ).toEqual([false, true, false]);
});

test('an order goes only to someone who can work on it', async () => {
  const orderId = await plant.order('pending');
  const gone = await plant.hire('Gil Stone', 'technician', { active: false });
  for (const { id } of [plant.requester, gone]) {
    expect(
      await plant.planner.tries('order.schedule', {
        orderId,
        assigneeId: id,
        scheduledStart: june(2),
      }),
    ).toBe('orders.cannotWork');
  }
});

test('the summary and the progress carry no cost', async () => {
  const orderId = await plant.order('closed');
  const { requestId } = await plant.read('orders', orderId);
  const copies = [
    await plant.read('orderSummaries', orderId),
    (await plant.read('requests', requestId)).progress,
  ];
  expect(copies).toMatchObject([
    { status: 'closed' },
    { status: 'closed', notes: 'Seal replaced' },
  ]);
  expect(
    copies.flatMap(Object.keys).filter(key => /cost|rate|labor/i.test(key)),
  ).toEqual([]);
});

test.each([
  '#1',
  'p7',
  'P-7',
  'p 7',
  'INFUSION',
  'camara',
  'refrigeration seal',
  'seal cam',
])('an old order is found by "%s"', async typed => {
  const order = await plant.read(
    'orders',
    await plant.order('closed', { title: 'Câmara refrigeration seal' }),
  );
  expect(order.searchKeys).toContain(searchKeyFor(typed));
  expect(orderSieve(typed, {})(order)).toBe(true);
});

test('only a change to a field that someone else set needs a choice', () => {
  const chain = [
    { name: 'order.start', input: {} },
    { name: 'order.deadline', input: {} },
    { name: 'order.edit', input: { title: 'Mine' } },
  ];
  expect(
    contested(chain, [
      { kind: 'deadlineChanged' },
      { kind: 'edited', data: { edits: [{ field: 'priority' }] } },
    ]),
  ).toEqual([chain[1]]);
  expect(contested(chain, null)).toEqual(chain.slice(1));
});
