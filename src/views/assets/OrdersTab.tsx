import { OrderCard } from '@components/orders/OrderCard';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { Empty, Loaded, Note, SectionTitle, type Action } from '@ui';
import { useAssetOrders } from '@viewmodels/assets/useAsset';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { useOnline } from '@viewmodels/core/useWorkspace';

export function OrdersTab({
  assetId,
  create,
}: {
  assetId: string;
  create: Action | false;
}) {
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const online = useOnline();
  const history = useAssetOrders(assetId);
  if (history.orders.length === 0) {
    return (
      <Loaded load={history.load}>
        <Empty
          icon="order"
          title={t('assets.detail.noOrders.title')}
          body={t('assets.detail.noOrders.body')}
          actions={[create && { ...create, kind: 'soft' }]}
        />
      </Loaded>
    );
  }
  return (
    <>
      <SectionTitle title={t('assets.detail.history')} action={create} />
      {history.orders.map(order => (
        <OrderCard
          key={order.id}
          order={order}
          sited={false}
          mark={marks('orders', order.id)}
          onPress={() => navigate.to('Order', { orderId: order.id })}
        />
      ))}
      {!online && (
        <Note
          tone="slate"
          icon="offline"
          text={t('assets.detail.cachedOnly')}
        />
      )}
      <ShowMore {...history} />
    </>
  );
}
