import type { ServiceOrder } from '@models/orders/records';
import { onceCaughtUp } from './answer';
import { storeOf } from './storeOf';
import { unlessBusy } from './turns';

const EVERY = 10;

/**
 * Catches up as about every tenth order is closed, so that a dashboard finds little left to read
 * however long ago the last was opened. No figure depends on this having run.
 */
export async function keepFiguresUp(order: ServiceOrder) {
  const closing = order.stamp.some(event => event.kind === 'closed');
  if (closing && order.number % EVERY === 0)
    await unlessBusy(() =>
      onceCaughtUp(storeOf(order.companyId), Date.now(), async () => true),
    );
}
