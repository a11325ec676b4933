import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Alerts } from './ports';

let tapped: ((id: string) => void) | null = null;
let asked = false;

async function handle({ type, detail }: Event) {
  if (type === EventType.PRESS && detail.notification?.id)
    tapped?.(detail.notification.id);
}

// The library wants this registered as the app loads, outside any component.
notifee.onBackgroundEvent(handle);

export const alerts: Alerts = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    // Android says "denied" before it has ever asked.
    const unasked =
      Platform.OS === 'android'
        ? !asked
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return unasked ? 'unasked' : 'denied';
  },
  ask() {
    asked = true;
    return notifee.requestPermission();
  },
  async show({ channel, ...alert }) {
    const channelId = await notifee.createChannel({
      id: 'work',
      name: channel,
      importance: AndroidImportance.HIGH,
    });
    // Android reads the title and body as HTML.
    const words =
      Platform.OS === 'android'
        ? { title: escape(alert.title), body: escape(alert.body) }
        : {};
    await notifee.displayNotification({
      ...alert,
      ...words,
      android: {
        channelId,
        smallIcon: 'ic_mark',
        pressAction: { id: 'default' },
      },
    });
  },
  dismissAll: () => notifee.cancelAllNotifications(),
  onTap(listener) {
    tapped = listener;
    void notifee
      .getInitialNotification()
      .then(first => first?.notification.id && listener(first.notification.id));
    const stop = notifee.onForegroundEvent(handle);
    return () => {
      tapped = null;
      stop();
    };
  },
};
