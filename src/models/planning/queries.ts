import type { Day } from '../core/time';
import { query } from '../queries/query';

const RUN_PAGE = 100;

export const planningQueries = {
  /** Closed orders that were planned to start in a period. Open ones are always on the device. */
  closedBetween: (assigneeId: string | null, from: number, to: number) =>
    query('orders', {
      where: [
        ...(assigneeId ? [['assigneeId', '==', assigneeId] as const] : []),
        ['status', '==', 'closed'],
        ['scheduledStart', '>=', from],
        ['scheduledStart', '<', to],
      ],
      orderBy: ['scheduledStart', 'asc'],
      limit: 5000,
    }),
  ordersOfPlan: (planId: string) =>
    query('orders', {
      where: [['planId', '==', planId]],
      orderBy: ['number', 'desc'],
      limit: 10,
    }),
  companies: () => query('companies', { where: [], limit: RUN_PAGE }),
  duePlans: (today: Day) =>
    query('plans', {
      where: [
        ['active', '==', true],
        ['nextDue', '<=', today],
      ],
      orderBy: ['nextDue', 'asc'],
      limit: RUN_PAGE,
    }),
};
