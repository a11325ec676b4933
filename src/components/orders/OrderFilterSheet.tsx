import { t } from '@i18n/translate';
import type { Colleague } from '@models/admin/records';
import type { OrderFilters } from '@models/orders/listing';
import { orderStatuses, orderTypes } from '@models/orders/terms';
import { ChipsField, Sheet } from '@ui';
import { SelectField } from '../fields';
import { priorityChoices } from './PriorityField';

interface Props {
  filters: OrderFilters;
  people: Colleague[];
  onChange(filters: OrderFilters): void;
  onClose(): void;
}

export function OrderFilterSheet({
  filters,
  people,
  onChange,
  onClose,
}: Props) {
  const toggling = <Key extends keyof OrderFilters>(key: Key) => ({
    value: filters[key],
    onChange: (value: OrderFilters[Key]) =>
      onChange({
        ...filters,
        [key]: value === filters[key] ? undefined : value,
      }),
  });
  return (
    <Sheet
      title={t('orders.list.filters')}
      onClose={onClose}
      actions={[
        { label: t('common.clear'), onPress: () => onChange({}) },
        { label: t('orders.list.apply'), onPress: onClose },
      ]}
    >
      <ChipsField
        label={t('orders.fields.status')}
        choices={orderStatuses.map(value => ({
          value,
          label: t(`orders.status.${value}`),
        }))}
        {...toggling('status')}
      />
      <ChipsField
        label={t('orders.fields.type')}
        choices={orderTypes.map(value => ({
          value,
          label: t(`orders.type.${value}`),
        }))}
        {...toggling('type')}
      />
      <ChipsField
        label={t('orders.fields.priority')}
        choices={priorityChoices()}
        {...toggling('priority')}
      />
      {people.length > 0 && (
        <SelectField
          icon="person"
          label={t('orders.fields.assignee')}
          placeholder={t('orders.list.anyone')}
          choices={people.map(({ id, name }) => ({ value: id, label: name }))}
          onClear={() => onChange({ ...filters, assigneeId: undefined })}
          {...toggling('assigneeId')}
        />
      )}
    </Sheet>
  );
}
