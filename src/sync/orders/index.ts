import { openOrdersQuery } from '@models/orders/visible';
import type { AreaSync } from '../context';
import { queryFeed } from '../feeds/feed';
import { keepHistories } from './histories';

export const orderSync: AreaSync = {
  feeds({ actor }) {
    const open = openOrdersQuery(actor);
    return open ? [queryFeed(open)] : [];
  },
  start: keepHistories,
};
