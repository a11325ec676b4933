import type { Scene } from '../changes/command';
import type { PlanHappening, PreventivePlan } from './records';

const ENTRIES_KEPT = 500;

/** Saves a plan with a line in its history. */
export function savePlan(
  scene: Scene,
  plan: PreventivePlan,
  what: PlanHappening,
) {
  const { at, actor } = scene;
  const entry = { ...what, at, userId: actor.id, userName: actor.name };
  scene.save('plans', {
    ...plan,
    log: [...plan.log, entry].slice(-ENTRIES_KEPT),
  });
}

/** Turns off those of a retired asset's plans that are on. */
export function retirePlans(scene: Scene, planIds: readonly string[]) {
  scene.prefetch(planIds.map(id => ({ collection: 'plans', id })));
  for (const id of planIds) {
    const plan = scene.find('plans', id);
    if (plan?.active)
      savePlan(
        scene,
        { ...plan, active: false },
        { kind: 'turnedOff', assetRetired: true },
      );
  }
}
