import { compact } from 'es-toolkit';
import { holds } from '@models/access/permissions';
import { readsAll } from '@models/access/reads';
import { stockQueries } from '@models/stock/queries';
import type { AreaSync } from '../context';
import { queryFeed, type Feed } from '../feeds/feed';

export const stockSync: AreaSync = {
  feeds: ({ actor }) =>
    compact<Feed | false>([
      readsAll(actor, 'stockItems') && { catalogue: 'stockItems' },
      holds(actor, 'part.issue') && queryFeed(stockQueries.waiting()),
      holds(actor, 'part.request') &&
        queryFeed(stockQueries.requestedBy(actor.id)),
    ]),
};
