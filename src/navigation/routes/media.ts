import { ScanScreen } from '@views/scan/ScanScreen';
import type { MediaParams } from '../params/media';
import type { RouteTable } from '../route';

export const mediaRoutes: RouteTable<MediaParams> = {
  Scan: {
    screen: ScanScreen,
    path: 'scan',
    title: 'scan.title',
    permission: ['asset.lookup', 'asset.read', 'request.create'],
  },
};
