import { query, type Filter } from '../queries/query';

const onlyFor = (assigneeId: string | null): Filter<'orders'>[] =>
  assigneeId ? [['assigneeId', '==', assigneeId]] : [];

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
  /** Closed and cancelled orders, latest first. One condition at most narrows it, which keeps the indexes few. */
  ended: (assigneeId: string | null, narrowing: Filter<'orders'> | null) =>
    query('orders', {
      where: [
        ['open', '==', false],
        ...onlyFor(assigneeId),
        ...(narrowing ? [narrowing] : []),
      ],
      orderBy: ['endedAt', 'desc'],
      limit: 30,
    }),
  numbered: (assigneeId: string | null, number: number) =>
    query('orders', {
      where: [['number', '==', number], ...onlyFor(assigneeId)],
      limit: 1,
    }),
  events: (orderId: string, afterSeq = 0) =>
    query('events', {
      orderId,
      where: [['seq', '>', afterSeq]],
      orderBy: ['seq', 'desc'],
      limit: 2000,
    }),
};
