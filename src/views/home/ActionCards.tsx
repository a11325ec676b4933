import { StyleSheet } from 'react-native';
import {
  PriorityBadge,
  StatusBadge,
  statusLooks,
} from '@components/orders/badges';
import { SyncBadge } from '@components/sync/SyncBadge';
import { dotted } from '@i18n/format';
import { dueText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { ServiceOrder } from '@models/orders/records';
import type { ServiceRequest } from '@models/requests/records';
import {
  Button,
  ButtonRow,
  Card,
  offered,
  Row,
  space,
  Text,
  Touch,
  type Action,
  type Offered,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { useAwaitsApproval } from '@viewmodels/requests/useRequest';

export function NextOrderCard({
  order,
  first,
  actions,
}: {
  order: ServiceOrder;
  first: boolean;
  actions: Offered<Action>;
}) {
  const navigate = useNavigate();
  const format = useFormat();
  const mark = useSyncMarks()('orders', order.id);
  return (
    <Card stripe={statusLooks[order.status].tone}>
      <Touch
        onPress={() => navigate.to('Order', { orderId: order.id })}
        style={styles.order}
      >
        <Row wrap justify="space-between">
          <Text kind="overline">
            {t(first ? 'home.upNext' : 'home.later', { number: order.number })}
          </Text>
          <Row wrap style={styles.badges}>
            <SyncBadge mark={mark} />
            <PriorityBadge priority={order.priority} urgentOnly />
            <StatusBadge status={order.status} />
          </Row>
        </Row>
        <Text kind="heading" lines={2}>
          {order.title}
        </Text>
        <Text kind="caption" lines={2}>
          {dotted(
            order.assetTag,
            dueText(order, format),
            order.locationName,
            order.reason,
          )}
        </Text>
      </Touch>
      <ButtonRow
        actions={
          first
            ? actions
            : offered(actions).map(action => ({ ...action, kind: 'soft' }))
        }
      />
    </Card>
  );
}

export function ApprovalCard({
  request,
  onApprove,
}: {
  request: ServiceRequest;
  onApprove(): void;
}) {
  const navigate = useNavigate();
  const format = useFormat();
  const waiting = useAwaitsApproval()(request.id);
  return (
    <Card stripe="amber" style={styles.approval}>
      <Touch
        onPress={() => navigate.to('Request', { requestId: request.id })}
        style={styles.request}
      >
        <Text kind="overline">{t('home.toApprove')}</Text>
        <Text kind="heading" lines={2}>
          {request.title}
        </Text>
        <Text kind="caption" lines={2}>
          {dotted(
            t(`orders.priority.${request.priority}`),
            format.ago(request.createdAt),
            request.assetTag ?? request.locationName,
          )}
        </Text>
      </Touch>
      {waiting ? (
        <SyncBadge mark="waiting" />
      ) : (
        <Button
          kind="soft"
          label={t('requests.actions.approve')}
          onPress={onApprove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  order: { gap: space.sm },
  badges: { flexShrink: 1 },
  approval: { flexDirection: 'row', alignItems: 'center' },
  request: { flex: 1, gap: space.hair },
});
