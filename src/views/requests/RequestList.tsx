import { RequestCard } from '@components/requests/RequestCard';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { DeadEnd, Empty, List } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import {
  useRequestList,
  type RequestView,
} from '@viewmodels/requests/useRequestList';
import { ListFrame, type WorkListProps } from '../orders/ListFrame';

export function RequestList({
  tab,
  view,
  selectedId,
}: WorkListProps & { view: RequestView }) {
  const navigate = useNavigate();
  const marks = useSyncMarks();
  const list = useRequestList(view);
  return (
    <ListFrame
      tab={tab}
      search={{ ...list.search, placeholder: t('requests.list.search') }}
      finders={[tab.scan]}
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
          list.search.value ? (
            <DeadEnd kind="noMatch" />
          ) : (
            <Empty
              icon="request"
              title={t(`requests.list.empty.${view}`)}
              body={t('requests.list.emptyBody', {
                context: view === 'myRequests' ? 'own' : null,
              })}
              actions={[tab.create]}
            />
          )
        }
      />
    </ListFrame>
  );
}
