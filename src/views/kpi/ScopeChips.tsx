import { useState } from 'react';
import { ChoiceSheet, InstantField } from '@components/fields';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { Chips, ContextChip, Divider, Row, Sheet, Text } from '@ui';
import { useRangeForm, type Filters } from '@viewmodels/kpi/useScope';

function RangeSheet({
  filters,
  onClose,
}: {
  filters: Filters;
  onClose(): void;
}) {
  const form = useRangeForm(filters, onClose);
  const zone = useFormat().timeZone.replace(/_/g, ' ');
  return (
    <Sheet
      title={t('kpi.scope.range')}
      subtitle={t('kpi.scope.rangeHint', { zone })}
      form={form}
      submit={{ label: t('kpi.scope.apply'), icon: 'confirm' }}
      onClose={onClose}
    >
      <Chips
        label={t('kpi.scope.range')}
        choices={filters.presetChoices}
        value={filters.preset}
        onChange={preset => {
          onClose();
          filters.choosePreset(preset);
        }}
      />
      <Divider />
      <Text kind="overline">{t('kpi.scope.custom')}</Text>
      <InstantField label={t('kpi.scope.from')} {...form.field('from')} />
      <InstantField
        bareDate="end"
        label={t('kpi.scope.to')}
        hint={t('kpi.scope.toHint')}
        {...form.field('to')}
      />
    </Sheet>
  );
}

/** The range, department and asset in a header, each opening its choice. */
export function ScopeChips({ filters }: { filters: Filters }) {
  const [open, setOpen] = useState<'range' | 'department' | 'asset'>();
  const close = () => setOpen(undefined);
  const { departmentId, assetId } = filters.scope;
  return (
    <>
      <Row wrap>
        <ContextChip
          icon="scheduled"
          label={filters.rangeName}
          onPress={() => setOpen('range')}
        />
        <ContextChip
          label={filters.departmentName(departmentId)}
          onPress={() => setOpen('department')}
        />
        <ContextChip
          label={filters.assetName}
          onPress={() => setOpen('asset')}
        />
      </Row>
      {open === 'range' && <RangeSheet filters={filters} onClose={close} />}
      {open === 'department' && (
        <ChoiceSheet
          label={t('kpi.scope.department')}
          choices={filters.departmentChoices}
          value={departmentId ?? ''}
          onChange={filters.chooseDepartment}
          onClose={close}
        />
      )}
      {open === 'asset' && (
        <ChoiceSheet
          label={t('kpi.scope.asset')}
          choices={filters.assetChoices}
          value={assetId ?? ''}
          onChange={filters.chooseAsset}
          onClose={close}
        />
      )}
    </>
  );
}
