import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import {
  byOrder,
  costOf,
  usageRanges,
  type UsageRange,
} from '@models/stock/usage';
import type { StockParams } from '@navigation/params/stock';
import { useUsage } from './useUsage';

const ranges = Object.keys(usageRanges) as UsageRange[];

export function useConsumption(linked: string | undefined) {
  const { setParams } =
    useNavigation<NavigationProp<Pick<StockParams, 'Consumption'>>>();
  const range = ranges.find(name => name === linked) ?? 'month';
  const [openedId, openOrder] = useState<string | null>(null);
  const usage = useUsage(range, null);
  const orders = useMemo(() => byOrder(usage.used), [usage.used]);
  return {
    ...usage,
    range,
    setRange: (chosen: UsageRange) => setParams({ range: chosen }),
    cost: costOf(orders),
    orders,
    openOrder,
    opened: orders.find(({ orderId }) => orderId === openedId),
    ranges: ranges.map(value => ({
      value,
      label: t(`stock.usage.ranges.${value}`),
    })),
  };
}
