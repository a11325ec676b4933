import { companyOf, type Scene } from '../changes/command';
import { refuse, type Refusal } from '../changes/refusal';
import { costOn, withFormerCost } from '../core/formerCosts';
import { dayOf } from '../core/time';
import type { Asset, Downtime, DowntimeBook, Span } from './records';
import { saveAsset } from './saveAsset';

/** Keeps the book well inside Firestore's limit for one document. */
const STOPS_PER_ASSET = 10_000;

/** A device has no book, so its forms check against the downtimes that they have loaded. */
export const bookOf = (scene: Scene, assetId: string): DowntimeBook =>
  scene.find('downtimeBooks', assetId) ?? {
    id: assetId,
    companyId: scene.actor.companyId,
    spans: [],
    formerCosts: [],
  };

/** The span in the way, if any. Touching is fine, and an open span runs on for ever. */
export const overlapping = (spans: readonly Span[], { id, start, end }: Span) =>
  spans.find(
    other =>
      other.id !== id &&
      other.start < (end ?? Infinity) &&
      start < (other.end ?? Infinity),
  );

/** The stops that a device knows of. The asset is always current, so it alone says which is open. */
export const spansAmong = (downtimes: readonly Downtime[], asset: Asset) => [
  ...downtimes.filter(
    ({ assetId, voided, end }) =>
      assetId === asset.id && !voided && end !== null,
  ),
  ...(asset.openDowntime ? [{ ...asset.openDowntime, end: null }] : []),
];

export const lengthOf = ({ start, end }: Span, now: number) =>
  Math.max(0, (end ?? now) - start);

export const OVERLAP: Refusal = { code: 'assets.overlaps', field: 'start' };

export const costOnDayOf = (scene: Scene, asset: Asset, at: number) =>
  costOn(
    dayOf(at, companyOf(scene).timeZone),
    asset.downtimeCostPerHour,
    bookOf(scene, asset.id).formerCosts,
  );

/** Remembers a cost that is being replaced, unless it was blank. */
export function keepFormerCost(scene: Scene, asset: Asset) {
  const { timeZone } = companyOf(scene);
  const { downtimeCostPerHour: costPerHour, createdAt } = asset;
  const book = bookOf(scene, asset.id);
  const formerCosts = withFormerCost(
    { until: dayOf(scene.at, timeZone), costPerHour },
    book.formerCosts,
    dayOf(createdAt, timeZone),
  );
  if (costPerHour > 0 && formerCosts !== book.formerCosts)
    scene.save('downtimeBooks', { ...book, formerCosts });
}

/** Books a downtime's interval, and keeps its asset down for as long as that is open. */
export function bookSpan(
  scene: Scene,
  asset: Asset,
  stop: Span & Pick<Downtime, 'orderId' | 'orderNumber' | 'voided'>,
) {
  const { id, start, end, orderId, orderNumber, voided } = stop;
  const book = bookOf(scene, asset.id);
  const others = book.spans.filter(span => span.id !== id);
  if (end !== null && end <= start)
    refuse('assets.backwards', { field: 'end' });
  if (overlapping(others, stop)) refuse(OVERLAP.code, OVERLAP);
  if (others.length >= STOPS_PER_ASSET) refuse('assets.tooManyStops');
  scene.save('downtimeBooks', {
    ...book,
    spans: voided ? others : [...others, { id, start, end }],
  });

  if (end === null && !voided) {
    saveAsset(scene, {
      ...asset,
      lifecycle: asset.openDowntime ? asset.lifecycle : 'down',
      openDowntime: { id, start, orderId, orderNumber },
    });
  } else if (asset.openDowntime?.id === id) {
    saveAsset(scene, { ...asset, lifecycle: 'active', openDowntime: null });
  }
}

/** Ends the asset's open downtime, also on a device that has only the asset. */
export function endOpenDowntime(
  scene: Scene,
  asset: Asset,
  ended: NonNullable<Asset['openDowntime']> & { end: number },
) {
  scene.prefetch([
    { collection: 'downtimeBooks', id: asset.id },
    { collection: 'downtimes', id: ended.id },
  ]);
  bookSpan(scene, asset, { ...ended, voided: false });
  const downtime = scene.find('downtimes', ended.id);
  if (downtime) scene.save('downtimes', { ...downtime, ...ended });
}
