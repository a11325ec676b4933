import { isEqual } from 'es-toolkit';
import type { User } from '@models/admin/records';
import { claimsDueTo } from '@models/admin/users';
import type { Standing } from '@models/session/calls';
import type { Caller, Handler } from '../calls/serve';
import { alignClaims } from './claims';
import { offersTo } from './invited';
import { ownUser } from './signIns';

function statusOf(
  user: User | null,
  { emailVerified }: Caller,
): Standing['status'] {
  if (!user) return emailVerified ? 'free' : 'unverified';
  if (!user.active) return 'deactivated';
  return user.passwordIssuedAt ? 'oneTimePassword' : 'member';
}

/** Also mends the claims, which stay behind if a function dies between saving a user and setting them. */
export const standing: Handler<'account.standing'> = async (_input, caller) => {
  const [user, offers] = await Promise.all([ownUser(caller), offersTo(caller)]);
  if (!isEqual(claimsDueTo(user), caller.claims))
    await alignClaims(caller.userId);
  return { status: statusOf(user, caller), offers };
};
