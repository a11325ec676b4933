import type { Accounts } from '@models/kpi/dashboard';
import { accountsIn } from './accounts';
import { catchUp } from './catchUp';
import { openDigest, Overtaken, type Digest } from './digest';
import type { Store } from './store';

/** Does some work on a digest that has caught up. Null means that it has not yet: try again. */
export async function onceCaughtUp<Value>(
  store: Store,
  now: number,
  work: (digest: Digest) => Promise<Value>,
) {
  try {
    const digest = await openDigest(store);
    return (await catchUp(store, digest, now)) ? await work(digest) : null;
  } catch (error) {
    if (error instanceof Overtaken) return null;
    throw error;
  }
}

/** Answers a question from figures that have caught up with the records. */
export const answerFrom = <Answer>(
  store: Store,
  {
    timeZone,
    now,
    asOf = now,
  }: { timeZone: string; now: number; asOf?: number },
  question: (accounts: Accounts) => Promise<Answer>,
) =>
  onceCaughtUp(store, now, async digest =>
    question(await accountsIn(store, digest, timeZone, Math.min(asOf, now))),
  );
