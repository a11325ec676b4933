import { FieldRow } from '@ui/Halves';
import { DayField, SelectField } from '@components/fields';
import { t } from '@i18n/translate';
import type { AssetView } from '@models/assets/listing';
import { ChipsField, Sheet, type ChoosingProps } from '@ui';
import type { AssetFilters } from '@viewmodels/assets/useAssetList';
import type { LogFiltering } from '@viewmodels/assets/useCompanyLog';
import { useEveryDepartment } from '@viewmodels/assets/usePlaceNames';
import { useLocationChoices } from '@viewmodels/core/useSiteChoices';

export function AssetFilterSheet({
  filters,
  views,
  count,
  onChange,
  onClose,
}: {
  filters: AssetFilters;
  views: ChoosingProps<AssetView>;
  count: number;
  onChange(filters: AssetFilters): void;
  onClose(): void;
}) {
  const departments = useEveryDepartment();
  const locations = useLocationChoices();
  const [departmentId, ...others] = filters.departmentIds;
  const change = (changed: Partial<AssetFilters>) =>
    onChange({ ...filters, ...changed });
  return (
    <Sheet
      title={t('orders.list.filters')}
      onClose={onClose}
      actions={[
        {
          label: t('common.clear'),
          onPress() {
            change({ departmentIds: [], locationId: null });
            views.onChange('inService');
          },
        },
        { label: t('assets.list.show', { count }), onPress: onClose },
      ]}
    >
      <SelectField
        icon="department"
        label={t('assets.fields.department')}
        placeholder={t(
          others.length
            ? 'assets.list.myDepartments'
            : 'assets.log.anyDepartment',
        )}
        choices={departments}
        value={others.length ? null : departmentId}
        onChange={id => change({ departmentIds: [id] })}
        onClear={() => change({ departmentIds: [] })}
      />
      <SelectField
        icon="location"
        label={t('assets.fields.location')}
        placeholder={t('assets.log.anywhere')}
        hint={t('assets.log.withinHint')}
        choices={locations}
        value={filters.locationId}
        onChange={locationId => change({ locationId })}
        onClear={() => change({ locationId: null })}
      />
      <ChipsField {...views} />
    </Sheet>
  );
}

export function LogFilterSheet({
  filters: { field, clear, departments, people, daysError },
  onClose,
}: {
  filters: LogFiltering;
  onClose(): void;
}) {
  return (
    <Sheet
      title={t('orders.list.filters')}
      onClose={onClose}
      actions={[
        { label: t('common.clear'), onPress: clear },
        { label: t('assets.log.show'), onPress: onClose },
      ]}
    >
      <SelectField
        icon="department"
        label={t('assets.fields.department')}
        placeholder={t('assets.log.anyDepartment')}
        choices={departments}
        {...field('departmentId')}
      />
      <SelectField
        icon="person"
        label={t('assets.log.person')}
        placeholder={t('assets.log.anyone')}
        choices={people}
        {...field('userId')}
      />
      <FieldRow>
        <DayField label={t('assets.log.firstDay')} {...field('firstDay')} />
        <DayField
          label={t('assets.log.lastDay')}
          error={daysError}
          {...field('lastDay')}
        />
      </FieldRow>
    </Sheet>
  );
}
