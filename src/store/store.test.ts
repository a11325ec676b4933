import { memoryStorage } from '../../test/kit/simulatedDevice';
import { recordsChanged, tableOf } from './records';
import { openStore } from './store';

const claims = { userId: 'ravi', companyId: 'dairy', profileId: 'technician' };
const KEY = 'cache:ravi:dairy:departments';
const packing = { id: 'p', companyId: 'dairy', name: 'Packing' };
const FORMAT_1 = {
  byId: '{"p":{"id":"p","companyId":"dairy","name":"Packing"}}',
  cursor: 'null',
  _persist: '{"version":1,"rehydrated":true}',
};

test('a table cached in format 1 opens', async () => {
  const storage = memoryStorage();
  await storage.setItem(KEY, JSON.stringify(FORMAT_1));

  const { store, cache } = await openStore(claims, storage);
  await cache.flush();

  expect(tableOf(store.getState().records, 'departments')).toEqual({
    p: packing,
  });
});

test('a table is cached in format 1', async () => {
  const storage = memoryStorage();
  const { store, cache } = await openStore(claims, storage);

  store.dispatch(
    recordsChanged({
      records: [{ collection: 'departments', record: packing }],
    }),
  );
  await cache.flush();

  expect(JSON.parse(await storage.getItem(KEY))).toEqual(FORMAT_1);
});
