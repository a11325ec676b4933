import { useMemo } from 'react';
import { t } from '@i18n/translate';
import { byName } from '@models/assets/locationTree';
import type { Place } from '@models/assets/log';
import { useTable } from '../core/useRecords';

/** Gives the present names of a department and a location. */
export function usePlaceNames() {
  const departments = useTable('departments');
  const locations = useTable('locations');
  return (place: { [Key in keyof Place]?: string | null }) => ({
    department: departments[place.departmentId ?? '']?.name ?? '',
    location: locations[place.locationId ?? '']?.name ?? '',
  });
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
