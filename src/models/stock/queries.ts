import { query } from '../queries/query';
import { waitingStatuses } from './records';
import { REQUESTS_PER_ORDER } from './requesting';

export const stockQueries = {
  ledger: (itemId: string) =>
    query('stockMoves', {
      where: [['itemId', '==', itemId]],
      orderBy: ['seq', 'desc'],
      limit: 20,
    }),
  /** The store's queue, longest wait first. */
  waiting: () =>
    query('partRequests', {
      where: [['status', 'in', waitingStatuses]],
      orderBy: ['requestedAt', 'asc'],
      limit: 2000,
    }),
  decided: (status: 'issued' | 'rejected') =>
    query('partRequests', {
      where: [['status', '==', status]],
      orderBy: ['decidedAt', 'desc'],
      limit: 30,
    }),
  /** What someone has asked for on orders that are still open. */
  requestedBy: (userId: string) =>
    query('partRequests', {
      where: [
        ['requestedBy', '==', userId],
        ['orderOpen', '==', true],
      ],
      limit: 1000,
    }),
  /** What orders that are still open have asked for of one item. */
  openRequestsFor: (itemId: string) =>
    query('partRequests', {
      where: [
        ['itemId', '==', itemId],
        ['orderOpen', '==', true],
      ],
      limit: 100,
    }),
  requestsOn: (orderId: string) =>
    query('partRequests', {
      where: [['orderId', '==', orderId]],
      limit: REQUESTS_PER_ORDER,
    }),
  /** Issues since a moment, latest first, of one item or of all. */
  usedSince: (from: number, itemId: string | null) =>
    query('consumptions', {
      where: [
        ...(itemId ? [['itemId', '==', itemId] as const] : []),
        ['at', '>=', from],
      ],
      orderBy: ['at', 'desc'],
      limit: 1000,
    }),
};
