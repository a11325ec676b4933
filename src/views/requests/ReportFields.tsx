import { useState } from 'react';
import { SelectField } from '@components/fields';
import { t, textsUnder } from '@i18n/translate';
import { Button, Chips, Column, Note, TextField } from '@ui';
import type { FormWith } from '@viewmodels/core/useEntryForm';
import { useSitePicker } from '@viewmodels/requests/useSitePicker';
import { CodeScanner, type Scanned } from '../scan/CodeScanner';

type Site = { requestId: string; assetId: string; locationId: string };

/** An asset, or failing that a place, chosen from a list or by its code. */
export function SiteFields({
  form: { field },
  onScanned,
}: {
  form: FormWith<Site>;
  onScanned?(): void;
}) {
  const [asset, location] = [field('assetId'), field('locationId')];
  const { assets, locations, mayScan, openWork } = useSitePicker(
    asset.value,
    field('requestId').value,
  );
  const [scanning, setScanning] = useState(false);

  function take({ kind, id }: Scanned) {
    setScanning(false);
    asset.onChange(kind === 'asset' ? id : null);
    location.onChange(kind === 'location' ? id : null);
    onScanned?.();
  }

  return (
    <>
      <SelectField
        icon="asset"
        label={t('orders.fields.asset')}
        placeholder={t('requests.form.assetPlaceholder')}
        emptyText={t('requests.form.noAssets')}
        choices={assets}
        onClear={() => asset.onChange(null)}
        {...asset}
      />
      {!asset.value && (
        <SelectField
          icon="location"
          label={t('orders.fields.location')}
          placeholder={t('requests.form.locationPlaceholder')}
          choices={locations}
          onClear={() => location.onChange(null)}
          {...location}
        />
      )}
      {mayScan && !asset.value && !location.value && (
        <Button
          kind="soft"
          icon="scan"
          label={t('requests.actions.scan')}
          onPress={() => setScanning(true)}
        />
      )}
      <Note tone="amber" title={t('requests.form.openWork')} text={openWork} />
      {scanning && (
        <CodeScanner onFound={take} onClose={() => setScanning(false)} />
      )}
    </>
  );
}

export function ReportFields({
  form,
  onScanned,
}: {
  form: FormWith<Site> & FormWith<{ title: string; description: string }>;
  onScanned?(): void;
}) {
  const title = form.field('title');
  const faults = textsUnder('requests.form.faults');
  return (
    <>
      <SiteFields form={form} onScanned={onScanned} />
      <Column gap="sm">
        <TextField
          required
          icon="title"
          label={t('orders.fields.title')}
          placeholder={t('requests.form.titlePlaceholder')}
          {...title}
        />
        {/* A chip would replace a typed title, so they go once there is one. */}
        {(!title.value || faults.includes(title.value)) && (
          <Chips
            label={t('requests.form.symptoms')}
            choices={faults.map(fault => ({ value: fault, label: fault }))}
            value={title.value}
            onChange={title.onChange}
          />
        )}
      </Column>
      <TextField
        multiline
        icon="note"
        label={t('orders.fields.description')}
        placeholder={t('requests.form.descriptionPlaceholder')}
        {...form.field('description')}
      />
    </>
  );
}
