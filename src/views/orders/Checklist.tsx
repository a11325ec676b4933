import type { ServiceOrder } from '@models/orders/records';
import type { Step } from '@models/orders/terms';
import { CheckRow, Column } from '@ui';
import { useChecklist } from '@viewmodels/orders/useOrder';

export function Checklist({
  order,
  steps = order.checklist,
}: {
  order: ServiceOrder;
  steps?: Step[];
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
