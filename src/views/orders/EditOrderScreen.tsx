import { NumberField } from '@components/fields';
import { PriorityField } from '@components/orders/PriorityField';
import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import {
  Button,
  Column,
  ContextChip,
  FormCard,
  IconButton,
  Note,
  Row,
  Screen,
  TextField,
} from '@ui';
import { useOrder } from '@viewmodels/orders/useOrder';
import { useOrderEditor } from '@viewmodels/orders/useOrderEditor';

function OrderEditor({
  order,
  context,
}: {
  order: ServiceOrder;
  context: string;
}) {
  const { form, steps, stepsError, addStep } = useOrderEditor(order);
  return (
    <Screen
      title={t('orders.actions.edit')}
      width="form"
      header={<ContextChip icon="order" label={context} />}
      form={form}
      submit={{ label: t('common.save'), icon: 'confirm' }}
    >
      <FormCard
        icon="edit"
        title={t('orders.reasons.details')}
        hint={t('orders.edit.hint')}
      >
        <TextField
          required
          icon="title"
          label={t('orders.fields.title')}
          {...form.field('title')}
        />
        <TextField
          multiline
          icon="note"
          label={t('orders.fields.description')}
          {...form.field('description')}
        />
        <PriorityField {...form.field('priority')} />
        <NumberField
          required
          icon="labor"
          decimals={2}
          unit={t('orders.hoursUnit')}
          label={t('orders.fields.estimatedHours')}
          {...form.field('estimatedHours')}
        />
      </FormCard>
      <FormCard
        icon="checklist"
        title={t('orders.fields.steps')}
        hint={t('orders.edit.stepsHint')}
      >
        {steps.map((step, index) => {
          const position = index + 1;
          return (
            <Row key={step.id} gap="none">
              <Column grow>
                <TextField
                  unlabelled
                  autoFocus={step.text === ''}
                  label={t('orders.edit.step', { position })}
                  value={step.text}
                  onChange={step.reword}
                  onSubmit={addStep}
                />
              </Column>
              <IconButton
                icon="up"
                label={t('orders.edit.raiseStep', { position })}
                disabled={index === 0}
                onPress={step.raise}
              />
              <IconButton
                icon="remove"
                label={t('orders.edit.removeStep', { position })}
                onPress={step.remove}
              />
            </Row>
          );
        })}
        <Note text={stepsError} />
        <Button
          kind="soft"
          icon="add"
          label={t('orders.edit.addStep')}
          onPress={addStep}
        />
      </FormCard>
    </Screen>
  );
}

export function EditOrderScreen({ orderId }: { orderId: string }) {
  const { order, load, context = '' } = useOrder(orderId);
  return order ? (
    <OrderEditor order={order} context={context} />
  ) : (
    <Screen title={t('orders.actions.edit')} load={load} />
  );
}
