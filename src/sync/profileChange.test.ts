import { joinTabs } from '@services/device/tabs';
import { listen } from '@services/firebase/listen';
import { recordsArrived, tableOf } from '@store/records';
import { openStore } from '@store/store';
import { selectMember } from '@store/view';
import { memoryStorage } from '../../test/kit/memoryDevice';
import { signal } from './signal';
import { openWorkspace } from './workspace';

jest.mock('@services/firebase/listen', () => ({ listen: jest.fn() }));
jest.mock('@services/session/account', () => ({ watchServerTime() {} }));

const claims = { userId: 'me', companyId: 'ours', profileId: 'mine' };
const both = ['asset.read', 'kpi.view'];

let device, workspace, listeners;
async function hear(collection, ...records) {
  listeners[collection].answer(records, records);
  await jest.advanceTimersByTimeAsync(1);
}
const profileHolds = permissions =>
  hear('profiles', { id: 'mine', permissions });
const permissions = () =>
  selectMember(workspace.store.getState())?.actor.permissions;
const cache = id =>
  workspace.store.dispatch(recordsArrived('assets', [{ id }]));
const assetsIn = ({ store }) =>
  Object.keys(tableOf(store.getState().records, 'assets'));
async function assetsOnDisk() {
  await jest.advanceTimersByTimeAsync(2000);
  return assetsIn(await openStore(claims, device.storage));
}

beforeEach(async () => {
  jest.useFakeTimers();
  listeners = {};
  listen.mockImplementation((_backend, _companyId, { ref }, listener) => {
    listeners[ref.collection] = listener;
    return () => {};
  });
  device = {
    storage: memoryStorage(),
    joinTabs,
    online: signal(true),
    unsavedForms: signal(0),
  };
  workspace = await openWorkspace(device, claims, []);
  await hear('users', { ...claims, id: 'me', active: true });
  await hear('companies', { id: 'ours' });
  await profileHolds(both);
  cache('pump');
  device.unsavedForms.set(1);
});
afterEach(() => jest.useRealTimers());

test('a trimmed profile waits for the form and for a signal, and then drops the cache', async () => {
  await profileHolds(['kpi.view']);
  device.online.set(false);
  device.unsavedForms.set(0);
  expect([permissions(), assetsIn(workspace)]).toEqual([both, ['pump']]);
  expect(workspace.profileWaits.get()).toBe(true);

  device.online.set(true);
  expect([permissions(), await assetsOnDisk()]).toEqual([['kpi.view'], []]);
  expect(workspace.profileWaits.get()).toBe(false);
});

test('a granted permission waits for nothing, and ends the wait of a trim that it undoes', async () => {
  await profileHolds(['kpi.view']);
  await profileHolds([...both, 'stock.read']);
  expect(workspace.profileWaits.get()).toBe(false);
  expect(permissions()).toEqual([...both, 'stock.read']);

  device.unsavedForms.set(0);
  expect(assetsIn(workspace)).toEqual(['pump']);
});

test('after a move, neither a denial nor the deletion of the old profile closes the form, and nothing more is cached', async () => {
  listeners.companies.fail('denied');
  await hear('users', { ...claims, id: 'me', active: true, profileId: 'new' });
  await hear('profiles');
  expect(permissions()).toEqual(both);

  cache('fan');
  expect(await assetsOnDisk()).toEqual(['pump']);
});
