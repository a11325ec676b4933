import { z } from 'zod';
import { endOrderDowntime } from '../assets/orderDowntime';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { requiredText } from '../core/fields';
import { rejectWaitingParts } from '../stock/waitingParts';
import { editLabor, laborEditsField, laborTotals, stopClock } from './labor';
import { onOrder, orderCommand } from './orderCommand';
import type { ServiceOrder } from './records';
import { interrupting, saveOrder, timeOn } from './saveOrder';
import { byWorker, whileOpen } from './states';
import { workerCommand } from './working';

const ending = onOrder.extend({
  labor: laborEditsField.default([]),
  runningAgain: z.boolean().default(false),
});

/** What closing and cancelling share: the clock stops, and nothing is left waiting on the order. */
function windUp(
  scene: Scene,
  order: ServiceOrder,
  input: z.output<typeof ending>,
) {
  const endedAt = timeOn(scene, order);
  const stopped = stopClock(order.labor, endedAt, input.labor);
  const edits = input.labor.map(edit => ({
    ...edit,
    end: edit.end ?? endedAt,
  }));
  const { labor, events } = editLabor(scene, stopped, edits);
  if (input.runningAgain) endOrderDowntime(scene, order, endedAt);
  rejectWaitingParts(scene, order);
  return { ended: { ...order, endedAt, labor, waitingPartIds: [] }, events };
}

export const endingCommands = {
  'order.close': orderCommand({
    ...workerCommand,
    guard: byWorker('inProgress', 'paused'),
    input: ending.extend({ notes: requiredText() }),
    decide(order, input, scene) {
      const unticked = order.checklist
        .filter(step => !step.done)
        .map(step => step.text);
      if (unticked.length > 0) {
        refuse('orders.stepsLeft', {
          values: { count: unticked.length, steps: unticked.join('; ') },
        });
      }
      const { notes } = input;
      const { ended, events } = windUp(scene, order, input);
      saveOrder(
        scene,
        {
          ...ended,
          status: 'closed',
          reason: null,
          notes,
          closedAt: ended.endedAt,
          deadlineAtClose: order.deadline,
        },
        ...events,
        {
          kind: 'closed',
          data: { laborHours: laborTotals(ended.labor).laborHours },
          reason: notes,
        },
      );
    },
  }),

  'order.cancel': orderCommand({
    permission: ['order.cancel'],
    version: 'raise',
    guard: whileOpen,
    input: ending.extend({ reason: requiredText() }),
    decide(order, input, given) {
      const scene = interrupting(given, order);
      const { reason } = input;
      const { ended, events } = windUp(scene, order, input);
      saveOrder(scene, { ...ended, status: 'cancelled', reason }, ...events, {
        kind: 'cancelled',
        data: {},
        reason,
      });
    },
  }),
};
