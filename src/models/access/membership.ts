import type { Company, Profile, User } from '../admin/records';
import type { Actor } from './permissions';

/** Who a sign-in token says its bearer is. */
export interface Claims {
  userId: string;
  companyId: string;
  profileId: string;
  /** Only the server adds it. To a device, signing in again makes no other member. */
  signedInAt?: number;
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

export const signInStands = (
  { signedInAt = Infinity }: Pick<Claims, 'signedInAt'>,
  { signInsFrom = 0 }: User,
) => signedInAt >= signInsFrom;

/** A token outlives a dismissal or a new password by up to an hour, so the live user must agree with it. */
export const claimsHold = (claims: Claims, user: User) =>
  user.active &&
  signInStands(claims, user) &&
  user.companyId === claims.companyId &&
  user.profileId === claims.profileId;

export const memberOf = (
  user: User,
  profile: Profile,
  company: Company,
): Member => ({
  user,
  profile,
  company,
  actor: {
    id: user.id,
    companyId: company.id,
    name: user.name,
    permissions: profile.permissions,
  },
});
