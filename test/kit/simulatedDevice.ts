import { refused } from '@models/changes/refusal';
import { newId } from '@services/device/ids';
import { joinTabs } from '@services/device/tabs';
import { recordAt } from '@store/records';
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

/**
 * The real store and outbox, with no screens. `server` takes batches and brings records;
 * `fault(kind)` says when something goes wrong.
 */
export async function simulatedDevice(
  person,
  server,
  {
    fault = () => false,
    storage = memoryStorage(() => fault('storage')),
    clockError = 0,
  } = {},
) {
  async function send(batch) {
    if (fault('lostRequest')) return refused('common.unreachable');
    const reply = await server.send(batch);
    return fault('lostReply') ? refused('common.timeout') : reply;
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
        now: () => server.now() + clockError,
      });
      Object.assign(device, { store, cache, outbox });
    },
    /** Takes in what the listeners bring. */
    hear: () => server.hear(device.store),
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
