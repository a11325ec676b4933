import type { Company, Profile, User } from '../admin/records';
import type { Actor } from './permissions';

/** Who a sign-in token says its bearer is. */
export interface Claims {
  userId: string;
  companyId: string;
  profileId: string;
}

export interface Member {
  actor: Actor;
  user: User;
  profile: Profile;
  company: Company;
}

export const claimsIn = (
  userId: string,
  { companyId, profileId }: Record<string, unknown>,
): Claims | null =>
  typeof companyId === 'string' && typeof profileId === 'string'
    ? { userId, companyId, profileId }
    : null;

/** A token outlives a new password by up to an hour. One of unknown age counts as old. */
export const signInStands = (
  { signedInAt = 0 }: { signedInAt?: number },
  { signInsFrom = 0 }: User,
) => signedInAt >= signInsFrom;

/** Claims outlive a dismissal by up to an hour, so the live records must agree with them. */
export const claimsHold = (claims: Claims, user: User) =>
  user.active &&
  user.companyId === claims.companyId &&
  user.profileId === claims.profileId;

export const actorOf = (user: User, profile: Profile): Actor => ({
  id: user.id,
  companyId: user.companyId,
  name: user.name,
  permissions: profile.permissions,
});

export const memberOf = (
  user: User,
  profile: Profile,
  company: Company,
): Member => ({ user, profile, company, actor: actorOf(user, profile) });
