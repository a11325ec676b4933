import { memoryFigures } from '../../../test/kit/memoryFigures';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { DAY, HOUR } from '../core/time';
import { figuresOf } from './figures';
import { NO_DEPARTMENT } from './scope';

const JUNE = { from: june(1), to: june(30) + DAY };
const HUNDRED_HOURS = { from: june(1), to: june(5, '04:00') };

let plant, server, assetId;
beforeEach(async () => {
  plant = await memoryPlant();
  server = memoryFigures(plant);
  ({ assetId } = plant);
});

async function figures(scope) {
  const { totals } = await server.dashboard(scope);
  const { mtbf, mttr, ...others } = figuresOf(totals);
  const hours = ms => ms && ms / HOUR;
  return {
    ...totals,
    ...others,
    mtbf: hours(mtbf),
    mttr: hours(mttr),
    period: hours(totals.serviceMs),
  };
}

const stop = (start, end, fields = {}) =>
  plant.planner.does(end ? 'downtime.record' : 'downtime.start', {
    assetId,
    downtimeId: `stop-${start}`,
    cause: 'Seized',
    start,
    end,
    ...fields,
  });

const addAsset = (tag, fields = {}) =>
  plant.admin.does('asset.create', {
    assetId: tag,
    tag,
    name: 'Pump',
    departmentId: plant.departmentId,
    locationId: plant.locationId,
    downtimeCostPerHour: 5000,
    ...fields,
  });

function when(at, person, command, input) {
  plant.setClock(at);
  return plant[person].does(command, input);
}

async function moveToB(at) {
  await when(at, 'admin', 'department.create', {
    departmentId: 'B',
    name: 'B',
  });
  await plant.planner.does('asset.transfer', {
    assetId,
    seenSeq: 1,
    toDeptId: 'B',
  });
}

test('stops of 2 h and 4 h in 100 h, entered after the asset was, give 94% and an MTTR of 3 h', async () => {
  plant.setClock(june(6));
  await addAsset((assetId = 'X'));
  await stop(june(2, '08:00'), june(2, '10:00'));
  await stop(june(3, '08:00'), june(3, '12:00'));
  const scope = { ...HUNDRED_HOURS, assetId };
  expect(await figures(scope)).toMatchObject({
    availability: 94,
    mttr: 3,
    mtbf: 47,
    cost: 300_00,
  });

  await stop(june(4, '08:00'), june(4, '13:00'), { kind: 'planned' });
  expect(await figures(scope)).toMatchObject({
    availability: 89,
    mttr: 3,
    mtbf: 44.5,
    cost: 550_00,
  });
});

test('an open stop runs to now, and stays out of MTTR', async () => {
  plant.setClock(june(3, '12:00'));
  await stop(plant.now(), null);
  plant.setClock(june(4, '08:00'));
  expect(await figures(HUNDRED_HOURS)).toMatchObject({
    period: 80,
    availability: 75,
  });
  plant.setClock(june(9));
  expect(await figures(HUNDRED_HOURS)).toMatchObject({
    availability: 60,
    mttr: null,
  });
});

test('a retired asset adds its hours only until it was retired', async () => {
  await addAsset('Y');
  plant.setClock(june(11));
  await stop(june(4), june(4, '12:00'));
  await plant.planner.does('asset.retire', { assetId, reason: 'Worn out' });
  plant.setClock(JUNE.to + DAY);
  expect(await figures(JUNE)).toMatchObject({
    period: 960,
    availability: 98.75,
    mtbf: 948,
  });
});

test('service starts on the install date, and with none of it there is no ratio', async () => {
  await addAsset((assetId = 'X'), { installDate: '2027-06-21' });
  plant.setClock(JUNE.to);
  expect(await figures({ ...JUNE, assetId })).toMatchObject({ period: 240 });
  expect(await figures({ ...HUNDRED_HOURS, assetId })).toMatchObject({
    availability: null,
    mtbf: null,
    mttr: null,
    onTime: null,
    cost: 0,
    backlog: 0,
  });
});

