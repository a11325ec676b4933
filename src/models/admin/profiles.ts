import { difference, intersection, isSubset, xor } from 'es-toolkit';
import type { z } from 'zod';
import { permissions } from '../access/permissions';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import { comparable } from '../changes/uniqueKeys';
import { covers, isRoot, type AdminScene } from './authority';
import type { profileSchema } from './calls';
import { MOST_PROFILES } from './fields';
import { isComplete } from './permissionNeeds';
import { familyOf, lossesFrom } from './profileTree';
import type { Profile } from './records';

/** Raises a profile's revision when it gains a child or a user, which `confirmTree` then notices. */
export const markInUse = (draft: Draft, profile: Profile) =>
  draft.patch('profiles', profile.id, {});

/** A transaction cannot query, so it checks that the profiles queried before it still stand. */
function confirmTree(draft: Draft, tree: readonly Profile[]) {
  draft.prefetch(tree.map(({ id }) => ({ collection: 'profiles', id })));
  if (tree.some(({ id, rev }) => draft.find('profiles', id)?.rev !== rev))
    refuse('common.conflict');
}

export function objectionToEditing(rank: Profile, profile: Profile) {
  if (isRoot(profile)) return 'admin.rootFixed';
  return covers(rank, profile) ? null : 'admin.holdsMore';
}

function checkEditable({ rank }: AdminScene, profile: Profile) {
  const objection = objectionToEditing(rank, profile);
  if (objection) refuse(objection);
}

/** Creates or changes a profile, trims everything under it to fit, and gives what was lost. */
export function saveProfile(
  scene: AdminScene,
  input: z.output<typeof profileSchema>,
  tree: readonly Profile[],
) {
  confirmTree(scene, tree);
  const { profileId: id, name, parentId } = input;
  const before = scene.find('profiles', id);
  if (before) {
    checkEditable(scene, before);
    const known = [input.seenPermissions, input.permissions];
    if (known.every(list => xor(list, before.permissions).length > 0))
      refuse('common.conflict');
  } else if (tree.length >= MOST_PROFILES) {
    refuse('admin.tooManyProfiles', { values: { limit: MOST_PROFILES } });
  }

  const parent = scene.get('profiles', parentId);
  const profile: Profile = {
    id,
    companyId: scene.actor.companyId,
    name,
    parentId,
    permissions: intersection(permissions, input.permissions),
  };
  if (familyOf(tree, id).some(member => member.id === parentId))
    refuse('admin.cycle', { field: 'parentId' });
  if (!isSubset(parent.permissions, profile.permissions))
    refuse('admin.beyondParent', { values: { name: parent.name } });
  if (!covers(scene.rank, profile)) refuse('admin.grantsMore');
  if (!isComplete(profile.permissions)) refuse('admin.incomplete');
  if (
    tree.some(
      other => other.id !== id && comparable(other.name) === comparable(name),
    )
  )
    refuse('admin.nameTaken', { field: 'name' });

  const losses = lossesFrom(tree, profile);
  for (const { profile: trimmed, lost } of losses)
    scene.patch('profiles', trimmed.id, {
      permissions: difference(trimmed.permissions, lost),
    });
  scene.save('profiles', profile);
  markInUse(scene, parent);
  return losses;
}

/** `inUse` must be looked up after `tree`, so that a user added in between is noticed. */
export function deleteProfile(
  scene: AdminScene,
  profileId: string,
  { tree, inUse }: { tree: readonly Profile[]; inUse: boolean },
) {
  confirmTree(scene, tree);
  const profile = tree.find(({ id }) => id === profileId);
  if (!profile) return;
  checkEditable(scene, profile);
  if (tree.some(({ parentId }) => parentId === profileId))
    refuse('admin.hasChildren');
  if (inUse) refuse('admin.profileInUse');
  scene.remove('profiles', profileId);
}
