import type { Ref } from '../records';
import type { Scene } from './command';

/** Values that differ only in case or outer spaces are the same value. */
export const comparable = (value: string) =>
  value.trim().normalize('NFC').toLowerCase();

export const uniqueKeyRef = (
  companyId: string,
  kind: string,
  value: string,
): Ref<'uniqueKeys'> => ({
  collection: 'uniqueKeys',
  id: `${companyId}:${kind}:${encodeURIComponent(comparable(value))}`,
});

/** Reserves a value for a record, unless another record has it. */
export function claimKey(
  scene: Scene,
  kind: string,
  value: string,
  ownerId: string,
) {
  const { id } = uniqueKeyRef(scene.actor.companyId, kind, value);
  const holder = scene.find('uniqueKeys', id);
  if (!holder)
    scene.save('uniqueKeys', { id, companyId: scene.actor.companyId, ownerId });
  return !holder || holder.ownerId === ownerId;
}

export function releaseKey(scene: Scene, kind: string, value: string) {
  scene.remove(
    'uniqueKeys',
    uniqueKeyRef(scene.actor.companyId, kind, value).id,
  );
}
