import type { Member } from '@models/access/membership';
import type { Collection } from '@models/records';
import {
  deviceCollections,
  recordsChanged,
  tableOf,
  tablesCleared,
  type Tables,
} from '@store/records';
import type { AppStore } from '@store/store';
import { selectMember } from '@store/view';
import { collectionOf, covers, feedKey, type Feed } from './feed';
import type { Feeds } from './feeds';

/** Records that were only looked at stay cached, for offline use, up to this many of a kind. */
const SPARE_RECORDS = 1000;
const MEMBERSHIP: Collection[] = ['users', 'profiles', 'companies'];

function dropSpareRecords(store: AppStore, feeds: Feed[]) {
  const gone = deviceCollections.flatMap(collection => {
    const own = feeds.filter(feed => collectionOf(feed) === collection);
    const spare = Object.values(
      tableOf(store.getState().records, collection),
    ).filter(record => !own.some(feed => covers(feed, record)));
    return spare.length > SPARE_RECORDS
      ? spare.map(({ id }) => ({ collection, id }))
      : [];
  });
  store.dispatch(recordsChanged({ gone }));
}

/** Keeps live what the member needs offline, following their permissions and their work. */
export function keepStandingFeeds(
  store: AppStore,
  feeds: Feeds,
  wantedBy: (member: Member, tables: Tables) => Feed[],
) {
  const kept = new Map<string, () => void>();
  let seenTables: Tables | undefined;
  let seenMember = selectMember(store.getState());
  let tidied = false;

  function follow() {
    const state = store.getState();
    const member = selectMember(state);
    if (!member) return;

    const lostAccess =
      member !== seenMember &&
      seenMember?.actor.permissions.some(
        held => !member.actor.permissions.includes(held),
      );
    seenMember = member;
    if (lostAccess) {
      store.dispatch(
        tablesCleared(
          deviceCollections.filter(
            collection => !MEMBERSHIP.includes(collection),
          ),
        ),
      );
      feeds.all().forEach(feed => feeds.restart(feedKey(feed)));
    } else if (state.records !== seenTables) {
      seenTables = state.records;
      const wanted = new Map(
        wantedBy(member, state.records).map(feed => [feedKey(feed), feed]),
      );
      for (const [key, feed] of wanted)
        if (!kept.has(key)) kept.set(key, feeds.keep(feed));
      for (const [key, release] of kept)
        if (!wanted.has(key) && kept.delete(key)) release();
    } else if (
      !tidied &&
      [...kept.keys()].every(key => state.feeds[key] === 'live')
    ) {
      tidied = true;
      dropSpareRecords(store, feeds.all());
    }
  }

  follow();
  return store.subscribe(follow);
}
