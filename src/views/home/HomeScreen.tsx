import { StyleSheet } from 'react-native';
import { NotificationRow } from '@components/notifications/NotificationRow';
import { OrderCard } from '@components/orders/OrderCard';
import { RequestCard } from '@components/requests/RequestCard';
import { t } from '@i18n/translate';
import {
  Card,
  Column,
  Empty,
  Loaded,
  Row,
  Screen,
  SectionTitle,
  useDesk,
  type Tool,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useSyncMarks } from '@viewmodels/core/useRecords';
import { useHome } from '@viewmodels/home/useHome';
import { useShortcuts } from '@viewmodels/home/useShortcuts';
import { useNotifications } from '@viewmodels/notifications/useNotifications';
import { useOrderActions } from '@viewmodels/orders/useOrderActions';
import { SetupGuide } from '../admin/SetupGuide';
import { OrderTaskSheet } from '../orders/OrderTaskSheet';
import { ApproveSheet } from '../requests/DecisionSheets';
import { StoreHome } from '../stock/StoreHome';
import { ApprovalCard, NextOrderCard } from './ActionCards';
import { Counters, Greeting, Shortcuts } from './HomeHeader';

const LATEST = 6;

export function HomeScreen() {
  const { to } = useNavigate();
  const desk = useDesk();
  const home = useHome();
  const shortcuts = useShortcuts();
  const marks = useSyncMarks();
  const actions = useOrderActions();
  const notifications = useNotifications();
  const unread = notifications.unread.length;
  const label = t('notifications.title');
  const bell: Tool = {
    icon: 'notification',
    marked: unread > 0,
    label: unread > 0 ? t('common.newCount', { label, count: unread }) : label,
    onPress: () => to('Notifications'),
  };
  const seeAll = (show: string) => ({
    label: t('common.seeAll'),
    onPress: () => to('Orders', { show }),
  });

  return (
    <Screen
      title={t('home.title')}
      heading={<Greeting {...home} />}
      header={<Counters {...home} />}
      tools={
        desk ? [shortcuts.lead, shortcuts.assistant, shortcuts.report] : [bell]
      }
    >
      <Row wrap gap="xl" align="flex-start">
        <Column style={styles.work}>
          <SetupGuide />
          {!desk && (
            <Shortcuts
              shortcuts={[
                shortcuts.lead,
                shortcuts.report,
                shortcuts.assistant,
              ]}
            />
          )}
          <StoreHome />
          {desk && home.next.length + home.toApprove.length > 0 && (
            <SectionTitle title={t('home.waiting')} />
          )}
          {home.next.map((order, index) => (
            <NextOrderCard
              key={order.id}
              order={order}
              first={index === 0}
              actions={actions.on(order).next}
            />
          ))}
          {home.toApprove.map(request => (
            <ApprovalCard
              key={request.id}
              request={request}
              onApprove={() => home.setApproving(request)}
            />
          ))}
          {home.overdue.length > 0 && (
            <SectionTitle
              title={t('home.needsAttention')}
              action={seeAll('overdue')}
            />
          )}
          {home.overdue.map(order => (
            <OrderCard
              key={order.id}
              order={order}
              mark={marks('orders', order.id)}
              onPress={() => to('Order', { orderId: order.id })}
            />
          ))}
          {home.requests.length > 0 && (
            <SectionTitle
              title={t('home.myRequests')}
              action={seeAll('myRequests')}
            />
          )}
          {home.requests.map(request => (
            <RequestCard
              key={request.id}
              request={request}
              mark={marks('requests', request.id)}
              onPress={() => to('Request', { requestId: request.id })}
            />
          ))}
          {home.idle &&
            (home.load ? (
              <Loaded load={home.load} />
            ) : (
              <Card>
                <Empty
                  icon="success"
                  tone="green"
                  title={t('home.clear.title')}
                  body={t('home.clear.body')}
                />
              </Card>
            ))}
        </Column>
        {notifications.records.length > 0 && (
          <Column style={styles.latest}>
            <SectionTitle
              title={t('home.latest')}
              action={{ label: t('common.seeAll'), onPress: bell.onPress }}
            />
            <Card rows>
              {notifications.records.slice(0, LATEST).map(notification => (
                <NotificationRow
                  key={notification.id}
                  notification={notification}
                  onPress={() => notifications.open(notification)}
                />
              ))}
            </Card>
          </Column>
        )}
      </Row>
      <OrderTaskSheet task={actions.task} />
      {home.approving && (
        <ApproveSheet
          request={home.approving}
          onClose={() => home.setApproving(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  work: { flexGrow: 3, flexShrink: 1, flexBasis: 420 },
  latest: { flexGrow: 2, flexShrink: 1, flexBasis: 340 },
});
