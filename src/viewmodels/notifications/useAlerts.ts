import { useEffect, useRef, useState } from 'react';
import { t } from '@i18n/translate';
import { alerts } from '@services/notifications/alerts';
import type { AlertPermission } from '@services/notifications/ports';
import { useNotifications } from './useNotifications';

/** After time away, only the latest few raise an alert. */
const MOST_AT_ONCE = 3;

/** Raises a system alert for each new notification, and opens its subject when that is tapped. */
export function useAlerts() {
  const { records, unread, open } = useNotifications();
  const known = useRef(new Set(records.map(({ id }) => id)));
  const [tappedId, setTappedId] = useState<string | null>(null);

  useEffect(() => alerts.onTap(setTappedId), []);

  useEffect(() => {
    const tapped = records.find(({ id }) => id === tappedId);
    if (!tapped) return;
    setTappedId(null);
    open(tapped);
  }, [open, records, tappedId]);

  useEffect(() => {
    const fresh = unread.filter(
      ({ id, silent }) => !silent && !known.current.has(id),
    );
    if (fresh.length === 0) return;
    fresh.forEach(({ id }) => known.current.add(id));
    void alerts.permission().then(permission => {
      if (permission !== 'granted') return;
      const shown = fresh.slice(0, MOST_AT_ONCE).map(({ id, text, detail }) =>
        alerts.show({
          id,
          title: text,
          body: detail,
          channel: t('notifications.channel'),
        }),
      );
      return Promise.allSettled(shown);
    });
  }, [unread]);
}

export function useAlertPermission() {
  const [permission, setPermission] = useState<AlertPermission>();
  useEffect(() => void alerts.permission().then(setPermission), []);
  return {
    permission,
    ask: () => alerts.ask().then(alerts.permission).then(setPermission),
  };
}
