import { memberOf } from '@models/access/membership';
import { mayRead } from '@models/access/reads';
import { accepted, refused } from '@models/changes/refusal';
import { applyBatch } from '@server/changes/applyBatch';
import { newId } from '@services/device/ids';
import { joinTabs } from '@services/device/tabs';
import {
  deviceCollections,
  recordAt,
  recordsChanged,
  tablesCleared,
} from '@store/records';
import { openStore } from '@store/store';
import { selectQueue, selectView } from '@store/view';
import { openOutbox } from '@sync/outbox/outbox';

/** A device's disk. `fails` is asked before each write to the queue. */
export function memoryStorage(fails = () => false) {
  const items = new Map();
  const write = action => async (key, value) => {
    if (key.startsWith('outbox:') && fails()) throw new Error('Disk full');
    action(key, value);
  };
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: write((key, value) => items.set(key, value)),
    removeItem: write(key => items.delete(key)),
    keys: async prefix =>
      [...items.keys()].filter(key => key.startsWith(prefix)),
  };
}

/** The real store and outbox against a plant in memory. `fault(kind)` says when something goes wrong. */
export async function memoryDevice(
  plant,
  person,
  {
    fault = () => false,
    storage = memoryStorage(() => fault('storage')),
    clockError = 0,
  } = {},
) {
  async function send(batch) {
    if (fault('lostRequest')) return refused('common.unreachable');
    const transact = work =>
      fault('serverError')
        ? Promise.reject(new Error('Unavailable'))
        : plant.transact(work);
    const report = cause => {
      if (cause.message !== 'Unavailable') throw cause;
    };
    const outcomes = await applyBatch(
      { transact, claims: person.claims, now: plant.now(), report },
      JSON.parse(JSON.stringify(batch)),
    );
    return fault('lostReply') ? refused('common.timeout') : accepted(outcomes);
  }

  const device = {
    person,
    storage,
    async restart() {
      device.cache?.pause();
      await device.cache?.flush();
      const { store, cache } = await openStore(person.claims, storage);
      const outbox = await openOutbox({
        store,
        storage,
        joinTabs,
        send,
        newId,
        saveCache: cache.flush,
        now: () => plant.now() + clockError,
      });
      Object.assign(device, { store, cache, outbox });
    },
    /** What the listeners would bring. */
    async hear() {
      const { userId, profileId, companyId } = person.claims;
      const { actor } = memberOf(
        await plant.read('users', userId),
        await plant.read('profiles', profileId),
        await plant.read('companies', companyId),
      );
      const records = plant
        .everything()
        .filter(
          ({ collection, record }) =>
            record.id === profileId || mayRead(actor, collection, record),
        );
      device.store.dispatch(tablesCleared(deviceCollections));
      device.store.dispatch(recordsChanged({ records }));
    },
    async sync() {
      while ((await device.outbox.sendNext()) === 'sent');
    },
    /** Gives 'queued', or the refusal's code. */
    async submit(name, input, seenVersion) {
      const result = await device.outbox.submit(name, input, seenVersion);
      return result.ok ? 'queued' : result.refusal.code;
    },
    queue: () => selectQueue(device.store.getState()),
    shows: (collection, id) =>
      recordAt(selectView(device.store.getState()).tables, { collection, id }),
  };
  await device.restart();
  await device.hear();
  return device;
}
