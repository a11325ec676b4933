import type { Permission } from '../access/permissions';
import { query } from '../queries/query';
import { MOST_PROFILES } from './fields';

type People = 'users' | 'invitations';

export const adminQueries = {
  profilesHolding: (permission: Permission) =>
    query('profiles', {
      where: [['permissions', 'array-contains', permission]],
      limit: MOST_PROFILES,
    }),
  activeOnProfile: (profileId: string) =>
    query('colleagues', {
      where: [
        ['profileId', '==', profileId],
        ['active', '==', true],
      ],
      limit: 2000,
    }),
  profiles: () => query('profiles', { where: [], limit: MOST_PROFILES }),
  users: () => query('users', { where: [], limit: 5000 }),
  invitations: () =>
    query('invitations', {
      where: [],
      orderBy: ['invitedAt', 'desc'],
      limit: 1000,
    }),
  usersAt: (email: string) =>
    query('users', { where: [['email', '==', email]], limit: 50 }),
  oneOnProfile: (collection: People, profileId: string) =>
    query(collection, { where: [['profileId', '==', profileId]], limit: 1 }),
  oneWithOwnRate: (collection: People) =>
    query(collection, {
      where: [['laborRate', '>', 0]],
      orderBy: ['laborRate', 'asc'],
      limit: 1,
    }),
  oneOf: (collection: 'assets' | 'stockItems' | 'orders') =>
    query(collection, { where: [], limit: 1 }),
};
