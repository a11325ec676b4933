import { useState } from 'react';
import { OrderCard } from '@components/orders/OrderCard';
import { OrderFilterSheet } from '@components/orders/OrderFilterSheet';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { DeadEnd, Empty, List } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { useOrderList } from '@viewmodels/orders/useOrderList';
import { useTechnicians } from '@viewmodels/orders/useTechnicians';
import { ListFrame, type WorkListProps } from './ListFrame';

export function OrderList({ tab, selectedId }: WorkListProps) {
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const technicians = useTechnicians();
  const list = useOrderList(tab.orderView);
  const [filtering, setFiltering] = useState(false);

  return (
    <ListFrame
      tab={tab}
      search={{ ...list.search, placeholder: t('orders.list.search') }}
      finders={[
        {
          icon: 'filter',
          label: t('orders.list.filters'),
          marked: list.filtered,
          onPress: () => setFiltering(true),
        },
        tab.scan,
      ]}
    >
      <List
        key={tab.orderView}
        items={list.orders}
        load={list.load}
        onEndReached={list.loadMore}
        footer={<ShowMore {...list} />}
        renderItem={order => (
          <OrderCard
            order={order}
            mark={marks('orders', order.id)}
            selected={order.id === selectedId}
            onPress={() => navigate.to('Order', { orderId: order.id })}
          />
        )}
        empty={
          list.narrowed ? (
            <DeadEnd
              kind="noMatch"
              action={{
                label: t('orders.list.clearFilters'),
                kind: 'soft',
                onPress: list.clear,
              }}
            />
          ) : (
            <Empty
              icon="order"
              title={t(`orders.list.empty.${tab.orderView}`)}
              body={t('orders.list.emptyBody', {
                context: list.seesOthers ? null : 'own',
              })}
              actions={[tab.create]}
            />
          )
        }
      />
      {filtering && (
        <OrderFilterSheet
          filters={list.filters}
          people={list.seesOthers ? technicians : []}
          onChange={list.setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </ListFrame>
  );
}
