import { z } from 'zod';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import {
  idField,
  instantField,
  limits,
  optionalText,
  requiredText,
} from '../core/fields';
import type { FieldEdit } from './events';
import { onOrder, orderCommand } from './orderCommand';
import type { ServiceOrder } from './records';
import { saveOrder } from './saveOrder';
import { whileOpen, whileStatus } from './states';
import { openStatuses, priorities, type WorkSite } from './terms';

export const estimateField = z.number().positive().max(1000);
export const stepTextField = requiredText(limits.title);
export const workFields = {
  title: requiredText(limits.title),
  description: optionalText(),
  priority: z.enum(priorities),
};

const stepTexts = (order: ServiceOrder) =>
  order.checklist.map(step => step.text);
const placeName = (site: WorkSite) =>
  [site.departmentName, site.locationName].filter(Boolean).join(', ');

function editsBetween(from: ServiceOrder, to: ServiceOrder) {
  const edits: FieldEdit[] = [
    { field: 'title', from: from.title, to: to.title },
    { field: 'description', from: from.description, to: to.description },
    { field: 'priority', from: from.priority, to: to.priority },
    {
      field: 'estimatedHours',
      from: from.estimatedHours,
      to: to.estimatedHours,
    },
    { field: 'steps', from: stepTexts(from), to: stepTexts(to) },
    { field: 'place', from: placeName(from), to: placeName(to) },
  ];
  return edits.filter(
    edit => JSON.stringify(edit.from) !== JSON.stringify(edit.to),
  );
}

/** Makes an open order show its asset's new place or name. It raises no version, so it causes no conflict. */
export function followAsset(scene: Scene, order: ServiceOrder, site: WorkSite) {
  const moved = { ...order, ...site };
  const edits = editsBetween(order, moved);
  return edits.length > 0
    ? saveOrder(scene, moved, { kind: 'edited', data: { edits } })
    : saveOrder(scene, moved);
}

export const editingCommands = {
  // A form sends only the fields that were changed, so a Retry leaves other people's edits alone.
  'order.edit': orderCommand({
    permission: ['order.edit'],
    version: 'raise',
    selfContained: true,
    guard: whileOpen,
    input: onOrder.extend({
      title: workFields.title.optional(),
      description: workFields.description.unwrap().optional(),
      priority: workFields.priority.optional(),
      estimatedHours: estimateField.optional(),
      steps: z
        .array(z.object({ id: idField, text: stepTextField }))
        .max(limits.steps)
        .refine(
          steps => new Set(steps.map(step => step.id)).size === steps.length,
        )
        .optional(),
    }),
    decide(order, input, scene) {
      const edited = {
        ...order,
        title: input.title ?? order.title,
        description: input.description ?? order.description,
        priority: input.priority ?? order.priority,
        estimatedHours: input.estimatedHours ?? order.estimatedHours,
        // A tick vouches for the words that were ticked, so a reworded step is to be done again.
        checklist:
          input.steps?.map(step => ({
            ...step,
            done: order.checklist.some(
              old => old.done && old.id === step.id && old.text === step.text,
            ),
          })) ?? order.checklist,
      };
      const edits = editsBetween(order, edited);
      if (edits.length === 0) refuse('orders.nothingChanged');
      saveOrder(scene, edited, { kind: 'edited', data: { edits } });
    },
  }),

  'order.deadline': orderCommand({
    permission: ['order.deadline'],
    version: 'raise',
    selfContained: true,
    guard: whileStatus(...openStatuses, 'closed'),
    input: onOrder.extend({ deadline: instantField, reason: requiredText() }),
    decide(order, { deadline, reason }, scene) {
      if (deadline === order.deadline)
        refuse('orders.sameDeadline', { field: 'deadline' });
      saveOrder(
        scene,
        { ...order, deadline },
        {
          kind: 'deadlineChanged',
          data: { from: order.deadline, to: deadline },
          reason,
        },
      );
    },
  }),
};
