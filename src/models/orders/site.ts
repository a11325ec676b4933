import type { AssetCard } from '../assets/records';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import type { WorkSite } from './terms';

export const siteOf = (work: WorkSite): WorkSite => ({
  assetId: work.assetId,
  assetTag: work.assetTag,
  assetName: work.assetName,
  locationId: work.locationId,
  locationName: work.locationName,
  departmentId: work.departmentId,
  departmentName: work.departmentName,
});

/** Where new work is. An asset brings its own place, and must not be retired. */
export function siteFor(
  draft: Draft,
  { assetId, locationId }: Pick<WorkSite, 'assetId' | 'locationId'>,
): WorkSite {
  // A requester's device holds only the card.
  const asset: AssetCard | null = assetId
    ? (draft.find('assets', assetId) ?? draft.get('assetCards', assetId))
    : null;
  if (asset?.lifecycle === 'retired')
    refuse('orders.assetRetired', { field: 'assetId' });
  if (asset) {
    draft.prefetch([
      { collection: 'locations', id: asset.locationId },
      { collection: 'departments', id: asset.departmentId },
    ]);
  }
  const placeId = asset?.locationId ?? locationId;
  return {
    assetId,
    assetTag: asset?.tag ?? null,
    assetName: asset?.name ?? null,
    locationId: placeId,
    locationName: placeId && draft.get('locations', placeId).name,
    departmentId: asset?.departmentId ?? null,
    departmentName: asset && draft.get('departments', asset.departmentId).name,
  };
}
