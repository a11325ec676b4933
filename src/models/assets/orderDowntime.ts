import type { Scene } from '../changes/command';
import { MINUTE } from '../core/time';
import type { ServiceOrder } from '../orders/records';
import { endOpenDowntime } from './downtimeBook';

/** The yes to "Running again?" when an order is closed or cancelled. A stop with no order becomes this one's. */
export function endOrderDowntime(
  scene: Scene,
  order: ServiceOrder,
  at: number,
) {
  const asset = order.assetId ? scene.find('assets', order.assetId) : undefined;
  const open = asset?.openDowntime;
  if (!open || (open.orderId ?? order.id) !== order.id) return;
  // An answer that waited offline says nothing of a stop that began after it.
  if (open.start > at + MINUTE) return;
  endOpenDowntime(scene, asset, {
    ...open,
    orderId: order.id,
    orderNumber: order.number,
    end: Math.max(at, open.start + 1),
  });
}
