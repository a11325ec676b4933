import { act } from '@testing-library/react-native';
import { useApproval } from '@viewmodels/requests/useDecisionForms';
import { memoryDevice } from '../kit/memoryDevice';
import { memoryPlant } from '../kit/staffedPlant';
import { renderViewModel } from './renderViewModel';

jest.mock('@ui/overlays/toast', () => ({ toast() {} }));

test('an approval follows the site that the author has corrected meanwhile', async () => {
  const plant = await memoryPlant();
  const { assetId, locationId } = plant;
  const report = { requestId: 'leak', title: 'Leak', priority: 'high' };
  await plant.requester.does('request.create', { ...report, assetId });
  const desk = await memoryDevice(plant, plant.planner);
  const request = await plant.read('requests', 'leak');
  const { result } = renderViewModel(plant, desk, () =>
    useApproval({ request, onClose() {} }),
  );
  await act(() => result.current.form.submit());

  const site = { assetId: null, locationId };
  await plant.requester.does('request.edit', { ...report, ...site });
  await act(async () => {
    await desk.sync();
    await desk.outbox.retry(desk.queue().held[0][0].id);
    await desk.sync();
  });
  expect(plant.all('orders')).toMatchObject([site]);
});
