import type { Scene } from '../changes/command';
import type { Asset, Transfer } from './records';

export type Place = Pick<Asset, 'departmentId' | 'locationId'>;

export const entryId = (assetId: string, seq: number) => `${assetId}_${seq}`;

export const placeRefs = ({ departmentId, locationId }: Place) =>
  [
    { collection: 'departments', id: departmentId },
    { collection: 'locations', id: locationId },
  ] as const;

export const standingOf = ({ seq, kind, at }: Transfer) => ({ seq, kind, at });

export const namesOf = (scene: Scene, place: Place) => ({
  department: scene.get('departments', place.departmentId).name,
  location: scene.get('locations', place.locationId).name,
});

interface NewEntry extends Pick<Transfer, 'kind' | 'note'> {
  to: Place;
  /** When it happened, if not now. */
  at?: number | null;
  voidsSeq?: number;
}

/**
 * Appends to an asset's log, and gives the fields of the asset that follow from the entry. Nothing
 * else sets an asset's place. `before` is null for the entry that registers it.
 */
export function appendEntry(
  scene: Scene,
  { id, tag, name }: Pick<Asset, 'id' | 'tag' | 'name'>,
  before: Asset | null,
  { kind, note, to, at, voidsSeq }: NewEntry,
) {
  const fromNames = before && namesOf(scene, before);
  const toNames = namesOf(scene, to);
  const seq = (before?.logSeq ?? 0) + 1;
  const entry: Transfer = {
    id: entryId(id, seq),
    companyId: scene.actor.companyId,
    assetId: id,
    assetTag: tag,
    assetName: name,
    seq,
    kind,
    fromDeptId: before?.departmentId ?? null,
    fromDeptName: fromNames?.department ?? null,
    fromLocationId: before?.locationId ?? null,
    fromLocationName: fromNames?.location ?? null,
    toDeptId: to.departmentId,
    toDeptName: toNames.department,
    toLocationId: to.locationId,
    toLocationName: toNames.location,
    deptIds: [...new Set([(before ?? to).departmentId, to.departmentId])],
    followsSeq: before?.standing.seq ?? null,
    voidsSeq: voidsSeq ?? null,
    at: at ?? Math.max(scene.at, before?.standing.at ?? 0),
    recordedAt: scene.now,
    userId: scene.actor.id,
    userName: scene.actor.name,
    note,
  };
  scene.save('transfers', entry);
  return {
    departmentId: to.departmentId,
    locationId: to.locationId,
    logSeq: seq,
    lastEntry: { kind, userName: entry.userName, changeId: scene.changeId },
    standing: standingOf(entry),
  };
}
