import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import type { Step } from '@models/orders/terms';
import { CheckRow, Column, Row, Text } from '@ui';
import { ProgressBar } from '@ui/ProgressBar';
import { useChecklist } from '@viewmodels/orders/useOrder';

export function Checklist({
  order,
  steps,
}: {
  order: ServiceOrder;
  steps: Step[];
}) {
  const { tickable, tick } = useChecklist(order);
  return (
    <Column gap="none">
      {steps.map(step => (
        <CheckRow
          key={step.id}
          label={step.text}
          value={step.done}
          disabled={!tickable}
          onChange={done => tick(step, done)}
        />
      ))}
    </Column>
  );
}

export const stepCounts = ({ checklist }: ServiceOrder) => ({
  done: checklist.filter(step => step.done).length,
  total: checklist.length,
});

export function WholeChecklist({ order }: { order: ServiceOrder }) {
  const counts = stepCounts(order);
  const label = t('orders.detail.stepsDone', counts);
  return (
    <Column gap="xs">
      <Row gap="md">
        <Column grow>
          <ProgressBar label={label} {...counts} />
        </Column>
        <Text kind="caption">{label}</Text>
      </Row>
      <Checklist order={order} steps={order.checklist} />
    </Column>
  );
}
