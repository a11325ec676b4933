import { addDays, dayOf } from '@models/core/time';
import { preventiveRun } from '@server/planning';
import { emulatedPlant, eventually } from '../kit/emulatedPlant';
import { weeklyPlan } from '../kit/weeklyPlan';

const fire = () =>
  preventiveRun.run({ scheduleTime: new Date().toISOString() });

test('the scheduled function, fired twice at once and once more, makes one order and tells its owner', async () => {
  const plant = await emulatedPlant();
  const today = dayOf(Date.now(), plant.timeZone);
  const planId = await weeklyPlan(plant, 'plan', {
    nextDue: today,
    ownerId: plant.planner2.id,
  });

  await Promise.all([fire(), fire()]);
  await fire();

  const orders = await plant.all('orders');
  expect(orders).toMatchObject([{ planId, number: 1, type: 'preventive' }]);
  expect(await plant.read('plans', planId)).toMatchObject({
    nextDue: addDays(today, 7),
  });
  await eventually(async () =>
    expect(await plant.all('notifications')).toMatchObject([
      {
        userId: plant.planner2.id,
        orderId: orders[0].id,
        kind: 'created',
        read: false,
      },
    ]),
  );
});

test('it reaches a plan behind more than a page of plans that have had their turn', async () => {
  const plant = await emulatedPlant();
  const today = dayOf(Date.now(), plant.timeZone);
  const planId = await weeklyPlan(plant, 'z', { nextDue: addDays(today, 30) });
  await plant.decide(draft => {
    const due = { ...draft.get('plans', planId), nextDue: today };
    draft.save('plans', due);
    for (let index = 0; index < 120; index++)
      draft.save('plans', {
        ...due,
        id: plant.id(`a ${index}`),
        servedOn: addDays(today, 30),
      });
  });

  await fire();

  expect(await plant.all('orders')).toMatchObject([{ planId }]);
});
