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
