import { setTimeout as pause } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import { newId } from '@services/device/ids';
import { openBackend } from '@services/firebase/backend';
import { call } from '@services/firebase/call';
import { listen } from '@services/firebase/listen';
import { signIn } from '@services/session/account';
import { adminSync } from '@sync/admin';
import { assetSync } from '@sync/assets';
import { feedKey } from '@sync/feeds/feed';
import { openFeeds } from '@sync/feeds/feeds';
import { keepStandingFeeds } from '@sync/feeds/standing';
import { orderSync } from '@sync/orders';
import { requestSync } from '@sync/requests';
import { stockSync } from '@sync/stock';
import { localSettings } from '../emulators/addresses';
import { simulatedDevice } from './simulatedDevice';

const areas = [adminSync, assetSync, orderSync, requestSync, stockSync];

/** A simulated device on the emulators: the real callable, and the real listeners for a spell at a time. */
export async function emulatedDevice(
  person,
  { onReply = reply => reply, ...options } = {},
) {
  const backend = openBackend(localSettings(), inMemoryPersistence, newId());
  await signIn(backend, person.email, person.password);

  const server = {
    now: Date.now,
    send: batch => call(backend, 'changes.send', batch).then(onReply),
    /** Gives the feeds that it listened to. */
    async hear(store) {
      const feeds = openFeeds(store, (target, listener) =>
        listen(backend, person.claims.companyId, target, listener),
      );
      const stop = keepStandingFeeds(store, feeds, areas);
      const deadline = Date.now() + 120_000;
      while (
        !feeds
          .all()
          .every(feed => store.getState().feeds[feedKey(feed)] === 'live')
      ) {
        if (Date.now() > deadline)
          throw new Error(
            `The feeds did not come alive: ${JSON.stringify(store.getState().feeds)}`,
          );
        await pause(20);
      }
      const heard = feeds.all();
      stop();
      feeds.close();
      return heard;
    },
  };
  return simulatedDevice(person, server, options);
}
