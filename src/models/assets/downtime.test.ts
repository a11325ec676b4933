import { memoryDevice } from '../../../test/kit/memoryDevice';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { pastStopIn } from './heldStop';

let plant;
beforeEach(async () => {
  plant = await memoryPlant();
  plant.setClock(june(10, '12:00'));
});

const asset = () => plant.read('assets', plant.assetId);
const stop = id => plant.read('downtimes', id);
const tries = (name, downtimeId, input = {}, by = plant.planner) =>
  by.tries(`downtime.${name}`, {
    assetId: plant.assetId,
    downtimeId,
    ...input,
  });
const start = (id, input) =>
  tries('start', id, { cause: 'Leak', ...input }, plant.t1);
const record = (id, from, to) =>
  tries('record', id, { cause: 'Leak', start: from, end: to }, plant.t1);
const close = (orderId, runningAgain, change) =>
  plant.t1.does(
    'order.close',
    { orderId, notes: 'Fixed', runningAgain },
    change,
  );

test('an asset is down, or in repair, from the start of its one open downtime to its end', async () => {
  const repair = () =>
    plant.t1.tries('asset.repair', { assetId: plant.assetId, inRepair: true });
  expect(await repair()).toBe('assets.notDown');
  expect(await start('a')).toBe('applied');
  expect((await asset()).lifecycle).toBe('down');
  expect(await start('b')).toBe('assets.alreadyDown');
  await repair();
  expect((await asset()).lifecycle).toBe('inRepair');

  plant.setClock(june(10, '14:00'));
  await tries('end', 'a');
  expect(await asset()).toMatchObject({
    lifecycle: 'active',
    openDowntime: null,
  });
  expect(await stop('a')).toMatchObject({
    kind: 'breakdown',
    start: june(10, '12:00'),
    end: june(10, '14:00'),
    costPerHour: 5000,
  });

  await start('b');
  expect(await tries('end', 'a')).toBe('assets.alreadyEnded');
});

test('past intervals may touch, but not overlap, run backwards or lie ahead', async () => {
  await record('a', june(2, '08:00'), june(2, '10:00'));
  expect(await record('b', june(2, '09:59'), june(2, '11:00'))).toBe(
    'assets.overlaps',
  );
  expect(await record('b', june(1), june(3))).toBe('assets.overlaps');
  expect(await start('b', { start: june(1) })).toBe('assets.overlaps');
  expect(await record('b', june(4), june(4))).toBe('assets.backwards');
  expect(await record('b', june(10), june(11))).toBe('assets.inFuture');
  expect(await record('a', june(5), june(6))).toBe('common.idTaken');
  expect(await record('b', june(2, '10:00'), june(2, '11:00'))).toBe('applied');
  expect((await asset()).lifecycle).toBe('active');
});

test('a downtime takes the hourly cost of its own day', async () => {
  for (const downtimeCostPerHour of [800_000, 8000])
    await plant.planner.does('asset.edit', {
      assetId: plant.assetId,
      downtimeCostPerHour,
    });
  await record('before', june(9, '08:00'), june(9, '10:00'));
  await record('today', june(10, '08:00'), june(10, '10:00'));
  expect((await stop('before')).costPerHour).toBe(5000);
  expect((await stop('today')).costPerHour).toBe(8000);
});

test('a correction needs the permission and a reason, and keeps what was there', async () => {
  await record('a', june(2, '08:00'), june(2, '10:00'));
  await record('b', june(2, '12:00'), june(2, '13:00'));
  const fix = { end: june(2, '11:00'), reason: 'Per the line log' };
  expect(await tries('correct', 'a', fix, plant.t1)).toBe('common.notAllowed');
  expect(await tries('correct', 'a', { ...fix, reason: ' ' })).toBe(
    'common.invalid',
  );
  expect(await tries('correct', 'a', { ...fix, end: june(3) })).toBe(
    'assets.overlaps',
  );
  expect(await tries('correct', 'a', fix)).toBe('applied');
  expect(await stop('a')).toMatchObject({
    end: fix.end,
    corrections: [
      {
        userName: 'Lena Brandt',
        reason: fix.reason,
        before: { end: june(2, '10:00') },
      },
    ],
  });
});

test('striking out a downtime keeps the record, and frees its asset and its hours', async () => {
  await start('a', { start: june(9) });
  expect(await tries('void', 'a', { reason: 'Wrong pump' })).toBe('applied');
  expect((await stop('a')).voided).toBe(true);
  expect(await asset()).toMatchObject({
    lifecycle: 'active',
    openDowntime: null,
  });
  expect(await record('b', june(9), june(10))).toBe('applied');
  expect(await tries('correct', 'a', { cause: 'Jam', reason: 'x' })).toBe(
    'assets.struckOut',
  );
});

test('"Running again?" ends the downtime with the order on yes, and leaves it on no', async () => {
  const [first, second] = [
    await plant.order('inProgress'),
    await plant.order('inProgress'),
  ];
  await start('a');
  plant.setClock(june(10, '15:00'));
  await close(first, false);
  expect((await asset()).lifecycle).toBe('down');
  await close(second, true);
  expect((await asset()).lifecycle).toBe('active');
  expect(await stop('a')).toMatchObject({
    end: june(10, '15:00'),
    orderId: second,
  });
  expect(await start('b')).toBe('applied');
});

test("a close ends neither another order's downtime, nor one that began after it", async () => {
  const [own, other, late] = [
    await plant.order('inProgress'),
    await plant.order('inProgress'),
    await plant.order('inProgress'),
  ];
  await start('a', { orderId: own });
  plant.setClock(june(10, '13:00'));
  await close(other, true);
  expect((await stop('a')).end).toBeNull();
  await close(own, true);

  plant.setClock(june(10, '16:00'));
  await start('b');
  await close(late, true, { at: june(10, '14:00') });
  expect((await stop('b')).end).toBeNull();
});

test('a stop logged offline shows at once, and arrives with its own times', async () => {
  const device = await memoryDevice(plant, plant.t1);
  const ids = { assetId: plant.assetId, downtimeId: 'a' };
  await device.submit('downtime.start', { ...ids, cause: 'Leak' });
  expect(device.shows('assets', plant.assetId).lifecycle).toBe('down');
  plant.setClock(june(10, '13:30'));
  await device.submit('downtime.end', ids);
  plant.setClock(june(11));
  await device.sync();
  expect(await stop('a')).toMatchObject({
    start: june(10, '12:00'),
    end: june(10, '13:30'),
  });
});

test('a whole stop logged offline can still be added after someone has logged a later one', async () => {
  const device = await memoryDevice(plant, plant.t2);
  const ids = { assetId: plant.assetId, downtimeId: 'early' };
  await device.submit('downtime.start', { ...ids, cause: 'Jam' });
  plant.setClock(june(10, '13:00'));
  await device.submit('downtime.end', ids);
  plant.setClock(june(10, '15:00'));
  await start('later');
  await device.sync();

  const [chain] = device.queue().held;
  expect(pastStopIn(chain.slice(0, 1))).toBeNull();
  await plant.t2.does('downtime.record', pastStopIn(chain).input);
  expect(await stop('early')).toMatchObject({
    cause: 'Jam',
    start: june(10, '12:00'),
    end: june(10, '13:00'),
  });
  expect((await asset()).openDowntime.id).toBe('later');
});
