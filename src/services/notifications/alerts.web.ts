import type { Alerts } from './ports';

let tapped: ((id: string) => void) | null = null;
const shown: Notification[] = [];

// Browsers on iPhones have no alerts at all.
const available = 'Notification' in window;

export const alerts: Alerts = {
  permission: async () =>
    !available
      ? 'denied'
      : Notification.permission === 'default'
        ? 'unasked'
        : Notification.permission,
  ask: () => Notification.requestPermission(),
  async show({ id, title, body }) {
    // The tag makes several tabs show it once.
    const alert = new Notification(title, {
      body,
      tag: id,
      icon: '/icon-192.png',
    });
    shown.push(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      tapped?.(id);
    };
  },
  dismissAll: async () => shown.splice(0).forEach(alert => alert.close()),
  onTap(listener) {
    tapped = listener;
    return () => void (tapped = null);
  },
};
