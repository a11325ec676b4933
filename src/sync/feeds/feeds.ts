import type { Cursor } from '@models/core/stored';
import { CATALOGUE_PAGE, settledCursor } from '@models/queries/catalogues';
import type { AnyRecord, Filed } from '@models/records';
import type { Listener, Target } from '@services/firebase/listen';
import { feedsChanged, type FeedStatuses } from '@store/link';
import { recordsChanged, type News } from '@store/records';
import type { AppStore } from '@store/store';
import { pauseAfter } from '../pump';
import { LISTENER_LAG_MS, watchAbsences, type Absences } from './absences';
import { collectionOf, feedKey, type Feed } from './feed';

interface Running {
  feed: Feed;
  users: number;
  setbacks: number;
  absences?: Absences;
  detach(): void;
}

const emptyDelivery = () => ({
  records: [] as Filed[],
  cursors: {} as NonNullable<News['cursors']>,
  answers: new Map<Running, AnyRecord[]>(),
  statuses: {} as FeedStatuses,
});

function cursorAfter(records: AnyRecord[]) {
  const positions = records.map(({ id, syncedAt = 0 }): Cursor => ({
    id,
    syncedAt,
  }));
  return positions
    .sort((a, b) => a.syncedAt - b.syncedAt || (a.id < b.id ? -1 : 1))
    .at(-1);
}

/** While it applies, news that would take the member's access away is put off. */
interface Deferral {
  applies(): boolean;
  letThrough(news: News): News;
}

/** Shares one listener among all who want a feed, and brings what it hears into the store. */
export function openFeeds(
  store: AppStore,
  listen: (target: Target, listener: Listener) => () => void,
  serverTime = () => 0,
  deferral?: Deferral,
) {
  const running = new Map<string, Running>();
  let delivery = emptyDelivery();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const tell = (news: News) =>
    store.dispatch(
      recordsChanged(deferral?.applies() ? deferral.letThrough(news) : news),
    );

  // One commit reaches each listener separately. Delivering them together keeps a record that
  // moved from one feed to another from vanishing in between.
  function deliver() {
    const { records, cursors, answers, statuses } = delivery;
    delivery = emptyDelivery();
    timer = undefined;
    tell({ records, cursors });
    const gone = [...answers].flatMap(
      ([{ absences }, answer]) =>
        absences?.goneFrom(store.getState().records, answer) ?? [],
    );
    if (gone.length > 0) tell({ gone });
    store.dispatch(feedsChanged(statuses));
  }

  function heard(entry: Running, answer: AnyRecord[] | null) {
    if (answer) delivery.answers.set(entry, answer);
    timer ??= setTimeout(deliver, 0);
  }

  /** `page` carries on a catalogue from the end of a full page, which may not have settled. */
  function attach(entry: Running, page?: { after: Cursor; settled: boolean }) {
    const { feed } = entry;
    const collection = collectionOf(feed);
    const after =
      page?.after ??
      delivery.cursors[collection] ??
      store.getState().records[collection]?.cursor ??
      null;
    entry.detach();
    delivery.answers.delete(entry);
    entry.absences = watchAbsences(feed, store.getState().records);
    entry.detach = listen('catalogue' in feed ? { ...feed, after } : feed, {
      answer(all, fresh) {
        entry.setbacks = 0;
        for (const record of fresh)
          delivery.records.push({ collection, record });
        heard(entry, all);
        const cursor = 'catalogue' in feed && cursorAfter(all);
        const safe =
          cursor &&
          page?.settled !== false &&
          settledCursor(cursor, serverTime());
        if (safe && safe.syncedAt >= (after?.syncedAt ?? 0))
          delivery.cursors[collection] = safe;
        if (cursor && all.length >= CATALOGUE_PAGE)
          attach(entry, { after: cursor, settled: safe === cursor });
        else delivery.statuses[feedKey(feed)] = 'live';
      },
      fail(reason) {
        // Firestore never revives a failed listener, and a denial may only be a record not yet created.
        const again = setTimeout(
          () => attach(entry),
          pauseAfter(entry.setbacks++),
        );
        entry.detach = () => clearTimeout(again);
        const gone =
          reason === 'denied' && 'ref' in feed && !deferral?.applies();
        heard(entry, gone ? [] : null);
        delivery.statuses[feedKey(feed)] = reason;
      },
    });
  }

  function forget(key: string) {
    delete delivery.statuses[key];
    store.dispatch(feedsChanged({ [key]: undefined }));
  }

  function restart(key: string) {
    const entry = running.get(key);
    if (!entry || closed) return;
    forget(key);
    attach(entry);
  }

  // Only a new listener's answer is surely later than the cache. Offline it gives none, and the record stays.
  const settling = setInterval(() => {
    for (const entry of running.values())
      if (entry.absences?.stillInDoubt(store.getState().records)) attach(entry);
  }, LISTENER_LAG_MS);

  return {
    /** Keeps a feed live until the returned function is called. */
    keep(feed: Feed) {
      const key = feedKey(feed);
      const entry: Running = running.get(key) ?? {
        feed,
        users: 0,
        setbacks: 0,
        detach() {},
      };
      running.set(key, entry);
      if (++entry.users === 1 && !closed) attach(entry);
      return () => {
        if (--entry.users > 0) return;
        entry.detach();
        delivery.answers.delete(entry);
        running.delete(key);
        forget(key);
      };
    },

    restart,
    restartAll: () => [...running.keys()].forEach(restart),
    all: () => [...running.values()].map(({ feed }) => feed),

    close() {
      closed = true;
      clearTimeout(timer);
      clearInterval(settling);
      for (const entry of running.values()) entry.detach();
    },
  };
}

export type Feeds = ReturnType<typeof openFeeds>;
