import { InstantField, ReasonField } from '@components/fields';
import { bookingText } from '@i18n/orderWords';
import { t, textsUnder } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Note, Sheet, Text, TextField } from '@ui';
import {
  useOrderActions,
  type OrderActions,
} from '@viewmodels/orders/useOrderActions';
import {
  useOrderForm,
  useScheduleForm,
  type TaskProps,
} from '@viewmodels/orders/useOrderForms';
import { BookingFields } from './BookingFields';
import { WholeChecklist } from './Checklist';
import { CancelSheet, CloseSheet } from './EndingSheets';

function PauseSheet(task: TaskProps) {
  const form = useOrderForm('order.pause', task, { reason: '' });
  return (
    <Sheet
      title={t('orders.pause.title', { number: task.order.number })}
      form={form}
      submit={{ label: t('orders.pause.action'), icon: 'pause' }}
      onClose={task.onClose}
    >
      <ReasonField
        reasons={textsUnder('orders.reasons.pause')}
        placeholder={t('orders.pause.placeholder')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}

function DeadlineSheet(task: TaskProps) {
  const { deadline } = task.order;
  const format = useFormat();
  const form = useOrderForm('order.deadline', task, { deadline, reason: '' });
  return (
    <Sheet
      title={t('orders.actions.deadline')}
      subtitle={t('orders.deadline.now', { when: format.dateTime(deadline) })}
      form={form}
      submit={{ label: t('orders.deadline.action'), icon: 'confirm' }}
      onClose={task.onClose}
    >
      <InstantField
        required
        bareDate="end"
        label={t('orders.deadline.label')}
        hint={t('orders.deadline.hint')}
        {...form.field('deadline')}
      />

      <ReasonField
        reasons={textsUnder('orders.reasons.deadline')}
        placeholder={t('orders.deadline.placeholder')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}

function ScheduleSheet(task: TaskProps) {
  const form = useScheduleForm(task);
  return (
    <Sheet
      title={t('orders.schedule.title', {
        action: bookingText(task.order),
        number: task.order.number,
      })}
      subtitle={task.order.title}
      form={form}
      submit={{ label: t('common.save'), icon: 'confirm' }}
      onClose={task.onClose}
    >
      <BookingFields order={task.order} form={form} />
    </Sheet>
  );
}

function CommentSheet(task: TaskProps) {
  const form = useOrderForm('order.comment', task, { text: '' });
  const label = t('orders.actions.comment');
  return (
    <Sheet
      title={label}
      form={form}
      submit={{ label: t('orders.comment.action'), icon: 'send' }}
      onClose={task.onClose}
    >
      <TextField
        multiline
        unlabelled
        autoFocus
        icon="comment"
        label={label}
        placeholder={t('orders.comment.placeholder')}
        {...form.field('text')}
      />
    </Sheet>
  );
}

function ChecklistSheet({ order, onClose }: TaskProps) {
  const { edit } = useOrderActions().on(order);
  const editSteps = edit && {
    ...edit,
    label: t('orders.actions.editSteps'),
    onPress() {
      onClose();
      edit.onPress();
    },
  };
  return (
    <Sheet
      title={t('orders.fields.steps')}
      subtitle={order.title}
      actions={[editSteps, { label: t('common.done'), onPress: onClose }]}
      onClose={onClose}
    >
      {order.checklist.length === 0 ? (
        <Text kind="note">{t('orders.detail.noSteps')}</Text>
      ) : (
        <WholeChecklist order={order} />
      )}
      {order.open && !order.startedAt && order.checklist.length > 0 && (
        <Note tone="blue" text={t('orders.detail.startToTick')} />
      )}
    </Sheet>
  );
}

const sheets = {
  pause: PauseSheet,
  close: CloseSheet,
  cancel: CancelSheet,
  schedule: ScheduleSheet,
  deadline: DeadlineSheet,
  comment: CommentSheet,
  checklist: ChecklistSheet,
};

export function OrderTaskSheet({ task }: Pick<OrderActions, 'task'>) {
  if (!task) return null;
  const TaskSheet = sheets[task.kind];
  return <TaskSheet {...task} />;
}
