import {
  combineReducers,
  configureStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import {
  persistReducer,
  persistStore,
  type Persistor,
  type Storage,
} from 'redux-persist';
import type { Claims } from '@models/access/membership';
import { FORMAT_VERSION } from '@models/records';
import { feedsReducer, type FeedStatuses } from './link';
import { outboxReducer, type Entry } from './outbox';
import {
  deviceCollections,
  tableReducer,
  type Table,
  type Tables,
} from './records';

export interface State {
  claims: Claims;
  records: Tables;
  outbox: Entry[];
  feeds: FeedStatuses;
}

export const cachePrefix = ({ userId, companyId }: Claims) =>
  `cache:${userId}:${companyId}:`;

const cacheSettings = (claims: Claims, storage: Storage) => ({
  keyPrefix: cachePrefix(claims),
  version: FORMAT_VERSION,
  throttle: 200,
  // With a timeout, a slow read would be overwritten by an empty table.
  timeout: 0,
  // Left to encode a table itself, redux-persist keeps the text in memory.
  serialize: false,
  storage: {
    ...storage,
    setItem: (key: string, table: Table) =>
      storage.setItem(
        key,
        JSON.stringify(mapValues(table, field => JSON.stringify(field))),
      ),
  },
});

/** One user's store, with the cache read back. Only confirmed records go through redux-persist. */
export async function openStore(claims: Claims, storage: Storage) {
  const settings = cacheSettings(claims, storage);
  const tables = deviceCollections.map(key => [
    key,
    persistReducer({ ...settings, key }, tableReducer(key)),
  ]);
  const store = configureStore<State>({
    reducer: {
      claims: () => claims,
      records: combineReducers(Object.fromEntries(tables)) as Reducer<Tables>,
      outbox: outboxReducer,
      feeds: feedsReducer,
    },
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  const cache = await new Promise<Persistor>(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
  return { store, cache };
}

export type AppStore = Awaited<ReturnType<typeof openStore>>['store'];
