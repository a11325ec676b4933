import type { DeviceStorage } from '@services/device/ports';
import { outboxChanged, type Entry } from '@store/outbox';
import type { AppStore } from '@store/store';

/** The stored queue: one key per entry, written to disk before the store shows it. */
export function openShelf(store: AppStore, storage: DeviceStorage) {
  const { userId, companyId } = store.getState().claims;
  const prefix = `outbox:${userId}:${companyId}:`;

  return {
    async save(entry: Entry) {
      await storage.setItem(prefix + entry.id, JSON.stringify(entry));
      store.dispatch(outboxChanged({ saved: [entry] }));
    },

    async remove(removedIds: string[]) {
      for (const id of removedIds) await storage.removeItem(prefix + id);
      store.dispatch(outboxChanged({ removedIds }));
    },

    async dropMissing() {
      const keys = new Set(await storage.keys(prefix));
      const removedIds = store
        .getState()
        .outbox.map(({ id }) => id)
        .filter(id => !keys.has(prefix + id));
      if (removedIds.length > 0) store.dispatch(outboxChanged({ removedIds }));
    },

    async reload() {
      const texts = await Promise.all(
        (await storage.keys(prefix)).map(key => storage.getItem(key)),
      );
      const saved = texts.flatMap(text =>
        text ? [JSON.parse(text) as Entry] : [],
      );
      const removedIds = store.getState().outbox.map(({ id }) => id);
      if (saved.length + removedIds.length > 0)
        store.dispatch(outboxChanged({ saved, removedIds }));
    },
  };
}

export type Shelf = ReturnType<typeof openShelf>;
