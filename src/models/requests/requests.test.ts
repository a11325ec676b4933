import { june, memoryPlant } from '../../../test/kit/staffedPlant';

let plant;
beforeEach(async () => void (plant = await memoryPlant()));

test('a scanned room becomes a pending order with the usual deadline', async () => {
  const requestId = await plant.request({
    assetId: null,
    locationId: plant.locationId,
    source: 'qr',
    description: 'Wet floor',
  });
  plant.setClock(june(1, '09:00'));
  await plant.planner.does('request.approve', { requestId, orderId: 'new' });

  expect(await plant.read('requests', requestId)).toMatchObject({
    source: 'qr',
    status: 'approved',
    orderId: 'new',
    progress: { status: 'pending' },
  });
  expect(await plant.read('orders', 'new')).toMatchObject({
    status: 'pending',
    assetId: null,
    locationName: 'Bay 3',
    description: 'Wet floor',
    requestId,
    deadline: june(2, '09:00'),
  });
  expect(plant.eventsOf('new').map(event => event.kind)).toEqual([
    'created',
    'approved',
  ]);
});

test("only the assistant's draft may name no place, and approval then needs one", async () => {
  const nowhere = {
    requestId: 'draft',
    title: 'Smell of gas',
    priority: 'critical',
  };
  expect(await plant.requester.tries('request.create', nowhere)).toBe(
    'requests.siteNeeded',
  );
  await plant.requester.does('request.create', { ...nowhere, source: 'ai' });
  expect(
    await plant.planner.tries('request.approve', {
      requestId: 'draft',
      orderId: 'new',
    }),
  ).toBe('requests.siteNeeded');
  await plant.planner.does('request.approve', {
    requestId: 'draft',
    orderId: 'new',
    assetId: plant.assetId,
  });
  expect(await plant.read('orders', 'new')).toMatchObject({
    assetTag: 'P-7',
    departmentName: 'ICU',
  });
});

test('only its author edits or withdraws a request, and only while it is open', async () => {
  const requestId = await plant.request();
  const edit = {
    requestId,
    title: 'Seal is spraying',
    priority: 'critical',
    assetId: plant.assetId,
  };
  expect(await plant.admin.tries('request.edit', edit)).toBe(
    'requests.notAuthor',
  );
  expect(await plant.admin.tries('request.withdraw', { requestId })).toBe(
    'requests.notAuthor',
  );
  await plant.requester.does('request.edit', edit);
  expect(
    await plant.planner.tries(
      'request.approve',
      { requestId, orderId: 'new' },
      { version: 1 },
    ),
  ).toBe('common.conflict');

  await plant.requester.does('request.withdraw', { requestId });
  expect(await plant.requester.tries('request.edit', edit)).toBe(
    'requests.withdrawn',
  );
  expect(
    await plant.planner.tries('request.approve', { requestId, orderId: 'new' }),
  ).toBe('requests.withdrawn');
});

test("the author of a duplicate follows the surviving order's progress", async () => {
  const orderId = await plant.order();
  const requestId = await plant.request();
  expect(
    await plant.planner.tries('request.reject', { requestId, reason: ' ' }),
  ).toBe('common.invalid');
  await plant.planner.does('request.reject', {
    requestId,
    reason: 'Already reported',
    duplicateOfOrderId: orderId,
  });
  await plant.t1.does('order.start', { orderId }, { version: 1 });
  expect(await plant.read('requests', requestId)).toMatchObject({
    status: 'rejected',
    orderId,
    progress: { status: 'inProgress' },
  });
});

test("a planner's new order is a request and its approval, all or nothing", async () => {
  const order = {
    requestId: 'own',
    orderId: 'new',
    title: 'Fit a guard',
    priority: 'low',
    assetId: plant.assetId,
    assigneeId: plant.t1.id,
  };
  expect(
    await plant.planner.tries('order.create', {
      ...order,
      scheduledStart: june(1) - 1,
    }),
  ).toBe('orders.pastDay');
  expect(plant.all('requests')).toEqual([]);

  await plant.planner.does('order.create', {
    ...order,
    scheduledStart: june(2),
  });
  expect(await plant.read('requests', 'own')).toMatchObject({
    status: 'approved',
    progress: { number: 1, status: 'scheduled' },
  });
  expect(plant.eventsOf('new').map(event => event.kind)).toEqual([
    'created',
    'approved',
    'scheduled',
  ]);
});

test("an asset's card says what work is open on it", async () => {
  const open = async () => {
    const { openRequestIds, openOrderIds } = await plant.read(
      'assetCards',
      plant.assetId,
    );
    return [openRequestIds.length, openOrderIds.length];
  };
  const requestId = await plant.request();
  expect(await open()).toEqual([1, 0]);
  await plant.planner.does('request.approve', { requestId, orderId: 'new' });
  expect(await open()).toEqual([0, 1]);
  await plant.planner.does('order.cancel', {
    orderId: 'new',
    reason: 'Not needed',
  });
  expect(await open()).toEqual([0, 0]);
});

test("another company's records cannot be used, changed or overwritten", async () => {
  const other = await memoryPlant({ transact: plant.transact });
  const [requestId, orderId] = [await other.request(), await other.order()];
  const report = {
    requestId: 'mine',
    title: 'Broken',
    priority: 'low',
    assetId: plant.assetId,
  };
  const theirs = () =>
    JSON.stringify(
      plant
        .everything()
        .filter(({ record }) => record.companyId !== plant.companyId),
    );
  const before = theirs();

  expect(
    await plant.admin.tries('request.create', {
      ...report,
      assetId: other.assetId,
    }),
  ).toBe('common.notFound');
  expect(
    await plant.admin.tries('request.create', { ...report, requestId }),
  ).toBe('common.idTaken');
  expect(await plant.admin.tries('order.create', { ...report, orderId })).toBe(
    'common.idTaken',
  );
  expect(
    await plant.admin.send('order.cancel', { orderId, reason: 'Mine now' }),
  ).toMatchObject({
    refusal: { code: 'common.notFound' },
    records: [],
    version: null,
  });
  expect(theirs()).toBe(before);
});
