import { query } from '../queries/query';

export const notificationQueries = {
  latest: (userId: string) =>
    query('notifications', {
      where: [['userId', '==', userId]],
      orderBy: ['at', 'desc'],
      limit: 30,
    }),
};
