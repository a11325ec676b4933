import { z } from 'zod';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, limits, requiredText } from '../core/fields';
import { editLabor, laborEditsField, laborEntry, stopClock } from './labor';
import { onOrder, orderCommand } from './orderCommand';
import type { ServiceOrder } from './records';
import { saveOrder, timeOn } from './saveOrder';
import { byContributor, byWorker } from './states';

export const workerCommand = {
  permission: ['order.work', 'order.workAny'],
  version: 'raise',
} as const;

function startClock(
  scene: Scene,
  order: ServiceOrder,
  kind: 'started' | 'resumed',
) {
  const start = timeOn(scene, order);
  // The hours are the assignee's even when a planner presses the button for them.
  const entry = laborEntry(scene, {
    id: scene.changeId,
    userId: order.assigneeId ?? scene.actor.id,
    start,
    end: null,
  });
  saveOrder(
    scene,
    {
      ...order,
      status: 'inProgress',
      reason: null,
      startedAt: order.startedAt ?? start,
      labor: [...order.labor, entry],
    },
    { kind, data: {} },
  );
}

export const pauseOrder = (scene: Scene, order: ServiceOrder, reason: string) =>
  saveOrder(
    scene,
    {
      ...order,
      status: 'paused',
      reason,
      labor: stopClock(order.labor, timeOn(scene, order)),
    },
    { kind: 'paused', data: {}, reason },
  );

export const workingCommands = {
  'order.start': orderCommand({
    ...workerCommand,
    readsCompany: true,
    guard: byWorker('scheduled'),
    input: onOrder,
    decide: (order, _input, scene) => startClock(scene, order, 'started'),
  }),

  'order.pause': orderCommand({
    ...workerCommand,
    selfContained: true,
    guard: byWorker('inProgress'),
    input: onOrder.extend({ reason: requiredText() }),
    decide: (order, { reason }, scene) => pauseOrder(scene, order, reason),
  }),

  'order.resume': orderCommand({
    ...workerCommand,
    readsCompany: true,
    guard: byWorker('paused'),
    input: onOrder,
    decide: (order, _input, scene) => startClock(scene, order, 'resumed'),
  }),

  'order.tick': orderCommand({
    ...workerCommand,
    selfContained: true,
    guard: byWorker('inProgress', 'paused'),
    input: onOrder.extend({
      stepId: idField,
      done: z.boolean(),
      seenText: z.string().max(limits.title).optional(),
    }),
    decide(order, { stepId, done, seenText }, scene) {
      const { text } =
        order.checklist.find(step => step.id === stepId) ??
        refuse('orders.stepRemoved');
      if (seenText !== undefined && seenText !== text)
        refuse('orders.stepRemoved');
      const checklist = order.checklist.map(step =>
        step.id === stepId ? { ...step, done } : step,
      );
      saveOrder(
        scene,
        { ...order, checklist },
        { kind: 'checklist', data: { stepId, text, done } },
      );
    },
  }),

  'order.labor': orderCommand({
    ...workerCommand,
    readsCompany: true,
    guard: byWorker('inProgress', 'paused'),
    input: onOrder.extend({ labor: laborEditsField.min(1) }),
    decide(order, input, scene) {
      const { labor, events } = editLabor(scene, order.labor, input.labor);
      if (events.length === 0) refuse('orders.nothingChanged');
      saveOrder(scene, { ...order, labor }, ...events);
    },
  }),

  'order.comment': orderCommand({
    permission: ['order.work', 'order.workAny', 'order.edit'],
    selfContained: true,
    guard: byContributor,
    input: onOrder.extend({ text: requiredText() }),
    decide: (order, { text }, scene) =>
      saveOrder(scene, order, { kind: 'commented', data: { text } }),
  }),
};