test('a transfer splits the hours of a stop, whose failure and repair stay where it began, until it is undone', async () => {
  await moveToB(june(11));
  plant.setClock(JUNE.to + DAY);
  await stop(june(10, '18:00'), june(11, '03:00'));
  const inA = { ...JUNE, departmentId: plant.departmentId };
  expect(await figures(inA)).toMatchObject({
    availability: 97.5,
    mtbf: 234,
    mttr: 9,
    cost: 300_00,
  });
  expect(await figures({ ...JUNE, departmentId: 'B' })).toMatchObject({
    availability: 99.375,
    mtbf: null,
    mttr: null,
    cost: 150_00,
  });

  await plant.planner.does('asset.undoMove', {
    assetId,
    seenSeq: 2,
    reason: 'Wrong pump',
  });
  expect(await figures(inA)).toMatchObject({ period: 720, cost: 450_00 });
});

test('a stop across the end of a range is a failure before it and a whole repair after it', async () => {
  plant.setClock(june(20));
  await stop(june(9, '22:00'), june(10, '06:00'));
  expect(await figures({ from: june(1), to: june(10) })).toMatchObject({
    failures: 1,
    mttr: null,
    cost: 100_00,
  });
  expect(await figures({ from: june(10), to: june(20) })).toMatchObject({
    failures: 0,
    mttr: 8,
    cost: 300_00,
  });
});

test('a running clock is counted live, and the labor and parts of a cancelled order still count', async () => {
  const orderId = await plant.order('inProgress');
  const part = { partRequestId: 'part', itemId: 'seal', orderId, qty: 5000 };
  await plant.storekeeper.does('stock.create', {
    itemId: 'seal',
    sku: 'S',
    name: 'Seal',
    unit: 'pcs',
    unitCost: 10_00,
    onHand: 9000,
  });
  await plant.t1.does('part.request', part);
  await when(june(1, '09:30'), 'storekeeper', 'part.issue', part);
  expect(await figures(JUNE)).toMatchObject({
    laborCost: 60_00,
    partsCost: 50_00,
  });

  await plant.storekeeper.does('part.return', { ...part, qty: 2000 });
  await when(june(1, '10:00'), 'planner', 'order.cancel', {
    orderId,
    reason: 'Not needed',
  });
  expect(await figures(JUNE)).toMatchObject({
    laborCost: 80_00,
    partsCost: 30_00,
    closed: 0,
  });
  expect(await figures({ ...JUNE, from: june(1, '09:45') })).toMatchObject({
    cost: 10_00,
  });
});

test('backlog is what was open at the end of the range, with an approved request counted once', async () => {
  const requestId = await plant.request();
  await plant.request({ assetId: null, locationId: plant.locationId });
  await when(june(3), 'planner', 'request.approve', {
    requestId,
    orderId: 'order',
  });
  await when(june(5), 'planner', 'order.cancel', {
    orderId: 'order',
    reason: 'Not needed',
  });

  const until = (to, scope = {}) => figures({ from: june(2), to, ...scope });
  expect(await until(june(3))).toMatchObject({
    openRequests: 2,
    openOrders: 0,
  });
  expect(await until(june(5))).toMatchObject({
    openRequests: 1,
    openOrders: 1,
  });
  expect(await until(june(6))).toMatchObject({ backlog: 1 });
  expect(await until(june(3), { departmentId: NO_DEPARTMENT })).toMatchObject({
    backlog: 1,
  });
});

test('moving the deadline of an order that closed late leaves it late', async () => {
  await plant.order('closed');
  const orderId = await plant.order('inProgress', { deadline: june(3) });
  await when(june(4), 't1', 'order.close', { orderId, notes: 'Done' });
  await plant.planner.does('order.deadline', {
    orderId,
    deadline: june(5),
    reason: 'Agreed',
  });
  expect(await figures(JUNE)).toMatchObject({ onTime: 50 });
});

test('the worst assets are ranked by downtime and by cost apart', async () => {
  await addAsset('X', { downtimeCostPerHour: 900_00 });
  await addAsset('Y');
  plant.setClock(june(9));
  await stop(june(2), june(2, '05:00'));
  await stop(june(3), june(3, '01:00'), { assetId: 'X' });
  const { worst } = await server.dashboard(JUNE);
  expect(worst.downtime.map(asset => asset.tag)).toEqual(['P-7', 'X']);
  expect(worst.cost.map(asset => asset.tag)).toEqual(['X', 'P-7']);
});
