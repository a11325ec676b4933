import { useState } from 'react';
import { ReasonField } from '@components/fields';
import { LaborRows } from '@components/orders/LaborRows';
import { t, textsUnder } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import type { ServiceOrder } from '@models/orders/records';
import { Button, ChipsField, Field, Note, Sheet, TextField } from '@ui';
import type { Bound } from '@viewmodels/core/useEntryForm';
import {
  useEndingLabor,
  useHasOpenDowntime,
  type LaborEdit,
} from '@viewmodels/orders/useLabor';
import { useLaborSoFar } from '@viewmodels/orders/useOrder';
import { useOrderForm, type TaskProps } from '@viewmodels/orders/useOrderForms';
import { Checklist } from './Checklist';
import { LaborSheet, type LaborSheetProps } from './LaborSheet';

interface LooseEndsProps {
  order: ServiceOrder;
  edits: Bound<LaborEdit[]>;
  runningAgain: Bound<boolean> | false;
}

/** What is still open on an order that is about to end: downtime, part requests and the clock. */
function LooseEnds({ order, edits, runningAgain }: LooseEndsProps) {
  const format = useFormat();
  const { labor, running, forgotten, save } = useEndingLabor(order, edits);
  const { line } = useLaborSoFar(labor);
  const [adjusting, setAdjusting] = useState(false);
  const [editing, setEditing] = useState<Pick<LaborSheetProps, 'entry'> | null>(
    null,
  );

  const answers = [
    { value: true, label: t('orders.close.running'), icon: 'running' },
    { value: false, label: t('orders.close.stillDown'), icon: 'downtime' },
  ] as const;
  return (
    <>
      {runningAgain && (
        <ChipsField<boolean>
          required
          label={t('orders.close.runningAgain')}
          choices={answers}
          {...runningAgain}
        />
      )}
      {order.waitingPartIds.length > 0 && (
        <Note
          tone="amber"
          icon="stock"
          text={t('orders.close.parts', { count: order.waitingPartIds.length })}
        />
      )}
      {order.startedAt !== null && (
        <Note
          tone={forgotten ? 'amber' : 'blue'}
          icon="labor"
          title={running && line}
          text={
            running
              ? t('orders.close.clock', { when: format.stamp(running.start) })
              : line
          }
          action={
            !adjusting && {
              label: t('orders.close.adjust'),
              onPress: () => setAdjusting(true),
            }
          }
        />
      )}
      {adjusting && (
        <>
          <LaborRows labor={labor} onPress={entry => setEditing({ entry })} />
          <Button
            kind="soft"
            icon="add"
            label={t('orders.labor.add')}
            onPress={() => setEditing({})}
          />
        </>
      )}
      <Note text={edits.error} />
      {editing && (
        <LaborSheet
          {...editing}
          onSave={save}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

/** Whether to ask is settled on opening, as the answer is then required. */
function useEndingDefaults(order: ServiceOrder) {
  const [down] = useState(useHasOpenDowntime(order));
  return { down, initial: { labor: [], runningAgain: down ? null : false } };
}

export function CloseSheet(task: TaskProps) {
  const { order } = task;
  const { down, initial } = useEndingDefaults(order);
  const form = useOrderForm('order.close', task, { ...initial, notes: '' });
  const [doneBefore] = useState(
    order.checklist.filter(step => step.done).map(step => step.id),
  );
  const steps = order.checklist.filter(
    step => !step.done || !doneBefore.includes(step.id),
  );
  const settled =
    form.refusal?.code === 'orders.stepsLeft' && steps.every(step => step.done);
  return (
    <Sheet
      title={t('orders.close.title', { number: order.number })}
      subtitle={order.title}
      form={settled ? { ...form, problem: null } : form}
      submit={{ label: t('orders.actions.close'), icon: 'confirm' }}
      onClose={task.onClose}
    >
      {steps.length > 0 && (
        <Field label={t('orders.close.stepsLeft')}>
          <Checklist order={order} steps={steps} />
        </Field>
      )}
      <TextField
        required
        multiline
        icon="note"
        label={t('orders.fields.notes')}
        placeholder={t('orders.close.placeholder')}
        {...form.field('notes')}
      />
      <LooseEnds
        order={order}
        edits={form.field('labor')}
        runningAgain={down && form.field('runningAgain')}
      />
    </Sheet>
  );
}

export function CancelSheet(task: TaskProps) {
  const { order } = task;
  const { down, initial } = useEndingDefaults(order);
  const form = useOrderForm('order.cancel', task, { ...initial, reason: '' });
  return (
    <Sheet
      title={t('orders.cancel.title', { number: order.number })}
      form={form}
      submit={{
        label: t('orders.actions.cancel'),
        icon: 'cancel',
        kind: 'danger',
      }}
      onClose={task.onClose}
    >
      <ReasonField
        reasons={textsUnder('orders.reasons.cancel')}
        placeholder={t('orders.cancel.placeholder')}
        {...form.field('reason')}
      />
      <LooseEnds
        order={order}
        edits={form.field('labor')}
        runningAgain={down && form.field('runningAgain')}
      />
    </Sheet>
  );
}
