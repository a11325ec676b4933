import { memoryDatabase } from '../../../test/kit/memoryDatabase';
import { memoryPlant } from '../../../test/kit/staffedPlant';

test("a technician's steps each take one round of reads, with the company only where a clock starts", async () => {
  const database = memoryDatabase();
  const rounds = [];
  const transact = work =>
    database.transact(({ read, write }) =>
      work({
        write,
        read(refs) {
          rounds.push(refs.map(({ collection }) => collection));
          return read(refs);
        },
      }),
    );
  const plant = await memoryPlant({ ...database, transact });
  const orderId = await plant.order('scheduled', { steps: ['Drain'] });
  rounds.length = 0;

  const input = { orderId, reason: 'Break', stepId: 'step-1', done: true };
  for (const step of ['start', 'tick', 'pause', 'resume'])
    await plant.t1.does(`order.${step}`, input);

  // The first of each pair is the test kit looking up the order's version.
  const usual = ['users', 'profiles', 'receipts', 'orders'];
  const withRates = [...usual, 'companies'];
  expect(rounds).toEqual(
    [withRates, usual, usual, withRates].flatMap(round => [['orders'], round]),
  );
});
