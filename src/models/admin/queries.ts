import type { Permission } from '../access/permissions';
import { query } from '../queries/query';

export const adminQueries = {
  profilesHolding: (permission: Permission) =>
    query('profiles', {
      where: [['permissions', 'array-contains', permission]],
      limit: 200,
    }),
  activeOnProfile: (profileId: string) =>
    query('colleagues', {
      where: [
        ['profileId', '==', profileId],
        ['active', '==', true],
      ],
      limit: 2000,
    }),
  profiles: () => query('profiles', { where: [], limit: 200 }),
};
