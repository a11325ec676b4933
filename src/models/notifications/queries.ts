import { query } from '../queries/query';

export const notificationQueries = {
  unread: (userId: string) =>
    query('notifications', {
      where: [
        ['userId', '==', userId],
        ['read', '==', false],
      ],
      orderBy: ['at', 'desc'],
      limit: 50,
    }),
  latest: (userId: string) =>
    query('notifications', {
      where: [['userId', '==', userId]],
      orderBy: ['at', 'desc'],
      limit: 30,
    }),
};
