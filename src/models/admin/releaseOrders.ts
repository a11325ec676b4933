import type { Scene } from '../changes/command';
import type { ServiceOrder } from '../orders/records';
import { canBeAssigned, unscheduleOrder } from '../orders/scheduling';
import { pauseOrder } from '../orders/working';

export const needsItsAssignee = ({ status }: ServiceOrder) =>
  status === 'scheduled' || status === 'inProgress';

/** Where the assignee can no longer work, a scheduled order returns to the tray and a running one is paused. */
export function releaseOrders(
  scene: Scene,
  orderIds: readonly string[],
  reason: string,
) {
  for (const order of scene.getAll('orders', orderIds)) {
    if (!order.assigneeId || !needsItsAssignee(order)) continue;
    const assignee = scene.get('users', order.assigneeId);
    if (canBeAssigned(assignee, scene.find('profiles', assignee.profileId)))
      continue;
    const release = order.status === 'scheduled' ? unscheduleOrder : pauseOrder;
    scene.save('orders', {
      ...release(scene, order, reason),
      version: order.version + 1,
    });
  }
}
