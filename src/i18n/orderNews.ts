import type { OrderEvent } from '@models/orders/events';
import type { ServiceOrder } from '@models/orders/records';
import { t } from './translate';

interface Reader {
  userId: string;
  /** Follows the order's progress, and may not read the order itself. */
  follower: boolean;
}

/** The words of a notification about an order. */
export function orderNews(
  order: ServiceOrder,
  event: OrderEvent,
  { userId, follower }: Reader,
) {
  const move =
    event.kind === 'edited' &&
    event.data.edits.find(({ field }) => field === 'place');
  if (move)
    return {
      text: t('orders.news.newPlace', { number: order.number }),
      detail: t('orders.news.nowIn', { place: String(move.to) }),
    };

  const newlyTheirs =
    userId === order.assigneeId &&
    (event.kind === 'scheduled' ||
      (event.kind === 'moved' && event.data.from.assigneeId !== userId));
  const handedOn =
    event.kind === 'moved' && event.data.from.assigneeId !== order.assigneeId;
  const headline = newlyTheirs
    ? 'assignedToYou'
    : handedOn
      ? 'reassigned'
      : event.kind;
  const remark = event.kind === 'commented' ? event.data.text : event.reason;
  const inProgressView = remark === order.reason || remark === order.notes;
  return {
    text: t(`orders.news.${headline}`, {
      number: order.number,
      assignee: order.assigneeName,
      name: event.userName,
      done: order.checklist.filter(step => step.done).length,
      steps: order.checklist.length,
    }),
    detail: remark && (!follower || inProgressView) ? remark : order.title,
  };
}
