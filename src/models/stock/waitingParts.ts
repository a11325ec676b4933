import type { Scene } from '../changes/command';
import type { RefusalCode } from '../changes/refusal';
import type { ServiceOrder } from '../orders/records';
import {
  waitingStatuses,
  type PartRequest,
  type PartRequestStatus,
} from './records';

export const isWaiting = ({ status }: PartRequest) =>
  waitingStatuses.some(waiting => waiting === status);

export const whilePart =
  (...statuses: readonly PartRequestStatus[]) =>
  ({ status, orderOpen }: PartRequest): RefusalCode | null => {
    if (!orderOpen) return 'stock.orderEnded';
    return statuses.includes(status) ? null : `stock.${status}`;
  };

/** The fields that say who gave a part request its status, and when. */
export const decidedAs = (status: PartRequestStatus, scene: Scene) => ({
  status,
  decidedBy: scene.actor.id,
  decidedByName: scene.actor.name,
  decidedAt: scene.at,
});

/** A part request's order, no longer waiting for it. */
export function orderFreedOf(scene: Scene, request: PartRequest) {
  const order = scene.get('orders', request.orderId);
  return {
    ...order,
    waitingPartIds: order.waitingPartIds.filter(id => id !== request.id),
  };
}

/** An order that ends rejects its undelivered part requests, and makes the rest final. */
export function rejectWaitingParts(scene: Scene, order: ServiceOrder) {
  for (const id of order.partRequestIds)
    scene.patch('partRequests', id, { orderOpen: false });
  for (const id of order.waitingPartIds)
    scene.patch('partRequests', id, decidedAs('rejected', scene));
}
