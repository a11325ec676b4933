import { useMemo } from 'react';
import { canBeAssigned } from '@models/orders/scheduling';
import { useTable } from '../core/useRecords';

/** Everyone who can be given an order, by name, with planners after those whose job it is. */
export function useTechnicians() {
  const colleagues = useTable('colleagues');
  const profiles = useTable('profiles');
  return useMemo(
    () =>
      Object.values(colleagues)
        .filter(person => canBeAssigned(person, profiles[person.profileId]))
        .map(person => ({
          ...person,
          plans:
            profiles[person.profileId]?.permissions.includes(
              'order.schedule',
            ) ?? false,
        }))
        .sort(
          (a, b) =>
            Number(a.plans) - Number(b.plans) || a.name.localeCompare(b.name),
        ),
    [colleagues, profiles],
  );
}
