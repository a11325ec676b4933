import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import {
  byOrder,
  costOf,
  usageRanges,
  type UsageRange,
} from '@models/stock/usage';
import { useUsage } from './useUsage';

export function useConsumption() {
  const [range, setRange] = useState<UsageRange>('month');
  const [openedId, openOrder] = useState<string | null>(null);
  const usage = useUsage(range, null);
  const orders = useMemo(() => byOrder(usage.used), [usage.used]);
  return {
    ...usage,
    range,
    setRange,
    cost: costOf(orders),
    orders,
    openOrder,
    opened: orders.find(({ orderId }) => orderId === openedId),
    ranges: (Object.keys(usageRanges) as UsageRange[]).map(value => ({
      value,
      label: t(`stock.usage.ranges.${value}`),
    })),
  };
}
