import { z } from 'zod';
import { holds, meets } from '../access/permissions';
import { endOrderDowntime } from '../assets/orderDowntime';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, instantField, limits, requiredText } from '../core/fields';
import { laborEntry, uncounted } from '../orders/labor';
import type { ServiceOrder } from '../orders/records';
import { saveOrder, type NewEvent } from '../orders/saveOrder';
import { siteOf } from '../orders/site';
import type { LaborEntry } from '../orders/terms';
import { workerCommand } from '../orders/working';
import { onRequest, openRequest, tellApprovers } from './reporting';

/** Room for the notes, reasons and comments of a long chain. */
const HELD_TEXT_LIMIT = 20 * limits.text;

/** A null start carries on from a clock that the server had already started. */
const heldSpan = z.object({
  id: idField.optional(),
  userId: idField,
  start: instantField.nullable(),
  end: instantField,
  /** Nobody stopped it, so the work may have gone on past its end. */
  running: z.boolean().optional(),
  removed: z.boolean().optional(),
});
export type HeldSpan = z.infer<typeof heldSpan>;

function cutTo(told: HeldSpan, entry: LaborEntry) {
  if (entry.end === null) return entry;
  if (told.removed || told.userId !== entry.userId) return null;
  const start = Math.max(entry.start, told.start ?? 0);
  const end = told.running ? entry.end : Math.min(entry.end, told.end);
  if (end <= start) return told.start === null ? entry : null;
  const shorter = end - start < entry.end - entry.start;
  return shorter ? { ...entry, start, end } : entry;
}

/** The server's clock ran on until someone else stopped it. The held work says how long it really took. */
function stopClockInTime(scene: Scene, order: ServiceOrder, held: HeldSpan[]) {
  const events: NewEvent[] = [];
  const labor = order.labor.flatMap(from => {
    const told = held.find(({ id, start }) =>
      id ? id === from.id : start === null,
    );
    const to =
      told && from.userId === scene.actor.id ? cutTo(told, from) : from;
    if (to !== from) events.push({ kind: 'labor', data: { from, to } });
    return to ?? [];
  });
  if (events.length > 0) saveOrder(scene, { ...order, labor }, ...events);
  return labor;
}

/** The held hours that the old order does not already count. */
function unbooked(scene: Scene, booked: LaborEntry[], held: HeldSpan[]) {
  const entries: LaborEntry[] = [];
  for (const span of held.filter(({ removed }) => !removed)) {
    const { id, userId } = span;
    const end = Math.min(span.end, scene.now);
    const carriedOn = booked.filter(entry =>
      id ? entry.id === id : entry.userId === userId && entry.start < end,
    );
    const start = span.start ?? carriedOn.at(-1)?.start ?? end;
    for (const part of uncounted([...booked, ...entries], {
      userId,
      start,
      end,
    }))
      entries.push(laborEntry(scene, { ...part, id: scene.nextId() }));
  }
  return entries;
}

export const handBackCommands = {
  /** "Send to planner": work done offline on an order that has since ended or changed hands. */
  'request.handBack': defineCommand({
    subject: onRequest,
    creates: true,
    permission: 'member',
    readsCompany: true,
    input: z.object({
      requestId: idField,
      orderId: idField,
      description: requiredText(HELD_TEXT_LIMIT),
      labor: z.array(heldSpan).max(limits.laborEntries),
      tickedStepIds: z.array(idField).max(limits.steps),
      runningAgainAt: instantField.optional(),
    }),
    decide({ requestId, orderId, description, ...work }, scene) {
      const { labor, tickedStepIds, runningAgainAt } = work;
      const order = scene.get('orders', orderId);
      const wasAssigned = [
        order.assigneeId,
        ...order.formerAssigneeIds,
      ].includes(scene.actor.id);
      if (!wasAssigned && !holds(scene.actor, 'order.workAny'))
        refuse('requests.neverAssigned');

      const booked = stopClockInTime(scene, order, labor);
      const heldLabor = unbooked(scene, booked, labor);
      if (runningAgainAt && meets(scene.actor, workerCommand.permission))
        endOrderDowntime(scene, order, Math.min(runningAgainAt, scene.now));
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
