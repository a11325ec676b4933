import type { Scene } from '../changes/command';
import { followAsset } from '../orders/editing';
import type { WorkSite } from '../orders/terms';
import { namesOf, placeRefs } from './log';
import type { Asset } from './records';
import { saveAsset } from './saveAsset';

export const openOrderRefs = ({ openOrderIds }: Asset) =>
  openOrderIds.map(id => ({ collection: 'orders', id }) as const);

/** Saves an asset whose place or name has changed, and shows that on its open requests and orders. */
export function saveWithOpenWork(scene: Scene, asset: Asset) {
  scene.prefetch([...placeRefs(asset), ...openOrderRefs(asset)]);
  saveAsset(scene, asset);
  const names = namesOf(scene, asset);
  const site: WorkSite = {
    assetId: asset.id,
    assetTag: asset.tag,
    assetName: asset.name,
    departmentId: asset.departmentId,
    departmentName: names.department,
    locationId: asset.locationId,
    locationName: names.location,
  };
  for (const id of asset.openRequestIds) scene.patch('requests', id, site);
  for (const id of asset.openOrderIds) {
    const order = scene.find('orders', id);
    if (order) followAsset(scene, order, site);
  }
}
