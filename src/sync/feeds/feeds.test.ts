import { orderQueries } from '@models/orders/queries';
import { CATALOGUE_PAGE } from '@models/queries/catalogues';
import { recordsChanged, tableOf } from '@store/records';
import { openStore } from '@store/store';
import { memoryStorage } from '../../../test/kit/memoryDevice';
import { LISTENER_LAG_MS } from './absences';
import { openFeeds } from './feeds';

const SERVER_TIME = 3_600_000;

let store, feeds, listeners;
beforeEach(async () => {
  ({ store } = await openStore(
    { userId: 'me', companyId: 'ours', profileId: 'mine' },
    memoryStorage(),
  ));
  jest.useFakeTimers();
  listeners = [];
  feeds = openFeeds(
    store,
    (target, listener) => {
      const attached = { target, ...listener, live: true };
      listeners.push(attached);
      return () => (attached.live = false);
    },
    () => SERVER_TIME,
  );
});
afterEach(() => {
  feeds.close();
  jest.useRealTimers();
});

const delivered = () => jest.advanceTimersByTimeAsync(1);
const order = (id, deadline, more) => ({
  id,
  deadline,
  open: true,
  rev: 1,
  stamp: [],
  ...more,
});
const cache = (...orders) =>
  store.dispatch(
    recordsChanged({
      records: orders.map(record => ({ collection: 'orders', record })),
    }),
  );
const cached = (collection = 'orders') =>
  tableOf(store.getState().records, collection);

test("an order that the server's answer no longer has leaves the cache, and others stay", async () => {
  cache(
    order('kept', 1),
    order('closedMeanwhile', 2),
    order('old', 3, { open: false }),
  );
  feeds.keep({ query: orderQueries.open() });
  listeners[0].answer([order('kept', 1)], []);
  await delivered();
  expect(Object.keys(cached())).toEqual(['kept', 'old']);
});

describe('a record that a reply brought', () => {
  const answers = (...orders) => {
    listeners.at(-1).answer(orders, orders);
    return delivered();
  };
  const longAfter = () => jest.advanceTimersByTimeAsync(10 * LISTENER_LAG_MS);
  beforeEach(() => void feeds.keep({ query: orderQueries.open() }));

  test('outlasts older answers, and leaves as soon as the listener drops it', async () => {
    cache(order('new', 1, { rev: 2 }));
    await answers();
    await answers(order('new', 1));
    await longAfter();
    expect(cached().new.rev).toBe(2);
    expect(listeners).toHaveLength(1);
    await answers();
    expect(cached()).toEqual({});
  });

  test('stays if the signal drops before the listener has caught up', async () => {
    cache(order('new', 1));
    await answers();
    await longAfter();
    expect(Object.keys(cached())).toEqual(['new']);
  });

  test('after the listener had dropped it leaves once the server is asked again', async () => {
    await answers(order('reassigned', 1));
    await answers();
    cache(order('reassigned', 1, { rev: 2 }));
    await longAfter();
    expect(listeners).toMatchObject([{ live: false }, { live: true }]);
    await answers();
    expect(cached()).toEqual({});
  });
});

test('a full page says nothing of what sorts after it', async () => {
  cache(order('first', 1), order('later', 9));
  feeds.keep({ query: { ...orderQueries.open(), limit: 1 } });
  listeners[0].answer([order('second', 2)], [order('second', 2)]);
  await delivered();
  expect(Object.keys(cached())).toEqual(['later', 'second']);
});

test('a record that moves from one feed to another is never missing in between', async () => {
  cache(order('one', 1));
  feeds.keep({ query: orderQueries.open() });
  feeds.keep({ ref: { collection: 'orders', id: 'one' } });
  const seen = new Set();
  store.subscribe(() => seen.add(cached().one?.open));
  const closed = [order('one', 1, { open: false, rev: 2 })];
  listeners[0].answer([], []);
  listeners[1].answer(closed, closed);
  await delivered();
  expect([...seen]).toEqual([false]);
});

test('an older copy never replaces a newer one', () => {
  cache(order('one', 5, { rev: 3 }));
  cache(order('one', 1, { rev: 2 }));
  expect(cached().one.deadline).toBe(5);
});

test('a catalogue is read page by page, and carries on from its cursor', async () => {
  const page = Array.from({ length: CATALOGUE_PAGE }, (_, index) => ({
    id: `a${1000 + index}`,
    syncedAt: 7,
  }));
  const release = feeds.keep({ catalogue: 'assets' });
  listeners[0].answer(page, page);
  expect(listeners[1].target.after).toEqual({ syncedAt: 7, id: 'a1999' });
  listeners[1].answer([{ id: 'b', syncedAt: 7 }], [{ id: 'b', syncedAt: 7 }]);
  await delivered();
  release();

  feeds.keep({ catalogue: 'assets' });
  expect(Object.keys(cached('assets'))).toHaveLength(CATALOGUE_PAGE + 1);
  expect(listeners[2].target.after).toEqual({ syncedAt: 7, id: 'b' });
});

test.each([1, CATALOGUE_PAGE])(
  'a write that commits after %d later ones is still ahead of the cursor',
  async length => {
    const late = SERVER_TIME * 1000;
    const page = Array.from({ length }, (_, index) => ({
      id: `a${index}`,
      syncedAt: late + 5e6,
    }));
    const release = feeds.keep({ catalogue: 'assets' });
    listeners[0].answer(page, page);
    // The next page's listener starts past the late write, so what it hears proves nothing.
    listeners[1]?.answer([{ id: 'b', syncedAt: 2 * late }], []);
    await delivered();
    release();

    feeds.keep({ catalogue: 'assets' });
    expect(listeners.at(-1).target.after.syncedAt).toBeLessThan(late);
  },
);

test('users of a feed share one listener, and closing detaches them all', () => {
  const release = feeds.keep({ query: orderQueries.open() });
  feeds.keep({ query: orderQueries.open() });
  release();
  expect(listeners).toMatchObject([{ live: true }]);
  feeds.close();
  expect(listeners).toMatchObject([{ live: false }]);
});
