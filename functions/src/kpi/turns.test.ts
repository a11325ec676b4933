import { delay, range } from 'es-toolkit';
import { inTurn, LONGEST_WAIT_MS, unlessBusy } from './turns';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('80 dashboards at once are worked out one at a time, past any that fails', async () => {
  let running = 0;
  const answers = Promise.allSettled(
    range(80).map(call =>
      inTurn(async () => {
        if (call === 0) throw new Error('Unavailable');
        running++;
        await delay(10);
        return running--;
      }),
    ),
  );
  await jest.runAllTimersAsync();
  const [failed, ...others] = await answers;
  expect(failed.status).toBe('rejected');
  expect(others).toEqual(Array(79).fill({ status: 'fulfilled', value: 1 }));
});

test('work that would wait too long, or that nobody waits for, is never started', async () => {
  const work = jest.fn();
  const answers = Promise.all([
    inTurn(() => delay(LONGEST_WAIT_MS + 1).then(() => 'figures')),
    inTurn(work),
    unlessBusy(work),
  ]);
  await jest.runAllTimersAsync();
  expect(await answers).toEqual(['figures', null, null]);
  expect(work).not.toHaveBeenCalled();
  expect(await unlessBusy(async () => 'done')).toBe('done');
});
