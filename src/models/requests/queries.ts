import { query } from '../queries/query';

export const requestQueries = {
  undecided: () =>
    query('requests', {
      where: [['status', '==', 'open']],
      orderBy: ['createdAt', 'desc'],
      limit: 1000,
    }),
  madeBy: (userId: string, limit = 30) =>
    query('requests', {
      where: [['createdBy', '==', userId]],
      orderBy: ['createdAt', 'desc'],
      limit,
    }),
};
