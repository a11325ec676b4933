import { InstantField, ReasonField } from '@components/fields';
import { AssigneeField } from '@components/orders/AssigneeField';
import { t, textsUnder } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import { Note } from '@ui';
import type { FormWith } from '@viewmodels/core/useEntryForm';
import { useBookingTerms } from '@viewmodels/orders/useBookingTerms';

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
  const assignee = form.field('assigneeId');
  const { assignees, pauses, needsReason } = useBookingTerms(
    order,
    assignee.value,
  );
  return (
    <>
      <AssigneeField required choices={assignees} {...assignee} />
      <InstantField
        required
        label={t('orders.fields.start')}
        {...form.field('scheduledStart')}
      />
      {needsReason && (
        <ReasonField
          reasons={textsUnder('orders.reasons.handOver')}
          placeholder={t('orders.pause.placeholder')}
          {...form.field('reason')}
        />
      )}
      {pauses && (
        <Note tone="violet" icon="pause" text={t('orders.schedule.pauses')} />
      )}
    </>
  );
}
