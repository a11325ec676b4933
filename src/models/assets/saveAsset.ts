import type { Draft } from '../changes/draft';
import type { Asset } from './records';

/** Saves an asset with its cost-free card. */
export function saveAsset(draft: Draft, asset: Asset) {
  draft.save('assets', asset);
  draft.patch('assetCards', asset.id, {
    tag: asset.tag,
    name: asset.name,
    category: asset.category,
    departmentId: asset.departmentId,
    locationId: asset.locationId,
    lifecycle: asset.lifecycle,
    qrCode: asset.qrCode,
    stickerCode: asset.stickerCode,
    openRequestIds: asset.openRequestIds,
    openOrderIds: asset.openOrderIds,
  });
}

/** Keeps the ids of open work on its asset, so rules can read that set without a query. */
export function trackOpenWork(
  draft: Draft,
  list: 'openRequestIds' | 'openOrderIds',
  work: { id: string; assetId: string | null },
  open: boolean,
) {
  const asset = work.assetId ? draft.find('assets', work.assetId) : undefined;
  if (!asset || asset[list].includes(work.id) === open) return;
  const others = asset[list].filter(id => id !== work.id);
  saveAsset(draft, { ...asset, [list]: open ? [...others, work.id] : others });
}
