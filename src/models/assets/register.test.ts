import { keyBy } from 'es-toolkit';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { withWards } from '../../../test/kit/wards';
import { findByCode, labelledAmong } from '../scan/lookUp';
import { byTag, siftAssets } from './listing';
import { idsWithin, outlineOf } from './locationTree';

let plant;
beforeEach(async () => void (plant = await withWards(await memoryPlant())));

const on = (tag, name, input) =>
  plant.admin.tries(name, { assetId: plant.id(tag), ...input });
const opens = code =>
  findByCode(labelledAmong(plant.all('assetCards'), []), code)?.id;
const locations = () => keyBy(plant.all('locations'), ({ id }) => id);
const put = (name, parent, rest) =>
  plant.admin.tries('location.edit', {
    locationId: plant.id(name),
    name,
    parentId: parent && plant.id(parent),
    ...rest,
  });

test('tags are unique ignoring case and outer spaces, and an old tag is free again', async () => {
  await plant.addPump('P-8');
  expect(await on('P-8', 'asset.edit', { tag: ' p-7 ' })).toBe(
    'assets.tagTaken',
  );
  expect(await on('P-7', 'asset.edit', { tag: 'p-7' })).toBe('applied');
  expect(await on('P-8', 'asset.edit', { tag: 'P-7' })).toBe('assets.tagTaken');
  await on('P-7', 'asset.edit', { tag: 'P-70' });
  expect(await on('P-8', 'asset.edit', { tag: 'P-7' })).toBe('applied');
});

test('an edit leaves alone the fields that it does not name', async () => {
  await on('P-7', 'asset.edit', { serial: 'SN-1' });
  expect(await plant.asset()).toMatchObject({
    serial: 'SN-1',
    category: 'Pump',
    downtimeCostPerHour: 5000,
  });
});

test('a label and a sticker still open an asset that is renamed, retagged and transferred', async () => {
  const { qrCode } = await plant.asset();
  await on('P-7', 'asset.sticker', { code: 'BIO-00417' });
  await on('P-7', 'asset.edit', { tag: 'IP-1', name: 'Syringe pump' });
  await plant.transfer('Ward B');
  expect([opens(qrCode), opens('BIO-00417')]).toEqual([
    plant.assetId,
    plant.assetId,
  ]);
});

test('a sticker belongs to one asset until it is taken off', async () => {
  await plant.addPump('P-8');
  await on('P-7', 'asset.sticker', { code: 'BIO-1' });
  expect(await on('P-8', 'asset.sticker', { code: 'BIO-1' })).toBe(
    'assets.stickerTaken',
  );
  await on('P-7', 'asset.sticker', { code: null });
  await on('P-8', 'asset.sticker', { code: 'BIO-1' });
  expect(opens('BIO-1')).toBe(plant.id('P-8'));
});

test('retiring waits for open work, turns plans off, and is logged with its reinstating', async () => {
  const { planner, assetId } = plant;
  const retire = () => on('P-7', 'asset.retire', { reason: 'Sold' });
  const stop = downtimeId =>
    on('P-7', 'downtime.start', { downtimeId, cause: 'Leak' });
  await planner.does('plan.create', {
    planId: 'plan',
    assetIds: [assetId],
    title: 'Service',
    intervalDays: 30,
    nextDue: '2027-07-01',
  });
  const orderId = await plant.order();
  await stop('a');
  expect(await retire()).toBe('assets.stillDown');
  await on('P-7', 'downtime.end', { downtimeId: 'a' });
  expect(await retire()).toBe('assets.openOrders');
  await planner.does('order.cancel', { orderId, reason: 'Sold' });
  expect(await retire()).toBe('applied');

  expect(await plant.transfer('Ward B')).toBe('assets.retired');
  expect(await stop('b')).toBe('assets.retired');
  await expect(plant.request()).rejects.toThrow('assetRetired');

  await on('P-7', 'asset.reinstate', { reason: 'Needed again' });
  expect((await plant.asset()).lifecycle).toBe('active');
  expect(plant.all('plans')).toMatchObject([{ active: false }]);
  expect((await plant.logOf()).map(({ kind }) => kind)).toEqual([
    'registered',
    'retired',
    'reinstated',
  ]);
});

test('a location moves within the tree, but never inside itself', async () => {
  await put('Bay 3', 'Room 12');
  await put('Room 12', 'Bay 4');
  expect(await put('Bay 4', 'Bay 3')).toBe('assets.insideItself');
  expect(await put('Bay 4', 'Bay 4')).toBe('assets.insideItself');
  expect(
    outlineOf(locations()).map(({ name, depth }) => [name, depth]),
  ).toEqual([
    ['Bay 4', 0],
    ['Room 12', 1],
    ['Bay 3', 2],
  ]);
});

test('a name is unique among departments, and among the locations in one place', async () => {
  expect(
    await plant.admin.tries('department.create', {
      departmentId: 'new',
      name: ' icu',
    }),
  ).toBe('assets.nameTaken');
  expect(await put('Bay 4', null, { name: 'Bay 3' })).toBe('assets.nameTaken');
  expect(await put('Bay 4', 'Room 12', { name: 'Bay 3' })).toBe('applied');
});

test('a new name shows on the open orders at that place only', async () => {
  const orderIds = [await plant.order(), await plant.order('closed')];
  await put('Bay 3', null, { name: 'Bay Three', orderIds });
  await put('Bay 4', null, { name: 'Bay Four', orderIds });
  expect(plant.all('orders').map(order => order.locationName)).toEqual([
    'Bay Three',
    'Bay 3',
  ]);
});

test('an archived place takes no asset, but lets its own leave', async () => {
  const archive = name =>
    plant.admin.does('department.archive', {
      departmentId: plant.id(name),
      archived: true,
    });
  await archive('ICU');
  await archive('Ward B');
  expect(await plant.transfer('Ward B')).toBe('assets.archived');
  expect(await plant.transfer('Ward C')).toBe('applied');
});

test('the list sorts tags as people do, and a location includes the places inside it', async () => {
  for (const tag of ['P-10', 'AP-7', 'P-9']) await plant.addPump(tag);
  await put('Bay 4', 'Room 12');
  await plant.transfer('Ward B', {
    tag: 'P-10',
    toLocationId: plant.id('Bay 4'),
  });
  await on('P-9', 'asset.retire', { reason: 'Sold' });
  const listed = sieve =>
    siftAssets(byTag(plant.all('assets')), {
      typed: '',
      view: 'inService',
      departmentIds: [],
      locationIds: null,
      ...sieve,
    }).map(({ tag }) => tag);

  expect(listed({})).toEqual(['AP-7', 'P-7', 'P-10']);
  expect(listed({ typed: 'p7' })).toEqual(['P-7', 'AP-7']);
  expect(listed({ typed: 'P-9' })).toEqual(['P-9']);
  expect(listed({ view: 'retired' })).toEqual(['P-9']);
  expect(listed({ departmentIds: [plant.id('Ward B')] })).toEqual(['P-10']);
  expect(
    listed({ locationIds: idsWithin(locations(), plant.id('Room 12')) }),
  ).toEqual(['P-10']);
});
