import { query } from '../queries/query';

export const exchangeQueries = {
  ordersCreated: (from: number, until: number) =>
    query('orders', {
      where: [
        ['createdAt', '>=', from],
        ['createdAt', '<=', until],
      ],
      orderBy: ['createdAt', 'asc'],
      limit: 300,
    }),
};
