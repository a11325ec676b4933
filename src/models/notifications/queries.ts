import { query } from '../queries/query';

export const notificationQueries = {
  latest: (userId: string, limit = 30) =>
    query('notifications', {
      where: [['userId', '==', userId]],
      orderBy: ['at', 'desc'],
      limit,
    }),
};
