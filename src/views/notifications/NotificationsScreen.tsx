import { groupBy } from 'es-toolkit';
import { Fragment } from 'react';
import { NotificationRow } from '@components/notifications/NotificationRow';
import { ShowMore } from '@components/ShowMore';
import { capitalised } from '@i18n/format';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Card, Empty, Loaded, Note, Screen, SectionTitle } from '@ui';
import { useAlertPermission } from '@viewmodels/notifications/useAlerts';
import { useNotifications } from '@viewmodels/notifications/useNotifications';

export function NotificationsScreen() {
  const notifications = useNotifications();
  const { records, unread, load, open, readAll } = notifications;
  const { permission, ask } = useAlertPermission();
  const format = useFormat();
  const days = Object.entries(groupBy(records, ({ at }) => format.date(at)));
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
        {days.length === 0 && (
          <Empty
            icon="notification"
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
          />
        )}
        {days.map(([day, news]) => (
          <Fragment key={day}>
            <SectionTitle title={capitalised(day)} />
            <Card rows>
              {news.map(notification => (
                <NotificationRow
                  key={notification.id}
                  notification={notification}
                  onPress={() => open(notification)}
                />
              ))}
            </Card>
          </Fragment>
        ))}
        <ShowMore {...notifications} />
      </Loaded>
    </Screen>
  );
}
