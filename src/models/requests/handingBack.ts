import { z } from 'zod';
import { holds } from '../access/permissions';
import { defineCommand } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, instantField, limits, requiredText } from '../core/fields';
import { laborEntry } from '../orders/labor';
import type { ServiceOrder } from '../orders/records';
import { siteOf } from '../orders/site';
import { onRequest, openRequest, tellApprovers } from './reporting';

/** Room for the notes, reasons and comments of a long chain. */
const HELD_TEXT_LIMIT = 20 * limits.text;

/** A null start carries on from a clock that the server had already started. */
const heldSpan = z.object({
  userId: idField,
  start: instantField.nullable(),
  end: instantField,
});
export type HeldSpan = z.infer<typeof heldSpan>;

/** Time that the old order already counts is not booked a second time. */
function unbookedStart(order: ServiceOrder, { userId, start, end }: HeldSpan) {
  const booked = order.labor
    .filter(entry => entry.userId === userId && entry.start < end)
    .at(-1);
  return booked ? Math.max(start ?? 0, booked.end ?? end) : (start ?? end);
}

export const handBackCommands = {
  /** "Send to planner": work done offline on an order that has since ended or changed hands. */
  'request.handBack': defineCommand({
    subject: onRequest,
    creates: true,
    permission: 'member',
    input: z.object({
      requestId: idField,
      orderId: idField,
      description: requiredText(HELD_TEXT_LIMIT),
      labor: z.array(heldSpan).max(limits.laborEntries),
      tickedStepIds: z.array(idField).max(limits.steps),
    }),
    decide({ requestId, orderId, description, labor, tickedStepIds }, scene) {
      const order = scene.get('orders', orderId);
      const wasAssigned = [
        order.assigneeId,
        ...order.formerAssigneeIds,
      ].includes(scene.actor.id);
      if (!wasAssigned && !holds(scene.actor, 'order.workAny'))
        refuse('requests.neverAssigned');

      const heldLabor = labor
        .map(span => ({
          userId: span.userId,
          start: unbookedStart(order, span),
          end: Math.min(span.end, scene.now),
        }))
        .filter(({ start, end }) => end > start)
        .map(span => laborEntry(scene, { ...span, id: scene.nextId() }));
      const heldSteps = order.checklist
        .filter(step => tickedStepIds.includes(step.id))
        .map(step => step.text);

      const { title, priority, number } = order;
      tellApprovers(
        scene,
        openRequest(scene, {
          ...siteOf(order),
          id: requestId,
          title,
          description,
          priority,
          heldLabor,
          heldSteps,
          followUpOf: { orderId, number },
        }),
      );
    },
  }),
};
