import { t } from '@i18n/translate';
import type { InputOf } from '@models/changes/catalogue';
import { MINUTE } from '@models/core/time';
import type { ServiceOrder } from '@models/orders/records';
import { toast } from '@ui/overlays/toast';
import { useCommandForm } from '../core/useCommandForm';
import type { Unfinished } from '../core/useEntryForm';

export interface TaskProps {
  order: ServiceOrder;
  onClose(): void;
}

const outcomes = {
  'order.pause': 'paused',
  'order.close': 'closed',
  'order.cancel': 'cancelled',
  'order.schedule': 'scheduled',
  'order.deadline': 'saved',
  'order.comment': 'commented',
} as const;

/** The form of a sheet that does one thing to an order, says so, and closes. */
export function useOrderForm<Name extends keyof typeof outcomes>(
  name: Name,
  { order, onClose }: TaskProps,
  initial: Unfinished<InputOf<Name>>,
) {
  return useCommandForm(name, {
    initial: { ...initial, orderId: order.id },
    onGiveWay: onClose,
    onDone() {
      onClose();
      toast(
        t(`orders.done.${outcomes[name as keyof typeof outcomes]}`, {
          number: order.number,
        }),
      );
    },
  });
}

export const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

export function useScheduleForm(task: TaskProps) {
  const { order } = task;
  const scheduledStart = Math.max(order.scheduledStart ?? 0, thisMinute());
  return useOrderForm('order.schedule', task, {
    assigneeId: order.assigneeId,
    scheduledStart,
    reason: '',
  });
}
