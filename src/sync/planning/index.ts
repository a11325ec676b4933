import { readsAll } from '@models/access/reads';
import type { AreaSync } from '../context';

export const planningSync: AreaSync = {
  feeds: ({ actor }) =>
    readsAll(actor, 'plans') ? [{ catalogue: 'plans' }] : [],
};
