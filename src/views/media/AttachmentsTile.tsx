import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import { MenuSheet, Tile } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useAttaching, useAttachments } from '@viewmodels/media/useAttachments';

export function AttachmentsTile({ order }: { order: ServiceOrder }) {
  const { to } = useNavigate();
  const owner = { ownerType: 'order', ownerId: order.id } as const;
  const { count } = useAttachments(owner);
  const { add, menu } = useAttaching(owner);
  return (
    <>
      <Tile
        icon="attachment"
        label={t('media.title')}
        count={count}
        add={add}
        onPress={() => to('OrderAttachments', { orderId: order.id })}
      />
      {menu && <MenuSheet {...menu} />}
    </>
  );
}
