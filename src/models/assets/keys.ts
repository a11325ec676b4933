import type { Scene } from '../changes/command';
import { refuse, type Refusal, type Result } from '../changes/refusal';
import { claimKey, comparable, releaseKey } from '../changes/uniqueKeys';

export const taken = {
  tag: { code: 'assets.tagTaken', field: 'tag' },
  sticker: { code: 'assets.stickerTaken', field: 'code' },
  department: { code: 'assets.nameTaken', field: 'name' },
  location: {
    code: 'assets.nameTaken',
    field: 'name',
    values: { context: 'location' },
  },
} satisfies Record<string, Refusal>;

type KeyKind = keyof typeof taken;

/** Gives up one unique value for another, and refuses if another record has the new one. Null is none. */
export function tradeKey(
  scene: Scene,
  kind: KeyKind,
  ownerId: string,
  from: string | null,
  to: string | null,
) {
  if (from && to && comparable(from) === comparable(to)) return;
  if (from) releaseKey(scene, kind, from);
  if (to && !claimKey(scene, kind, to, ownerId))
    refuse(taken[kind].code, taken[kind]);
}

/** The same rule for a form. A device holds no keys, so it looks through its catalogue. */
export function takenAmong<Keyed extends { id: string }>(
  kind: KeyKind,
  records: Readonly<Record<string, NoInfer<Keyed>>>,
  wanted: Keyed,
  keyOf: (record: NoInfer<Keyed>) => string,
): Result<never> | null {
  const key = comparable(keyOf(wanted));
  return Object.values(records).some(
    other => other.id !== wanted.id && comparable(keyOf(other)) === key,
  )
    ? { ok: false, refusal: taken[kind] }
    : null;
}
