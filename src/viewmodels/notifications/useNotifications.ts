import { notificationQueries } from '@models/notifications/queries';
import type { Notification, Topic } from '@models/notifications/records';
import { fetchPage } from '@services/firebase/listen';
import { markRead } from '@services/notifications/markRead';
import { recordsArrived } from '@store/records';
import { useNavigate } from '../core/useNavigate';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQuery } from '../core/useRecords';
import { useMember, useWorkspace } from '../core/useWorkspace';

const useUnread = () =>
  useQuery(notificationQueries.unread(useMember().actor.id)).records;

export function useNotifications() {
  const { backend, store } = useWorkspace();
  const navigate = useNavigate();
  const { actor } = useMember();
  const pages = usePagedQuery(notificationQueries.latest(actor.id));
  const unread = useUnread();

  function read(notifications: Notification[]) {
    store.dispatch(
      recordsArrived(
        'notifications',
        notifications.map(record => ({ ...record, read: true })),
      ),
    );
    // If this never arrives, the listener shows them as unread again, which loses nothing.
    return markRead(backend, notifications);
  }

  async function readOnFrom(page: Notification[]) {
    if (page.length === 0) return;
    await read(page);
    const older = await fetchPage(
      backend,
      actor.companyId,
      notificationQueries.unread(actor.id),
      page.at(-1),
    );
    if (older.ok) await readOnFrom(older.value);
  }

  const screens: Record<Topic['kind'], (id: string) => void> = {
    order: orderId => navigate.to('Order', { orderId }),
    request: requestId => navigate.to('Request', { requestId }),
    partRequest: partRequestId => navigate.to('PartRequest', { partRequestId }),
    stockItem: itemId => navigate.to('StockItem', { itemId }),
    support: threadId => navigate.to('Support', { threadId }),
  };

  return {
    ...pages,
    unread,
    read,
    readAll: () => void readOnFrom(unread),
    open(notification: Notification) {
      if (!notification.read) void read([notification]);
      screens[notification.topic.kind](notification.topic.id);
    },
  };
}

export const useUnreadCount = () => useUnread().length;
