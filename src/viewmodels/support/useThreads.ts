import { supportQueries } from '@models/support/queries';
import { unreadBy } from '@models/support/unread';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQuery } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';

export const useThread = (threadId: string) =>
  useQuery(supportQueries.threadOf(threadId)).records[0];

export function useUnreadReplies() {
  const thread = useThread(useMember().actor.id);
  return thread ? unreadBy(thread, 'user') : 0;
}

/** Everyone else's threads: whoever answers support asks in a thread of their own, like any user. */
export function useInbox() {
  const { actor } = useMember();
  const { records, ...pages } = usePagedQuery(supportQueries.inbox());
  const threads = records
    .filter(({ userId }) => userId !== actor.id)
    .map(thread => ({ ...thread, unread: unreadBy(thread, 'support') }));
  return { ...pages, threads };
}

export const useUnreadThreads = () =>
  useInbox().threads.filter(({ unread }) => unread > 0).length;
