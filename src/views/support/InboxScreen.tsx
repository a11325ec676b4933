import { ShowMore } from '@components/ShowMore';
import { capitalised } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Empty,
  List,
  ListRow,
  Screen,
  Text,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useInbox } from '@viewmodels/support/useThreads';

export function InboxScreen({ selectedId }: { selectedId?: string }) {
  const inbox = useInbox();
  const format = useFormat();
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
        renderItem={({ id, userName, lastFrom, lastText, lastAt, unread }) => (
          <Card rows selected={id === selectedId}>
            <ListRow
              lead={<Avatar name={userName} size={42} />}
              title={userName}
              detail={
                lastFrom === 'support'
                  ? t('support.inbox.answered', { text: lastText })
                  : lastText
              }
              aside={
                <Column gap="xs" align="flex-end">
                  <Text kind="small">{capitalised(format.ago(lastAt))}</Text>
                  {unread > 0 && (
                    <Badge
                      tone="blue"
                      label={t('support.unread', { count: unread })}
                    />
                  )}
                </Column>
              }
              onPress={() => navigate.to('SupportThread', { threadId: id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
