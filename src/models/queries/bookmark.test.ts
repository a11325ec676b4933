import fc from 'fast-check';
import { MINUTE } from '../core/time';
import { resumed, settledBy } from './bookmark';

const START = Date.UTC(2027, 0, 1);

/** Reads at each of the times, and counts how often each write was read. */
function timesRead(writes, readAt) {
  const counts = writes.map(() => 0);
  let mark = { syncedAt: 0 };
  for (const now of readAt.map(at => START + at)) {
    mark = resumed(mark, now);
    const from = mark.syncedAt;
    writes.forEach(({ at, delay }, index) => {
      const stamp = (START + at) * 1000;
      if (stamp <= from || START + at + delay > now) return;
      counts[index]++;
      if (stamp <= settledBy(now))
        mark.syncedAt = Math.max(mark.syncedAt, stamp);
    });
  }
  return counts;
}

test('a write is read however late it commits, and whenever the others were read', () => {
  const moment = fc.noBias(fc.nat(20 * MINUTE));
  const write = fc.record({ at: moment, delay: fc.noBias(fc.nat(270_000)) });
  fc.assert(
    fc.property(fc.array(write), fc.array(moment), (writes, moments) => {
      const readAt = [...moments.sort((a, b) => a - b), 30 * MINUTE];
      expect(timesRead(writes, readAt)).not.toContain(0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('calls every 20 s for an hour read a write at most three times', () => {
  const readAt = Array.from({ length: 180 }, (_, call) => call * 20_000);
  const counts = timesRead(
    readAt.map(at => ({ at: at + 1, delay: 0 })),
    readAt,
  );
  expect(Math.max(...counts)).toBe(3);
});
