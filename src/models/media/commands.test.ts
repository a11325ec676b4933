import { memoryPlant } from '../../../test/kit/staffedPlant';

const photo = (ownerId, fields = {}) => ({
  ownerId,
  attachmentId: 'photo',
  name: 'Leak.jpg',
  mime: 'image/jpeg',
  size: 1000,
  ...fields,
});

let plant;
beforeEach(async () => (plant = await memoryPlant()));

test.each(['pending', 'scheduled', 'inProgress', 'paused'])(
  'attaching to a %s order logs an event, and leaves its state, reason and version alone',
  async status => {
    const orderId = await plant.order(status);
    const { version, reason } = await plant.read('orders', orderId);
    await plant.planner.does('order.attach', photo(orderId), { version: 0 });

    expect(await plant.read('orders', orderId)).toMatchObject({
      status,
      version,
      reason,
    });
    expect(plant.eventsOf(orderId).at(-1)).toMatchObject({
      kind: 'attached',
      data: { attachmentId: 'photo', name: 'Leak.jpg', kind: 'photo' },
    });
    expect(await plant.read('attachments', 'photo')).toMatchObject({
      ownerType: 'order',
      uploadState: 'pending',
      storageKey: `${plant.companyId}/photo.jpg`,
    });
  },
);

test.each([
  ['t1', 'inProgress', 'applied'],
  ['t1', 'closed', 'orders.closed'],
  ['planner', 'closed', 'orders.closed'],
  ['planner', 'cancelled', 'orders.cancelled'],
  ['t2', 'inProgress', 'orders.notAssignee'],
  ['requester', 'inProgress', 'common.notAllowed'],
  ['manager', 'inProgress', 'common.notAllowed'],
])('%s attaching to an order that is %s: %s', async (who, status, outcome) => {
  const orderId = await plant.order(status);
  expect(await plant[who].tries('order.attach', photo(orderId))).toBe(outcome);
});

test('the server holds a file to the limits too', async () => {
  const { planner, assetId } = plant;
  const tries = fields => planner.tries('asset.attach', photo(assetId, fields));
  expect(await tries({ size: 26_214_401 })).toBe('media.tooBig');
  expect(await tries({ name: 'a.html', mime: 'text/html' })).toBe(
    'media.wrongType',
  );
  expect(await plant.t1.tries('asset.attach', photo(assetId))).toBe(
    'common.notAllowed',
  );
  expect(await tries({ uploadState: 'uploaded' })).toBe('applied');
  expect(plant.all('attachments')).toMatchObject([{ uploadState: 'pending' }]);
});

test('a request takes its author’s files until the work ends, and a late one shows in the order’s history', async () => {
  const { requester, planner, t1 } = plant;
  const orderId = await plant.order();
  const { requestId } = await plant.read('orders', orderId);

  expect(await t1.tries('request.attach', photo(requestId))).toBe(
    'requests.notAuthor',
  );
  await requester.does('request.attach', photo(requestId));
  expect(plant.eventsOf(orderId).at(-1)).toMatchObject({
    kind: 'attached',
    userId: requester.id,
  });

  await planner.does('order.cancel', { orderId, reason: 'Not needed' });
  expect(await requester.tries('request.detach', photo(requestId))).toBe(
    'media.workEnded',
  );
});

test('an id is good for one file: a repeat adds nothing, and nobody else can take it over', async () => {
  const orderId = await plant.order();
  await plant.t1.does('order.attach', photo(orderId));
  const { eventCount } = await plant.read('orders', orderId);

  await plant.t1.does('order.attach', photo(orderId));
  expect(await plant.read('orders', orderId)).toMatchObject({ eventCount });
  expect(await plant.planner.tries('order.attach', photo(orderId))).toBe(
    'common.idTaken',
  );
});

test('a file is removed by whoever attached it or by a planner, through its own record, and that is logged', async () => {
  const { planner, planner2, t1, assetId } = plant;
  const orderId = await plant.order();
  await planner.does('order.attach', photo(orderId));

  expect(await t1.tries('order.detach', photo(orderId))).toBe('media.notYours');
  expect(await planner.tries('asset.detach', photo(assetId))).toBe(
    'common.notFound',
  );
  await planner2.does('order.detach', photo(orderId));
  expect(await plant.read('attachments', 'photo')).toMatchObject({
    removedBy: planner2.id,
  });
  expect(plant.eventsOf(orderId).slice(-2)).toMatchObject([
    { kind: 'attached' },
    { kind: 'detached' },
  ]);
});
