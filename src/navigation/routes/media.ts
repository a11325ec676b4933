import { ScanScreen } from '@views/scan/ScanScreen';
import type { MediaParams } from '../params/media';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

export const mediaRoutes: RouteTable<MediaParams> = {
  Scan: {
    screen: ScanScreen,
    path: 'scan',
    title: 'scan.title',
    permission: ['asset.lookup', 'asset.read', 'request.create'],
  },
  OrderAttachments: {
    screen: onDemand(
      async () =>
        (await import('@views/media/OrderAttachmentsScreen'))
          .OrderAttachmentsScreen,
    ),
    path: 'orders/:orderId/files',
    title: 'media.title',
    permission: ['order.readAll', 'order.work'],
    section: 'Orders',
  },
  Attachment: {
    screen: onDemand(
      async () =>
        (await import('@views/media/AttachmentScreen')).AttachmentScreen,
    ),
    path: 'files/:ownerType/:ownerId/:attachmentId',
    title: 'media.one',
    permission: 'member',
  },
};
