import { useMemo } from 'react';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { stockQueries } from '@models/stock/queries';
import {
  byItem,
  byPeriod,
  periodStarts,
  type UsageRange,
} from '@models/stock/usage';
import { feedKey, queryFeed } from '@sync/feeds/feed';
import type { Load } from '@ui/states';
import { usePagedQuery } from '../core/usePagedQuery';
import { useOnline, useStored } from '../core/useWorkspace';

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
  const asked = stockQueries.usedSince(Math.min(...starts), itemId);
  const { records, load, hasMore, loadMore } = usePagedQuery(asked);
  const answered = useStored(
    state => state.feeds[feedKey(queryFeed(asked))] !== undefined,
  );
  const periods = useMemo(() => byPeriod(records, starts), [records, starts]);
  const [label, title] = datePatterns[range];
  const cached = load.status === 'ready' && !load.live;

  return {
    used: records,
    items: useMemo(() => byItem(records), [records]),
    load: (cached && online
      ? { ...load, status: answered ? 'failed' : 'loading' }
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
