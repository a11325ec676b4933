import { readsAll } from '@models/access/reads';
import { assetCatalogue } from '@models/assets/catalogue';
import type { AreaSync } from '../context';

export const assetSync: AreaSync = {
  feeds: ({ actor }) =>
    (['departments', 'locations', assetCatalogue(actor)] as const)
      .filter(collection => readsAll(actor, collection))
      .map(catalogue => ({ catalogue })),
};
