import { useState, type ReactNode } from 'react';
import { FieldRow } from '@ui/Halves';
import { SuggestedField } from '@components/assets/fields';
import { DayField, MoneyField, SelectField } from '@components/fields';
import { taggedName } from '@i18n/transferWords';
import { t } from '@i18n/translate';
import type { Asset } from '@models/assets/records';
import { ContextChip, FormCard, Note, Screen, TextField } from '@ui';
import {
  useAssetEditor,
  useNewAsset,
  useUsualCategories,
} from '@viewmodels/assets/useAssetForms';
import type { PlaceKind } from '@viewmodels/assets/usePlaces';
import type { Bound, FormWith } from '@viewmodels/core/useEntryForm';
import { useRecord } from '@viewmodels/core/useRecords';
import { PlaceSheet } from './PlaceSheet';

type Fields = Pick<
  Asset,
  | 'tag'
  | 'name'
  | 'category'
  | 'manufacturer'
  | 'serial'
  | 'downtimeCostPerHour'
> & { installDate: string };

/** No cost is stored as 0, and shown as an empty field. */
function CostField({ value, error, onChange }: Bound<number>) {
  const [blank, setBlank] = useState(!value);
  return (
    <MoneyField
      label={t('assets.fields.cost')}
      hint={t('assets.form.costHint')}
      value={blank ? null : value}
      error={error}
      onChange={cost => {
        setBlank(cost === null);
        onChange(cost ?? 0);
      }}
    />
  );
}

interface FormProps {
  form: FormWith<Fields> & { problem: string | null; submit(): unknown };
  /** None for a new one. */
  asset?: Asset;
  /** What is said or asked about its place. */
  children: ReactNode;
}

function AssetForm({ form, asset, children }: FormProps) {
  const categories = useUsualCategories();
  return (
    <Screen
      title={t(asset ? 'assets.form.edit' : 'assets.form.create')}
      width="form"
      header={asset && <ContextChip icon="asset" label={taggedName(asset)} />}
      form={form}
      submit={{ label: t('assets.form.save'), icon: 'confirm' }}
    >
      <FormCard
        icon="asset"
        title={t('assets.form.identity')}
        hint={t(asset ? 'assets.form.editHint' : 'assets.form.identityHint')}
      >
        <FieldRow>
          <TextField
            required
            icon="tag"
            label={t('assets.fields.tag')}
            placeholder={t('assets.form.tagPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.field('tag')}
          />
          <TextField
            required
            icon="title"
            label={t('assets.fields.name')}
            placeholder={t('assets.form.namePlaceholder')}
            {...form.field('name')}
          />
        </FieldRow>
        <SuggestedField
          icon="category"
          label={t('assets.fields.category')}
          usual={categories}
          usualLabel={t('assets.form.usualCategories')}
          {...form.field('category')}
        />
      </FormCard>
      {children}
      <FormCard
        icon="factory"
        title={t('assets.form.plate')}
        hint={t('assets.form.plateHint')}
      >
        <FieldRow>
          <TextField
            icon="factory"
            label={t('assets.fields.manufacturer')}
            {...form.field('manufacturer')}
          />
          <TextField
            icon="number"
            label={t('assets.fields.serial')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.field('serial')}
          />
          <DayField
            label={t('assets.fields.installDate')}
            hint={t('assets.form.installHint')}
            {...form.field('installDate')}
          />
          <CostField {...form.field('downtimeCostPerHour')} />
        </FieldRow>
      </FormCard>
    </Screen>
  );
}

export function NewAssetScreen() {
  const { form, departments, locations, mayAddPlaces } = useNewAsset();
  const [adding, setAdding] = useState<PlaceKind | null>(null);
  const fields = {
    departments: form.field('departmentId'),
    locations: form.field('locationId'),
  };
  const addOne = (kind: PlaceKind) =>
    mayAddPlaces && {
      icon: 'add' as const,
      label: t(`assets.places.${kind}.add`),
      onPress: () => setAdding(kind),
    };
  return (
    <AssetForm form={form}>
      <FormCard
        icon="location"
        title={t('assets.form.place')}
        hint={t('assets.form.placeHint')}
      >
        <FieldRow>
          <SelectField
            required
            icon="department"
            label={t('assets.fields.department')}
            emptyText={
              mayAddPlaces ? undefined : t('assets.form.noDepartments')
            }
            choices={departments}
            action={addOne('departments')}
            {...fields.departments}
          />
          <SelectField
            required
            icon="location"
            label={t('assets.fields.location')}
            emptyText={mayAddPlaces ? undefined : t('assets.form.noLocations')}
            choices={locations}
            action={addOne('locations')}
            {...fields.locations}
          />
        </FieldRow>
      </FormCard>
      {adding && (
        <PlaceSheet
          kind={adding}
          onAdded={fields[adding].onChange}
          onClose={() => setAdding(null)}
        />
      )}
    </AssetForm>
  );
}

function AssetEditor({ asset }: { asset: Asset }) {
  const form = useAssetEditor(asset);
  return (
    <AssetForm form={form} asset={asset}>
      <Note tone="blue" text={t('assets.refusals.placeByLog')} />
    </AssetForm>
  );
}

export function EditAssetScreen({ assetId }: { assetId: string }) {
  const { record, load } = useRecord('assets', assetId);
  return record ? (
    <AssetEditor asset={record} />
  ) : (
    <Screen title={t('assets.form.edit')} load={load} />
  );
}
