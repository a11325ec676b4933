import { ReasonField } from '@components/fields';
import { QuantityBoxes } from '@components/stock/PartRequestCard';
import { QuantityField } from '@components/stock/QuantityField';
import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { t, textsUnder } from '@i18n/translate';
import { Sheet, TextField } from '@ui';
import type { OpenPartTask } from '@viewmodels/stock/usePartActions';
import {
  useIssue,
  usePartRejection,
  useReturn,
} from '@viewmodels/stock/usePartForms';

type Task = NonNullable<OpenPartTask>;

const about = ({ request, onClose }: Task) => ({
  onClose,
  subtitle: dotted(
    orderNumber({ number: request.orderNumber }),
    request.itemName,
    request.requestedByName,
  ),
});

function IssueSheet(task: Task) {
  const form = useIssue(task);
  return (
    <Sheet
      title={t('stock.issue.title')}
      {...about(task)}
      form={form}
      submit={{ label: t('stock.actions.issue'), icon: 'issue' }}
    >
      <QuantityBoxes {...task} />
      <QuantityField
        required
        label={t('stock.fields.qty')}
        unit={task.request.unit}
        hint={t('stock.issue.hint')}
        onSubmit={form.submit}
        {...form.field('qty')}
      />
    </Sheet>
  );
}

function ReturnSheet(task: Task) {
  const form = useReturn(task);
  return (
    <Sheet
      title={t('stock.return.title')}
      {...about(task)}
      form={form}
      submit={{ label: t('stock.actions.return'), icon: 'giveBack' }}
    >
      <QuantityField
        required
        label={t('stock.fields.qty')}
        unit={task.request.unit}
        hint={t('stock.return.hint')}
        {...form.field('qty')}
      />
      <TextField
        icon="note"
        label={t('stock.fields.note')}
        placeholder={t('stock.return.notePlaceholder')}
        {...form.field('note')}
      />
    </Sheet>
  );
}

function RejectionSheet(task: Task) {
  const form = usePartRejection(task);
  return (
    <Sheet
      title={t('stock.reject.title')}
      {...about(task)}
      form={form}
      submit={{
        label: t('stock.reject.action'),
        icon: 'cancel',
        kind: 'danger',
      }}
    >
      <ReasonField
        reasons={textsUnder('stock.reject.reasons')}
        placeholder={t('stock.reject.placeholder')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}

const sheets = {
  issue: IssueSheet,
  return: ReturnSheet,
  reject: RejectionSheet,
};

export function PartTaskSheet({ task }: { task: OpenPartTask }) {
  if (!task) return null;
  const TaskSheet = sheets[task.step];
  return <TaskSheet {...task} />;
}
