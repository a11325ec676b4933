import { uniq } from 'es-toolkit';
import type { Claims } from '../access/membership';
import { companyOf } from '../changes/command';
import { refuse } from '../changes/refusal';
import { withFormerCost } from '../core/formerCosts';
import { dayOf } from '../core/time';
import { covers, isRoot, type AdminScene } from './authority';
import { isGeneratedLogin } from './logins';
import { markInUse } from './profiles';
import type { Post, User } from './records';
import { saveUser } from './saveUser';

/** What a user's token should claim, if anything. */
export const claimsDueTo = (user: User | null): Claims | null =>
  user?.active && !user.passwordIssuedAt
    ? { userId: user.id, companyId: user.companyId, profileId: user.profileId }
    : null;

/** Checks that the actor may hand out this profile, and that the departments are the company's. */
export function checkPost(
  scene: AdminScene,
  { profileId, departmentIds = [] }: Partial<Post>,
) {
  scene.getAll('departments', uniq(departmentIds));
  if (!profileId) return;
  const profile = scene.get('profiles', profileId);
  if (!covers(scene.rank, profile))
    refuse('admin.grantsMore', { field: 'profileId' });
  markInUse(scene, profile);
}

export function checkWithinReach(scene: AdminScene, { profileId }: Post) {
  if (!covers(scene.rank, scene.get('profiles', profileId)))
    refuse('admin.holdsMore');
}

/**
 * Changes only the given fields. Nobody changes their own access, and only an admin changes an
 * admin's, so whoever removes an admin is one who remains.
 */
export function editUser(
  scene: AdminScene,
  { userId, ...changes }: { userId: string; active?: boolean } & Partial<Post>,
) {
  const before = scene.get('users', userId);
  const user = { ...before, ...changes };
  checkWithinReach(scene, before);
  if (
    userId === scene.actor.id &&
    (!user.active || user.profileId !== before.profileId)
  )
    refuse('admin.ownAccess');
  if (user.active && user.left) refuse('admin.hasLeft');
  checkPost(scene, changes);
  if (user.laborRate !== before.laborRate) {
    const day = (at: number) => dayOf(at, companyOf(scene).timeZone);
    user.formerRates = withFormerCost(
      { until: day(scene.now), costPerHour: before.laborRate },
      before.formerRates,
      day(before.joinedAt ?? companyOf(scene).createdAt),
    );
  }
  saveUser(scene, user);
}

/** Only for generated logins: an account with a mailbox belongs to its owner. */
export function issuePassword(scene: AdminScene, userId: string) {
  const user = { ...scene.get('users', userId), passwordIssuedAt: scene.now };
  checkWithinReach(scene, user);
  if (userId === scene.actor.id) refuse('admin.ownAccess');
  if (!isGeneratedLogin(user.email)) refuse('admin.ownsPassword');
  if (user.left) refuse('admin.hasLeft');
  saveUser(scene, user);
  return user;
}

/** Adds someone who has no mailbox. Doing it again keeps their login and issues a new password. */
export function createLogin(
  scene: AdminScene,
  { loginId, ...post }: Post & { loginId: string },
  email: string,
) {
  const companyId = scene.actor.companyId;
  // Under the company's id, so that no input can name somebody else's account.
  const id = `${companyId}_${loginId}`;
  if (scene.find('users', id)) {
    editUser(scene, { ...post, userId: id });
  } else {
    checkPost(scene, post);
    saveUser(scene, {
      ...post,
      id,
      companyId,
      email,
      active: true,
      joinedAt: scene.now,
    });
  }
  return issuePassword(scene, id);
}

/** The actor leaves for good. An admin needs one of `peerIds` to be an active admin still. */
export function leaveCompany(scene: AdminScene, peerIds: readonly string[]) {
  const user = scene.get('users', scene.actor.id);
  // The company's own login: whoever found its one-time password must not be able to delete it.
  if (isGeneratedLogin(user.email)) refuse('common.notAllowed');
  const staysAdmin = (peer: User) =>
    peer.id !== user.id && peer.active && peer.profileId === user.profileId;
  if (
    user.active &&
    isRoot(scene.rank) &&
    !scene.getAll('users', peerIds).some(staysAdmin)
  )
    refuse('admin.lastAdmin');
  saveUser(scene, { ...user, active: false, left: true });
}
