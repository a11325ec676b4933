import { EventTimeline } from '@components/orders/EventTimeline';
import { t } from '@i18n/translate';
import { Card, ContextChip, Note, Screen } from '@ui';
import { useOnline } from '@viewmodels/core/useWorkspace';
import { useOrder, useOrderHistory } from '@viewmodels/orders/useOrder';
import { useOrderActions } from '@viewmodels/orders/useOrderActions';
import { HeldNote } from '../sync/HeldNote';
import { OrderTaskSheet } from './OrderTaskSheet';

export function OrderHistoryScreen({ orderId }: { orderId: string }) {
  const online = useOnline();
  const { order, load, context, mark } = useOrder(orderId);
  const history = useOrderHistory(order);
  const { on, task } = useOrderActions();
  const actions = order && on(order);
  return (
    <>
      <Screen
        title={t('orders.history.title')}
        width="form"
        load={order ? history.load : load}
        header={context && <ContextChip icon="order" label={context} />}
        actions={[actions?.comment, actions?.deadline]}
      >
        <HeldNote mark={mark} />
        <Card>
          <EventTimeline {...history} />
        </Card>
        {history.partial && !online && (
          <Note
            tone="amber"
            icon="offline"
            text={t('orders.history.partial')}
          />
        )}
      </Screen>
      <OrderTaskSheet task={task} />
    </>
  );
}
