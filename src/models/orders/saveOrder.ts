import { trackOpenWork } from '../assets/saveAsset';
import type { Scene } from '../changes/command';
import { renewCopies } from './copies';
import type { Happening, OrderEvent } from './events';
import { laborTotals } from './labor';
import type { ServiceOrder } from './records';
import { searchKeysOf } from './search';
import { isOpen } from './states';

export type NewEvent = Happening &
  Partial<Pick<OrderEvent, 'reason' | 'at' | 'userId' | 'userName'>>;

/** Someone else's clock runs until the change that stops it arrives, since they cannot know of it sooner. */
export const interrupting = (scene: Scene, order: ServiceOrder): Scene =>
  order.status === 'inProgress' && order.assigneeId !== scene.actor.id
    ? { ...scene, at: scene.now }
    : scene;

/** When a change happened to this order: never before work last started, paused or ended. */
export const timeOn = (scene: Scene, order: ServiceOrder) =>
  Math.max(scene.at, order.statusChangedAt);

/** The one way to write an order: stamps what happened, and renews its totals and copies. */
export function saveOrder(
  scene: Scene,
  changed: ServiceOrder,
  ...events: NewEvent[]
) {
  const before = scene.find('orders', changed.id);
  const at = timeOn(scene, changed);
  const stamped = events.map((event, index): OrderEvent => {
    const seq = changed.eventCount + index + 1;
    return {
      id: `${changed.id}_${seq}`,
      companyId: changed.companyId,
      changeIds: [scene.changeId],
      orderId: changed.id,
      seq,
      onVersion: changed.version,
      at,
      recordedAt: scene.now,
      userId: scene.actor.id,
      userName: scene.actor.name,
      reason: null,
      ...event,
    };
  });
  // One change may save an order twice, as approving and scheduling together does.
  const earlier = changed.stamp.filter(event =>
    event.changeIds?.includes(scene.changeId),
  );
  const open = isOpen(changed);
  const ends = changed.open && !open;
  const order: ServiceOrder = {
    ...changed,
    ...laborTotals(changed.labor),
    open,
    statusChangedAt:
      before?.status === changed.status || changed.startedAt === null
        ? changed.statusChangedAt
        : at,
    searchKeys: ends ? searchKeysOf(changed) : changed.searchKeys,
    eventCount: changed.eventCount + events.length,
    stamp: [...earlier, ...stamped],
  };
  scene.save('orders', order);
  renewCopies(scene, order, before);
  if (before?.open !== open) trackOpenWork(scene, 'openOrderIds', order, open);
  return order;
}
