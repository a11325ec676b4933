import { SelectField } from '@components/fields';
import { t } from '@i18n/translate';
import { Sheet, TextField } from '@ui';
import {
  usePlaceForm,
  type PlaceFormProps,
} from '@viewmodels/assets/usePlaceForm';

export function PlaceSheet(props: PlaceFormProps) {
  const { kind, id, onClose } = props;
  const { form, addAnother, parents } = usePlaceForm(props);
  return (
    <Sheet
      title={t(`assets.places.${kind}.${id ? 'edit' : 'add'}`)}
      form={form}
      actions={[
        addAnother && {
          label: t('assets.places.addAnother'),
          onPress: addAnother,
        },
      ]}
      submit={{ label: t('common.save'), icon: 'confirm' }}
      onClose={onClose}
    >
      <TextField
        required
        autoFocus
        icon={kind === 'locations' ? 'location' : 'department'}
        label={t('assets.fields.name')}
        placeholder={t(`assets.places.${kind}.placeholder`)}
        hint={id && t('assets.places.renameHint')}
        onSubmit={form.submit}
        {...form.field('name')}
      />
      {kind === 'locations' && parents.length > 0 && (
        <SelectField
          icon="tree"
          label={t('assets.places.parent')}
          placeholder={t('assets.places.topLevel')}
          choices={parents}
          onClear={() => form.set('parentId', null)}
          {...form.field('parentId')}
        />
      )}
    </Sheet>
  );
}
