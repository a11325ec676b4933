import { ShowMore } from '@components/ShowMore';
import { PartRequestCard } from '@components/stock/PartRequestCard';
import { t } from '@i18n/translate';
import { Chips, DeadEnd, Empty, List, Row, Screen, SearchBox } from '@ui';
import { usePartActions } from '@viewmodels/stock/usePartActions';
import { usePartRequestList } from '@viewmodels/stock/usePartRequestList';
import { PartTaskSheet } from './PartTaskSheet';

export function PartQueueScreen({ selectedId }: { selectedId?: string }) {
  const list = usePartRequestList();
  const { on, task } = usePartActions();
  const controls = (
    <>
      <Row>
        <SearchBox
          placeholder={t('stock.requests.search')}
          value={list.text}
          onChange={list.setText}
        />
      </Row>
      <Chips
        scroll
        label={t('stock.list.show')}
        choices={list.views}
        value={list.view}
        onChange={list.setView}
      />
    </>
  );
  const empty = list.text ? (
    <DeadEnd
      kind="noMatch"
      action={{
        label: t('stock.requests.showAll'),
        kind: 'soft',
        onPress: () => list.setText(''),
      }}
    />
  ) : (
    <Empty
      icon="issue"
      title={t(`stock.requests.empty.${list.view}`)}
      body={t('stock.requests.emptyBody')}
    />
  );
  return (
    <Screen
      title={t('stock.requests.title')}
      controls={controls}
      scroll={false}
    >
      <List
        key={list.view}
        items={list.requests}
        load={list.load}
        empty={empty}
        footer={<ShowMore {...list} />}
        onEndReached={list.loadMore}
        renderItem={request => (
          <PartRequestCard
            {...on(request)}
            selected={request.id === selectedId}
          />
        )}
      />
      <PartTaskSheet task={task} />
    </Screen>
  );
}
