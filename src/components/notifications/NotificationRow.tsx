import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Notification, Topic } from '@models/notifications/records';
import { Badge, ListRow, type Glyph } from '@ui';
import type { Look } from '../orders/badges';
import { eventLooks } from '../orders/EventTimeline';

const topicIcons: Record<Topic['kind'], Glyph> = {
  order: 'order',
  request: 'request',
  partRequest: 'stock',
  stockItem: 'stock',
  support: 'support',
};
const kindLooks: Partial<Record<Notification['kind'], Look>> = eventLooks;

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}) {
  const format = useFormat();
  const { kind, topic, text, detail, at, read } = notification;
  return (
    <ListRow
      icon={kindLooks[kind]?.icon ?? topicIcons[topic.kind]}
      title={text}
      detail={dotted(detail, format.ago(at))}
      aside={!read && <Badge tone="blue" label={t('notifications.unread')} />}
      onPress={onPress}
    />
  );
}
