import { useState } from 'react';
import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import { Column, ListRow, Text } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import { RequestPartSheet } from './RequestPartSheet';

export function RequestForCard({
  itemId,
  orders,
}: {
  itemId: string;
  orders: ServiceOrder[];
}) {
  const [picked, setPicked] = useState<ServiceOrder | null>(null);
  return (
    <TotalCard title={t('stock.item.requestFor')}>
      <Column gap="none">
        {orders.map(order => (
          <ListRow
            key={order.id}
            icon="add"
            title={order.title}
            detail={dotted(
              orderNumber(order),
              order.assetTag ?? order.locationName,
            )}
            onPress={() => setPicked(order)}
          />
        ))}
        {orders.length === 0 && (
          <Text kind="note">{t('stock.item.howToRequest')}</Text>
        )}
      </Column>
      {picked && (
        <RequestPartSheet
          order={picked}
          itemId={itemId}
          onClose={() => setPicked(null)}
        />
      )}
    </TotalCard>
  );
}
