import type { Scene } from '../changes/command';
import type { ServiceOrder } from '../orders/records';

/** An order that ends takes its undelivered part requests with it. */
export function rejectWaitingParts(scene: Scene, order: ServiceOrder) {
  for (const id of order.waitingPartIds) {
    scene.patch('partRequests', id, {
      status: 'rejected',
      decidedBy: scene.actor.id,
    });
  }
}
