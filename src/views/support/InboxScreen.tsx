import { ShowMore } from '@components/ShowMore';
import { ThreadCard } from '@components/support/ThreadCard';
import { t } from '@i18n/translate';
import { Empty, List, Screen } from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useInbox } from '@viewmodels/support/useThreads';

export function InboxScreen({ selectedId }: { selectedId?: string }) {
  const inbox = useInbox();
  const navigate = useNavigate();
  return (
    <Screen title={t('support.inbox.title')} scroll={false}>
      <List
        items={inbox.threads}
        load={inbox.load}
        footer={<ShowMore {...inbox} />}
        empty={
          <Empty
            icon="inbox"
            title={t('support.inbox.empty.title')}
            body={t('support.inbox.empty.body')}
          />
        }
        renderItem={thread => (
          <ThreadCard
            thread={thread}
            selected={thread.id === selectedId}
            onPress={() =>
              navigate.to('SupportThread', { threadId: thread.id })
            }
          />
        )}
      />
    </Screen>
  );
}
