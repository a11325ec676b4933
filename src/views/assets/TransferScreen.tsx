import { useState } from 'react';
import { EarlierField } from '@components/assets/fields';
import { LikelyChips } from '@components/assets/LikelyChips';
import { ChoiceSheet, SelectField } from '@components/fields';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import type { Routes } from '@navigation/params';
import {
  Button,
  Card,
  ContextChip,
  FormCard,
  IconButton,
  ListRow,
  Row,
  Screen,
  TextField,
} from '@ui';
import { useTransfer, type Transferring } from '@viewmodels/assets/useTransfer';
import { useAssetChoices } from '@viewmodels/core/useSiteChoices';
import { CodeScanner } from '../scan/CodeScanner';
import { BatchResults } from './BatchResults';

/** A long batch folds, so that the destination stays within reach. */
const FOLDED_ROWS = 4;

function AssetChooser({
  picked,
  add,
  onClose,
}: Pick<Transferring, 'picked' | 'add'> & { onClose(): void }) {
  const choices = useAssetChoices();
  const taken = new Set(picked.map(({ id }) => id));
  return (
    <ChoiceSheet
      label={t('assets.one')}
      choices={choices.filter(({ value }) => !taken.has(value))}
      value={null}
      onChange={add}
      onClose={onClose}
    />
  );
}

function PickedAssets({
  picked,
  add,
  onScan,
}: Pick<Transferring, 'picked' | 'add'> & { onScan(): void }) {
  const [choosing, setChoosing] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const shown = picked.filter(
    (asset, index) =>
      unfolded || asset.warned || index >= picked.length - FOLDED_ROWS,
  );
  return (
    <Card rows>
      {picked.length === 0 && (
        <ListRow
          icon="scan"
          title={t('assets.moving.scanFirst')}
          detail={t('assets.moving.scanHint')}
          onPress={onScan}
        />
      )}
      {shown.map(({ id, tag, title, detail, warned, remove }) => (
        <ListRow
          key={id}
          icon={warned ? 'warning' : 'asset'}
          tone={warned ? 'amber' : undefined}
          title={title}
          detail={detail}
          tools={
            <IconButton
              icon="dismiss"
              label={t('assets.moving.leaveOut', { tag })}
              onPress={remove}
            />
          }
        />
      ))}
      <Row wrap justify="space-between">
        <Button
          kind="plain"
          icon="add"
          label={t('assets.moving.choose')}
          onPress={() => setChoosing(true)}
        />
        {shown.length < picked.length && (
          <Button
            kind="plain"
            label={t('assets.moving.showAll', { count: picked.length })}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Row>
      {choosing && (
        <AssetChooser
          picked={picked}
          add={add}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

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
      <PickedAssets picked={picked} add={transfer.add} onScan={scan} />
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
