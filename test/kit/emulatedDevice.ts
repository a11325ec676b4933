import '../emulators/connect';
import { setTimeout as pause } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import { catalogueChanges } from '@models/queries/catalogues';
import { ask, readRecords } from '@server/data/database';
import { newId } from '@services/device/ids';
import { openBackend } from '@services/firebase/backend';
import { call } from '@services/firebase/call';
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

// The emulator garbles a Node listener's stream while others are writing, so each feed is answered by a query.
const answerOnce = companyId => (target, listener) => {
  const asking = target.ref
    ? readRecords([target.ref])
    : ask(
        companyId,
        target.query ?? catalogueChanges(target.catalogue),
        target.after,
      );
  void asking.then(records => listener.answer(records, records));
  return () => {};
};

/** A simulated device on the emulators: the real callable, and the real feeds for a moment at a time. */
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
      const feeds = openFeeds(store, answerOnce(person.claims.companyId));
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
