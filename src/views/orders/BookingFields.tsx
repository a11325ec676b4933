import { InstantField, ReasonField } from '@components/fields';
import { AssigneeField } from '@components/orders/AssigneeField';
import { t, textsUnder } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import { isHandOver } from '@models/orders/scheduling';
import { Note } from '@ui';
import type { FormWith } from '@viewmodels/core/useEntryForm';
import { useAssigneeChoices } from '@viewmodels/orders/useAssigneeChoices';

interface Props {
  order: ServiceOrder;
  form: FormWith<{
    assigneeId: string;
    scheduledStart: number;
    reason: string;
  }>;
}

/** Who does an order and when, with a reason if that interrupts or hands over started work. */
export function BookingFields({ order, form }: Props) {
  const assignees = useAssigneeChoices(order.departmentId);
  const assignee = form.field('assigneeId');
  const pauses = order.status === 'inProgress';
  return (
    <>
      <AssigneeField required choices={assignees} {...assignee} />
      <InstantField
        required
        label={t('orders.fields.start')}
        {...form.field('scheduledStart')}
      />
      {(pauses || isHandOver(order, assignee.value ?? '')) && (
        <ReasonField
          reasons={textsUnder('orders.reasons.handOver')}
          {...form.field('reason')}
        />
      )}
      {pauses && (
        <Note tone="violet" icon="pause" text={t('orders.schedule.pauses')} />
      )}
    </>
  );
}
