import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import { DAY } from '../core/time';
import { covers, type AdminScene } from './authority';
import { isGeneratedLogin } from './logins';
import type { Invitation, Post, User } from './records';
import { checkPost, checkWithinReach } from './users';

const VALID_FOR = 30 * DAY;

export const invitationId = (companyId: string, email: string) =>
  `${companyId}:${encodeURIComponent(email)}`;

/** It lasts only while its sender could still send it, or a dismissed admin could let themselves back in. */
export function hasLapsed(
  { invitedAt, inviterId, profileId }: Invitation,
  now: number,
  find: Draft['find'],
) {
  const inviter = find('users', inviterId);
  if (now - invitedAt > VALID_FOR || !inviter?.active) return true;
  const rank = find('profiles', inviter.profileId);
  const offered = find('profiles', profileId);
  return !(
    rank?.permissions.includes('user.manage') &&
    offered &&
    covers(rank, offered)
  );
}

export const postOf = ({
  name,
  profileId,
  departmentIds,
  laborRate,
}: Post): Post => ({
  name,
  profileId,
  departmentIds,
  laborRate,
});

/** The id of the company's invitation to an address, unless one stands that is beyond the actor. */
function reachableId(scene: AdminScene, email: string) {
  const id = invitationId(scene.actor.companyId, email);
  const standing = scene.find('invitations', id);
  if (standing) checkWithinReach(scene, standing);
  return id;
}

/** An offer only: it touches no account. Inviting an address again renews its invitation. */
export function invite(
  scene: AdminScene,
  offer: Post & { email: string },
  sameAddress: readonly User[],
) {
  if (isGeneratedLogin(offer.email))
    refuse('admin.reservedAddress', { field: 'email' });
  const user = sameAddress.find(({ left }) => !left);
  if (user) {
    refuse('admin.alreadyUser', {
      field: 'email',
      values: { name: user.name, context: user.active ? 'active' : 'inactive' },
    });
  }
  checkPost(scene, offer);
  scene.save('invitations', {
    ...offer,
    id: reachableId(scene, offer.email),
    companyId: scene.actor.companyId,
    invitedAt: scene.now,
    inviterId: scene.actor.id,
  });
}

export const withdrawInvitation = (scene: AdminScene, email: string) =>
  scene.remove('invitations', reachableId(scene, email));
