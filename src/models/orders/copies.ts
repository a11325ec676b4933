import { pickBy } from 'es-toolkit';
import type { Draft } from '../changes/draft';
import type { Stored } from '../core/stored';
import type { OrderProgress, OrderSummary, ServiceOrder } from './records';
import { siteOf } from './site';

export const progressOf = (order: ServiceOrder): OrderProgress => ({
  number: order.number,
  status: order.status,
  assigneeName: order.assigneeName,
  scheduledStart: order.scheduledStart,
  deadline: order.deadline,
  startedAt: order.startedAt,
  endedAt: order.endedAt,
  reason: order.reason,
  notes: order.notes,
});

export const summaryOf = (
  order: ServiceOrder,
): Omit<OrderSummary, keyof Stored> => ({
  ...progressOf(order),
  ...siteOf(order),
  assigneeId: order.assigneeId,
  type: order.type,
  title: order.title,
  description: order.description,
  priority: order.priority,
  createdAt: order.createdAt,
  parts: order.parts.map(({ itemId, itemName, unit, qty }) => ({
    itemId,
    itemName,
    unit,
    qty,
  })),
  searchKeys: order.searchKeys,
});

/** Brings an order's summary, and the progress on each request that follows it, in line with it. */
export function renewCopies(
  draft: Draft,
  order: ServiceOrder,
  before?: ServiceOrder,
) {
  const news = pickBy(
    summaryOf(order),
    (_copy, field) => order[field] !== before?.[field],
  );
  const fields = Object.keys(news);
  if (fields.length > 0) draft.patch('orderSummaries', order.id, news);

  const progress = progressOf(order);
  if (fields.some(field => field in progress)) {
    for (const { requestId } of order.followers)
      draft.patch('requests', requestId, { progress });
  }
}
