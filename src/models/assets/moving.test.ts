import { refusalText } from '@i18n/translate';
import { tablesCleared } from '@store/records';
import { memoryDevice } from '../../../test/kit/memoryDevice';
import { ZONE } from '../../../test/kit/plant';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { withWards } from '../../../test/kit/wards';
import { HOUR } from '../core/time';
import { asSeen } from './moving';
import { periodOf, staysDuring, staysIn, staysOf, unbrokenPart } from './stays';

let plant;
beforeEach(async () => void (plant = await withWards(await memoryPlant())));

const whereOn = async (day, time = '') =>
  staysDuring(staysOf(await plant.logOf()), periodOf(day, time, ZONE)).map(
    ({ entry }) => `${entry.toDeptName}, ${entry.toLocationName}`,
  );
const undo = async () =>
  plant.planner.tries('asset.undoMove', {
    ...(await plant.seen()),
    reason: 'Wrong asset',
  });
function transferAt(at, to, rest) {
  plant.setClock(at);
  return plant.transfer(to, rest);
}

test('a transfer sent twice makes one entry, with where it came from and went', async () => {
  plant.setClock(june(3, '14:00'));
  const input = {
    ...(await plant.seen()),
    toDeptId: plant.id('Ward B'),
    toLocationId: plant.id('Room 12'),
  };
  await plant.planner.does('asset.transfer', input, { id: 'once' });
  await plant.planner.does('asset.transfer', input, { id: 'once' });

  expect(await plant.logOf()).toMatchObject([
    { seq: 1, kind: 'registered', toDeptName: 'ICU', at: june(1, '08:00') },
    {
      seq: 2,
      kind: 'transferred',
      fromDeptName: 'ICU',
      fromLocationName: 'Bay 3',
      toDeptName: 'Ward B',
      toLocationName: 'Room 12',
      at: june(3, '14:00'),
      userName: 'Lena Brandt',
    },
  ]);
  const place = {
    departmentId: input.toDeptId,
    locationId: input.toLocationId,
  };
  expect(await plant.asset()).toMatchObject(place);
  expect(await plant.read('assetCards', plant.assetId)).toMatchObject(place);
});

test('a transfer to the same department is refused, and Move location is logged', async () => {
  const toLocationId = plant.id('Bay 4');
  const move = async () =>
    plant.planner.tries('asset.move', {
      ...(await plant.seen()),
      toLocationId,
    });
  expect(await plant.transfer('ICU', { toLocationId })).toBe(
    'assets.sameDepartment',
  );
  expect(await move()).toBe('applied');
  expect(await move()).toBe('assets.sameLocation');
  expect((await plant.logOf()).slice(1)).toMatchObject([
    { kind: 'moved', toDeptName: 'ICU', toLocationName: 'Bay 4' },
  ]);
});

test('neither an edit nor a technician changes where an asset is', async () => {
  const { assetId, id, planner } = plant;
  for (const place of [
    { departmentId: id('Ward B') },
    { locationId: id('Bay 4') },
  ])
    expect(await planner.tries('asset.edit', { assetId, ...place })).toBe(
      'assets.placeByLog',
    );
  expect(await plant.transfer('Ward B', { by: plant.t1 })).toBe(
    'common.notAllowed',
  );
  expect(await plant.logOf()).toHaveLength(1);
});

test('the log says where an asset was, under the names of that time', async () => {
  await transferAt(june(3, '14:00'), 'Ward B');
  await transferAt(june(8, '09:00'), 'Ward C');
  const departmentId = plant.id('Ward B');
  await plant.admin.does('department.rename', {
    departmentId,
    name: 'Surgery',
  });

  expect(await whereOn('2027-05-31')).toEqual([]);
  expect(await whereOn('2027-06-03', '13:59')).toEqual(['ICU, Bay 3']);
  expect(await whereOn('2027-06-03', '14:00')).toEqual(['Ward B, Bay 3']);
  expect(await whereOn('2027-06-08')).toEqual([
    'Ward B, Bay 3',
    'Ward C, Bay 3',
  ]);

  const log = await plant.logOf();
  const inB = day => staysIn(departmentId, log, periodOf(day, '', ZONE));
  expect(inB('2027-06-05').map(({ start, end }) => end - start)).toEqual([
    115 * HOUR,
  ]);
  expect(inB('2027-06-09')).toEqual([]);
});

test('a move may be back-dated to after the last entry, and keeps both times', async () => {
  await transferAt(june(3, '14:00'), 'Ward B');
  const dated = at => transferAt(june(4, '16:00'), 'Ward C', { at });
  expect(await dated(june(3, '13:00'))).toBe('assets.beforeLastEntry');
  expect(await dated(june(5))).toBe('assets.inFuture');
  expect(await dated(june(4, '10:00'))).toBe('applied');
  expect((await plant.logOf())[2]).toMatchObject({
    at: june(4, '10:00'),
    recordedAt: june(4, '16:00'),
  });
});

