import { DAY, HOUR } from '@models/core/time';
import { onceCaughtUp } from '@server/kpi/answer';
import { keepFiguresUp } from '@server/kpi/keepUp';
import { storeOf } from '@server/kpi/storeOf';
import { emulatedPlant } from '../kit/emulatedPlant';

let plant;
beforeAll(async () => void (plant = await emulatedPlant()));

const start = Date.now() - 70 * DAY;
const range = { from: start - 60 * DAY, to: Date.now() + DAY };
const totals = async (scope = range, { manager } = plant) =>
  (await manager.call('kpi.dashboard', scope)).value.totals;
const refusalOf = async answer => (await answer).refusal?.code;

test('a dashboard asked for straight after a change to the past shows it', async () => {
  const stop = { assetId: plant.assetId, downtimeId: plant.id('stop'), start };
  await plant.t1.does('downtime.record', {
    ...stop,
    end: start + 2 * HOUR,
    cause: 'Seized',
  });
  expect(await totals()).toMatchObject({ downMs: 2 * HOUR, failures: 1 });

  // As it would be a minute later, when the cursors have passed everything so far.
  await onceCaughtUp(
    storeOf(plant.companyId),
    Date.now() + 60_000,
    async () => true,
  );
  const { cursors } = await plant.read('kpiDigests', plant.companyId);
  expect(cursors.downtimes.id).toBe(stop.downtimeId);

  await plant.planner.does('downtime.correct', {
    ...stop,
    end: start + 5 * HOUR,
    reason: 'Typo',
  });
  expect(await totals()).toMatchObject({ downMs: 5 * HOUR, failures: 1 });

  const stranger = await emulatedPlant();
  expect(
    await totals({ ...range, assetId: plant.assetId }, stranger),
  ).toMatchObject({ serviceMs: 0, downMs: 0 });
});

test('a trigger that repeats or comes late counts an order once', async () => {
  const order = await plant.read('orders', await plant.order('closed'));
  const tenth = { ...order, number: 10 };
  await Promise.all([keepFiguresUp(tenth), keepFiguresUp(tenth)]);
  expect(await totals()).toMatchObject({ closed: 1, openOrders: 0 });
  await keepFiguresUp(tenth);
  expect(await totals()).toMatchObject({ closed: 1, openOrders: 0 });
});

test('the records behind a figure add up to it while clocks keep running', async () => {
  const { value: dashboard } = await plant.manager.call('kpi.dashboard', range);
  const { value: records } = await plant.manager.call('kpi.records', {
    ...range,
    asOf: dashboard.asOf,
    measure: 'serviceMs',
    limit: 1,
  });
  expect(records.total).toBe(dashboard.totals.serviceMs);
});

test('figures need their permission and a real range, and records need their own', async () => {
  const { manager, t1 } = plant;
  expect(await refusalOf(t1.call('kpi.dashboard', range))).toBe(
    'common.notAllowed',
  );
  expect(
    await refusalOf(manager.call('kpi.dashboard', { ...range, from: 0 })),
  ).toBe('kpi.tooLong');

  await plant.decide(draft =>
    draft.patch('profiles', manager.claims.profileId, {
      permissions: ['kpi.view', 'asset.read'],
    }),
  );
  const list = measure =>
    manager.call('kpi.records', { ...range, measure, limit: 5 });
  expect(await refusalOf(list('laborCost'))).toBe('common.notAllowed');
  expect((await list('serviceMs')).value.entries).toMatchObject([
    { assetTag: 'P-7' },
  ]);
});
