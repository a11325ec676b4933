import { difference } from 'es-toolkit';
import type { Profile } from './records';

interface Branch {
  profile: Profile;
  depth: number;
}

/** Everything under a profile, each parent before its children. Under null, the whole tree. */
export const branchesUnder = (
  profiles: readonly Profile[],
  parentId: string | null,
  depth = 0,
): Branch[] =>
  profiles
    .filter(profile => profile.parentId === parentId)
    .sort((a, b) => a.name.localeCompare(b.name))
    .flatMap(profile => [
      { profile, depth },
      ...branchesUnder(profiles, profile.id, depth + 1),
    ]);

/** A profile with everything under it. */
export const familyOf = (profiles: readonly Profile[], id: string) => [
  ...profiles.filter(profile => profile.id === id),
  ...branchesUnder(profiles, id).map(({ profile }) => profile),
];

/** What a profile and those under it would lose if it held only these permissions. */
export const lossesFrom = (
  profiles: readonly Profile[],
  { id, permissions }: Pick<Profile, 'id' | 'permissions'>,
) =>
  familyOf(profiles, id)
    .map(profile => ({
      profile,
      lost: difference(profile.permissions, permissions),
    }))
    .filter(({ lost }) => lost.length > 0);
