import { useMemo } from 'react';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { byName, lineOf } from '@models/assets/locationTree';
import type { Place } from '@models/assets/log';
import { useTable } from '../core/useRecords';
import { useAssetCards, useAssetChoices } from '../core/useSiteChoices';

/** Gives the present names of a department and a location. */
export function usePlaceNames() {
  const departments = useTable('departments');
  const locations = useTable('locations');
  return (place: { [Key in keyof Place]?: string | null }) => ({
    department: departments[place.departmentId ?? '']?.name ?? '',
    location: locations[place.locationId ?? '']?.name ?? '',
  });
}

/** Assets to choose from, which their department or any place around them finds too. */
export function useAssetsByPlace() {
  const choices = useAssetChoices();
  const assets = useAssetCards();
  const departments = useTable('departments');
  const locations = useTable('locations');
  return useMemo(
    () =>
      choices.map(choice => {
        const {
          departmentId = '',
          locationId = '',
          category,
        } = assets[choice.value] ?? {};
        const path = lineOf(locations, locationId).map(({ name }) => name);
        return {
          ...choice,
          hint: dotted(departments[departmentId]?.name, ...path, category),
        };
      }),
    [assets, choices, departments, locations],
  );
}

/** For looking back, where an archived department matters too. */
export function useEveryDepartment() {
  const departments = useTable('departments');
  return useMemo(
    () =>
      byName(Object.values(departments)).map(({ id, name, archived }) => ({
        value: id,
        label: name,
        hint: archived ? t('assets.places.archived') : undefined,
      })),
    [departments],
  );
}
