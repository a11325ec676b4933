import { actorOf, claimsHold, type Claims } from '../access/membership';
import { holdsBeyond, meets, type Requirement } from '../access/permissions';
import { sceneOf, type Scene } from '../changes/command';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import type { Profile, User } from './records';

export interface AdminScene extends Scene {
  /** The actor's own profile. */
  rank: Profile;
}

interface Moment {
  changeId: string;
  now: number;
}

export const isRoot = (profile: Profile) => profile.parentId === null;

/** Whether someone of this rank may grant a profile, or edit it or its users. Only the root covers the root. */
export const covers = (rank: Profile, profile: Profile) =>
  isRoot(rank) || (!isRoot(profile) && !holdsBeyond(profile, rank));

export function sceneAs(draft: Draft, user: User, moment: Moment): AdminScene {
  const rank = draft.get('profiles', user.profileId);
  const actor = actorOf(user, rank);
  return { ...sceneOf(draft, { ...moment, actor, at: moment.now }), rank };
}

/** Checks the caller inside the transaction, so two admins cannot each remove the other. */
export function authorise(
  draft: Draft,
  claims: Claims,
  requirement: Requirement,
  moment: Moment,
) {
  draft.prefetch([
    { collection: 'users', id: claims.userId },
    { collection: 'profiles', id: claims.profileId },
    { collection: 'companies', id: claims.companyId },
  ]);
  const user = draft.find('users', claims.userId);
  if (!user || !claimsHold(claims, user)) refuse('common.notMember');
  const scene = sceneAs(draft, user, moment);
  return meets(scene.actor, requirement) ? scene : refuse('common.notAllowed');
}
