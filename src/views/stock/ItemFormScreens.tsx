import { MoneyField } from '@components/fields';
import { QuantityField } from '@components/stock/QuantityField';
import { t, textsUnder } from '@i18n/translate';
import type { StockItem } from '@models/stock/records';
import {
  Chips,
  Column,
  ContextChip,
  FormCard,
  Note,
  Screen,
  TextField,
} from '@ui';
import { useRecord } from '@viewmodels/core/useRecords';
import { useItemForm } from '@viewmodels/stock/useItemForm';

function ItemForm({ item }: { item?: StockItem }) {
  const { form, load } = useItemForm(item);
  const unit = form.values.unit?.trim();
  return (
    <Screen
      title={t(item ? 'stock.actions.edit' : 'stock.actions.create')}
      width="form"
      load={load}
      header={item && <ContextChip icon="stock" label={item.sku} />}
      form={form}
      submit={{ label: t('stock.actions.save'), icon: 'confirm' }}
    >
      <FormCard
        icon="stock"
        title={t('stock.form.card')}
        hint={t('stock.form.hint')}
      >
        <TextField
          required
          icon="title"
          label={t('stock.fields.name')}
          placeholder={t('stock.form.namePlaceholder')}
          {...form.field('name')}
        />
        <TextField
          required
          icon="tag"
          label={t('stock.fields.sku')}
          placeholder={t('stock.form.skuPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('sku')}
        />
        <TextField
          icon="location"
          label={t('stock.fields.shelf')}
          placeholder={t('stock.form.shelfPlaceholder')}
          {...form.field('shelf')}
        />
      </FormCard>
      <FormCard
        icon="count"
        title={t('stock.form.levels')}
        hint={t('stock.form.levelsHint')}
      >
        {item?.everIssued && unit === item.unit ? (
          <Note
            tone="slate"
            icon="locked"
            text={t('stock.form.unitFixed', { unit })}
          />
        ) : (
          <Column gap="sm">
            <TextField
              required
              icon="unit"
              label={t('stock.fields.unit')}
              autoCapitalize="none"
              autoCorrect={false}
              {...form.field('unit')}
            />
            <Chips
              label={t('stock.form.usualUnits')}
              choices={textsUnder('stock.form.units').map(label => ({
                label,
                value: label,
              }))}
              value={unit}
              onChange={usual => form.set('unit', usual)}
            />
          </Column>
        )}
        {!item && (
          <QuantityField
            label={t('stock.fields.onHand')}
            unit={unit}
            placeholder="0"
            {...form.field('onHand')}
          />
        )}
        <QuantityField
          icon="gauge"
          label={t('stock.fields.minLevel')}
          hint={t('stock.form.minHint')}
          unit={unit}
          placeholder="0"
          {...form.field('minLevel')}
        />
        <MoneyField
          label={t('stock.fields.unitCost')}
          hint={t('stock.form.costHint')}
          placeholder="0"
          {...form.field('unitCost')}
        />
      </FormCard>
    </Screen>
  );
}

export const NewItemScreen = () => <ItemForm />;

export function EditItemScreen({ itemId }: { itemId: string }) {
  const { record, load } = useRecord('stockItems', itemId);
  return record ? (
    <ItemForm item={record} />
  ) : (
    <Screen title={t('stock.actions.edit')} load={load} />
  );
}
