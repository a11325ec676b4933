import { deleteProfile, saveProfile } from '@models/admin/profiles';
import { lossesFrom } from '@models/admin/profileTree';
import { adminQueries } from '@models/admin/queries';
import { ask } from '../data/database';
import { administerAs, findsAny, type Handlers } from './administer';
import { releasingOrders } from './releasingOrders';

export const profileHandlers: Handlers = {
  async 'admin.saveProfile'(input, caller) {
    const companyId = caller.company.id;
    const tree = await ask(companyId, adminQueries.profiles());
    const stopped = await Promise.all(
      lossesFrom(tree, { id: input.profileId, permissions: input.permissions })
        .filter(({ lost }) => lost.includes('order.work'))
        .map(({ profile }) =>
          ask(companyId, adminQueries.activeOnProfile(profile.id)),
        ),
    );
    await releasingOrders(
      { companyId, userIds: stopped.flat().map(({ id }) => id) },
      administerAs(caller, 'admin.saveProfile'),
      scene => saveProfile(scene, input, tree),
    );
    return null;
  },

  async 'admin.deleteProfile'({ profileId }, caller) {
    const administer = administerAs(caller, 'admin.deleteProfile');
    const tree = await ask(caller.company.id, adminQueries.profiles());
    const inUse = await findsAny(caller.company.id, [
      adminQueries.oneOnProfile('users', profileId),
      adminQueries.oneOnProfile('invitations', profileId),
    ]);
    await administer(scene => deleteProfile(scene, profileId, { tree, inUse }));
    return null;
  },
};
