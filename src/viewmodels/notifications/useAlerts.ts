import { useEffect, useRef, useState } from 'react';
import { t } from '@i18n/translate';
import { UNREAD_PAGE } from '@models/notifications/queries';
import { alerts } from '@services/notifications/alerts';
import type { AlertPermission } from '@services/notifications/ports';
import { useNotifications } from './useNotifications';

/** After time away, only the latest few raise an alert. */
const MOST_AT_ONCE = 3;

/** Raises a system alert for each new notification, and opens its subject when that is tapped. */
export function useAlerts() {
  const { records, unread, open } = useNotifications();
  const known = useRef(new Set([...records, ...unread].map(({ id }) => id)));
  // Rows from beyond a full page come into view as others are read, and are no news.
  const newsFrom = useRef(0);
  const [tappedId, setTappedId] = useState<string | null>(null);

  useEffect(() => alerts.onTap(setTappedId), []);

  useEffect(() => {
    const tapped = [...records, ...unread].find(({ id }) => id === tappedId);
    if (!tapped) return;
    setTappedId(null);
    open(tapped);
  }, [open, records, tappedId, unread]);

  useEffect(() => {
    const fresh = unread.filter(
      ({ id, silent, at }) =>
        !silent && at > newsFrom.current && !known.current.has(id),
    );
    newsFrom.current = Math.max(
      newsFrom.current,
      unread[UNREAD_PAGE - 1]?.at ?? 0,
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
