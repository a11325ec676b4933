import { holds, type Actor } from '../access/permissions';
import type { RefusalCode } from '../changes/refusal';
import { HOUR } from '../core/time';
import type { OrderProgress, ServiceOrder } from './records';
import { openStatuses, type OrderStatus, type Priority } from './terms';

export const isOpen = ({ status }: Pick<OrderProgress, 'status'>) =>
  status !== 'closed' && status !== 'cancelled';

export const isOverdue = (
  order: Pick<OrderProgress, 'status' | 'deadline'>,
  now: number,
) => isOpen(order) && now > order.deadline;

export const closedLate = ({ closedAt, deadlineAtClose }: ServiceOrder) =>
  closedAt !== null && deadlineAtClose !== null && closedAt > deadlineAtClose;

const HOURS_TO_FIX: Record<Priority, number> = {
  critical: 4,
  high: 24,
  medium: 72,
  low: 168,
};

export const usualDeadline = (priority: Priority, from: number) =>
  from + HOURS_TO_FIX[priority] * HOUR;

export const isWorker = (order: ServiceOrder, actor: Actor) =>
  holds(actor, 'order.workAny') ||
  (order.assigneeId === actor.id && holds(actor, 'order.work'));

type Guard = (order: ServiceOrder, actor: Actor) => RefusalCode | null;

export const whileStatus =
  (...statuses: readonly OrderStatus[]): Guard =>
  ({ status }) =>
    statuses.includes(status) ? null : `orders.${status}`;

export const byWorker =
  (...statuses: readonly OrderStatus[]): Guard =>
  (order, actor) =>
    isWorker(order, actor)
      ? whileStatus(...statuses)(order, actor)
      : 'orders.notAssignee';

export const whileOpen = whileStatus(...openStatuses);

/** Who may comment and attach. */
export const byContributor: Guard = (order, actor) =>
  holds(actor, 'order.edit')
    ? whileOpen(order, actor)
    : byWorker(...openStatuses)(order, actor);
