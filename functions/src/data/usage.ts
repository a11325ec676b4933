import { AsyncLocalStorage } from 'node:async_hooks';
import { info } from 'firebase-functions/logger';

const current = new AsyncLocalStorage<{ reads: number; writes: number }>();

export function countUsage(kind: 'reads' | 'writes', count: number) {
  const usage = current.getStore();
  if (usage) usage[kind] += count;
}

/** Logs what one invocation cost, counted as Firestore bills it. */
export async function metered<Value>(task: string, work: () => Promise<Value>) {
  const usage = { reads: 0, writes: 0 };
  try {
    return await current.run(usage, work);
  } finally {
    info('usage', {
      task,
      ...usage,
      peakMb: Math.round(process.resourceUsage().maxRSS / 1024),
    });
  }
}
