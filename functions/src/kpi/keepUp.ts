import { Mutex } from 'async-mutex';
import type { ServiceOrder } from '@models/orders/records';
import { onceCaughtUp } from './answer';
import { storeOf } from './storeOf';

const EVERY = 10;

// An instance runs up to 80 triggers at once, but has the memory for only one to do this.
const turn = new Mutex();

/**
 * Catches up as about every tenth order is closed, so that a dashboard finds little left to read
 * however long ago the last was opened. No figure depends on this having run.
 */
export async function keepFiguresUp(order: ServiceOrder) {
  const closing = order.stamp.some(event => event.kind === 'closed');
  if (closing && order.number % EVERY === 0 && !turn.isLocked())
    await turn.runExclusive(() =>
      onceCaughtUp(storeOf(order.companyId), Date.now(), async () => true),
    );
}
