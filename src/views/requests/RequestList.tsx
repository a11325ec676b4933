import { RequestCard } from '@components/requests/RequestCard';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { DeadEnd, Empty, List, Row, Screen, SearchBox, useDesk } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import {
  useRequestList,
  type RequestView,
} from '@viewmodels/requests/useRequestList';
import type { ListFrame } from '../orders/listFrame';

export function RequestList({
  view,
  title,
  create,
  header,
  pills,
  selectedId,
}: ListFrame & { view: RequestView }) {
  const desk = useDesk();
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const list = useRequestList(view);
  const controls = (
    <>
      {!desk && pills}
      <Row>
        <SearchBox
          placeholder={t('requests.list.search')}
          value={list.text}
          onChange={list.setText}
        />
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
        items={list.requests}
        load={list.load}
        onEndReached={list.loadMore}
        footer={<ShowMore {...list} />}
        renderItem={request => (
          <RequestCard
            request={request}
            mark={marks('requests', request.id)}
            selected={request.id === selectedId}
            onPress={() => navigate.to('Request', { requestId: request.id })}
          />
        )}
        empty={
          list.text ? (
            <DeadEnd kind="noMatch" />
          ) : (
            <Empty
              icon="request"
              title={t(`requests.list.empty.${view}`)}
              body={t('requests.list.emptyBody')}
              actions={[create]}
            />
          )
        }
      />
    </Screen>
  );
}
