import { ItemCard } from '@components/stock/ItemCard';
import { t } from '@i18n/translate';
import {
  Chips,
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
import { useStockList } from '@viewmodels/stock/useStockList';

function NoItems({ list }: { list: ReturnType<typeof useStockList> }) {
  if (list.view === 'low' && !list.searching && !list.bare) {
    return (
      <Empty
        icon="success"
        tone="green"
        title={t('stock.list.noneLow.title')}
        body={t('stock.list.noneLow.body')}
      />
    );
  }
  if (list.searching || list.view === 'archived') {
    return (
      <DeadEnd
        kind="noMatch"
        action={{
          label: t('stock.list.showAll'),
          kind: 'soft',
          onPress() {
            list.setText('');
            list.show('all');
          },
        }}
      />
    );
  }
  return (
    <Empty
      icon="stock"
      title={t('stock.list.empty.title')}
      body={t('stock.list.empty.body', {
        context: list.create ? undefined : 'reader',
      })}
      actions={[
        list.create && { ...list.create, label: t('stock.actions.first') },
        list.importing,
      ]}
    />
  );
}

export function StockScreen({
  show,
  selectedId,
}: {
  show?: string;
  selectedId?: string;
}) {
  const desk = useDesk();
  const { to, mayOpen } = useNavigate();
  const marks = useSyncMarks();
  const list = useStockList(show);

  const pills = (
    <Chips
      scroll
      label={t('stock.list.show')}
      choices={list.views}
      value={list.view}
      onChange={list.show}
    />
  );
  const controls = (
    <>
      {!desk && pills}
      <Row>
        <SearchBox
          placeholder={t('stock.list.search')}
          value={list.text}
          onChange={list.setText}
        />
        {!desk && mayOpen('PartRequests') && (
          <IconButton
            look="card"
            icon="issue"
            label={t('stock.requests.title')}
            marked={list.queueLength > 0}
            onPress={() => to('PartRequests')}
          />
        )}
        {!desk && mayOpen('Consumption') && (
          <IconButton
            look="card"
            icon="chart"
            label={t('stock.usage.title')}
            onPress={() => to('Consumption')}
          />
        )}
      </Row>
      {desk && pills}
    </>
  );
  return (
    <Screen
      title={t('stock.title')}
      tools={[!list.bare && list.importing, list.create]}
      controls={!list.bare && controls}
      scroll={false}
    >
      <List
        key={list.view}
        items={list.items}
        load={list.load}
        empty={<NoItems list={list} />}
        renderItem={item => (
          <ItemCard
            item={item}
            mark={marks('stockItems', item.id)}
            selected={item.id === selectedId}
            onPress={() => to('StockItem', { itemId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
