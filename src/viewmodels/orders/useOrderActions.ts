import { useState } from 'react';
import { bookingText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import type { Action, Offered } from '@ui/Button';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useTable } from '../core/useRecords';
import { useOrderReport } from '../exchange/useOrderReport';
import { useFollowUp } from '../requests/useFollowUp';

type OrderTask =
  | 'pause'
  | 'close'
  | 'cancel'
  | 'schedule'
  | 'deadline'
  | 'comment'
  | 'checklist';

/** What the user may do to an order, as buttons, and the sheet that one of them has opened. */
export function useOrderActions() {
  const { may, run } = useActions();
  const navigate = useNavigate();
  const saveReport = useOrderReport();
  const followUp = useFollowUp();
  const orders = useTable('orders');
  const [opened, setOpened] = useState<{
    kind: OrderTask;
    order: ServiceOrder;
  } | null>(null);

  function on(order: ServiceOrder) {
    const { id: orderId, number } = order;
    const open = (kind: OrderTask) => () => setOpened({ kind, order });
    const sheet = (
      kind: Exclude<OrderTask, 'checklist'>,
      icon: Action['icon'],
    ): Action | false =>
      may(`order.${kind}`, order) && {
        label: t(`orders.actions.${kind}`),
        icon,
        onPress: open(kind),
      };
    const direct = (
      kind: 'start' | 'resume' | 'unschedule',
      icon: Action['icon'],
      done: string,
    ): Action | false =>
      may(`order.${kind}`, order) && {
        label: t(`orders.actions.${kind}`),
        icon,
        onPress: () => run(`order.${kind}`, { orderId }, done),
      };

    const scheduling = sheet(
      'schedule',
      order.startedAt ? 'handOver' : 'scheduled',
    );
    const schedule = scheduling && {
      ...scheduling,
      label: bookingText(order),
    };
    const cancel = sheet('cancel', 'cancel');
    const close = sheet('close', 'confirm');
    const resume = direct(
      'resume',
      'start',
      t('orders.done.resumed', { number }),
    );
    const deadline = sheet('deadline', 'editDeadline');
    const comment = sheet('comment', 'comment');
    const edit: Action | false = may('order.edit', order) && {
      label: t('orders.actions.edit'),
      icon: 'edit',
      onPress: () => navigate.to('EditOrder', { orderId }),
    };

    const next: Offered<Action> = [
      direct('start', 'start', t('orders.done.started', { number })),
      sheet('pause', 'pause'),
      close,
      resume,
    ];
    const others: Offered<Action> = [
      comment,
      edit,
      deadline,
      schedule,
      direct(
        'unschedule',
        'unschedule',
        t('orders.done.unscheduled', { number }),
      ),
      navigate.mayOpen('Assistant') && {
        label: t('orders.actions.ask'),
        icon: 'assistant',
        onPress: () => navigate.to('Assistant', { orderId }),
      },
      {
        label: t('orders.actions.report'),
        icon: 'pdf',
        onPress: () => saveReport(orderId),
      },
      cancel && { ...cancel, kind: 'danger' },
    ];
    return {
      next,
      others,
      schedule,
      deadline,
      comment,
      edit,
      followUp: !order.open && followUp(orderId, order),
      openChecklist: open('checklist'),
    };
  }

  // The copy from when it was opened keeps a sheet, and what was typed in it, if the order is taken away.
  return {
    on,
    task: opened && {
      kind: opened.kind,
      order: orders[opened.order.id] ?? opened.order,
      onClose: () => setOpened(null),
    },
  };
}

export type OrderActions = ReturnType<typeof useOrderActions>;
