import { SelectField } from '@components/fields';
import { QuantityField } from '@components/stock/QuantityField';
import { dotted } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import type { ServiceOrder } from '@models/orders/records';
import { Note, Sheet, TextField } from '@ui';
import { useNewPartRequest } from '@viewmodels/stock/usePartForms';

interface Props {
  order: ServiceOrder;
  itemId?: string;
  onClose(): void;
}

export function RequestPartSheet({ order, itemId, onClose }: Props) {
  const { form, item, choices, available, short } = useNewPartRequest(
    order.id,
    itemId,
    onClose,
  );
  return (
    <Sheet
      title={t('stock.actions.request')}
      subtitle={dotted(orderNumber(order), order.title)}
      form={form}
      submit={{ label: t('stock.request.action'), icon: 'send' }}
      onClose={onClose}
    >
      <SelectField
        required
        icon="stock"
        label={t('stock.fields.item')}
        placeholder={t('stock.request.itemPlaceholder')}
        emptyText={t('stock.request.noItems')}
        hint={available}
        choices={choices}
        {...form.field('itemId')}
      />
      <QuantityField
        required
        label={t('stock.fields.qty')}
        unit={item?.unit}
        {...form.field('qty')}
      />
      {short && <Note tone="amber" text={t('stock.request.over')} />}
      <TextField
        icon="note"
        label={t('stock.fields.note')}
        placeholder={t('stock.request.notePlaceholder')}
        {...form.field('note')}
      />
    </Sheet>
  );
}
