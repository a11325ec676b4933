import { act } from '@testing-library/react-native';
import { confirm } from '@ui/overlays/confirm';
import { useMoveForm } from '@viewmodels/planning/useMoveForm';
import { memoryDevice } from '../kit/memoryDevice';
import { june, memoryPlant } from '../kit/staffedPlant';
import { renderViewModel } from './renderViewModel';

jest.mock('@ui/overlays/confirm', () => ({
  confirm: jest.fn(async () => false),
}));
jest.mock('@ui/overlays/toast', () => ({ toast() {} }));
beforeEach(() => confirm.mockClear());

/** Saves, as it opens, the sheet that takes yesterday's order to a day that has 9 hours. Gives the queue. */
async function saveOntoFullDay({ dropped }) {
  const plant = await memoryPlant();
  const scheduledStart = june(2, '08:00');
  const order = await plant.read('orders', await plant.order('scheduled'));
  await plant.order('scheduled', { scheduledStart, estimatedHours: 9 });
  plant.setClock(june(2, '07:00'));
  const device = await memoryDevice(plant, plant.planner);
  const task = {
    order,
    scheduledStart,
    assigneeId: dropped ? order.assigneeId : undefined,
    onReview() {},
    onClose() {},
  };
  const { result } = renderViewModel(plant, device, () => useMoveForm(task));
  await act(() => result.current.form.submit());
  return device.queue().waiting;
}

test('the day that the move sheet suggests is asked about if it is over 8 hours', async () => {
  expect(await saveOntoFullDay({ dropped: false })).toEqual([]);
  expect(confirm).toHaveBeenCalledTimes(1);
});

test('a drop that is finished in the sheet is not asked about twice', async () => {
  expect(await saveOntoFullDay({ dropped: true })).toMatchObject([
    { name: 'order.schedule' },
  ]);
  expect(confirm).not.toHaveBeenCalled();
});
