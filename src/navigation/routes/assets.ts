import type { AssetParams } from '../params/assets';
import type { RouteTable } from '../route';

export const assetRoutes: RouteTable<AssetParams> = {};
