import { useState } from 'react';
import { OrderFacts } from '@components/orders/OrderFacts';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { MenuSheet, offered, Screen, useWide } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useOrder } from '@viewmodels/orders/useOrder';
import { useOrderActions } from '@viewmodels/orders/useOrderActions';
import { HeldNote } from '../sync/HeldNote';
import { OrderBody, SummaryBody } from './OrderBody';
import { OrderTaskSheet } from './OrderTaskSheet';

export function OrderScreen({ orderId }: { orderId: string }) {
  const wide = useWide();
  const navigate = useNavigate();
  const { order, summary, load, mark, mayReadRequest } = useOrder(orderId);
  const { on, task } = useOrderActions();
  const [menuOpen, setMenuOpen] = useState(false);

  const shown = order ?? summary?.record;
  const actions = order && on(order);
  const main = actions
    ? offered([
        !order.startedAt && actions.schedule,
        ...actions.next,
        actions.followUp,
      ])
    : [];

  return (
    <>
      <Screen
        title={t('orders.one')}
        load={summary?.load ?? load}
        tools={[
          actions && {
            icon: 'overflow',
            label: t('common.moreActions'),
            onPress: () => setMenuOpen(true),
          },
        ]}
        actions={[(wide || main.length < 2) && actions?.deadline, ...main]}
        header={
          shown && (
            <OrderFacts
              order={shown}
              mark={mark}
              onAsset={
                navigate.mayOpen('Asset') &&
                (assetId => navigate.to('Asset', { assetId }))
              }
              onAssignee={actions?.schedule && actions.schedule.onPress}
              onDeadline={actions?.deadline && actions.deadline.onPress}
            />
          )
        }
      >
        <HeldNote mark={mark} />
        {actions ? (
          <OrderBody
            order={order}
            mayReadRequest={mayReadRequest}
            onChecklist={actions.openChecklist}
          />
        ) : (
          shown && <SummaryBody order={shown} />
        )}
      </Screen>
      {menuOpen && actions && (
        <MenuSheet
          title={orderNumber(order)}
          actions={actions.others}
          onClose={() => setMenuOpen(false)}
        />
      )}
      <OrderTaskSheet task={task} />
    </>
  );
}
