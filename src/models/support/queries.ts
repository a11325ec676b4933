import { query } from '../queries/query';

export const supportQueries = {
  /** A query, because reading a thread by id is denied until it exists. */
  threadOf: (userId: string) =>
    query('supportThreads', { where: [['userId', '==', userId]], limit: 1 }),
  inbox: () =>
    query('supportThreads', {
      where: [],
      orderBy: ['lastAt', 'desc'],
      limit: 50,
    }),
  messages: (userId: string) =>
    query('supportMessages', {
      where: [['userId', '==', userId]],
      orderBy: ['seq', 'desc'],
      limit: 40,
    }),
};
