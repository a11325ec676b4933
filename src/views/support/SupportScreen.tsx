import { StyleSheet } from 'react-native';
import { SyncBadge } from '@components/sync/SyncBadge';
import { capitalised, dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Button, Column, DeadEnd, Empty, Loaded, Row, Screen, Text } from '@ui';
import { Bubble, ChatScroll, Composer } from '@ui/Chat';
import { useInFront } from '@ui/useInFront';
import { useMember } from '@viewmodels/core/useWorkspace';
import { useConversation } from '@viewmodels/support/useConversation';

/** The user's own thread, or another's for those who answer support. */
export function SupportScreen({ threadId }: { threadId?: string }) {
  const { actor, company } = useMember();
  const format = useFormat();
  const { messages, side, userName, seen, composer, ...pages } =
    useConversation(threadId ?? actor.id, useInFront());
  const own = side === 'user';
  const title = own
    ? t('support.title')
    : (userName ?? t('support.inbox.thread'));
  const lastId = messages.at(-1)?.id;
  const foot = (own || userName !== undefined) && (
    <Composer
      placeholder={t('support.placeholder', { context: side })}
      sendLabel={t('support.send')}
      {...composer}
    />
  );

  return (
    <Screen title={title} width="form" scroll={false} foot={foot}>
      <ChatScroll label={t('support.inbox.thread')} lastId={lastId}>
        {messages.length === 0 && (
          <Loaded load={pages.load}>
            {own ? (
              <Empty
                icon="support"
                title={t('support.empty.title')}
                body={t('support.empty.body', { company: company.name })}
              />
            ) : (
              <DeadEnd kind="missing" />
            )}
          </Loaded>
        )}
        {pages.hasMore && (
          <Button
            kind="plain"
            label={t('support.earlier')}
            onPress={pages.loadMore}
          />
        )}
        {messages.map(({ id, text, at, mine, author, mark }) => (
          <Column key={id} gap="xs">
            <Bubble mine={mine} text={text} />
            <Row justify={mine ? 'flex-end' : 'flex-start'}>
              {author && (
                <Text kind="small" lines={1} style={styles.author}>
                  {author}
                </Text>
              )}
              <Text kind="small">
                {dotted(
                  capitalised(format.stamp(at)),
                  seen && id === lastId && t('support.seen'),
                )}
              </Text>
              <SyncBadge mark={mark} />
            </Row>
          </Column>
        ))}
      </ChatScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  author: { maxWidth: '45%', fontWeight: '700' },
});
