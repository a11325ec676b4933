import { useState } from 'react';
import { t } from '@i18n/translate';
import { useOpenOrders } from './useOpenOrders';
import { useTechnicians } from './useTechnicians';

/** Who could take an order, likeliest first: technicians, of that department, with the least open work. */
export function useAssigneeChoices(departmentId: string | null | undefined) {
  // As of opening, so that the chips do not move under a finger.
  const [orders] = useState(useOpenOrders().records);
  const loads = new Map<string | null, number>();
  for (const { assigneeId } of orders)
    loads.set(assigneeId, (loads.get(assigneeId) ?? 0) + 1);

  return useTechnicians()
    .map(person => ({
      ...person,
      count: loads.get(person.id) ?? 0,
      local: person.departmentIds.includes(departmentId ?? ''),
    }))
    .sort(
      (a, b) =>
        Number(a.plans) - Number(b.plans) ||
        Number(b.local) - Number(a.local) ||
        a.count - b.count,
    )
    .map(({ id, name, count }) => ({
      value: id,
      label: name,
      hint: t('requests.form.orders', { count }),
    }));
}
