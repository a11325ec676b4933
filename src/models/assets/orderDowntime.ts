import type { Scene } from '../changes/command';
import type { ServiceOrder } from '../orders/records';
import { saveAsset } from './saveAsset';

/** The yes to "Running again?" when an order is closed or cancelled. */
export function endOrderDowntime(
  scene: Scene,
  order: ServiceOrder,
  at: number,
) {
  const asset = order.assetId ? scene.find('assets', order.assetId) : undefined;
  if (!asset?.openDowntime) return;
  const { id, start } = asset.openDowntime;
  scene.patch('downtimes', id, { end: Math.max(at, start + 1) });
  saveAsset(scene, { ...asset, lifecycle: 'active', openDowntime: null });
}
