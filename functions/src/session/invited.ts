import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import { refuse } from '@models/changes/refusal';
import type { Offer } from '@models/session/calls';
import {
  acceptInvitation,
  declineInvitation,
  offerTo,
} from '@models/session/offers';
import { sessionQueries } from '@models/session/queries';
import type { Caller, Handler } from '../calls/serve';
import { commit } from '../data/commit';
import { ask, EVERY_COMPANY } from '../data/database';
import { accounts, alignClaims, tolerating } from './claims';
import { endOldSignIns, ownUser } from './signIns';

/** Firebase mails a reset link only to an account. One that exists already is left as it is. */
export const makeMailable = (email: string) =>
  accounts
    .createUser({ email, password: randomUUID() })
    .catch(tolerating('auth/email-already-exists'));

const provenAddress = ({ email, emailVerified }: Caller) =>
  emailVerified ? email.toLowerCase() : refuse('session.unverified');

export async function offersTo(caller: Caller): Promise<Offer[]> {
  if (!caller.emailVerified) return [];
  const invitations = await ask(
    EVERY_COMPANY,
    sessionQueries.invitationsTo(provenAddress(caller)),
  );
  return compact(
    await Promise.all(
      invitations.map(invitation =>
        commit(invitation.companyId, draft =>
          offerTo(draft, invitation, caller.now),
        ),
      ),
    ),
  );
}

export const accept: Handler<'account.accept'> = async (
  { companyId },
  caller,
) => {
  const newcomer = {
    id: caller.userId,
    companyId,
    email: provenAddress(caller),
  };
  const user = await ownUser(caller);
  if (user && user.companyId !== companyId) refuse('session.alreadyMember');
  await commit(companyId, draft =>
    acceptInvitation(draft, newcomer, caller.now),
  );
  // Whoever held the address before its owner took it back may still have a token.
  await Promise.all([alignClaims(caller.userId), endOldSignIns(caller.userId)]);
  return null;
};

export const decline: Handler<'account.decline'> = async (
  { companyId },
  caller,
) => {
  const invitee = { companyId, email: provenAddress(caller) };
  await ownUser(caller);
  await commit(companyId, draft => declineInvitation(draft, invitee));
  return null;
};
