import { InstantField, SelectField } from '@components/fields';
import { t } from '@i18n/translate';
import type { LaborEntry } from '@models/orders/terms';
import { Sheet } from '@ui';
import { useLaborEntryForm, type SaveLabor } from '@viewmodels/orders/useLabor';

export interface LaborSheetProps {
  /** None, to add hours. */
  entry?: LaborEntry;
  onClose(): void;
}

export function LaborSheet({
  entry,
  onSave,
  onClose,
}: LaborSheetProps & { onSave: SaveLabor }) {
  const { form, people, save, remove } = useLaborEntryForm(
    entry,
    onSave,
    onClose,
  );
  const running = entry?.end === null;
  return (
    <Sheet
      title={t(entry ? 'orders.labor.correct' : 'orders.labor.add')}
      form={{ ...form, submit: save }}
      actions={[
        entry &&
          !running && {
            label: t('common.remove'),
            icon: 'remove',
            onPress: remove,
          },
      ]}
      submit={{ label: t('common.save'), icon: 'confirm' }}
      onClose={onClose}
    >
      <SelectField
        required
        icon="person"
        label={t('orders.labor.who')}
        choices={people}
        {...form.field('userId')}
      />
      <InstantField
        required
        label={t('orders.labor.from')}
        {...form.field('start')}
      />
      {!running && (
        <InstantField
          required
          label={t('orders.labor.to')}
          {...form.field('end')}
        />
      )}
    </Sheet>
  );
}
