import fc from 'fast-check';
import { dayOf, HOUR } from '@models/core/time';
import { daysBetween, missedBy } from '@models/planning/recurrence';
import { answer, sortOrder } from '@models/queries/query';
import { memoryDatabase } from '../../../test/kit/memoryDatabase';
import { foundPlant, ZONE } from '../../../test/kit/plant';
import { june, memoryPlant, staff } from '../../../test/kit/staffedPlant';
import { weeklyPlan } from '../../../test/kit/weeklyPlan';
import { runDuePlans } from './runDuePlans';

const runAt = ({ transact, all }, at, report = jest.fn()) =>
  runDuePlans({
    transact,
    report,
    now: () => at,
    page: async (companyId, query, after) =>
      answer(
        query,
        all(query.collection).filter(
          record =>
            (!companyId || record.companyId === companyId) &&
            (!after || sortOrder(query)(record, after) > 0),
        ),
      ),
  });

async function closeOpenOrders(plant) {
  for (const { id: orderId } of plant.all('orders').filter(one => one.open)) {
    const slot = { assigneeId: plant.t1.id, scheduledStart: plant.now() };
    await plant.planner.does('order.schedule', { orderId, ...slot });
    await plant.t1.does('order.start', { orderId });
    await plant.t1.does('order.close', { orderId, notes: 'Done' });
  }
}

/** June, in which the first order stays open until the 23rd. The run fires again after each close. */
async function playJune({ skipOn }) {
  const plant = await memoryPlant();
  const planId = await weeklyPlan(plant);
  for (let day = 1; day <= 30; day++) {
    await Promise.all([1, 2].map(() => runAt(plant, june(day, '00:05'))));
    plant.setClock(june(day, '15:00'));
    if (day >= 23) await closeOpenOrders(plant);
    if (day === skipOn) await plant.planner.does('plan.skipMissed', { planId });
    await runAt(plant, june(day, '16:05'));
  }
  return {
    plan: await plant.read('plans', planId),
    days: plant
      .all('orders')
      .map(order => Number(dayOf(order.createdAt, ZONE).slice(-2))),
  };
}

test('a blocked plan does not advance, then catches up by one order a day', async () => {
  const { plan, days } = await playJune({ skipOn: null });
  expect(days).toEqual([1, 24, 25, 26, 29]);
  expect(plan.nextDue).toBe('2027-07-06');
});

test('skipping the missed orders keeps the rhythm, and is logged', async () => {
  const { plan, days } = await playJune({ skipOn: 23 });
  expect(days).toEqual([1, 29]);
  expect(plan.log.at(-1)).toMatchObject({
    kind: 'skipped',
    count: 3,
    from: '2027-06-08',
    to: '2027-06-29',
    userName: 'Lena Brandt',
  });
});

test('the order carries the plan’s work, place and owner', async () => {
  const plant = await memoryPlant();
  const planId = await weeklyPlan(plant, 'plan', {
    checklist: ['Drain', 'Refill'],
    priority: 'critical',
    estimatedHours: 2.5,
    ownerId: plant.planner2.id,
  });
  await runAt(plant, june(1, '00:05'));

  const [order] = plant.all('orders');
  expect(order).toMatchObject({
    planId,
    type: 'preventive',
    status: 'pending',
    assetTag: 'P-7',
    departmentName: 'ICU',
    estimatedHours: 2.5,
    plannerId: plant.planner2.id,
    deadline: june(2) - 1,
    checklist: [{ text: 'Drain', done: false }, { text: 'Refill' }],
  });
  expect(plant.eventsOf(order.id)).toMatchObject([
    { kind: 'created', data: { origin: 'plan' } },
  ]);
});

test('a plan that is off, or due on a retired asset, makes no order', async () => {
  const plant = await memoryPlant();
  await plant.planner.does('plan.switch', {
    planId: await weeklyPlan(plant, 'off'),
    active: false,
  });
  await runAt(plant, june(1, '09:05'));

  const planId = await weeklyPlan(plant);
  await plant.decide(draft =>
    draft.patch('assets', plant.assetId, { lifecycle: 'retired' }),
  );
  await runAt(plant, june(1, '10:05'));

  expect(plant.all('orders')).toEqual([]);
  expect(await plant.read('plans', planId)).toMatchObject({ active: false });
});

