import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage } from './ports';

const store = createStore('wrenchwell', 'storage');

export const deviceStorage: DeviceStorage = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => del(key, store),
  keys: async prefix =>
    (await keys<string>(store)).filter(key => key.startsWith(prefix)),
};
