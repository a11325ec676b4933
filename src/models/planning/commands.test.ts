import { planLogWords } from '@i18n/planningWords';
import { memoryDatabase } from '../../../test/kit/memoryDatabase';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { planInput, weeklyPlan } from '../../../test/kit/weeklyPlan';
import { comingPlans, missedBy } from './recurrence';
import { runPlan } from './runPlan';

let plant;
beforeEach(async () => void (plant = await memoryPlant()));

const create = (fields, by = plant.planner) =>
  by.tries('plan.create', planInput(plant, fields));
const retire = () =>
  plant.planner.does('asset.retire', {
    assetId: plant.assetId,
    reason: 'Worn out',
  });

async function secondAsset() {
  const { departmentId, locationId } = plant;
  const assetId = plant.id('P-8');
  await plant.admin.does('asset.create', {
    assetId,
    departmentId,
    locationId,
    tag: 'P-8',
    name: 'Pump',
  });
  return assetId;
}

test.each([0, -1, 1.5, '', null, 3654])(
  'an interval of %p is refused',
  async intervalDays => {
    expect(await create({ intervalDays })).toBe('common.invalid');
    await weeklyPlan(plant);
    expect(
      await plant.planner.tries(
        'plan.edit',
        planInput(plant, { intervalDays }),
      ),
    ).toBe('common.invalid');
  },
);

test('a mistyped year, and an owner who cannot manage plans, are refused', async () => {
  expect(await create({ nextDue: '0027-06-01' })).toBe('planning.dueTooFar');
  expect(await create({ ownerId: plant.t1.id })).toBe('planning.cannotOwn');
});

test('only those who manage plans can change them', async () => {
  const planId = await weeklyPlan(plant, 'existing', { nextDue: '2027-05-01' });
  for (const person of [plant.t1, plant.manager]) {
    expect(await create({}, person)).toBe('common.notAllowed');
    for (const name of ['plan.edit', 'plan.switch', 'plan.skipMissed'])
      expect(
        await person.tries(name, planInput(plant, { planId, active: false })),
      ).toBe('common.notAllowed');
  }
});

test('another company’s asset cannot be given a plan', async () => {
  const database = memoryDatabase();
  const other = await memoryPlant(database);
  plant = await memoryPlant(database);
  expect(await create({ assetIds: [other.assetId] })).toBe('common.notFound');
});

test('one form makes one plan for each asset, however often it is listed', async () => {
  const assetId = await secondAsset();
  await create({ assetIds: [plant.assetId, assetId, assetId] });

  expect(plant.all('plans')).toHaveLength(2);
  for (const plan of plant.all('plans')) {
    expect(plan.ownerId).toBe(plant.planner.id);
    expect((await plant.read('assets', plan.assetId)).planIds).toEqual([
      plan.id,
    ]);
  }
});

test('a retired asset among many refuses them all', async () => {
  const assetIds = [await secondAsset(), plant.assetId];
  await retire();
  expect(await create({ assetIds })).toBe('planning.assetRetired');
  expect(plant.all('plans')).toEqual([]);
});

test('retiring an asset adds a line to the history of each plan that it turns off', async () => {
  const on = await weeklyPlan(plant, 'on');
  const off = await weeklyPlan(plant, 'off');
  await plant.planner2.does('plan.switch', { planId: off, active: false });
  await retire();

  const historyOf = async id =>
    (await plant.read('plans', id)).log
      .slice(1)
      .map(entry => [planLogWords(entry).title, entry.userId]);
  expect(await historyOf(on)).toEqual([
    ['Turned off: its asset was retired', plant.planner.id],
  ]);
  expect(await historyOf(off)).toEqual([['Turned off', plant.planner2.id]]);
});

test('retiring an asset turns its plans off, and they cannot be turned on', async () => {
  const planId = await weeklyPlan(plant);
  await retire();
  expect(await plant.read('plans', planId)).toMatchObject({ active: false });
  expect(
    await plant.planner.tries('plan.switch', { planId, active: true }),
  ).toBe('planning.assetRetired');
});

test('an edit conflicts with another person’s, but neither conflicts with the run nor undoes it', async () => {
  const planId = await weeklyPlan(plant);
  const edit = (person, title) =>
    person.tries(
      'plan.edit',
      { planId, title, intervalDays: 7 },
      { version: 1 },
    );
  await plant.decide(draft => runPlan(draft, planId, june(1, '08:05')));

  expect(await edit(plant.planner2, 'Replace the seals')).toBe('applied');
  expect(await edit(plant.planner, 'Oil the seals')).toBe('common.conflict');
  expect(await plant.read('plans', planId)).toMatchObject({
    title: 'Replace the seals',
    nextDue: '2027-06-08',
    ownerId: plant.planner.id,
  });
});

test('today’s order is not missed, so it cannot be skipped', async () => {
  const planId = await weeklyPlan(plant, 'plan', { nextDue: '2027-05-18' });
  expect(missedBy(await plant.read('plans', planId), '2027-06-01')).toBe(2);
  await plant.planner.does('plan.skipMissed', { planId });
  expect(await plant.read('plans', planId)).toMatchObject({
    nextDue: '2027-06-01',
  });
  expect(await plant.planner.tries('plan.skipMissed', { planId })).toBe(
    'planning.nothingMissed',
  );
});

test('coming orders follow each active plan’s rhythm, from today on', () => {
  const plans = [
    { id: 'behind', active: true, nextDue: '2027-05-25', intervalDays: 3 },
    { id: 'daily', active: true, nextDue: '2027-06-05', intervalDays: 1 },
    { id: 'off', active: false, nextDue: '2027-06-02', intervalDays: 1 },
  ];
  const week = comingPlans(plans, {
    first: '2027-05-31',
    length: 7,
    today: '2027-06-01',
  });
  expect(week.map(day => day.map(plan => plan.id).join())).toEqual([
    '',
    '',
    '',
    'behind',
    '',
    'daily',
    'behind,daily',
  ]);
});
