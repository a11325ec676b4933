import type { Claims } from '@models/access/membership';
import { newId } from '@services/device/ids';
import { call } from '@services/firebase/call';
import { listen } from '@services/firebase/listen';
import { watchServerTime } from '@services/session/account';
import { cachePrefix, openStore } from '@store/store';
import { selectQueue } from '@store/view';
import type { AreaSync, Device, Workspace } from './context';

import { openFeeds } from './feeds/feeds';
import { keepStandingFeeds } from './feeds/standing';
import { openOutbox } from './outbox/outbox';
import { deferProfileChange } from './profileChange';
import { startPump } from './pump';
import { signal } from './signal';

export async function openWorkspace(
  device: Device,
  claims: Claims,
  areas: AreaSync[],
): Promise<Workspace> {
  const { backend, storage, online } = device;
  const { store, cache } = await openStore(claims, storage);
  const outbox = await openOutbox({
    ...device,
    store,
    newId,
    send: batch => call(backend, 'changes.send', batch),
    saveCache: () => cache.flush(),
  });

  const serverTime = signal(0);
  const profileChange = deferProfileChange(device, store, cache);
  const feeds = openFeeds(
    store,
    (target, listener) => listen(backend, claims.companyId, target, listener),
    serverTime.get,
    profileChange,
  );

  const sender = startPump(async () =>
    online.get() ? outbox.sendNext() : 'empty',
  );
  let sendable = new Set<string>();
  function sendWhatIsNew() {
    const { waiting } = selectQueue(store.getState());
    const isNew = waiting.some(({ id }) => !sendable.has(id));
    sendable = new Set(waiting.map(({ id }) => id));
    if (isNew) void sender.nudge();
  }
  sendWhatIsNew();

  const workspace: Workspace = {
    ...device,
    store,
    outbox,
    feeds,
    profileWaits: profileChange.waits,
    flush: sender.nudge,
    async close(fate) {
      stops.forEach(stop => stop?.());
      cache.pause();
      await cache.flush();
      if (fate === 'keep') return;
      // A failing disk must not keep anyone signed in.
      const cached = await storage.keys(cachePrefix(claims)).catch(() => []);
      await Promise.allSettled(cached.map(key => storage.removeItem(key)));
      if (fate === 'renew') return;
      await Promise.allSettled(areas.map(area => area.forget?.(workspace)));
    },
  };
  const stops = [
    store.subscribe(sendWhatIsNew),
    watchServerTime(backend, serverTime.set),
    online.subscribe(sender.nudge),
    keepStandingFeeds(store, feeds, areas),
    ...areas.map(area => area.start?.(workspace)),
    sender.stop,
    profileChange.stop,
    feeds.close,
    outbox.close,
  ];
  return workspace;
}
