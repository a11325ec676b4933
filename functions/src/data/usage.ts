import { info } from 'firebase-functions/logger';

// One tally serves the whole instance, since following each call through its promises slows
// every one of them. Calls that overlap share out their counts, and the sum stays exact.
let unlogged = { reads: 0, writes: 0 };

export function countUsage(kind: 'reads' | 'writes', count: number) {
  unlogged[kind] += count;
}

function logUsage(task: string) {
  const peakMb = Math.round(process.resourceUsage().maxRSS / 1024);
  info('usage', { task, ...unlogged, peakMb });
  unlogged = { reads: 0, writes: 0 };
}

/** Logs what an invocation cost, counted as Firestore bills it, once its answer has left. */
export const metered = <Value>(task: string, work: () => Promise<Value>) =>
  work().finally(() => setImmediate(logUsage, task));
