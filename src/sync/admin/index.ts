import { readsAll } from '@models/access/reads';
import { adminQueries } from '@models/admin/queries';
import type { AreaSync } from '../context';
import { queryFeed } from '../feeds/feed';

export const adminSync: AreaSync = {
  feeds: ({ actor }) => [
    { catalogue: 'colleagues' },
    ...(readsAll(actor, 'profiles')
      ? [queryFeed(adminQueries.profiles())]
      : []),
  ],
};
