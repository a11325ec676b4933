import type { Persistor } from 'redux-persist';
import { holdsBeyond } from '@models/access/permissions';
import type { Filed, Ref } from '@models/records';
import { recordsChanged, type News } from '@store/records';
import type { AppStore } from '@store/store';
import { selectMember } from '@store/view';
import type { Device } from './context';
import { selectOutOfStep } from './feeds/standing';
import { signal } from './signal';

/** A new or trimmed profile drops the cache, which would close an unsaved form and leave an offline device empty. */
export const badMoment = ({ unsavedForms, online }: Device) => ({
  get: () => unsavedForms.get() > 0 || !online.get(),
  subscribe(follow: () => void) {
    const stops = [unsavedForms.subscribe(follow), online.subscribe(follow)];
    return () => stops.forEach(stop => stop());
  },
});

/** Keeps the store on the member's old profile for as long as the moment is bad. */
export function deferProfileChange(
  device: Device,
  store: AppStore,
  cache: Persistor,
) {
  const bad = badMoment(device);
  const waits = signal(false);
  let trimmed: Filed | null = null;

  const isOwn = ({ collection, id }: Ref) =>
    collection === 'profiles' && id === store.getState().claims.profileId;

  function holdBack(filed: Filed) {
    const { collection, record } = filed;
    if (!isOwn({ collection, id: record.id })) return false;
    const member = selectMember(store.getState());
    const loses =
      member && 'permissions' in record && holdsBeyond(member.actor, record);
    trimmed = loses ? filed : null;
    return loses;
  }

  function review() {
    const held = trimmed;
    waits.set(
      bad.get() && (held !== null || selectOutOfStep(store.getState())),
    );
    if (!held || bad.get()) return;
    trimmed = null;
    store.dispatch(recordsChanged({ records: [held] }));
  }

  const stops = [
    store.subscribe(review),
    bad.subscribe(review),
    // Another tab may have dropped the cache already, and this one must not write it back.
    waits.subscribe(() => (waits.get() ? cache.pause() : cache.persist())),
  ];
  return {
    waits,
    applies: bad.get,
    letThrough: (news: News): News => ({
      ...news,
      records: news.records?.filter(filed => !holdBack(filed)),
      gone: news.gone?.filter(ref => !isOwn(ref)),
    }),
    stop: () => stops.forEach(stop => stop()),
  };
}
