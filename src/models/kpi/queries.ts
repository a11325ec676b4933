import { query, type Query } from '../queries/query';
import type { Source } from './records';
import { DETAILS, LOGGED } from './register';

/** What facts and listings are made from. A whole order takes many times the memory to decode. */
const needed: { [C in Source]: NonNullable<Query<C>['fields']> } = {
  assets: DETAILS,
  transfers: ['id', 'assetId', ...LOGGED],
  downtimes: [
    'id',
    'assetId',
    'cause',
    'recordedAt',
    'start',
    'end',
    'costPerHour',
    'kind',
    'voided',
  ],
  orders: [
    'id',
    'assetId',
    'title',
    'createdAt',
    'endedAt',
    'number',
    'labor',
    'status',
    'closedAt',
    'deadlineAtClose',
  ],
  requests: ['id', 'assetId', 'title', 'createdAt', 'decidedAt'],
  consumptions: [
    'id',
    'assetId',
    'itemName',
    'at',
    'orderId',
    'orderNumber',
    'cost',
  ],
};

export const kpiQueries = {
  /** A source in the order of its last writes, to be read on from a cursor. */
  changes: (source: Source) =>
    query(source, {
      where: [],
      orderBy: ['syncedAt', 'asc'],
      limit: 500,
      fields: needed[source],
    }),
};
