import { searchableText, searchFor } from '../core/words';
import type { Filter } from '../queries/query';
import type { ServiceOrder } from './records';
import { searchKeyFor } from './search';
import { isOverdue } from './states';
import { priorities, type OrderStatus } from './terms';

export const orderViews = [
  'open',
  'mine',
  'today',
  'overdue',
  'closed',
] as const;
export type OrderView = (typeof orderViews)[number];

export type OrderFilters = Partial<
  Pick<ServiceOrder, 'status' | 'type' | 'priority' | 'assigneeId'>
>;

export interface Viewpoint {
  userId: string;
  now: number;
  endOfToday: number;
}

export const inView: Record<
  OrderView,
  (order: ServiceOrder, from: Viewpoint) => boolean
> = {
  open: order => order.open,
  mine: (order, { userId }) => order.open && order.assigneeId === userId,
  today: (order, { endOfToday }) =>
    order.open &&
    Math.min(order.deadline, order.scheduledStart ?? Infinity) <= endOfToday,
  overdue: (order, { now }) => isOverdue(order, now),
  closed: order => !order.open,
};

const searchables = new WeakMap<ServiceOrder, string>();

function searchableOf(order: ServiceOrder) {
  const text =
    searchables.get(order) ??
    searchableText(order.number, order.title, order.assetTag, order.assetName);
  searchables.set(order, text);
  return text;
}

export function orderSieve(typed: string, filters: OrderFilters) {
  const wanted = searchFor(typed);
  const conditions = Object.entries(filters).filter(([, value]) => value);
  return (order: ServiceOrder) =>
    conditions.every(([field, value]) => Reflect.get(order, field) === value) &&
    (!typed || wanted(searchableOf(order)));
}

/** The one condition that the server applies to the history; the device applies the rest. */
export function narrowingFor(
  typed: string,
  { assigneeId, status, priority, type }: OrderFilters,
): Filter<'orders'> | null {
  const key = searchKeyFor(typed);
  if (key) return ['searchKeys', 'array-contains', key];
  if (assigneeId) return null;
  if (status === 'cancelled') return ['status', '==', status];
  if (priority) return ['priority', '==', priority];
  return type ? ['type', '==', type] : null;
}

const STANDING: Record<OrderStatus, number> = {
  inProgress: 0,
  paused: 1,
  scheduled: 2,
  pending: 3,
  closed: 4,
  cancelled: 4,
};

/** Work under way first, then by deadline; ended orders last, the latest first. */
export const listOrder = (a: ServiceOrder, b: ServiceOrder) =>
  STANDING[a.status] - STANDING[b.status] ||
  (b.endedAt ?? 0) - (a.endedAt ?? 0) ||
  a.deadline - b.deadline;

/** What a technician should do first: what is running, then today's work by priority, then the rest by start. */
export function workOrder({ endOfToday }: Viewpoint) {
  const urgency = (order: ServiceOrder) => {
    if (order.status === 'inProgress') return Number.MAX_SAFE_INTEGER;
    return (order.scheduledStart ?? 0) <= endOfToday
      ? priorities.indexOf(order.priority)
      : -1;
  };
  return (a: ServiceOrder, b: ServiceOrder) =>
    urgency(b) - urgency(a) ||
    (a.scheduledStart ?? 0) - (b.scheduledStart ?? 0);
}
