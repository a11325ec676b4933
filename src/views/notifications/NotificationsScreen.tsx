import { NotificationRow } from '@components/notifications/NotificationRow';
import { ShowMore } from '@components/ShowMore';
import { t } from '@i18n/translate';
import { Card, Empty, Loaded, Note, Screen } from '@ui';
import { useAlertPermission } from '@viewmodels/notifications/useAlerts';
import { useNotifications } from '@viewmodels/notifications/useNotifications';

export function NotificationsScreen() {
  const notifications = useNotifications();
  const { records, unread, load, open, readAll } = notifications;
  const { permission, ask } = useAlertPermission();
  return (
    <Screen
      title={t('notifications.title')}
      width="form"
      tools={[
        unread.length > 0 && {
          label: t('notifications.markAllRead'),
          icon: 'confirmAll',
          kind: 'soft',
          onPress: readAll,
        },
      ]}
    >
      {permission === 'unasked' && (
        <Note
          tone="blue"
          icon="notification"
          title={t('notifications.ask.title')}
          text={t('notifications.ask.body')}
          action={{ label: t('notifications.ask.action'), onPress: ask }}
        />
      )}
      {permission === 'denied' && (
        <Note
          tone="slate"
          icon="notificationsOff"
          text={t('notifications.denied')}
        />
      )}
      <Loaded load={load}>
        {records.length === 0 ? (
          <Empty
            icon="notification"
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
          />
        ) : (
          <Card rows>
            {records.map(notification => (
              <NotificationRow
                key={notification.id}
                notification={notification}
                onPress={() => open(notification)}
              />
            ))}
          </Card>
        )}
        <ShowMore {...notifications} />
      </Loaded>
    </Screen>
  );
}
