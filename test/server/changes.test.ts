import { commands } from '@models/changes/catalogue';
import { limits } from '@models/core/fields';
import { newId } from '@services/device/ids';
import { callWith } from '../kit/accounts';
import { emulatedPlant } from '../kit/emulatedPlant';

let plant;
beforeEach(async () => void (plant = await emulatedPlant()));

const change = (name, input, more) => ({
  id: newId(),
  name,
  input,
  at: Date.now(),
  version: 1,
  after: null,
  ...more,
});
const batch = (person, changes) => ({
  userId: person.id,
  companyId: plant.companyId,
  sentAt: Date.now(),
  changes,
});
const send = async (person, ...changes) =>
  (await person.call('changes.send', batch(person, changes))).value;
const results = outcomes =>
  outcomes.map(({ status, refusal }) => refusal?.code ?? status);

test('of two planners approving at once, one makes the order and the other is told', async () => {
  await plant.decide(draft =>
    draft.patch('counters', plant.companyId, { lastOrderNumber: 41 }),
  );
  const requestId = await plant.request();
  const outcomes = await Promise.all(
    [plant.planner, plant.planner2].map(person =>
      send(person, change('request.approve', { requestId, orderId: newId() })),
    ),
  );
  expect(results(outcomes.flat()).sort()).toEqual([
    'applied',
    'requests.approved',
  ]);

  await plant.order();
  expect((await plant.all('orders')).map(order => order.number).sort()).toEqual(
    [42, 43],
  );
});

test('a chain sent twice at once is applied once', async () => {
  const orderId = await plant.order();
  const start = change('order.start', { orderId });
  const chain = [
    start,
    change('order.pause', { orderId, reason: 'Break' }, { after: start.id }),
  ];
  const outcomes = await Promise.all([
    send(plant.t1, ...chain),
    send(plant.t1, ...chain),
  ]);
  expect(results(outcomes.flat())).toEqual(Array(4).fill('applied'));
  expect(await plant.read('orders', orderId)).toMatchObject({
    version: 3,
    eventCount: 5,
  });
});

test("a technician can neither start a colleague's order nor approve, and the reply shows neither record", async () => {
  const [orderId, requestId] = [await plant.order(), await plant.request()];
  const outcomes = await send(
    plant.t2,
    change('order.start', { orderId }),
    change('request.approve', { requestId, orderId: newId() }),
  );
  expect(results(outcomes)).toEqual([
    'orders.notAssignee',
    'common.notAllowed',
  ]);
  expect(outcomes.flatMap(outcome => outcome.records)).toEqual([]);
});

test("a requester's reply holds their request, and not the asset with its costs", async () => {
  const [{ records }] = await send(
    plant.requester,
    change('request.create', {
      requestId: newId(),
      title: 'Leak',
      priority: 'low',
      assetId: plant.assetId,
    }),
  );
  expect(records.map(({ collection }) => collection)).toEqual(['requests']);
});

test("nobody's queue is sent under another sign-in, or with none, or after a dismissal", async () => {
  const orderId = await plant.order();
  const queue = batch(plant.t1, [change('order.start', { orderId })]);
  expect(await plant.planner.call('changes.send', queue)).toMatchObject({
    refusal: { code: 'common.notMember' },
  });
  await expect(callWith(null, 'changes.send', queue)).rejects.toThrow('401');

  await plant.decide(draft =>
    draft.patch('users', plant.t1.id, { active: false }),
  );
  expect(results(await send(plant.t1, ...queue.changes))).toEqual(['skipped']);
  expect((await plant.read('orders', orderId)).status).toBe('scheduled');
});

test('every command refuses malformed input without stopping the rest of its batch', async () => {
  const junk = [...Object.keys(commands), 'constructor'].map(name =>
    change(name, { [commands[name].subject?.[1]]: '../users/x' }),
  );
  while (junk.length > 0) {
    const outcomes = await send(
      plant.admin,
      ...junk.splice(0, limits.changesPerCall),
    );
    expect(outcomes.filter(({ status }) => status !== 'refused')).toEqual([]);
  }
});

test('text and batches past their limits are refused', async () => {
  const orderId = await plant.order();
  const comment = length =>
    change('order.comment', { orderId, text: 'x'.repeat(length) });
  const outcomes = await send(
    plant.t1,
    comment(limits.text),
    comment(limits.text + 1),
    comment(limits.changeCharacters),
  );
  expect(results(outcomes)).toEqual([
    'applied',
    'common.invalid',
    'common.tooLarge',
  ]);

  const tooMany = Array.from({ length: limits.changesPerCall + 1 }, () =>
    comment(1),
  );
  expect(
    await plant.t1.call('changes.send', batch(plant.t1, tooMany)),
  ).toMatchObject({ refusal: { code: 'common.invalid' } });
});
