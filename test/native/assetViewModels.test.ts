import { act } from '@testing-library/react-native';
import { assetQueries } from '@models/assets/queries';
import { accepted, refused } from '@models/changes/refusal';
import { fetchAll } from '@services/exchange/fetchAll';
import { fetchPage } from '@services/firebase/listen';
import { useDepartmentOnDay } from '@viewmodels/assets/useDepartmentOnDay';
import { useStaleMove } from '@viewmodels/assets/useStaleMove';
import { memoryDevice } from '../kit/memoryDevice';
import { june, memoryPlant } from '../kit/staffedPlant';
import { withWards } from '../kit/wards';
import { renderViewModel } from './renderViewModel';

jest.mock('@services/firebase/listen', () => ({ fetchPage: jest.fn() }));
jest.mock('@ui/overlays/confirm', () => ({ confirm: async () => true }));
jest.mock('@ui/overlays/toast', () => ({ toast() {} }));
afterEach(() => jest.restoreAllMocks());

test('a move that lost a race is added after the other, with its own time and note', async () => {
  const plant = await withWards(await memoryPlant());
  const device = await memoryDevice(plant, plant.planner);
  const seen = await plant.seen();
  plant.setClock(june(3, '09:00'));
  await plant.transfer('Ward C', { by: plant.admin });
  plant.setClock(june(3, '10:00'));
  await device.submit('asset.transfer', {
    ...seen,
    toDeptId: plant.id('Ward B'),
    note: 'On loan',
  });
  plant.setClock(june(3, '13:00'));
  await device.sync();
  await device.hear();

  const [chain] = device.queue().held;
  const { result } = renderViewModel(plant, device, () => useStaleMove(chain));
  await act(() => result.current.onPress());
  await act(device.sync);

  expect(await plant.logOf()).toMatchObject([
    { kind: 'registered' },
    { toDeptName: 'Ward C' },
    {
      fromDeptName: 'Ward C',
      toDeptName: 'Ward B',
      at: june(3, '10:00'),
      recordedAt: june(3, '13:00'),
      note: 'On loan',
    },
  ]);
  expect(device.queue()).toMatchObject({ waiting: [], held: [] });
});

test('“What was here on…” drops an asset whose move is undone while it is open', async () => {
  const plant = await withWards(await memoryPlant());
  jest.spyOn(Date, 'now').mockImplementation(plant.now);
  plant.setClock(june(3, '14:00'));
  await plant.transfer('Ward B');
  const device = await memoryDevice(plant, plant.planner);
  fetchPage.mockResolvedValueOnce(accepted((await plant.logOf()).slice(1)));
  const { result } = renderViewModel(plant, device, () =>
    useDepartmentOnDay(plant.id('Ward B')),
  );
  await act(device.sync);
  expect(result.current.assetCount).toBe(1);

  await act(async () => {
    await device.submit('asset.undoMove', {
      ...(await plant.seen()),
      reason: 'Wrong pump',
    });
    await device.sync();
  });
  expect(result.current.assetCount).toBe(0);
});

test.each([
  ['every page', [accepted([1, 2]), accepted([3])], accepted([1, 2, 3])],
  [
    'nothing if a page fails',
    [accepted([1, 2]), refused('common.timeout')],
    refused('common.timeout'),
  ],
  [
    'nothing past its limit',
    [accepted([1, 2]), accepted([3, 4])],
    { refusal: { code: 'assets.logTooLong', values: { limit: 3 } } },
  ],
])('an export gets %s', async (_, pages, expected) => {
  for (const page of pages) fetchPage.mockResolvedValueOnce(page);
  const query = { ...assetQueries.companyLog({}), limit: 2 };
  expect(
    await fetchAll({}, 'company', query, {
      limit: 3,
      tooMany: 'assets.logTooLong',
    }),
  ).toMatchObject(expected);
});
