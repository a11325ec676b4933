import { HomeScreen } from '@views/home/HomeScreen';
import { MoreScreen } from '@views/home/MoreScreen';
import { NotificationsScreen } from '@views/notifications/NotificationsScreen';
import { OutboxScreen } from '@views/sync/OutboxScreen';
import { useUnreadCount } from '@viewmodels/notifications/useNotifications';
import { useHeldCount } from '@viewmodels/shell/useShell';
import type { HomeParams } from '../params/home';
import type { RouteTable } from '../route';

export const homeRoutes: RouteTable<HomeParams> = {
  Home: {
    screen: HomeScreen,
    path: '',
    title: 'home.title',
    permission: 'member',
    menu: { icon: 'home', rank: 10, tab: true },
  },
  Notifications: {
    screen: NotificationsScreen,
    path: 'notifications',
    title: 'notifications.title',
    permission: 'member',
    menu: { icon: 'notification', rank: 100, useCount: useUnreadCount },
  },
  Outbox: {
    screen: OutboxScreen,
    path: 'sync',
    title: 'sync.title',
    permission: 'member',
    menu: { icon: 'synced', rank: 130, useCount: useHeldCount },
  },
  More: {
    screen: MoreScreen,
    path: 'more',
    title: 'common.more',
    permission: 'member',
    menu: { icon: 'more', rank: 999, tab: true, phoneOnly: true },
  },
};
