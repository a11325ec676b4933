import { readsAll } from '@models/access/reads';
import { supportQueries } from '@models/support/queries';
import type { AreaSync } from '../context';
import { queryFeed } from '../feeds/feed';

export const supportSync: AreaSync = {
  feeds: ({ actor }) =>
    [
      supportQueries.threadOf(actor.id),
      ...(readsAll(actor, 'supportThreads') ? [supportQueries.inbox()] : []),
    ].map(queryFeed),
};
