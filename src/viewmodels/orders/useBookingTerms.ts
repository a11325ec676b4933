import type { ServiceOrder } from '@models/orders/records';
import { isHandOver } from '@models/orders/scheduling';
import { useAssigneeChoices } from './useAssigneeChoices';

/** Who can be given an order, and what giving it to the chosen person involves. */
export function useBookingTerms(
  order: ServiceOrder,
  assigneeId: string | null | undefined,
) {
  const pauses = order.status === 'inProgress';
  return {
    assignees: useAssigneeChoices(order.departmentId),
    pauses,
    needsReason: pauses || isHandOver(order, assigneeId ?? ''),
  };
}
