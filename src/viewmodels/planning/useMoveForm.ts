import { useState } from 'react';
import { loadChange } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { isOverloaded, sameShift, shiftOf } from '@models/planning/board';
import { useActions } from '../core/useActions';
import { useCommandForm } from '../core/useCommandForm';
import { useNavigate } from '../core/useNavigate';
import { useMoves, type MoveTask } from './useMoves';
import { useWeekOrders } from './useWeekOrders';

export interface MoveFormProps extends MoveTask {
  onReview(task: MoveTask): void;
  onClose(): void;
}

/** A move made by tapping or from the keyboard, under the same rules as a drop. */
export function useMoveForm({
  order,
  onReview,
  onClose,
  ...wish
}: MoveFormProps) {
  const format = useFormat();
  const { today, timeZone } = format;
  const navigate = useNavigate();
  const { may } = useActions();

  const form = useCommandForm('order.schedule', {
    initial: {
      orderId: order.id,
      assigneeId: wish.assigneeId ?? order.assigneeId,
      scheduledStart: wish.scheduledStart ?? order.scheduledStart,
      reason: '',
    },
    onGiveWay: onClose,
    onDone(booking): void {
      onClose();
      moves.announce(before, booking);
    },
  });

  const shift = shiftOf(form.values, timeZone);
  const moves = useMoves(useWeekOrders(shift?.day ?? today).orders, onReview);
  const before = moves.grip(order);
  // A drop that names a person has been asked about already. A day that the sheet suggests has not.
  const [agreed, setAgreed] = useState(
    () => shiftOf(wish, timeZone) ?? shiftOf(order, timeZone),
  );
  const hours = shift ? moves.loadBefore(order, shift) : 0;

  async function submit() {
    const asks = shift && shift.day >= today && !sameShift(shift, agreed);
    if (asks && !(await moves.acceptsLoad(order, shift))) return;
    setAgreed(shift);
    await form.submit();
  }

  async function unschedule() {
    if ((await moves.send(before, null)) !== 'moved') return;
    onClose();
    moves.announce(before, null);
  }

  return {
    form: { ...form, submit },
    load: shift && {
      over: isOverloaded(hours + order.estimatedHours),
      text: t('planning.move.load', {
        name: moves.nameOf(shift.assigneeId),
        day: format.day(shift.day),
        ...loadChange(hours, order.estimatedHours, format),
      }),
    },
    lateness:
      (form.values.scheduledStart ?? 0) > order.deadline
        ? t('planning.move.late', { when: format.dateTime(order.deadline) })
        : null,
    unschedule: may('order.unschedule', order) && unschedule,
    openOrder() {
      onClose();
      navigate.to('Order', { orderId: order.id });
    },
  };
}
