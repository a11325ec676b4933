import { query } from '../queries/query';

export const UNREAD_PAGE = 50;

export const notificationQueries = {
  unread: (userId: string) =>
    query('notifications', {
      where: [
        ['userId', '==', userId],
        ['read', '==', false],
      ],
      orderBy: ['at', 'desc'],
      limit: UNREAD_PAGE,
    }),
  latest: (userId: string) =>
    query('notifications', {
      where: [['userId', '==', userId]],
      orderBy: ['at', 'desc'],
      limit: 30,
    }),
};
