import type { Colleague } from '../admin/records';
import type { ServiceOrder } from '../orders/records';
import type { Topic } from './records';

/** Those who cover the department, or all of them if nobody does: an alert is never lost. */
export function routeByDepartment<Person extends Colleague>(
  people: Person[],
  departmentId: string | null,
) {
  const covering = people.filter(
    ({ departmentIds }) =>
      !departmentId ||
      departmentIds.length === 0 ||
      departmentIds.includes(departmentId),
  );
  return covering.length > 0 ? covering : people;
}

/** Who hears of an order's latest change, once each, and what their notification opens. */
export function orderAudience(order: ServiceOrder, plannerIds: string[]) {
  const audience = new Map<string, Topic>();
  for (const { userId, requestId } of order.followers) {
    if (!audience.has(userId))
      audience.set(userId, { kind: 'request', id: requestId });
  }
  const replaced = order.stamp.map(event =>
    event.kind === 'moved' || event.kind === 'unscheduled'
      ? event.data.from.assigneeId
      : null,
  );
  for (const userId of [...replaced, order.assigneeId, ...plannerIds]) {
    if (userId) audience.set(userId, { kind: 'order', id: order.id });
  }
  return audience;
}
