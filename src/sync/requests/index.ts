import { readsAll } from '@models/access/reads';
import { requestQueries } from '@models/requests/queries';
import type { AreaSync } from '../context';
import { queryFeed } from '../feeds/feed';

export const requestSync: AreaSync = {
  feeds: ({ actor }) =>
    [
      requestQueries.madeBy(actor.id),
      ...(readsAll(actor, 'requests') ? [requestQueries.undecided()] : []),
    ].map(queryFeed),
};