test('a batch of 30 sent twice makes 28 entries, and names the two that it refuses', async () => {
  const tags = Array.from({ length: 30 }, (_, index) => `IP-${index + 1}`);
  for (const tag of tags) await plant.addPump(tag);
  await plant.planner.does('asset.retire', {
    assetId: plant.id('IP-4'),
    reason: 'Sold',
  });
  await plant.transfer('Ward B', { tag: 'IP-9', by: plant.planner2 });
  let repliesToLose = 1;
  const device = await memoryDevice(plant, plant.planner, {
    fault: kind => kind === 'lostReply' && repliesToLose-- > 0,
  });

  const refusals = {};
  for (const tag of tags) {
    const result = await device.submit('asset.transfer', {
      ...asSeen(device.shows('assets', plant.id(tag))),
      toDeptId: plant.id('Ward B'),
      note: 'Batch',
    });
    if (result !== 'queued') refusals[tag] = result;
  }
  await device.sync();
  expect(device.queue().waiting).toHaveLength(28);
  await device.sync();

  expect(refusals).toEqual({
    'IP-4': 'assets.retired',
    'IP-9': 'assets.sameDepartment',
  });
  expect(
    plant.all('transfers').filter(({ note }) => note === 'Batch'),
  ).toHaveLength(28);
  expect(device.queue()).toEqual({ waiting: [], held: [] });
});

test('an undo leaves both entries, and the move never happened', async () => {
  await transferAt(june(3, '14:00'), 'Ward B', {
    toLocationId: plant.id('Room 12'),
  });
  const before = await plant.logOf();
  plant.setClock(june(3, '15:00'));
  expect(await undo()).toBe('applied');

  expect(await plant.logOf()).toEqual([
    ...before,
    expect.objectContaining({
      kind: 'voided',
      voidsSeq: 2,
      note: 'Wrong asset',
    }),
  ]);
  const { departmentId, locationId } = plant;
  expect(await plant.asset()).toMatchObject({ departmentId, locationId });
  expect(await whereOn('2027-06-03', '14:30')).toEqual(['ICU, Bay 3']);
  expect(await undo()).toBe('assets.nothingToUndo');
  expect(await plant.transfer('Ward C', { at: june(3, '13:00') })).toBe(
    'applied',
  );
});

test('of two people moving one asset, the second is told where it is and who moved it', async () => {
  const seen = await plant.seen();
  await plant.transfer('Ward B', { by: plant.planner2 });
  const { refusal } = await plant.planner.send('asset.transfer', {
    ...seen,
    toDeptId: plant.id('Ward C'),
  });
  expect(refusalText(refusal)).toBe(
    'Omar Diaz moved it first. It is now in Ward B, Bay 3.',
  );
});

test("a second offline move does not pass for following someone else's entry of the same number", async () => {
  const device = await memoryDevice(plant, plant.planner);
  for (const to of ['Ward B', 'ICU']) {
    await device.submit('asset.transfer', {
      ...asSeen(device.shows('assets', plant.assetId)),
      toDeptId: plant.id(to),
    });
  }
  await plant.transfer('Ward C', { by: plant.planner2 });
  await device.sync();
  const [[first, second]] = device.queue().held;
  await device.outbox.discard([first.id]);
  await device.outbox.retry(second.id);
  await device.sync();

  expect(device.queue().held[0][0].held.refusal.code).toBe(
    'assets.movedMeanwhile',
  );
  expect(await plant.logOf()).toHaveLength(2);
});

test('a device that never opened the log can move, undo and move again offline', async () => {
  const device = await memoryDevice(plant, plant.planner);
  device.store.dispatch(tablesCleared(['transfers']));
  const shown = () => device.shows('assets', plant.assetId);
  const transfer = to =>
    device.submit('asset.transfer', {
      ...asSeen(shown()),
      toDeptId: plant.id(to),
    });

  await transfer('Ward B');
  await device.submit('asset.undoMove', {
    ...asSeen(shown()),
    reason: 'Wrong destination',
  });
  expect(shown().departmentId).toBe(plant.departmentId);
  await transfer('Ward C');
  await device.sync();

  expect((await plant.logOf()).map(entry => entry.toDeptName)).toEqual([
    'ICU',
    'Ward B',
    'ICU',
    'Ward C',
  ]);
});

test('open work follows a move and a new name, with no new version to conflict with', async () => {
  const [orderId, closedId] = [
    await plant.order('inProgress'),
    await plant.order('closed'),
  ];
  const requestId = await plant.request();
  const { version } = await plant.read('orders', orderId);
  await plant.transfer('Ward B', { toLocationId: plant.id('Room 12') });
  await plant.planner.does('asset.edit', {
    assetId: plant.assetId,
    tag: 'P-70',
  });

  const site = {
    assetTag: 'P-70',
    departmentName: 'Ward B',
    locationName: 'Room 12',
  };
  expect(await plant.read('orders', orderId)).toMatchObject({
    ...site,
    version,
  });
  expect(await plant.read('requests', requestId)).toMatchObject(site);
  expect(plant.eventsOf(orderId).at(-1).data.edits).toEqual([
    { field: 'place', from: 'ICU, Bay 3', to: 'Ward B, Room 12' },
  ]);
  expect(await plant.read('orders', closedId)).toMatchObject({
    departmentName: 'ICU',
  });
});

test('a log that is cached in part is trusted only as far as nothing is missing', () => {
  const trusted = (seqs, logSeq) =>
    unbrokenPart(
      seqs.map(seq => ({ seq })),
      logSeq,
    ).map(({ seq }) => seq);
  expect(trusted([5, 4, 2, 1], 5)).toEqual([5, 4]);
  expect(trusted([2, 1], 3)).toEqual([]);
  expect(trusted([3, 2, 1], 2)).toEqual([3, 2, 1]);
});
