import { useMemo, useState } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { stockQueries } from '@models/stock/queries';
import {
  byItem,
  byOrder,
  byPeriod,
  costOf,
  periodStarts,
  usageRanges,
  type UsageRange,
} from '@models/stock/usage';
import type { Load } from '@ui/states';
import { usePagedQuery } from '../core/usePagedQuery';
import { useOnline } from '../core/useWorkspace';

const datePatterns = {
  week: ['ddd', 'ddd D MMM'],
  month: ['D MMM', 'ddd D MMM'],
  halfYear: ['MMM', 'MMMM YYYY'],
  year: ['MMM', 'MMMM YYYY'],
} as const;

/** What was issued in a range, of one item or of all. It says so whenever it may hold only part of that. */
export function useUsage(range: UsageRange, itemId: string | null) {
  const format = useFormat();
  const online = useOnline();
  const { today, timeZone } = format;
  const starts = useMemo(
    () => periodStarts(range, today, timeZone),
    [range, timeZone, today],
  );
  const { records, load, hasMore, loadMore } = usePagedQuery(
    stockQueries.usedSince(Math.min(...starts), itemId),
  );
  const periods = useMemo(() => byPeriod(records, starts), [records, starts]);
  const [label, title] = datePatterns[range];
  const cached = load.status === 'ready' && !load.live;

  return {
    used: records,
    items: useMemo(() => byItem(records), [records]),
    load: (cached && online
      ? { ...load, status: 'loading' }
      : load) satisfies Load,
    periods: periods.map(({ start, used }) => ({
      used,
      label: format.pattern(start, label),
      title: format.pattern(start, title),
    })),
    caveat: hasMore
      ? {
          text: t('stock.usage.latestOnly', {
            total: format.number(records.length),
          }),
          action: { label: t('common.showMore'), onPress: loadMore },
        }
      : { text: cached ? t('stock.usage.cachedOnly') : null },
  };
}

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
