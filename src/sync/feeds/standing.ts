import { claimsHold, type Claims } from '@models/access/membership';
import { holdsBeyond } from '@models/access/permissions';
import type { AnyRecord, Collection } from '@models/records';
import {
  deviceCollections,
  recordAt,
  recordsChanged,
  tableOf,
  tablesCleared,
  type Tables,
} from '@store/records';
import type { AppStore, State } from '@store/store';
import { selectMember } from '@store/view';
import type { AreaSync } from '../context';
import { collectionOf, covers, feedKey, type Feed } from './feed';
import type { Feeds } from './feeds';

/** Records that were only looked at stay cached, for offline use, up to this many of a kind. */
const SPARE_RECORDS = 1000;
const MEMBERSHIP: Collection[] = ['users', 'profiles', 'companies'];

const ownUserFeed = ({ userId }: Claims) => ({
  ref: { collection: 'users' as const, id: userId },
});

export const selectOwnUser = ({ records, claims }: State) =>
  recordAt(records, ownUserFeed(claims).ref);

export const selectDismissed = ({ feeds, claims }: State) =>
  feeds[feedKey(ownUserFeed(claims))] === 'denied';

/** Whether the live user disagrees with the token's claims. */
export function selectOutOfStep(state: State) {
  const user = selectOwnUser(state);
  return (
    selectDismissed(state) ||
    (user !== undefined && !claimsHold(state.claims, user))
  );
}

function dropSpareRecords(store: AppStore, feeds: Feed[]) {
  const { claims, records } = store.getState();
  const ofMyWork = (record: AnyRecord) => {
    const order =
      'onVersion' in record && tableOf(records, 'orders')[record.orderId];
    return order && order.open && order.assigneeId === claims.userId;
  };
  const gone = deviceCollections.flatMap(collection => {
    const own = feeds.filter(feed => collectionOf(feed) === collection);
    const spare = Object.values(tableOf(records, collection)).filter(
      record => !ofMyWork(record) && !own.some(feed => covers(feed, record)),
    );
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
  areas: AreaSync[],
) {
  const { claims } = store.getState();
  const membership = [
    feeds.keep(ownUserFeed(claims)),
    feeds.keep({ ref: { collection: 'profiles', id: claims.profileId } }),
    feeds.keep({ ref: { collection: 'companies', id: claims.companyId } }),
  ];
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
      seenMember &&
      holdsBeyond(seenMember.actor, member.actor);
    seenMember = member;
    if (lostAccess) {
      store.dispatch(
        tablesCleared(
          deviceCollections.filter(
            collection => !MEMBERSHIP.includes(collection),
          ),
        ),
      );
      const others = Object.keys(tableOf(state.records, 'users')).filter(
        id => id !== claims.userId,
      );
      store.dispatch(
        recordsChanged({
          gone: others.map(id => ({ collection: 'users', id })),
        }),
      );
      feeds.restartAll();
    } else if (state.records !== seenTables) {
      seenTables = state.records;
      const wanted = new Map(
        areas
          .flatMap(area => area.feeds?.(member, state.records) ?? [])
          .map(feed => [feedKey(feed), feed]),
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
  const unsubscribe = store.subscribe(follow);
  return () =>
    [unsubscribe, ...membership, ...kept.values()].forEach(stop => stop());
}
