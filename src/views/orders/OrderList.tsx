import { useState } from 'react';
import { OrderCard } from '@components/orders/OrderCard';
import { OrderFilterSheet } from '@components/orders/OrderFilterSheet';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import type { OrderView } from '@models/orders/listing';
import {
  DeadEnd,
  Empty,
  IconButton,
  List,
  Row,
  Screen,
  SearchBox,
  useDesk,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { useOrderList } from '@viewmodels/orders/useOrderList';
import { useTechnicians } from '@viewmodels/orders/useTechnicians';
import type { ListFrame } from './listFrame';

export function OrderList({
  view,
  title,
  create,
  header,
  pills,
  selectedId,
}: ListFrame & { view: OrderView }) {
  const desk = useDesk();
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const technicians = useTechnicians();
  const list = useOrderList(view);
  const [filtering, setFiltering] = useState(false);

  const controls = (
    <>
      {!desk && pills}
      <Row>
        <SearchBox
          placeholder={t('orders.list.search')}
          value={list.text}
          onChange={list.setText}
        />
        <IconButton
          look="card"
          icon="filter"
          label={t('orders.list.filters')}
          marked={list.filtered}
          onPress={() => setFiltering(true)}
        />
        {navigate.mayOpen('Scan') && (
          <IconButton
            look="card"
            icon="scan"
            label={t('requests.actions.scan')}
            onPress={() => navigate.to('Scan')}
          />
        )}
      </Row>
      {desk && pills}
    </>
  );
  return (
    <Screen
      title={title}
      tools={[create]}
      header={header}
      controls={controls}
      scroll={false}
    >
      <List
        key={view}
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
              title={t(`orders.list.empty.${view}`)}
              body={t('orders.list.emptyBody')}
              actions={[create]}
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
    </Screen>
  );
}
