import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Notification, Topic } from '@models/notifications/records';
import {
  Badge,
  Column,
  IconPlate,
  Row,
  space,
  Text,
  Touch,
  type Glyph,
} from '@ui';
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
    <Touch onPress={onPress} style={styles.row}>
      <IconPlate icon={topicIcons[topic.kind]} {...kindLooks[kind]} />
      <Column gap="hair" grow>
        <Row align="baseline">
          <Column grow>
            <Text kind="strong" lines={2} style={read && styles.read}>
              {text}
            </Text>
          </Column>
          <Text kind="small">{format.ago(at)}</Text>
        </Row>
        <Row align="flex-start">
          <Column grow>
            <Text kind="caption" lines={2}>
              {detail}
            </Text>
          </Column>
          {!read && <Badge tone="blue" label={t('notifications.unread')} />}
        </Row>
      </Column>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  read: { fontWeight: '500' },
});
