import { Fragment } from 'react';
import { DangerNote, ReplyBubble } from '@components/assistant/ReplyBubble';
import { t } from '@i18n/translate';
import type { Routes } from '@navigation/params';
import {
  Button,
  ButtonRow,
  Chip,
  ContextChip,
  Empty,
  Loaded,
  Note,
  Row,
  Screen,
} from '@ui';
import { Bubble, ChatScroll, Composer } from '@ui/Chat';
import { useChat } from '@viewmodels/assistant/useChat';
import { DraftCard } from './DraftCard';

export function AssistantScreen(about: Routes['Assistant']) {
  const chat = useChat(about);
  const { messages, sending, offline, subject } = chat;
  const empty = messages.length === 0 && !sending;

  return (
    <Screen
      title={t('assistant.title')}
      width="form"
      scroll={false}
      header={
        subject && (
          <Row>
            <ContextChip {...subject} />
          </Row>
        )
      }
      controls={chat.warning && <DangerNote text={chat.warning} />}
      foot={
        <>
          {offline && (
            <Note
              tone="amber"
              icon="offline"
              text={t('assistant.offline')}
              action={offline.form}
            />
          )}
          <Composer
            placeholder={t('assistant.placeholder')}
            sendLabel={t('assistant.send')}
            {...chat.composer}
          />
        </>
      }
    >
      <ChatScroll label={t('assistant.thread')} lastId={chat.lastId}>
        {chat.hasMore && (
          <Button
            kind="plain"
            label={t('assistant.earlier')}
            onPress={chat.loadMore}
          />
        )}
        {empty && (
          <Loaded load={chat.load}>
            <Empty
              icon="assistant"
              title={t('assistant.welcome.title')}
              body={t('assistant.welcome.body')}
            />
          </Loaded>
        )}
        {messages.map(({ message, draft }) =>
          message.role === 'user' ? (
            <Bubble key={message.id} mine text={message.text} />
          ) : (
            <Fragment key={message.id}>
              <ReplyBubble message={message} onOpen={chat.openSource} />
              {draft && (
                <DraftCard
                  draft={draft}
                  draftedAt={message.at}
                  onPick={site => chat.pick(message.id, site)}
                />
              )}
            </Fragment>
          ),
        )}
        {chat.followUp ? <Bubble text={chat.followUp} /> : null}
        {chat.replies.length > 0 && (
          <Row wrap justify={empty ? 'center' : undefined}>
            {chat.replies.map(reply => (
              <Chip key={reply} label={reply} onPress={() => chat.say(reply)} />
            ))}
          </Row>
        )}
        {sending && <Bubble mine text={sending.text} />}
        {sending && !sending.problem && (
          <Bubble text={t('assistant.thinking')} />
        )}
        {sending?.problem ? (
          <>
            <Note text={sending.problem} />
            <ButtonRow
              actions={[
                !offline && {
                  label: t('common.retry'),
                  icon: 'retry',
                  onPress: sending.retry,
                },
                sending.form,
              ]}
            />
          </>
        ) : null}
      </ChatScroll>
    </Screen>
  );
}
