import { hasLapsed, invitationId, postOf } from '../admin/invitations';
import { markInUse } from '../admin/profiles';
import type { User } from '../admin/records';
import { saveUser } from '../admin/saveUser';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import type { Offer } from './calls';

/** `email` must be one that the account has proved to be its own. */
type Invitee = Pick<User, 'companyId' | 'email'>;

function openInvitation(draft: Draft, invitee: Invitee, now: number) {
  const id = invitationId(invitee.companyId, invitee.email);
  const invitation = draft.find('invitations', id);
  return invitation && !hasLapsed(invitation, now, draft.find)
    ? invitation
    : null;
}

export function offerTo(
  draft: Draft,
  invitee: Invitee,
  now: number,
): Offer | null {
  const invitation = openInvitation(draft, invitee, now);
  return (
    invitation && {
      companyId: invitation.companyId,
      companyName: draft.get('companies', invitation.companyId).name,
      profileName: draft.get('profiles', invitation.profileId).name,
      inviterName: draft.get('users', invitation.inviterId).name,
    }
  );
}

/** Doing it again changes nothing. */
export function acceptInvitation(
  draft: Draft,
  newcomer: Invitee & { id: string },
  now: number,
) {
  if (draft.find('users', newcomer.id)) return;
  const invitation =
    openInvitation(draft, newcomer, now) ?? refuse('session.invitationGone');
  markInUse(draft, draft.get('profiles', invitation.profileId));
  saveUser(draft, {
    ...postOf(invitation),
    ...newcomer,
    active: true,
    joinedAt: now,
  });
  draft.remove('invitations', invitation.id);
}

export const declineInvitation = (draft: Draft, invitee: Invitee) =>
  draft.remove('invitations', invitationId(invitee.companyId, invitee.email));
