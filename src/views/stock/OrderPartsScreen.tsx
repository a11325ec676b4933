import { useState } from 'react';
import { PartRequestCard } from '@components/stock/PartRequestCard';
import { PartLines } from '@components/stock/UsageCharts';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { ContextChip, Empty, Loaded, Screen, SectionTitle } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { usePartActions } from '@viewmodels/stock/usePartActions';
import { useOrderParts } from '@viewmodels/stock/useOrderParts';
import { HeldNote } from '../sync/HeldNote';
import { PartTaskSheet } from './PartTaskSheet';
import { RequestPartSheet } from './RequestPartSheet';

export function OrderPartsScreen({ orderId }: { orderId: string }) {
  const format = useFormat();
  const { to, mayOpen } = useNavigate();
  const { order, context, waiting, answered, ...page } = useOrderParts(orderId);
  const { on, task } = usePartActions();
  const [asking, setAsking] = useState(false);
  const cards = (requests: typeof waiting) =>
    requests.map(request => (
      <PartRequestCard key={request.id} {...on(request)} />
    ));

  return (
    <Screen
      title={t('stock.parts.title')}
      width="form"
      load={page.load}
      header={context && <ContextChip icon="order" label={context} />}
      actions={[
        page.mayRequest && {
          label: t('stock.actions.request'),
          icon: 'add',
          onPress: () => setAsking(true),
        },
      ]}
    >
      <HeldNote mark={page.mark} />
      {order?.partRequestIds.length === 0 && (
        <Empty
          icon="stock"
          title={t('stock.parts.empty.title')}
          body={t('stock.parts.empty.body', {
            context: order.open ? undefined : 'ended',
          })}
        />
      )}
      {cards(waiting)}
      {order && order.parts.length > 0 && (
        <TotalCard
          title={t('stock.parts.used')}
          total={format.money(page.cost)}
        >
          <PartLines
            lines={order.parts}
            onItem={
              mayOpen('StockItem') && (itemId => to('StockItem', { itemId }))
            }
          />
        </TotalCard>
      )}
      <Loaded load={page.requestsLoad}>
        {answered.length > 0 && (
          <SectionTitle title={t('stock.parts.answered')} />
        )}
        {cards(answered)}
      </Loaded>
      {asking && order && (
        <RequestPartSheet order={order} onClose={() => setAsking(false)} />
      )}
      <PartTaskSheet task={task} />
    </Screen>
  );
}
