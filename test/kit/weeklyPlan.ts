/** Gives the plant's pump a 7-day plan that is due on 1 June 2027, unless `fields` say otherwise. */
export async function weeklyPlan(plant, key = 'plan', fields = {}) {
  const planId = plant.id(key);
  await plant.planner.does(
    'plan.create',
    planInput(plant, { planId, ...fields }),
  );
  return planId;
}

export const planInput = (plant, fields = {}) => ({
  planId: plant.id('plan'),
  assetIds: [plant.assetId],
  title: 'Check the seals',
  intervalDays: 7,
  nextDue: '2027-06-01',
  ...fields,
});
