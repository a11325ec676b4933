import { orderQueries } from '@models/orders/queries';
import { fetchPage } from '@services/firebase/listen';
import { recordsArrived, tableOf, type Tables } from '@store/records';
import type { Workspace } from '../context';
import { startPump } from '../pump';

/** How many of an order's events the device has, counting from the first to the first gap. */
function eventsAtHand(tables: Tables, orderId: string) {
  const events = tableOf(tables, 'events');
  let count = 0;
  while (events[`${orderId}_${count + 1}`]) count++;
  return count;
}

/** Fetches the events that a user's own open orders are missing, so their history opens offline. */
export function keepHistories({ store, backend, online }: Workspace) {
  const { userId, companyId } = store.getState().claims;

  function gaps() {
    const { records } = store.getState();
    return Object.values(tableOf(records, 'orders'))
      .filter(order => order.open && order.assigneeId === userId)
      .map(({ id, eventCount }) => ({
        id,
        eventCount,
        atHand: eventsAtHand(records, id),
      }))
      .filter(({ atHand, eventCount }) => atHand < eventCount);
  }

  const fetcher = startPump(async () => {
    if (!online.get()) return 'empty';
    const pages = await Promise.all(
      gaps().map(({ id, atHand }) =>
        fetchPage(backend, companyId, orderQueries.events(id, atHand)),
      ),
    );
    const events = pages.flatMap(page => (page.ok ? page.value : []));
    store.dispatch(recordsArrived('events', events));
    return gaps().length > 0 ? 'stalled' : 'empty';
  });

  let seen: unknown;
  const stops = [
    store.subscribe(() => {
      const orders = tableOf(store.getState().records, 'orders');
      if (orders === seen) return;
      seen = orders;
      void fetcher.nudge();
    }),
    online.subscribe(fetcher.nudge),
    fetcher.stop,
  ];
  return () => stops.forEach(stop => stop());
}
