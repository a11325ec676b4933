import { z } from 'zod';
import { holds } from '../access/permissions';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, instantField, limits, requiredText } from '../core/fields';
import { laborEntry } from '../orders/labor';
import type { ServiceOrder } from '../orders/records';
import { saveOrder } from '../orders/saveOrder';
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

/** The server's clock ran on until someone else stopped it. The held pause says when work really stopped. */
function stopClockInTime(scene: Scene, order: ServiceOrder, held: HeldSpan[]) {
  const end = held.find(span => span.start === null)?.end ?? 0;
  const from = order.labor.find(
    entry =>
      entry.userId === scene.actor.id &&
      entry.start < end &&
      end < (entry.end ?? 0),
  );
  if (!from) return order;
  const to = { ...from, end };
  return saveOrder(
    scene,
    {
      ...order,
      labor: order.labor.map(entry => (entry === from ? to : entry)),
    },
    { kind: 'labor', data: { from, to } },
  );
}

/** The parts of a span that the old order does not already count. */
function unbooked(order: ServiceOrder, { userId, start, end }: HeldSpan) {
  const booked = order.labor.filter(
    entry => entry.userId === userId && entry.start < end,
  );
  const parts = [];
  let from = start ?? booked.at(-1)?.start ?? end;
  for (const entry of booked) {
    parts.push({ userId, start: from, end: entry.start });
    from = Math.max(from, entry.end ?? end);
  }
  return [...parts, { userId, start: from, end }].filter(
    part => part.end > part.start,
  );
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

      const corrected = stopClockInTime(scene, order, labor);
      const heldLabor = labor
        .flatMap(span =>
          unbooked(corrected, { ...span, end: Math.min(span.end, scene.now) }),
        )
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
