import { dayOf, HOUR } from '@models/core/time';
import { runPlan } from '@models/planning/runPlan';
import type { Story } from './story';

/** Days are counted from today. The order made on `leftOpen` is never done, so its plan falls behind. */
const plans = [
  {
    key: 'boiler',
    title: 'Boiler safety checks',
    tags: ['B-01'],
    every: 7,
    first: -27,
    hours: 1.5,
    priority: 'high',
    by: 'technician',
    steps: [
      'Blow down the gauge glasses',
      'Test the low-water alarm',
      'Ease the safety valve',
      'Record the water hardness',
    ],
  },
  {
    key: 'grease',
    title: 'Grease the bearings',
    tags: ['FL-01', 'LB-03', 'WR-04'],
    every: 14,
    first: -12,
    hours: 1,
    priority: 'medium',
    by: 'mei',
    steps: [
      'Lock out the machine',
      'Wipe each nipple',
      'Give two shots of food-grade grease',
    ],
  },
  {
    key: 'filters',
    title: 'Change the air filters',
    tags: ['AHU-3'],
    every: 90,
    first: -85,
    hours: 2,
    priority: 'low',
    by: 'jon',
    steps: [
      'Note the pressure drop',
      'Fit new panel and bag filters',
      'Check the belt tension',
    ],
  },
  {
    key: 'generator',
    title: 'Run the generator on load',
    tags: ['GEN-1'],
    every: 7,
    first: -25,
    leftOpen: -18,
    hours: 1,
    priority: 'low',
    by: 'ana',
    steps: [
      'Check oil, coolant and fuel',
      'Run 30 minutes on load',
      'Return the switch to auto',
    ],
  },
  {
    key: 'probes',
    title: 'Calibrate the temperature probes',
    tags: ['PA-10'],
    every: 180,
    first: 8,
    hours: 3,
    priority: 'high',
    by: 'mei',
    steps: [
      'Compare each probe with the reference',
      'Test the divert valve',
      'File the certificate',
    ],
  },
] as const;

/** Preventive plans with some weeks behind them, whose orders come from the daily run's own code. */
export function addPlans({ at, day, id, plant, people }: Story) {
  const { planner } = people;

  async function carryOut(
    plan: (typeof plans)[number],
    planId: string,
    start: number,
  ) {
    const worker = people[plan.by];
    const orderId = (await plant.read('plans', planId)).lastOrderId ?? '';
    await planner.does('order.schedule', {
      orderId,
      assigneeId: worker.id,
      scheduledStart: start,
    });
    await worker.does('order.start', { orderId });
    plant.setClock(start + plan.hours * HOUR);
    for (const step of (await plant.read('orders', orderId)).checklist)
      await worker.does('order.tick', { orderId, stepId: step.id, done: true });
    await worker.does('order.close', {
      orderId,
      notes: 'Done as planned. Nothing unusual.',
    });
  }

  for (const plan of plans) {
    const firstId = id(`plan ${plan.key}`);
    at(day(Math.min(plan.first, 0) - 3, '10:00'), () =>
      planner.does('plan.create', {
        planId: firstId,
        assetIds: plan.tags.map(id),
        title: plan.title,
        intervalDays: plan.every,
        nextDue: dayOf(day(plan.first, '12:00'), plant.timeZone),
        checklist: [...plan.steps],
        priority: plan.priority,
        estimatedHours: plan.hours,
      }),
    );
    plan.tags.forEach((_tag, index) => {
      const planId = index === 0 ? firstId : `${firstId}-${index + 1}`;
      for (let due: number = plan.first; due < 0; due += plan.every) {
        at(day(due, '00:05'), () =>
          plant.decide(draft => runPlan(draft, planId, plant.now())),
        );
        if ('leftOpen' in plan && due === plan.leftOpen) break;
        const start = day(due, '05:00') + index * plan.hours * HOUR;
        at(start, () => carryOut(plan, planId, start));
      }
    });
  }
}
