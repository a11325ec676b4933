import { notificationQueries } from '@models/notifications/queries';
import { alerts } from '@services/notifications/alerts';
import type { AreaSync } from '../context';
import { queryFeed } from '../feeds/feed';

export const notificationSync: AreaSync = {
  feeds: ({ actor }) =>
    Object.values(notificationQueries).map(query => queryFeed(query(actor.id))),
  forget: alerts.dismissAll,
};
