import {
  DowntimeKindField,
  EarlierField,
  SuggestedField,
} from '@components/assets/fields';
import { InstantField } from '@components/fields';
import { dotted, durationText } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { taggedName } from '@i18n/transferWords';
import { t, textsUnder } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { Downtime, Span } from '@models/assets/records';
import type { OrderSummary } from '@models/orders/records';
import { ChipsField, Note, Sheet, TextField } from '@ui';
import type { DowntimeTask } from '@viewmodels/assets/useDowntime';
import {
  useCorrectionForm,
  useEndForm,
  usePastForm,
  useStartForm,
  type DowntimeTaskProps,
} from '@viewmodels/assets/useDowntimeForms';
import type { Bound, FormWith } from '@viewmodels/core/useEntryForm';

const frameOf = (
  { asset, onClose }: DowntimeTaskProps,
  kind: DowntimeTask['kind'],
) => ({
  title: t(`assets.downtime.${kind}`),
  subtitle: taggedName(asset),
  onClose,
});

function CauseFields({
  form,
}: {
  form: FormWith<Pick<Downtime, 'kind' | 'cause'>>;
}) {
  const kind = form.field('kind');
  return (
    <>
      <DowntimeKindField {...kind} />
      <SuggestedField
        required
        icon="note"
        label={t('assets.downtime.fields.cause')}
        usualLabel={t('assets.downtime.fields.usualCauses')}
        usual={textsUnder(
          `assets.downtime.causes.${kind.value ?? 'breakdown'}`,
        )}
        {...form.field('cause')}
      />
    </>
  );
}

function OrderField({
  orders,
  ...field
}: Bound<string> & { orders: OrderSummary[] }) {
  if (orders.length === 0) return null;
  return (
    <ChipsField<string | null>
      {...field}
      label={t('assets.downtime.fields.order')}
      choices={[
        ...orders.map(order => ({
          value: order.id,
          label: `${orderNumber(order)} ${order.title}`,
        })),
        { value: null, label: t('assets.downtime.fields.noOrder') },
      ]}
    />
  );
}

function StartSheet(task: DowntimeTaskProps) {
  const { form, orders } = useStartForm(task);
  return (
    <Sheet
      {...frameOf(task, 'start')}
      form={form}
      submit={{ label: t('assets.downtime.start'), icon: 'downtime' }}
    >
      <CauseFields form={form} />
      <OrderField orders={orders} {...form.field('orderId')} />
      <EarlierField
        invitation={t('assets.downtime.fields.startedEarlier')}
        label={t('assets.downtime.fields.start')}
        {...form.field('start')}
      />
    </Sheet>
  );
}

function EndSheet({
  open,
  ...task
}: DowntimeTaskProps & { open: Omit<Span, 'end'> }) {
  const format = useFormat();
  const form = useEndForm(task, open.id);
  const length = (form.values.end ?? format.now) - open.start;
  return (
    <Sheet
      {...frameOf(task, 'end')}
      form={form}
      submit={{ label: t('assets.downtime.end'), icon: 'running' }}
    >
      <Note
        tone="blue"
        icon="downtime"
        text={dotted(
          t('assets.detail.downSince', { when: format.stamp(open.start) }),
          length > 0 && durationText(length),
        )}
      />
      <EarlierField
        invitation={t('assets.downtime.fields.endedEarlier')}
        label={t('assets.downtime.fields.end')}
        {...form.field('end')}
      />
    </Sheet>
  );
}

function IntervalFields({
  form,
  open,
}: {
  form: FormWith<{ start: number; end: number }>;
  open?: boolean;
}) {
  return (
    <>
      <InstantField
        required
        label={t('assets.downtime.fields.start')}
        {...form.field('start')}
      />
      {!open && (
        <InstantField
          required
          label={t('assets.downtime.fields.end')}
          {...form.field('end')}
        />
      )}
    </>
  );
}

function PastSheet(task: DowntimeTaskProps) {
  const { form, orders } = usePastForm(task);
  return (
    <Sheet
      {...frameOf(task, 'record')}
      form={form}
      submit={{ label: t('common.save'), icon: 'confirm' }}
    >
      <IntervalFields form={form} />
      <CauseFields form={form} />
      <OrderField orders={orders} {...form.field('orderId')} />
    </Sheet>
  );
}

function CorrectionSheet({
  downtime,
  ...task
}: DowntimeTaskProps & { downtime: Downtime }) {
  const { form, strikeOut } = useCorrectionForm(task, downtime);
  return (
    <Sheet
      {...frameOf(task, 'correct')}
      form={form}
      actions={[
        {
          label: t('assets.downtime.strikeOut'),
          icon: 'cancel',
          onPress: strikeOut,
        },
      ]}
      submit={{ label: t('common.save'), icon: 'confirm' }}
    >
      <IntervalFields form={form} open={downtime.end === null} />
      <CauseFields form={form} />
      <TextField
        required
        icon="comment"
        label={t('assets.fields.reason')}
        hint={t('assets.downtime.fields.reasonHint')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}

export function DowntimeSheet({
  task,
  ...props
}: DowntimeTaskProps & { task: DowntimeTask | null }) {
  switch (task?.kind) {
    case 'start':
      return <StartSheet {...props} />;
    case 'record':
      return <PastSheet {...props} />;
    case 'end':
      return <EndSheet {...props} open={task.open} />;
    case 'correct':
      return <CorrectionSheet {...props} downtime={task.downtime} />;
    default:
      return null;
  }
}
