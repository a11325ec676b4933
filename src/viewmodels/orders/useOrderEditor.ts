import { useState } from 'react';
import { t } from '@i18n/translate';
import { commands } from '@models/changes/catalogue';
import { changedFields } from '@models/core/changedFields';
import type { ServiceOrder } from '@models/orders/records';
import { newId } from '@services/device/ids';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { toast } from '@ui/overlays/toast';
import { useVersionedSubmit } from '../core/useCommandForm';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';

export function useOrderEditor(order: ServiceOrder) {
  const navigate = useNavigate();
  const { id: orderId, title, description, priority, estimatedHours } = order;
  const [initial] = useState({
    orderId,
    title,
    description,
    priority,
    estimatedHours,
    steps: order.checklist.map(({ id, text }) => ({ id, text })),
  });
  const submit = useVersionedSubmit('order.edit', { orderId }, navigate.back);
  const form = useEntryForm({
    schema: commands['order.edit'].input,
    initial,
    send: values =>
      submit('order.edit', { ...changedFields(values, initial), orderId }),
    onDone() {
      toast(t('orders.done.saved', { number: order.number }));
      navigate.back();
    },
  });
  useLeaveGuard(form);

  const { value, error: stepsError, onChange: setSteps } = form.field('steps');
  const steps = value ?? [];
  return {
    form: {
      ...form,
      submit() {
        setSteps(steps.filter(step => step.text.trim()));
        return form.submit();
      },
    },
    stepsError,
    addStep: () => setSteps([...steps, { id: newId(), text: '' }]),
    steps: steps.map((step, index) => {
      const others = steps.filter(other => other !== step);
      return {
        ...step,
        reword: (text: string) =>
          setSteps(
            steps.map(other => (other === step ? { ...step, text } : other)),
          ),
        raise: () =>
          setSteps([
            ...others.slice(0, index - 1),
            step,
            ...others.slice(index - 1),
          ]),
        remove: () => setSteps(others),
      };
    }),
  };
}
