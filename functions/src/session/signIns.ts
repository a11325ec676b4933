import { signInStands } from '@models/access/membership';
import { refuse } from '@models/changes/refusal';
import type { Caller } from '../calls/serve';
import { commit } from '../data/commit';
import { accounts, ifUnknown, readUser } from './claims';

/** The caller's user, if they have one. A sign-in made with an earlier password is refused. */
export async function ownUser(caller: Caller) {
  const user = await readUser(caller.userId);
  if (user && !signInStands(caller, user)) refuse('session.signInAgain');
  return user;
}

/**
 * Copies the time of the account's latest new password to its user, where the rules can see it.
 * A device that asks gives the time of its own sign-in, so that it never shuts itself out.
 */
export async function endOldSignIns(userId: string, sparing = Infinity) {
  const account = await accounts.getUser(userId).catch(ifUnknown);
  if (!account?.tokensValidAfterTime) return null;
  const signInsFrom = Date.parse(account.tokensValidAfterTime);
  const createdAt = Date.parse(account.metadata.creationTime);
  if (signInsFrom <= createdAt || signInsFrom > sparing) return null;

  const user = await readUser(userId);
  if (user && user.signInsFrom !== signInsFrom)
    await commit(user.companyId, draft => {
      if (signInsFrom > (draft.get('users', userId).signInsFrom ?? 0))
        draft.patch('users', userId, { signInsFrom });
    });
  return null;
}
