import { MoneyField } from '@components/fields';
import { QuantityField } from '@components/stock/QuantityField';
import { dotted } from '@i18n/format';
import { onHandText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Sheet, TextField } from '@ui';
import {
  useCount,
  useReceipt,
  type ItemTask,
} from '@viewmodels/stock/useLedgerForms';

export function ReceiptSheet({ item, onClose }: ItemTask) {
  const format = useFormat();
  const { form, result } = useReceipt({ item, onClose });
  return (
    <Sheet
      title={t('stock.receive.title')}
      subtitle={dotted(item.name, onHandText(item, format))}
      form={form}
      submit={{ label: t('stock.receive.action'), icon: 'receipt' }}
      onClose={onClose}
    >
      <QuantityField
        required
        autoFocus
        label={t('stock.fields.qty')}
        unit={item.unit}
        onSubmit={form.submit}
        {...form.field('qty')}
      />
      <MoneyField
        required
        label={t('stock.fields.unitCost')}
        hint={result}
        onSubmit={form.submit}
        {...form.field('unitCost')}
      />
      <TextField
        icon="note"
        label={t('stock.fields.note')}
        placeholder={t('stock.receive.notePlaceholder')}
        {...form.field('note')}
      />
    </Sheet>
  );
}

export function CountSheet({ item, onClose }: ItemTask) {
  const format = useFormat();
  const { form, result } = useCount({ item, onClose });
  return (
    <Sheet
      title={t('stock.count.title')}
      subtitle={dotted(item.name, onHandText(item, format))}
      form={form}
      submit={{ label: t('stock.count.action'), icon: 'count' }}
      onClose={onClose}
    >
      <QuantityField
        required
        autoFocus
        label={t('stock.count.counted')}
        unit={item.unit}
        hint={result}
        onSubmit={form.submit}
        {...form.field('counted')}
      />
      <TextField
        icon="note"
        label={t('stock.fields.note')}
        placeholder={t('stock.count.notePlaceholder')}
        {...form.field('note')}
      />
    </Sheet>
  );
}