test('each company is served on its own day', async () => {
  const database = memoryDatabase();
  const newYork = await memoryPlant(database);
  const tokyo = await foundPlant(database.transact, { timeZone: 'Asia/Tokyo' });
  tokyo.setClock(june(1, '08:00'));
  for (const plant of [newYork, await staff(tokyo)])
    await weeklyPlan(plant, 'plan', { nextDue: '2027-06-02' });
  const served = () => database.all('orders').map(order => order.companyId);

  await runAt(database, june(1, '23:05'));
  expect(served()).toEqual([tokyo.companyId]);
  await runAt(database, june(2, '00:05'));
  expect(served()).toEqual([tokyo.companyId, newYork.companyId]);
});

test('the run pages through every plan, and a bad one stops no other and is tried again', async () => {
  const plant = await memoryPlant();
  const { departmentId, locationId } = plant;
  const assetIds = ['A', 'B', 'C', 'D', 'E'].map(plant.id);
  for (const assetId of assetIds)
    await plant.admin.does('asset.create', {
      assetId,
      departmentId,
      locationId,
      tag: assetId,
      name: 'Fan',
    });
  for (let index = 0; index < 46; index++)
    await weeklyPlan(plant, `plan ${index}`, {
      assetIds,
      nextDue: '2027-05-01',
    });
  const badId = plant.id('plan 0');
  const pointAt = assetId =>
    plant.decide(draft => draft.patch('plans', badId, { assetId }));
  await pointAt('gone');
  const report = jest.fn();

  expect(await runAt(plant, june(1, '09:05'), report)).toEqual({
    ordered: 229,
    blocked: 0,
    failed: 1,
  });
  expect(report.mock.calls.map(([id]) => id)).toEqual([badId]);

  await pointAt(plant.assetId);
  expect(await runAt(plant, june(1, '10:05'))).toEqual({
    ordered: 1,
    blocked: 0,
    failed: 0,
  });
  expect(new Set(plant.all('orders').map(order => order.number)).size).toBe(
    230,
  );
});

test('whenever runs and cancellations come, each order adds one interval, and no two share a day or are open together', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 9 }),
      fc.array(fc.tuple(fc.integer({ min: 0, max: 60 }), fc.boolean()), {
        minLength: 5,
        maxLength: 25,
      }),
      async (intervalDays, steps) => {
        const plant = await memoryPlant();
        const planId = await weeklyPlan(plant, 'plan', { intervalDays });
        for (const [hours, cancels] of steps) {
          plant.setClock(plant.now() + hours * HOUR);
          await runAt(plant, plant.now());
          const open = plant.all('orders').filter(order => order.open);
          expect(open.length).toBeLessThanOrEqual(1);
          if (cancels && open[0])
            await plant.planner.does('order.cancel', {
              orderId: open[0].id,
              reason: 'Not needed',
            });
        }
        const days = plant
          .all('orders')
          .map(order => dayOf(order.createdAt, ZONE));
        const plan = await plant.read('plans', planId);
        expect(new Set(days).size).toBe(days.length);
        expect(daysBetween('2027-06-01', plan.nextDue)).toBe(
          days.length * intervalDays,
        );
      },
    ),
    { seed: 5, numRuns: 25 },
  ));

test('a cancelled order no longer blocks its plan', async () => {
  const plant = await memoryPlant();
  const planId = await weeklyPlan(plant);
  await runAt(plant, june(1, '09:05'));
  expect(await runAt(plant, june(9, '00:05'))).toMatchObject({ blocked: 1 });
  expect(missedBy(await plant.read('plans', planId), '2027-06-09')).toBe(1);

  plant.setClock(june(9, '09:00'));
  await plant.planner.does('order.cancel', {
    orderId: plant.all('orders')[0].id,
    reason: 'Not needed',
  });
  expect(await runAt(plant, june(10, '00:05'))).toMatchObject({ ordered: 1 });
});
