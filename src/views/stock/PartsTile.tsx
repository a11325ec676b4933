import { useState } from 'react';
import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import { Tile } from '@ui';
import { useActions } from '@viewmodels/core/useActions';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { RequestPartSheet } from './RequestPartSheet';

export function PartsTile({ order }: { order: ServiceOrder }) {
  const navigate = useNavigate();
  const { may } = useActions();
  const [asking, setAsking] = useState(false);
  const waiting = order.waitingPartIds.length;
  return (
    <>
      <Tile
        icon="stock"
        blend="sea"
        label={t('stock.parts.title')}
        count={
          waiting > 0
            ? t('stock.parts.waiting', { total: waiting })
            : order.parts.length
        }
        onPress={() => navigate.to('OrderParts', { orderId: order.id })}
        add={
          may('part.request', order) && {
            label: t('stock.actions.request'),
            onPress: () => setAsking(true),
          }
        }
      />
      {asking && (
        <RequestPartSheet order={order} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
