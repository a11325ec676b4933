import { OrderCard } from '@components/orders/OrderCard';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { Empty, Loaded, SectionTitle, type Action } from '@ui';
import { useAssetOrders } from '@viewmodels/assets/useAsset';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { CachedOnlyNote } from './CachedOnlyNote';

export function OrdersTab({
  assetId,
  create,
}: {
  assetId: string;
  create: Action | false;
}) {
  const navigate = useNavigate();
  const marks = useSyncMarks();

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
      <Loaded load={history.load}>
        <CachedOnlyNote />
        <ShowMore {...history} />
      </Loaded>
    </>
  );
}
