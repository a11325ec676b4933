import { query } from '../queries/query';

export const orderQueries = {
  open: () =>
    query('orders', {
      where: [['open', '==', true]],
      orderBy: ['deadline', 'asc'],
      limit: 5000,
    }),
  openFor: (assigneeId: string) =>
    query('orders', {
      where: [
        ['assigneeId', '==', assigneeId],
        ['open', '==', true],
      ],
      orderBy: ['deadline', 'asc'],
      limit: 1000,
    }),
  events: (orderId: string, afterSeq = 0) =>
    query('events', {
      orderId,
      where: [['seq', '>', afterSeq]],
      orderBy: ['seq', 'desc'],
      limit: 2000,
    }),
};
