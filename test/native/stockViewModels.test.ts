import { act } from '@testing-library/react-native';
import { feedsChanged } from '@store/link';
import { feedKey } from '@sync/feeds/feed';
import { useCount } from '@viewmodels/stock/useLedgerForms';
import { useUsage } from '@viewmodels/stock/useUsage';
import { memoryDevice } from '../kit/memoryDevice';
import { june, memoryPlant } from '../kit/staffedPlant';
import { stockroom } from '../kit/stockroom';
import { renderViewModel } from './renderViewModel';

jest.mock('@ui/overlays/toast', () => ({ toast() {} }));

let plant;
let store;
beforeEach(async () => {
  plant = await memoryPlant();
  store = await stockroom(plant);
});

test('a second count made offline does not undo what someone else issued after it', async () => {
  const request = await store.request(await plant.order(), 2);
  const device = await memoryDevice(plant, plant.storekeeper);
  for (const counted of [30_000, 3000]) {
    const item = device.shows('stockItems', store.itemId);
    const { result, unmount } = renderViewModel(plant, device, () =>
      useCount({ item, onClose() {} }),
    );
    await act(async () => result.current.form.set('counted', counted));
    await act(() => result.current.form.submit());
    unmount();
  }
  plant.setClock(june(1, '10:00'));
  await store.issue(request, 2);

  await device.sync();
  expect(device.queue().held).toEqual([]);
  expect(await store.item()).toMatchObject({ onHand: 1000 });
});

test('consumption waits for the server rather than showing what is cached, and says so if that fails', async () => {
  await store.issue(await store.request(await plant.order(), 2), 2);
  const device = await memoryDevice(plant, plant.storekeeper);
  const { result, wanted } = renderViewModel(plant, device, () =>
    useUsage('week', null),
  );
  const statusOnceFeedIs = status => {
    act(
      () =>
        void device.store.dispatch(
          feedsChanged({ [feedKey(wanted[0])]: status }),
        ),
    );
    return result.current.load.status;
  };
  expect([undefined, 'failed', 'live'].map(statusOnceFeedIs)).toEqual([
    'loading',
    'failed',
    'ready',
  ]);
});
