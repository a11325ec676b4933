import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import { DAY } from '../core/time';
import type { AdminScene } from './authority';
import { isGeneratedLogin } from './logins';
import { markInUse } from './profiles';
import type { Invitation, Post, User } from './records';
import { saveUser } from './saveUser';
import { checkPost, checkWithinReach } from './users';

const VALID_FOR = 30 * DAY;

export const invitationId = (companyId: string, email: string) =>
  `${companyId}:${encodeURIComponent(email)}`;

export const hasLapsed = ({ invitedAt }: Invitation, now: number) =>
  now - invitedAt > VALID_FOR;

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
  const id = invitationId(scene.company.id, email);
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
    companyId: scene.company.id,
    invitedAt: scene.now,
    inviterName: scene.actor.name,
  });
}

export const withdrawInvitation = (scene: AdminScene, email: string) =>
  scene.remove('invitations', reachableId(scene, email));

/** `email` must be one that the account has proved to be its own. Doing it again changes nothing. */
export function acceptInvitation(
  draft: Draft,
  newcomer: Pick<User, 'id' | 'companyId' | 'email'>,
  now: number,
) {
  if (draft.find('users', newcomer.id)) return;
  const invitation = draft.find(
    'invitations',
    invitationId(newcomer.companyId, newcomer.email),
  );
  if (!invitation || hasLapsed(invitation, now))
    refuse('session.invitationGone');
  markInUse(draft, draft.get('profiles', invitation.profileId));
  saveUser(draft, { ...postOf(invitation), ...newcomer, active: true });
  draft.remove('invitations', invitation.id);
}
