import { range } from 'es-toolkit';
import { applyChange } from '@server/changes/applyChange';
import { transact } from '@server/data/database';
import { decideOn } from '@server/data/decideOn';
import { newId } from '@services/device/ids';
import { emulatedPlant, eventually } from '../kit/emulatedPlant';

let plant, order, orderId;
beforeEach(async () => {
  plant = await emulatedPlant();
  orderId = await plant.order('inProgress');
  order = await plant.read('orders', orderId);
});

const change = (name, input) => ({
  id: newId(),
  name,
  input: { orderId, ...input },
  at: Date.now(),
  version: order.version,
  after: null,
});
const pause = () => change('order.pause', { reason: 'Break' });

/** Applies the technician's change, with something else landing between its reads and its commit. */
function overtaken(sent, meanwhile) {
  let landed;
  const slow = (work, locks) =>
    transact(async transaction => {
      const value = await work(transaction);
      await (landed ??= meanwhile());
      return value;
    }, locks);
  return applyChange(
    { transact: slow, claims: plant.t1.claims, now: Date.now() },
    sent,
  );
}

const expectLastEvents = (...kinds) =>
  eventually(async () => {
    const events = (await plant.eventsOf(orderId)).slice(order.eventCount);
    expect(events.map(({ kind }) => kind)).toEqual(kinds);
    expect(await plant.read('orders', orderId)).toMatchObject({
      eventCount: order.eventCount + kinds.length,
    });
  });

const statusAndItsCopies = async () => [
  (await plant.read('orders', orderId)).status,
  (await plant.read('orderSummaries', orderId)).status,
  (await plant.read('requests', order.requestId)).progress.status,
];

test('a pause overtaken by a comment keeps both', async () => {
  const outcome = await overtaken(pause(), () =>
    plant.planner.does('order.comment', { orderId, text: 'Any news?' }),
  );
  expect(outcome.status).toBe('applied');
  expect(await statusAndItsCopies()).toEqual(Array(3).fill('paused'));
  await expectLastEvents('commented', 'paused');
});

test('a pause overtaken by a cancellation is a conflict, and leaves no copy or receipt', async () => {
  const sent = pause();
  const outcome = await overtaken(sent, () =>
    plant.planner.does('order.cancel', { orderId, reason: 'Replaced' }),
  );
  expect(outcome.refusal.code).toBe('common.conflict');
  expect(outcome.records[0].record.status).toBe('cancelled');
  expect(await statusAndItsCopies()).toEqual(Array(3).fill('cancelled'));
  await expect(
    plant.read('receipts', `${plant.t1.id}_${sent.id}`),
  ).rejects.toThrow('common.notFound');
});

test('a pause overtaken by its own resend is applied once', async () => {
  const sent = pause();
  const outcome = await overtaken(sent, () =>
    plant.t1.does(sent.name, sent.input, sent),
  );
  expect(outcome).toMatchObject({
    status: 'applied',
    version: order.version + 1,
  });
  await expectLastEvents('paused');
});

test("a pause overtaken by its author's dismissal waits, and shows them nothing", async () => {
  const sent = pause();
  const outcome = await overtaken(sent, () =>
    plant.admin.call('admin.editUser', { userId: plant.t1.id, active: false }),
  );
  expect(outcome).toEqual({ id: sent.id, status: 'skipped' });
  await expectLastEvents('paused');
});

test('comments sent at once each get their own place in the history', async () => {
  const outcomes = await Promise.all(
    range(4).map(index =>
      plant.t1.tries('order.comment', { orderId, text: `Note ${index}` }),
    ),
  );
  expect(outcomes).toEqual(Array(4).fill('applied'));
  await expectLastEvents(...Array(4).fill('commented'));
});

test('a decision that needs a second round of reads does not go without locks', async () => {
  const settled = await decideOn(
    work => transact(work, false),
    plant.companyId,
    draft => draft.get('assets', draft.get('orders', orderId).assetId),
  );
  expect(settled).toEqual({
    kind: 'refused',
    refusal: { code: 'common.conflict' },
  });
});
