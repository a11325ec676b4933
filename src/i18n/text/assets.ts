import type { AssetRefusal } from '@models/assets/codes';
import type { Wording } from '../wording';

export const assetText = {
  commands: {
    'asset.create': 'New asset',
    'department.create': 'New department',
    'location.create': 'New location',
  },
  refusals: {
    tagTaken: 'Another asset already has this tag.',
  } satisfies Wording<AssetRefusal>,
};
