import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { t } from '@i18n/translate';
import { meets } from '@models/access/permissions';
import { orderReaders } from '@models/orders/visible';
import { isLow } from '@models/stock/quantities';
import { useNavigate } from '../core/useNavigate';
import { useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import type { Counter } from '../home/counter';
import { usePartQueue } from './useStore';

/** The store's part of Home. It leads for those who keep the store and have no orders to look after. */
export function useStoreHome() {
  const { actor } = useMember();
  const { mayOpen } = useNavigate();
  const byId = useTable('stockItems');
  const leads =
    meets(actor, ['part.issue', 'stock.manage']) && !meets(actor, orderReaders);
  const showsItems = leads && mayOpen('Stock');
  const items = useMemo(() => {
    if (!showsItems) return null;
    const kept = Object.values(byId).filter(item => !item.archived);
    return {
      total: kept.length,
      low: kept
        .filter(isLow)
        .sort((a, b) => a.onHand / a.minLevel - b.onHand / b.minLevel),
    };
  }, [byId, showsItems]);
  const queue = usePartQueue();
  return { leads, items, queue: mayOpen('PartRequests') ? queue : null };
}

/** The counters that lead a storekeeper's Home; none for other people. */
export function useStoreCounters(): Counter[] {
  const { to } = useNavigate();
  const { leads, items, queue } = useStoreHome();
  if (!leads) return [];
  return compact([
    queue && {
      label: t('stock.home.toIssue'),
      count: queue.records.length,
      open: () => to('PartRequests'),
    },
    items && {
      label: t('stock.home.low'),
      count: items.low.length,
      alarming: true,
      open: () => to('Stock', { show: 'low' }),
    },
    items && {
      label: t('stock.home.items'),
      count: items.total,
      open: () => to('Stock', { show: 'all' }),
    },
  ]);
}
