import { openStatuses, type Priority } from '../orders/terms';
import { query } from '../queries/query';

export const requestQueries = {
  undecided: () =>
    query('requests', {
      where: [['status', '==', 'open']],
      orderBy: ['createdAt', 'desc'],
      limit: 1000,
    }),
  longestWaiting: (priority: Priority) =>
    query('requests', {
      where: [
        ['status', '==', 'open'],
        ['priority', '==', priority],
      ],
      orderBy: ['createdAt', 'asc'],
      limit: 1,
    }),
  latest: () =>
    query('requests', { where: [], orderBy: ['createdAt', 'desc'], limit: 30 }),
  awaitedBy: (userId: string) =>
    query('requests', {
      where: [
        ['createdBy', '==', userId],
        ['status', '==', 'open'],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: 200,
    }),
  underwayFor: (userId: string) =>
    query('requests', {
      where: [
        ['createdBy', '==', userId],
        ['progress.status', 'in', openStatuses],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: 200,
    }),
  madeBy: (userId: string) =>
    query('requests', {
      where: [['createdBy', '==', userId]],
      orderBy: ['createdAt', 'desc'],
      limit: 30,
    }),
};
