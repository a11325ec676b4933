import { emulatedPlant, eventually } from '../kit/emulatedPlant';
import { withWards } from '../kit/wards';

let plant;
beforeAll(async () => void (plant = await withWards(await emulatedPlant())));

test('of three transfers of one asset at the same moment, one is logged', async () => {
  await plant.addPump('P-8');
  const seen = await plant.seen('P-8');
  const outcomes = await Promise.all(
    [
      [plant.planner, 'Ward B'],
      [plant.planner2, 'Ward C'],
      [plant.admin, 'Ward B'],
    ].map(([by, to]) =>
      by.tries('asset.transfer', { ...seen, toDeptId: plant.id(to) }),
    ),
  );

  expect(outcomes.sort()).toEqual([
    'applied',
    'assets.movedMeanwhile',
    'assets.movedMeanwhile',
  ]);
  expect(await plant.logOf('P-8')).toMatchObject([
    { seq: 1 },
    { seq: 2, toDeptId: (await plant.asset('P-8')).departmentId },
  ]);
});

test('the assignee of an open order is told where its asset went', async () => {
  const orderId = await plant.order('inProgress');
  await plant.transfer('Ward B', { toLocationId: plant.id('Room 12') });
  await eventually(async () =>
    expect(await plant.all('notifications')).toContainEqual(
      expect.objectContaining({
        orderId,
        userId: plant.t1.id,
        read: false,
        detail: expect.stringContaining('Ward B, Room 12'),
      }),
    ),
  );
});
