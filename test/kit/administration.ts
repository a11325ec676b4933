import { defaultProfileId } from '@models/access/defaultProfiles';
import { authorise } from '@models/admin/authority';
import { deleteProfile, saveProfile } from '@models/admin/profiles';
import { editUser } from '@models/admin/users';
import { decideOn } from '@server/data/decideOn';
import { newId } from '@services/device/ids';

/** The place that a new technician is offered. */
export const newcomer = plant => ({
  name: 'Noor Aziz',
  profileId: defaultProfileId(plant.companyId, 'technician'),
  departmentIds: [plant.departmentId],
  laborRate: 4500,
});

/** The admin rules over a plant in memory. Each gives 'applied', or the refusal's code. */
export function administration(plant) {
  const profile = id => plant.all('profiles').find(one => one.id === id);

  async function as(person, requirement, decision) {
    const { profileId } = await plant.read('users', person.id);
    const claims = { ...person.claims, profileId };
    const moment = { now: plant.now(), changeId: newId() };
    const settled = await decideOn(plant.transact, plant.companyId, draft =>
      decision(authorise(draft, claims, requirement, moment)),
    );
    return settled.kind === 'refused' ? settled.refusal.code : 'applied';
  }

  return {
    as,
    profile,
    profileId: key => defaultProfileId(plant.companyId, key),
    editUser: (person, userId, changes) =>
      as(person, ['user.manage'], scene =>
        editUser(scene, { userId, ...changes }),
      ),
    saveProfile(person, profileId, changes, tree = plant.all('profiles')) {
      const {
        name = profileId,
        parentId,
        permissions = [],
      } = profile(profileId) ?? {};
      const input = {
        profileId,
        name,
        parentId,
        permissions,
        seenPermissions: permissions,
        ...changes,
      };
      return as(person, ['profile.manage'], scene =>
        saveProfile(scene, input, tree),
      );
    },
    deleteProfile(person, profileId, seen = {}) {
      const holders = [...plant.all('users'), ...plant.all('invitations')];
      const inUse = holders.some(holder => holder.profileId === profileId);
      const facts = { tree: plant.all('profiles'), inUse, ...seen };
      return as(person, ['profile.manage'], scene =>
        deleteProfile(scene, profileId, facts),
      );
    },
  };
}
