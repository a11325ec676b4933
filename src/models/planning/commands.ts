import { z } from 'zod';
import type { Colleague, Profile } from '../admin/records';
import type { Asset } from '../assets/records';
import { saveAsset } from '../assets/saveAsset';
import { companyOf, defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import {
  dayField,
  idField,
  limits,
  optionalId,
  requiredText,
} from '../core/fields';
import { dayOf, type Day } from '../core/time';
import { estimateField, stepTextField } from '../orders/editing';
import { priorities } from '../orders/terms';
import { savePlan } from './planLog';
import { daysBetween, dueAfterSkip, missedBy } from './recurrence';

export const planLimits = {
  assetsAtOnce: 100,
  perAsset: 100,
  /** Ten years: the longest interval, and the furthest that a due date may be from today. */
  days: 3653,
} as const;

export const intervalField = z.number().int().min(1).max(planLimits.days);
const onPlan = z.object({ planId: idField.max(120) });
const planFields = onPlan.extend({
  title: requiredText(limits.title),
  intervalDays: intervalField,
  checklist: z.array(stepTextField).max(limits.steps).default([]),
  priority: z.enum(priorities).default('medium'),
  estimatedHours: estimateField.default(1),
  ownerId: optionalId,
});
const managing = {
  subject: ['plans', 'planId'],
  permission: ['plan.manage'],
} as const;

export const canOwnPlans = (person: Colleague, profile: Profile | undefined) =>
  person.active && (profile?.permissions.includes('plan.manage') ?? false);

function checkedOwner(scene: Scene, chosenId: string | null, usualId: string) {
  if (!chosenId || chosenId === usualId) return usualId;
  const owner = scene.get('colleagues', chosenId);
  return canOwnPlans(owner, scene.get('profiles', owner.profileId))
    ? chosenId
    : refuse('planning.cannotOwn', {
        field: 'ownerId',
        values: { name: owner.name },
      });
}

const todayIn = (scene: Scene) => dayOf(scene.at, companyOf(scene).timeZone);

/** Catches a mistyped year, which would otherwise make an order every day. */
const checkedDue = (scene: Scene, due: Day) =>
  Math.abs(daysBetween(todayIn(scene), due)) <= planLimits.days
    ? due
    : refuse('planning.dueTooFar', { field: 'nextDue' });

function requireInService({ lifecycle, tag }: Asset) {
  if (lifecycle === 'retired')
    refuse('planning.assetRetired', { field: 'assetIds', values: { tag } });
}

export const planningCommands = {
  /** Makes a plan of its own for each asset. The first takes the given id. */
  'plan.create': defineCommand({
    ...managing,
    creates: true,
    readsCompany: true,
    input: planFields.extend({
      assetIds: z.array(idField).min(1).max(planLimits.assetsAtOnce),
      nextDue: dayField,
    }),
    decide({ planId, assetIds, ...fields }, scene) {
      const shared = {
        ...fields,
        companyId: scene.actor.companyId,
        nextDue: checkedDue(scene, fields.nextDue),
        ownerId: checkedOwner(scene, fields.ownerId, scene.actor.id),
        version: 1,
        active: true,
        lastOrderId: null,
        servedOn: null,
        log: [],
      };
      scene.getAll('assets', [...new Set(assetIds)]).forEach((asset, index) => {
        requireInService(asset);
        if (asset.planIds.length >= planLimits.perAsset) {
          refuse('planning.tooManyPlans', {
            field: 'assetIds',
            values: { tag: asset.tag, limit: planLimits.perAsset },
          });
        }
        const id = index === 0 ? planId : `${planId}-${index + 1}`;
        savePlan(
          scene,
          { ...shared, id, assetId: asset.id },
          { kind: 'created' },
        );
        saveAsset(scene, { ...asset, planIds: [...asset.planIds, id] });
      });
    },
  }),

  'plan.edit': defineCommand({
    ...managing,
    version: 'raise',
    readsCompany: true,
    // Left out, the date stays wherever the daily run has taken it meanwhile.
    input: planFields.extend({ nextDue: dayField.optional() }),
    decide({ planId, ...fields }, scene) {
      const plan = scene.get('plans', planId);
      const nextDue = fields.nextDue
        ? checkedDue(scene, fields.nextDue)
        : plan.nextDue;
      const ownerId = checkedOwner(scene, fields.ownerId, plan.ownerId);
      savePlan(
        scene,
        { ...plan, ...fields, nextDue, ownerId },
        { kind: 'edited', from: plan.nextDue, to: nextDue },
      );
    },
  }),

  'plan.switch': defineCommand({
    ...managing,
    input: onPlan.extend({ active: z.boolean() }),
    decide({ planId, active }, scene) {
      const plan = scene.get('plans', planId);
      if (plan.active === active) return;
      if (active) requireInService(scene.get('assets', plan.assetId));
      savePlan(
        scene,
        { ...plan, active },
        { kind: active ? 'turnedOn' : 'turnedOff' },
      );
    },
  }),

  'plan.skipMissed': defineCommand({
    ...managing,
    readsCompany: true,
    input: onPlan,
    decide({ planId }, scene) {
      const plan = scene.get('plans', planId);
      const count = missedBy(plan, todayIn(scene));
      if (count === 0) refuse('planning.nothingMissed');
      const nextDue = dueAfterSkip(plan, todayIn(scene));
      savePlan(
        scene,
        { ...plan, nextDue },
        { kind: 'skipped', count, from: plan.nextDue, to: nextDue },
      );
    },
  }),
};
