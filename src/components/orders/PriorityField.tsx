import { t } from '@i18n/translate';
import { priorities, type Priority } from '@models/orders/terms';
import { ChipsField } from '@ui';

export const priorityChoices = () =>
  priorities.map(value => ({ value, label: t(`orders.priority.${value}`) }));

export function PriorityField(props: {
  value: Priority | null | undefined;
  error?: string;
  onChange(value: Priority): void;
}) {
  return (
    <ChipsField
      label={t('orders.fields.priority')}
      choices={priorityChoices()}
      {...props}
    />
  );
}
