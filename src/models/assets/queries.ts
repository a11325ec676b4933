import { query, type Filter } from '../queries/query';

interface LogFilters {
  departmentId?: string | null;
  userId?: string | null;
  /** Leaves out registering, retiring and reinstating. */
  movesOnly?: boolean;
  /** Includes its start and not its end. */
  start?: number | null;
  end?: number | null;
}

const PAGE = 50;

function logConditions(filters: LogFilters) {
  const { departmentId, userId, movesOnly, start, end } = filters;
  const where: Filter<'transfers'>[] = [];
  if (departmentId) where.push(['deptIds', 'array-contains', departmentId]);
  if (userId) where.push(['userId', '==', userId]);
  if (movesOnly) where.push(['kind', 'in', ['transferred', 'moved', 'voided']]);
  if (typeof start === 'number') where.push(['at', '>=', start]);
  if (typeof end === 'number') where.push(['at', '<', end]);
  return where;
}

export const assetQueries = {
  logOf: (assetId: string) =>
    query('transfers', {
      where: [['assetId', '==', assetId]],
      orderBy: ['seq', 'desc'],
      limit: 100,
    }),
  companyLog: (filters: LogFilters) =>
    query('transfers', {
      where: logConditions(filters),
      orderBy: ['at', 'desc'],
      limit: PAGE,
    }),
  /** An undoing is never dated before its move, so these cover every move since then. */
  undoingsSince: (start: number) =>
    query('transfers', {
      where: [
        ['kind', '==', 'voided'],
        ['at', '>=', start],
      ],
      orderBy: ['at', 'desc'],
      limit: 5000,
    }),
  downtimesOf: (assetId: string) =>
    query('downtimes', {
      where: [['assetId', '==', assetId]],
      orderBy: ['start', 'desc'],
      limit: PAGE,
    }),
  downtimesOfOrder: (orderId: string) =>
    query('downtimes', {
      where: [['orderId', '==', orderId]],
      orderBy: ['start', 'desc'],
      limit: 200,
    }),
  ordersOf: (assetId: string) =>
    query('orderSummaries', {
      where: [['assetId', '==', assetId]],
      orderBy: ['createdAt', 'desc'],
      limit: 20,
    }),
};
