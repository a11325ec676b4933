import type { Scene } from '../changes/command';
import { claimKey, comparable, releaseKey } from '../changes/uniqueKeys';

/** Gives up one unique value for another, unless another record has the new one. Null is none. */
export function tradeKey(
  scene: Scene,
  kind: 'tag' | 'sticker' | 'department' | 'location',
  ownerId: string,
  from: string | null,
  to: string | null,
) {
  if (from && to && comparable(from) === comparable(to)) return true;
  if (from) releaseKey(scene, kind, from);
  return !to || claimKey(scene, kind, to, ownerId);
}
