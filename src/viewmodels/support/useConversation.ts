import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { t } from '@i18n/translate';
import { limits } from '@models/core/fields';
import { supportQueries } from '@models/support/queries';
import { receivedBy, sideOf, unreadBy } from '@models/support/unread';
import { newId } from '@services/device/ids';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { useActions } from '../core/useActions';
import { usePagedQuery } from '../core/usePagedQuery';
import { useSyncMarks } from '../core/useRecords';
import { useMember, useWorkspace } from '../core/useWorkspace';
import { useNotifications } from '../notifications/useNotifications';
import { useThread } from './useThreads';

/** A conversation on the screen needs no notifications to point at it. */
function useClearedNotifications(threadId: string, watching: boolean) {
  const { unread, read } = useNotifications();
  const cleared = useRef(new Set<string>());
  useEffect(() => {
    const due = unread.filter(
      ({ id, topic }) =>
        topic.kind === 'support' &&
        topic.id === threadId &&
        !cleared.current.has(id),
    );
    if (!watching || due.length === 0) return;
    due.forEach(({ id }) => cleared.current.add(id));
    read(due);
  });
}

export function useConversation(threadId: string, inFront: boolean) {
  const { actor } = useMember();
  const { outbox } = useWorkspace();
  const { run } = useActions();
  const marks = useSyncMarks();
  const thread = useThread(threadId);
  const { records, ...pages } = usePagedQuery(
    supportQueries.messages(threadId),
  );
  const [text, setText] = useState('');
  const side = sideOf(threadId, actor.id);
  useLeaveGuard({ dirty: text.trim() !== '', isSaved: () => false });

  // The thread can be on the device before its latest messages are.
  const complete =
    thread !== undefined &&
    records[0]?.seq === thread.written.user + thread.written.support;
  const watching = useIsFocused() && inFront && complete && pages.load.live;
  const due =
    watching &&
    unreadBy(thread, side) > 0 &&
    marks('supportThreads', threadId) !== 'held';
  const count = due ? receivedBy(thread, side) : 0;
  useEffect(() => {
    if (count > 0) void outbox.submit('support.markRead', { threadId, count });
  }, [count, outbox, threadId]);
  useClearedNotifications(threadId, watching);

  const tooLong = text.trim().length > limits.text;
  return {
    ...pages,
    side,
    userName: thread?.userName,
    messages: [...records].reverse().map(message => ({
      ...message,
      mine: message.from === side,
      author: message.from === 'support' && message.authorName,
      mark: marks('supportMessages', message.id),
    })),
    seen:
      thread?.lastFrom === side &&
      unreadBy(thread, side === 'user' ? 'support' : 'user') === 0,
    composer: {
      value: text,
      onChange: setText,
      disabled: tooLong,
      error: tooLong
        ? t('common.field.tooBig', { context: 'string', limit: limits.text })
        : undefined,
      async onSend() {
        setText('');
        const message = { messageId: newId(), text };
        const queued = await (side === 'user'
          ? run('support.ask', message)
          : run('support.answer', { ...message, threadId }));
        if (!queued) setText(typedSince => text + typedSince);
      },
    },
  };
}
