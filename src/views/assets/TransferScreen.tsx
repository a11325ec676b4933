import { useState } from 'react';
import { EarlierField } from '@components/assets/fields';
import { LikelyChips } from '@components/assets/LikelyChips';
import { SelectField } from '@components/fields';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import type { Routes } from '@navigation/params';
import { Button, ContextChip, FormCard, Screen, TextField } from '@ui';
import { useTransfer } from '@viewmodels/assets/useTransfer';
import { CodeScanner } from '../scan/CodeScanner';
import { BatchResults } from './BatchResults';
import { PickedAssets } from './PickedAssets';

export function TransferScreen(params: Routes['Transfer']) {
  const transfer = useTransfer(params);
  const { form, mode, picked, batch } = transfer;
  const [scanning, setScanning] = useState(false);
  if (batch)
    return <BatchResults batch={batch} onTryAgain={transfer.tryAgain} />;

  const count = picked.length;
  const tally = t('assets.count', { count });
  const scan = () => setScanning(true);
  return (
    <Screen
      title={t(`assets.moving.${mode}.title`)}
      width="form"
      load={transfer.load}
      tools={[{ icon: 'scan', label: t('assets.moving.scan'), onPress: scan }]}
      header={
        <ContextChip
          icon="asset"
          label={dotted(tally, count > 0 && t('assets.moving.scanMore'))}
        />
      }
      form={form}
      submit={{
        icon: 'confirm',
        label: t(`assets.moving.${mode}.submit`, { count }),
        disabled: count === 0,
      }}
    >
      <PickedAssets
        picked={picked}
        choosing={transfer.choosing}
        onScan={scan}
      />
      <FormCard
        icon={mode === 'move' ? 'moveLocation' : 'transfer'}
        title={t('assets.moving.destination')}
        hint={t('assets.moving.destinationHint')}
      >
        {mode === 'transfer' && (
          <LikelyChips
            required
            label={t('assets.fields.department')}
            hint={
              transfer.departments.length === 0
                ? t('assets.moving.noOtherDepartment')
                : undefined
            }
            choices={transfer.departments}
            {...form.field('toDeptId')}
          />
        )}
        <SelectField
          required={mode === 'move'}
          icon="location"
          label={t('assets.fields.location')}
          hint={t(`assets.moving.${mode}.stays`)}
          choices={transfer.locations}
          onClear={() => form.set('toLocationId', null)}
          {...form.field('toLocationId')}
        />
        <TextField
          icon="note"
          label={t('assets.fields.note')}
          {...form.field('note')}
        />
        <EarlierField
          invitation={t('assets.moving.earlier')}
          label={t('assets.moving.when')}
          {...form.field('at')}
        />
      </FormCard>
      <Button kind="plain" {...transfer.switchMode} />
      {scanning && (
        <CodeScanner
          tally={tally}
          onFound={transfer.takeScan}
          onClose={() => setScanning(false)}
        />
      )}
    </Screen>
  );
}
