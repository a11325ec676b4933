import type { OrderType } from '../orders/terms';
import { query, type Query } from '../queries/query';

type Indexed = 'assetCards' | 'locations' | 'departments' | 'stockItems';

const PAGE = 1000;
const closed = ['status', '==', 'closed'] as const;
const corrective = ['type', '==', 'corrective'] as const;

export const assistantQueries = {
  chat: (userId: string) =>
    query('chatMessages', {
      where: [['userId', '==', userId]],
      orderBy: ['at', 'desc'],
      limit: 30,
    }),
  changedSince: <C extends Indexed>(collection: C, syncedAt: number) =>
    query<Indexed>(collection, {
      where: [['syncedAt', '>', syncedAt]],
      orderBy: ['syncedAt', 'desc'],
      limit: PAGE,
    }) as unknown as Query<C>,
  repairsSince: (syncedAt: number) =>
    query('orderSummaries', {
      where: [closed, corrective, ['syncedAt', '>', syncedAt]],
      orderBy: ['syncedAt', 'desc'],
      limit: PAGE,
    }),
  closedOn: (assetId: string, type: OrderType) =>
    query('orderSummaries', {
      where: [['assetId', '==', assetId], closed, ['type', '==', type]],
      orderBy: ['endedAt', 'desc'],
      limit: 20,
    }),
  repairsWorded: (keys: string[]) =>
    query('orderSummaries', {
      where: [closed, corrective, ['searchKeys', 'array-contains-any', keys]],
      orderBy: ['endedAt', 'desc'],
      limit: 40,
    }),
  numbered: (number: number) =>
    query('orderSummaries', { where: [['number', '==', number]], limit: 1 }),
  plansOn: (assetId: string) =>
    query('plans', {
      where: [
        ['assetId', '==', assetId],
        ['active', '==', true],
      ],
      orderBy: ['nextDue', 'asc'],
      limit: 3,
    }),
};
