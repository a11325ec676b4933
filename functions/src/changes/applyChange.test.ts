import { commands } from '@models/changes/catalogue';
import { everyCommand } from '../../../test/kit/everyCommand';
import { memoryDatabase } from '../../../test/kit/memoryDatabase';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { applyChange } from './applyChange';

let plant, rounds;
beforeEach(async () => {
  const database = memoryDatabase();
  rounds = [];
  const transact = (work, locks) =>
    database.transact(({ read, write }) =>
      work({
        write,
        read(refs) {
          // The test kit's own look-ups say nothing of locks.
          if (locks !== undefined)
            rounds.push({ locks, of: refs.map(ref => ref.collection) });
          return read(refs);
        },
      }),
    );
  plant = await memoryPlant({ ...database, transact });
});

const unlocked = { locks: false, of: ['users', 'profiles', 'orders'] };
const locked = { locks: true, of: ['users', 'profiles', 'receipts', 'orders'] };

test("a technician's steps each take one round of reads, with locks and the company only where a clock starts", async () => {
  const orderId = await plant.order('scheduled', { steps: ['Drain'] });
  rounds = [];

  const input = { orderId, reason: 'Break', stepId: 'step-1', done: true };
  for (const step of ['start', 'tick', 'pause', 'resume'])
    await plant.t1.does(`order.${step}`, input);

  const withRates = { ...locked, of: [...locked.of, 'companies'] };
  expect(rounds).toEqual([withRates, unlocked, unlocked, withRates]);
});

test.each(Object.keys(commands).filter(name => commands[name].selfContained))(
  '%s reads only its author and its subject, and a resend of it writes nothing',
  async name => {
    const { [name]: input } = await everyCommand(plant);
    rounds = [];
    const first = await plant.admin.send(name, input);
    expect(rounds).toEqual([unlocked]);

    const stored = plant.everything();
    expect(await plant.admin.send(name, input, { id: first.id })).toEqual({
      ...first,
      status: 'applied',
    });
    expect(plant.everything()).toEqual(stored);
  },
);

test('a change is refused only under locks', async () => {
  const orderId = await plant.order('scheduled');
  rounds = [];
  expect(
    await plant.t1.tries('order.pause', { orderId, reason: 'Break' }),
  ).toBe('orders.scheduled');
  expect(rounds).toEqual([unlocked, locked]);
});

test.each([false, true])(
  'when Firestore fails a try without locks (having committed: %s), the same call applies the change once',
  async committed => {
    const orderId = await plant.order('inProgress');
    async function transact(work, locks) {
      if (locks) return plant.transact(work);
      if (committed) await plant.transact(work);
      throw new Error('Stream reset');
    }
    const outcome = await applyChange(
      { transact, claims: plant.t1.claims, now: plant.now() },
      {
        id: 'note',
        name: 'order.comment',
        input: { orderId, text: 'Seal ordered' },
        at: plant.now(),
        version: null,
        after: null,
      },
    );
    expect(outcome.status).toBe('applied');
    expect(
      plant.eventsOf(orderId).filter(({ kind }) => kind === 'commented'),
    ).toHaveLength(1);
  },
);
