import { sceneOf } from '../changes/command';
import type { Draft } from '../changes/draft';
import { addDays, dayOf, endOfDay, type Day } from '../core/time';
import { openOrder } from '../orders/opening';
import { siteFor } from '../orders/site';
import { usualDeadline } from '../orders/states';
import { retirePlans } from './planLog';
import type { PreventivePlan } from './records';

export const awaitsRun = (plan: PreventivePlan, today: Day) =>
  plan.active && plan.nextDue <= today && (plan.servedOn ?? '') < today;

/** One plan's turn in the daily run. However often it is called, it acts once per local day. */
export function runPlan(draft: Draft, planId: string, now: number) {
  const plan = draft.get('plans', planId);
  const { timeZone } = draft.get('companies', plan.companyId);
  const today = dayOf(now, timeZone);
  if (!awaitsRun(plan, today)) return 'idle';

  const id = `${plan.id}_${today}`;
  // The plan signs its own order, so its owner is told like anyone else.
  const actor = {
    id: plan.id,
    companyId: plan.companyId,
    name: plan.title,
    permissions: [],
  };
  const scene = sceneOf(draft, { actor, changeId: id, at: now, now });

  if (draft.get('assets', plan.assetId).lifecycle === 'retired') {
    retirePlans(scene, [planId]);
    return 'idle';
  }
  const served = { ...plan, servedOn: today };
  if (plan.lastOrderId && draft.find('orders', plan.lastOrderId)?.open) {
    draft.save('plans', served);
    return 'blocked';
  }

  const dueOn = dayOf(usualDeadline(plan.priority, now), timeZone);
  openOrder(
    scene,
    {
      ...siteFor(draft, { assetId: plan.assetId, locationId: null }),
      id,
      type: 'preventive',
      planId,
      plannerId: plan.ownerId,
      title: plan.title,
      description: '',
      priority: plan.priority,
      estimatedHours: plan.estimatedHours,
      steps: plan.checklist,
      // The run comes at night, and nobody should arrive to an order that is already late.
      deadline: endOfDay(dueOn, timeZone),
    },
    { kind: 'created', data: { origin: 'plan' } },
  );
  draft.save('plans', {
    ...served,
    lastOrderId: id,
    nextDue: addDays(plan.nextDue, plan.intervalDays),
  });
  return 'ordered';
}
