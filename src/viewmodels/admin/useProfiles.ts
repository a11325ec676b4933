import { countBy } from 'es-toolkit';
import { covers } from '@models/admin/authority';
import { objectionToEditing } from '@models/admin/profiles';
import { branchesUnder } from '@models/admin/profileTree';
import { adminQueries } from '@models/admin/queries';
import { useQuery, useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';

export function useProfiles() {
  const { profile: rank } = useMember();
  const { records, load } = useQuery(adminQueries.profiles());
  const active = Object.values(useTable('colleagues')).filter(
    person => person.active,
  );
  const headcount = countBy(active, person => person.profileId);
  const usersOn = (profileId: string) => headcount[profileId] ?? 0;
  return {
    records,
    load,
    usersOn,
    branches: branchesUnder(records, null).map(branch => ({
      ...branch,
      users: usersOn(branch.profile.id),
      locked: objectionToEditing(rank, branch.profile) !== null,
    })),
  };
}

/** The profiles that this user may hand out, in the order of the tree. */
export function useProfileChoices() {
  const { profile: rank } = useMember();
  return branchesUnder(Object.values(useTable('profiles')), null)
    .filter(({ profile }) => covers(rank, profile))
    .map(({ profile }) => ({ value: profile.id, label: profile.name }));
}
