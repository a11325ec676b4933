import { z } from 'zod';
import { holds } from '../access/permissions';
import { defineCommand } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, instantField, limits, requiredText } from '../core/fields';
import { laborEntry } from '../orders/labor';
import { siteOf } from '../orders/site';
import { onRequest, openRequest, tellApprovers } from './reporting';

/** Room for the notes, reasons and comments of a long chain. */
const HELD_TEXT_LIMIT = 20 * limits.text;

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
      labor: z
        .array(
          z.object({ userId: idField, start: instantField, end: instantField }),
        )
        .max(limits.laborEntries),
    }),
    decide({ requestId, orderId, description, labor }, scene) {
      const order = scene.get('orders', orderId);
      const wasAssigned = [
        order.assigneeId,
        ...order.formerAssigneeIds,
      ].includes(scene.actor.id);
      if (!wasAssigned && !holds(scene.actor, 'order.workAny'))
        refuse('requests.neverAssigned');

      // Time that the old order already counts is not booked a second time.
      const bookedUntil = (userId: string, start: number) =>
        order.labor.find(
          entry =>
            entry.userId === userId &&
            entry.start <= start &&
            start < (entry.end ?? 0),
        )?.end ?? start;
      const heldLabor = labor
        .map(({ userId, start, end }) => ({
          userId,
          start: bookedUntil(userId, start),
          end: Math.min(end, scene.now),
        }))
        .filter(({ start, end }) => end > start)
        .map(span => laborEntry(scene, { ...span, id: scene.nextId() }));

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
          followUpOf: { orderId, number },
        }),
      );
    },
  }),
};
