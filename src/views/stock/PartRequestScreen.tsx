import { PartProgress } from '@components/stock/PartProgress';
import { PartBadges } from '@components/stock/PartRequestCard';
import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Card, Fact, FactGrid, ListRow, Screen, Text } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useRecord } from '@viewmodels/core/useRecords';
import { usePartActions } from '@viewmodels/stock/usePartActions';
import { HeldNote } from '../sync/HeldNote';
import { PartTaskSheet } from './PartTaskSheet';

export function PartRequestScreen({
  partRequestId,
}: {
  partRequestId: string;
}) {
  const format = useFormat();
  const { to, mayOpen } = useNavigate();
  const { record: request, load } = useRecord('partRequests', partRequestId);
  const { on, task } = usePartActions();
  const title = t('stock.requests.one');
  if (!request) return <Screen title={title} load={load} />;

  const { item, mark, actions } = on(request);
  const { orderId, itemId } = request;
  const header = (
    <Card>
      <PartBadges request={request} item={item} mark={mark} />
      <Text role="heading" aria-level={2} kind="heading">
        {request.itemName}
      </Text>
      <FactGrid>
        <Fact
          icon="number"
          label={t('stock.fields.qty')}
          value={quantityText(request.qty, request.unit, format)}
        />
        <Fact
          icon="person"
          label={t('stock.requests.by')}
          value={request.requestedByName}
        />
        {item && (
          <>
            <Fact
              icon="stock"
              label={t('stock.fields.onHand')}
              value={quantityText(item.onHand, item.unit, format)}
            />
            <Fact
              icon="location"
              label={t('stock.fields.shelf')}
              value={item.shelf || t('stock.fields.noShelf')}
            />
          </>
        )}
      </FactGrid>
    </Card>
  );
  return (
    <Screen title={title} header={header} actions={actions}>
      <HeldNote mark={mark} />
      <TotalCard title={t('stock.requests.progress')}>
        <PartProgress request={request} />
      </TotalCard>
      <Card rows>
        <ListRow
          icon={request.orderOpen ? 'order' : 'locked'}
          title={request.orderTitle}
          detail={dotted(
            orderNumber({ number: request.orderNumber }),
            request.assetTag,
            !request.orderOpen && t('stock.requests.orderEnded'),
          )}
          onPress={mayOpen('Order') && (() => to('Order', { orderId }))}
        />
        <ListRow
          icon="stock"
          title={t('stock.one')}
          detail={item?.sku ?? request.sku}
          onPress={mayOpen('StockItem') && (() => to('StockItem', { itemId }))}
        />
      </Card>
      <PartTaskSheet task={task} />
    </Screen>
  );
}
