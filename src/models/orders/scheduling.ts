import { z } from 'zod';
import type { Colleague, Profile } from '../admin/records';
import { companyOf, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, instantField, optionalText } from '../core/fields';
import { dayOf } from '../core/time';
import type { Slot } from './events';
import { onOrder, orderCommand } from './orderCommand';
import type { ServiceOrder } from './records';
import { interrupting, saveOrder } from './saveOrder';
import { whileOpen, whileStatus } from './states';
import { pauseOrder } from './working';

const booking = z.object({
  assigneeId: idField,
  scheduledStart: instantField,
  reason: optionalText(),
});

export const canBeAssigned = (
  person: Colleague,
  profile: Profile | undefined,
) => person.active && (profile?.permissions.includes('order.work') ?? false);

/** Moving started work to someone else needs a reason, and pauses it. */
export const isHandOver = (order: ServiceOrder, assigneeId: string) =>
  order.startedAt !== null && order.assigneeId !== assigneeId;

const slotOf = ({ assigneeId, assigneeName, scheduledStart }: Slot): Slot => ({
  assigneeId,
  assigneeName,
  scheduledStart,
});

function placed(order: ServiceOrder, slot: Slot): ServiceOrder {
  const replaced =
    order.assigneeId && order.assigneeId !== slot.assigneeId
      ? [order.assigneeId]
      : [];
  return {
    ...order,
    ...slot,
    formerAssigneeIds: [...new Set([...order.formerAssigneeIds, ...replaced])],
  };
}

export function scheduleOrder(
  scene: Scene,
  order: ServiceOrder,
  { assigneeId, scheduledStart, reason }: z.output<typeof booking>,
) {
  const assignee = scene.get('colleagues', assigneeId);
  if (!canBeAssigned(assignee, scene.get('profiles', assignee.profileId))) {
    refuse('orders.cannotWork', {
      field: 'assigneeId',
      values: { name: assignee.name },
    });
  }
  const { timeZone } = companyOf(scene);
  if (dayOf(scheduledStart, timeZone) < dayOf(scene.at, timeZone))
    refuse('orders.pastDay', { field: 'scheduledStart' });
  if (
    assigneeId === order.assigneeId &&
    scheduledStart === order.scheduledStart
  )
    refuse('orders.nothingChanged');

  const to = { assigneeId, assigneeName: assignee.name, scheduledStart };
  if (order.status === 'pending') {
    return saveOrder(
      scene,
      { ...placed(order, to), status: 'scheduled' },
      { kind: 'scheduled', data: { to } },
    );
  }
  const handOver = isHandOver(order, assigneeId);
  const pauses = order.status === 'inProgress';
  if ((handOver || pauses) && !reason)
    refuse('orders.handOverReason', { field: 'reason' });
  const moved = saveOrder(scene, placed(order, to), {
    kind: 'moved',
    data: { from: slotOf(order), to },
    reason: reason || null,
  });
  return pauses ? pauseOrder(scene, moved, reason) : moved;
}

export const unscheduleOrder = (
  scene: Scene,
  order: ServiceOrder,
  reason: string | null = null,
) =>
  saveOrder(
    scene,
    {
      ...placed(order, {
        assigneeId: null,
        assigneeName: null,
        scheduledStart: null,
      }),
      status: 'pending',
    },
    { kind: 'unscheduled', data: { from: slotOf(order) }, reason },
  );

export const schedulingCommands = {
  'order.schedule': orderCommand({
    permission: ['order.schedule'],
    version: 'raise',
    readsCompany: true,
    guard: whileOpen,
    input: onOrder.extend(booking.shape),
    decide: (order, input, scene) =>
      scheduleOrder(interrupting(scene, order), order, input),
  }),

  'order.unschedule': orderCommand({
    permission: ['order.schedule'],
    version: 'raise',
    guard: whileStatus('scheduled'),
    input: onOrder,
    decide: (order, _input, scene) => unscheduleOrder(scene, order),
  }),
};
